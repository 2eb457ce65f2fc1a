import type {SqlReader} from '../../../shared/database/database';
import {addDays, type DateRange} from '../../../shared/datetime/localDate';
import {getWallDate} from '../../../shared/datetime/wallClockTime';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import type {DoseUnit, Medication} from '../medication';
import {getScopeCondition} from '../medicationRepository';
import {subtractThousandths, toThousandths} from '../thousandths';
import {
  containsTime,
  getScheduledAt,
  getTimelineTime,
  MAX_ZONE_OFFSET_DAYS,
  type Timeline,
} from '../timeline/timeline';
import {listTimelineDoses, type TimelineDose} from '../timeline/timelineDoses';
import {selectTimelines} from '../timeline/timelineRepository';

/** Returns the doses that use stock without a deduction: neither marked nor hidden by a pause. */
export const listUnmarkedDoses = (
  timeline: Timeline,
  range: DateRange,
  stockUnit: DoseUnit,
): TimelineDose[] =>
  listTimelineDoses(timeline, range).filter(
    ({log, hiddenBy, unit}) => !log && !hiddenBy && unit === stockUnit,
  );

/**
 * Returns the stock minus the unmarked doses that were due between the last count and `until`.
 * Negative when the stock did not cover them.
 */
export const readExpectedThousandths = async (
  reader: SqlReader,
  {id, stockCount, stockCountedAt, stockUnit, timelineTime, ...medication}: Medication,
  until: ZonedTime,
): Promise<number> => {
  const countTime = {currentTime: new Date(stockCountedAt), timeZone: until.timeZone};
  const countDate = toLocalDateTime(countTime.currentTime, until.timeZone).date;
  const range = {
    startDate: addDays(countDate, -MAX_ZONE_OFFSET_DAYS),
    endDate: getWallDate(timelineTime),
  };
  const timelines = await selectTimelines(reader, getScopeCondition({medicationId: id}), range);
  const timeline = timelines.get(id) ?? medication.timeline;
  const interval = {
    startsAt: getTimelineTime(timeline, countTime),
    endsAt: getTimelineTime(timeline, until),
  };
  return listUnmarkedDoses(timeline, range, stockUnit)
    .filter(dose => containsTime(interval, getScheduledAt(dose)))
    .map(({amount}) => toThousandths(amount))
    .reduce(subtractThousandths, toThousandths(stockCount ?? 0));
};
