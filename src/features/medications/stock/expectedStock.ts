import type {SqlReader} from '../../../shared/database/database';
import {addDays, type DateRange} from '../../../shared/datetime/localDate';
import {getWallDate} from '../../../shared/datetime/wallClockTime';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {getMinText} from '../../../shared/text/textOrder';
import type {DoseUnit, Medication} from '../medication';
import {getScopeCondition} from '../medicationRepository';
import {subtractThousandths, toThousandths} from '../thousandths';
import {
  containsTime,
  findOpenPause,
  getScheduledAt,
  getTimelineTime,
  MAX_ZONE_OFFSET_DAYS,
  type Timeline,
} from '../timeline/timeline';
import {listTimelineDoses, type TimelineDose} from '../timeline/timelineDoses';
import {selectTimelines} from '../timeline/timelineRepository';

/** The history is read in batches, so that the years after a stock ran out are never read. */
const BATCH_DAY_COUNT = 180;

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
 * Returns the stock minus the unmarked doses that were due between the last count and `until`, or
 * any negative number when the stock did not cover them.
 */
export const readExpectedThousandths = async (
  reader: SqlReader,
  medication: Medication,
  until: ZonedTime,
): Promise<number> => {
  const {id, stockCount, stockCountedAt, stockUnit, timelineTime} = medication;
  const countTime = {currentTime: new Date(stockCountedAt), timeZone: until.timeZone};
  const countDate = toLocalDateTime(countTime.currentTime, until.timeZone).date;
  const pauseStart = findOpenPause(medication.timeline)?.startsAt ?? timelineTime;
  const lastDate = getWallDate(getMinText(pauseStart, timelineTime));

  let remainingThousandths = toThousandths(stockCount ?? 0);
  let startDate = addDays(countDate, -MAX_ZONE_OFFSET_DAYS);
  while (startDate <= lastDate && remainingThousandths >= 0) {
    const range = {
      startDate,
      endDate: getMinText(addDays(startDate, BATCH_DAY_COUNT - 1), lastDate),
    };
    const timelines = await selectTimelines(reader, getScopeCondition({medicationId: id}), range);
    const timeline = timelines.get(id) ?? medication.timeline;
    const interval = {
      startsAt: getTimelineTime(timeline, countTime),
      endsAt: getTimelineTime(timeline, until),
    };
    remainingThousandths = listUnmarkedDoses(timeline, range, stockUnit)
      .filter(dose => containsTime(interval, getScheduledAt(dose)))
      .map(({amount}) => toThousandths(amount))
      .reduce(subtractThousandths, remainingThousandths);
    startDate = addDays(range.endDate, 1);
  }
  return remainingThousandths;
};
