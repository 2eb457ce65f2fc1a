import type {SqlReader} from '../../shared/database/database';
import {addDays} from '../../shared/datetime/localDate';
import {
  MAX_WALL_CLOCK_TIME,
  MIN_WALL_CLOCK_TIME,
  splitWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';
import {toLocalDateTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import {getMaxText, getMinText} from '../../shared/text/textOrder';
import type {Medication} from '../medications/medication';
import {MAX_GAP_DAYS} from '../medications/regimen/phaseKind';
import {isSameRegimen, type Regimen} from '../medications/regimen/regimen';
import {
  type ChangeReview,
  readChangeTimeline,
  reviewChange,
} from '../medications/timeline/changeReview';
import {
  applyChange,
  chooseChangeStart,
  getChangeRadiusDays,
} from '../medications/timeline/changeStart';
import {getScheduledAt, getTimelineTime, type Timeline} from '../medications/timeline/timeline';
import {
  listRegimenDoses,
  listTimelineDoses,
  type TimelineDose,
} from '../medications/timeline/timelineDoses';
import type {RowReview} from './rowReview';

/** By medication id: a start that the user chose for `regimen` in place of the proposed one. */
export type ConfirmedStarts = Record<
  string,
  {regimen: Regimen; startsAt: WallClockTime} | undefined
>;

export type StartingRow = Pick<
  RowReview,
  'stored' | 'medication' | 'change' | 'isStrengthChanged'
> & {
  /** The ended medications with one of its substances. Their last doses count for a new one. */
  predecessors: Medication[];
  /** A new medication may replace one whose doses of today were already taken. */
  omitsPassedDoses: boolean;
};

/** A row's doses as they will be after saving. */
export type DosePreview = {
  /** Today's doses that are marked or past their time. Saving changes none of a stored medication. */
  passedDoses: TimelineDose[];
  remainingDoses: TimelineDose[];
  /** The first one after today. */
  nextDose?: TimelineDose;
  changeReview: ChangeReview | null;
};

const EMPTY_TIMELINE: Timeline = {versions: [], pauses: [], logs: []};

export const findConfirmedStart = (
  {medication}: StartingRow,
  confirmedStarts: ConfirmedStarts,
): WallClockTime | undefined => {
  const start = confirmedStarts[medication.id];
  return start && isSameRegimen(start.regimen, medication.regimen) ? start.startsAt : undefined;
};

/** Returns a new medication's regimen, starting no earlier than a change of its predecessors would. */
export const readFirstRegimen = async (
  reader: SqlReader,
  {medication: {regimen}, predecessors, omitsPassedDoses}: StartingRow,
  now: ZonedTime,
): Promise<Regimen> => {
  const localNow = toLocalDateTime(now.currentTime, now.timeZone);
  // Another start date is the user's own choice.
  if (regimen.startDate !== localNow.date) {
    return regimen;
  }
  let startsAt = toWallClockTime({date: regimen.startDate, time: regimen.startTime});
  if (omitsPassedDoses) {
    startsAt = getMaxText(startsAt, toWallClockTime(localNow));
  }
  for (const predecessor of predecessors) {
    const change = {regimen, isStrengthChanged: true};
    const timeline = await readChangeTimeline(reader, predecessor, change);
    startsAt = getMaxText(startsAt, chooseChangeStart(timeline, change, now));
  }
  if (startsAt.startsWith(localNow.date)) {
    return {...regimen, startTime: splitWallClockTime(startsAt).time};
  }
  // An interval counts from the start date, which must therefore be an intake day.
  const {date} = splitWallClockTime(startsAt);
  const [firstDose] = listRegimenDoses(
    regimen,
    {startDate: date, endDate: addDays(date, getChangeRadiusDays(regimen))},
    {startsAt, endsAt: MAX_WALL_CLOCK_TIME},
  );
  const startDate = firstDose?.scheduledDate ?? date;
  return {
    ...regimen,
    startDate,
    endDate: regimen.endDate && getMaxText(regimen.endDate, startDate),
  };
};

const getResumedTimeline = ({timeline, timelineTime}: Medication): Timeline => ({
  ...timeline,
  pauses: timeline.pauses.map(pause => ({
    ...pause,
    endsAt: getMinText(pause.endsAt, timelineTime),
  })),
});

const getDosePreview = (timeline: Timeline, now: ZonedTime): Omit<DosePreview, 'changeReview'> => {
  const today = toLocalDateTime(now.currentTime, now.timeZone).date;
  const timelineTime = getTimelineTime(timeline, now);
  const listDoses = (dayCount: number): TimelineDose[] =>
    listTimelineDoses(timeline, {startDate: today, endDate: addDays(today, dayCount)}).filter(
      ({hiddenBy}) => hiddenBy === null,
    );
  const isRemaining = (dose: TimelineDose): boolean =>
    !dose.log && getScheduledAt(dose) >= timelineTime;
  const isAfterToday = ({scheduledDate}: TimelineDose): boolean => scheduledDate > today;
  return {
    passedDoses: listDoses(0).filter(dose => !isRemaining(dose)),
    remainingDoses: listDoses(0).filter(isRemaining),
    nextDose: listDoses(7).find(isAfterToday) ?? listDoses(MAX_GAP_DAYS).find(isAfterToday),
  };
};

export const readDosePreview = async (
  reader: SqlReader,
  row: StartingRow,
  confirmedStarts: ConfirmedStarts,
  now: ZonedTime,
): Promise<DosePreview> => {
  const {stored, medication, change, isStrengthChanged} = row;
  const applyRegimen = (timeline: Timeline, regimen: Regimen, startsAt: WallClockTime): Timeline =>
    applyChange(timeline, {regimen, isStrengthChanged}, startsAt);
  if (!stored) {
    const regimen = await readFirstRegimen(reader, row, now);
    const timeline = applyRegimen(EMPTY_TIMELINE, regimen, MIN_WALL_CLOCK_TIME);
    return {...getDosePreview(timeline, now), changeReview: null};
  }
  const changeReview = await reviewChange(reader, stored, medication, now, {isStrengthChanged});
  const storedTimeline = change === 'added' ? getResumedTimeline(stored) : stored.timeline;
  const startsAt = findConfirmedStart(row, confirmedStarts) ?? changeReview?.proposal.startsAt;
  const timeline = startsAt
    ? applyRegimen(storedTimeline, medication.regimen, startsAt)
    : storedTimeline;
  return {...getDosePreview(timeline, now), changeReview};
};
