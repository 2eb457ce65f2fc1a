import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '../../../shared/datetime/localDate';
import {
  addMinutes,
  getDayStart,
  splitWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import type {ZonedTime} from '../../../shared/datetime/zonedTime';
import {getMaxText, getMinText} from '../../../shared/text/textOrder';
import {getPhaseKind} from '../regimen/phase';
import {findPhaseSpan, type Regimen} from '../regimen/regimen';
import {sumThousandths} from '../thousandths';
import {getScheduledAt, getTimelineTime, type Timeline} from './timeline';
import {
  addVersion,
  listRegimenDoses,
  listTimelineDoses,
  type ScheduledDose,
  type TimelineDose,
} from './timelineDoses';

export type RegimenChange = {
  regimen: Regimen;
  /** Amounts of two strengths cannot be compared, so the number of doses is. */
  isStrengthChanged: boolean;
  /** Postpones the change to this date at the earliest. */
  earliestDate?: LocalDate | null;
};

/** One day without the change, under the new regimen alone, and with the change. */
type DayComparison = {former: TimelineDose[]; next: ScheduledDose[]; combined: TimelineDose[]};

/** Returns how many days before and after a change can affect when it may start. */
export const getChangeRadiusDays = ({phases}: Regimen): number =>
  Math.max(1, ...phases.map(phase => getPhaseKind(phase.kind).getShortestGapDays(phase)));

export const applyChange = (
  timeline: Timeline,
  {regimen}: RegimenChange,
  startsAt: WallClockTime,
): Timeline => addVersion(timeline, {startsAt, regimen, savedAt: '', formerName: null});

/** An unmarked dose counts as taken, unless a pause hid it. */
const countsAsTaken = ({log, hiddenBy}: TimelineDose): boolean =>
  log ? log.state === 'taken' : hiddenBy === null;

const compareDay = (
  timeline: Timeline,
  change: RegimenChange,
  startsAt: WallClockTime,
  date: LocalDate,
): DayComparison => {
  const day = {startDate: date, endDate: date};
  return {
    former: listTimelineDoses(timeline, day),
    next: listRegimenDoses(change.regimen, day),
    combined: listTimelineDoses(applyChange(timeline, change, startsAt), day),
  };
};

/** Returns how to total this day's doses: by amount, or by number across a unit or strength. */
const selectTotal = (
  {former}: DayComparison,
  {regimen, isStrengthChanged}: RegimenChange,
): ((doses: ScheduledDose[]) => number) =>
  isStrengthChanged ||
  former.some(dose => dose.unit !== regimen.doseUnit || dose.version.formerName)
    ? doses => doses.length
    : sumThousandths;

const keepsDayTotal = (day: DayComparison, change: RegimenChange): boolean => {
  const {former, next, combined} = day;
  const getTotal = selectTotal(day, change);
  const isEmptied = combined.length === 0 && former.length > 0 && next.length > 0;
  return (
    !isEmptied &&
    getTotal(combined.filter(countsAsTaken)) <= Math.max(getTotal(former), getTotal(next))
  );
};

/** True when the day of `startsAt` gets less than under either regimen. */
export const reducesStartDay = (
  timeline: Timeline,
  change: RegimenChange,
  startsAt: WallClockTime,
): boolean => {
  const day = compareDay(timeline, change, startsAt, splitWallClockTime(startsAt).date);
  const getTotal = selectTotal(day, change);
  return getTotal(day.combined) < Math.min(getTotal(day.former), getTotal(day.next));
};

/**
 * Returns the shortest gap of the phase that scheduled `dose`. For a dose that was marked ahead,
 * that can be in an earlier version than the one in force, or no longer be stored.
 */
const getShortestGapDays = ({versions}: Timeline, dose: TimelineDose): number => {
  const time = getScheduledAt(dose);
  const day = {startDate: dose.scheduledDate, endDate: dose.scheduledDate};
  const version = versions
    .filter(({startsAt}) => startsAt <= time)
    .filter(({regimen}) => listRegimenDoses(regimen, day).map(getScheduledAt).includes(time))
    .at(-1);
  const phase = version && findPhaseSpan(version.regimen, time)?.phase;
  return phase ? getPhaseKind(phase.kind).getShortestGapDays(phase) : Infinity;
};

/** Checks each pair of consecutive intakes in `range` of which only one comes from the change. */
const keepsIntakeGaps = (
  timeline: Timeline,
  change: RegimenChange,
  startsAt: WallClockTime,
  range: DateRange,
): boolean => {
  const changedTimeline = applyChange(timeline, change, startsAt);
  const isAdded = (dose: TimelineDose): boolean => !dose.log && getScheduledAt(dose) >= startsAt;
  const getMinGapDays = (dose: TimelineDose): number =>
    getShortestGapDays(isAdded(dose) ? changedTimeline : timeline, dose);
  const intakes = listTimelineDoses(changedTimeline, range).filter(countsAsTaken);
  return intakes.slice(1).every((dose, index) => {
    const previousDose = intakes[index];
    if (isAdded(dose) === isAdded(previousDose)) {
      return true;
    }
    const gapDays = countDaysBetween(previousDose.scheduledDate, dose.scheduledDate);
    return gapDays === 0 || gapDays >= Math.min(getMinGapDays(previousDose), getMinGapDays(dose));
  });
};

/** A start has another effect only once a dose lies before it. After a day's last, it is midnight. */
const listStartsAfter = (doses: ScheduledDose[]): WallClockTime[] =>
  [...new Set(doses.map(getScheduledAt))].sort().map((time, index, times) => {
    const {date} = splitWallClockTime(time);
    return times[index + 1]?.startsWith(date) ? addMinutes(time, 1) : getDayStart(addDays(date, 1));
  });

/**
 * Returns the timeline against which a change is checked. A pause may end at any moment, and a log
 * that was written under a clock set ahead is no intake.
 */
const getExpectedTimeline = (timeline: Timeline, now: ZonedTime): Timeline => {
  const timelineTime = getTimelineTime(timeline, now);
  return {
    versions: timeline.versions,
    pauses: timeline.pauses.map(pause => ({
      ...pause,
      endsAt: getMinText(pause.endsAt, timelineTime),
    })),
    logs: timeline.logs.filter(
      log => getScheduledAt(log) < timelineTime || new Date(log.loggedAt) <= now.currentTime,
    ),
  };
};

/**
 * Returns the earliest start, from now on, at which the change puts no more into a day than the
 * larger regimen does, leaves no day empty that both fill, and puts no two intake days closer
 * together than both do. `storedTimeline` must reach back by `getChangeRadiusDays`.
 */
export const chooseChangeStart = (
  storedTimeline: Timeline,
  change: RegimenChange,
  now: ZonedTime,
): WallClockTime => {
  const timeline = getExpectedTimeline(storedTimeline, now);
  const timelineTime = getTimelineTime(timeline, now);
  const earliestStart = change.earliestDate
    ? getMaxText(timelineTime, getDayStart(change.earliestDate))
    : timelineTime;
  const firstDate = splitWallClockTime(earliestStart).date;
  const markedDates = timeline.logs.map(log => log.scheduledDate).filter(date => date > firstDate);
  const radiusDays = getChangeRadiusDays(change.regimen);
  const searchRange = {
    startDate: firstDate,
    endDate: addDays(markedDates.at(-1) ?? firstDate, 2 * radiusDays),
  };

  const isSafeStart = (startsAt: WallClockTime): boolean => {
    const {date} = splitWallClockTime(startsAt);
    const dates = [date, ...markedDates.filter(markedDate => markedDate > date)];
    const nearbyDates = {
      startDate: addDays(date, -radiusDays),
      endDate: addDays(dates[dates.length - 1], radiusDays),
    };
    return (
      dates.every(day => keepsDayTotal(compareDay(timeline, change, startsAt, day), change)) &&
      keepsIntakeGaps(timeline, change, startsAt, nearbyDates)
    );
  };

  const laterStarts = listStartsAfter([
    ...listTimelineDoses(timeline, searchRange),
    ...listRegimenDoses(change.regimen, searchRange),
  ]).filter(startsAt => startsAt > earliestStart);
  return (
    [earliestStart, ...laterStarts].find(isSafeStart) ??
    getDayStart(addDays(searchRange.endDate, 1))
  );
};
