import type {LocalDate, LocalTime} from '../../shared/datetime/localDate';
import {
  addMinutes,
  getWallDate,
  MAX_WALL_CLOCK_TIME,
  splitWallClockTime,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import type {Medication, MedicationDetails, MedicationInput, MedicationState} from './medication';
import type {Phase} from './regimen/phase';
import {
  findPhaseSpan,
  hasEndedBefore,
  listRegimenTimes,
  type Regimen,
  type WallClockInterval,
} from './regimen/regimen';
import {
  containsTime,
  getScheduledAt,
  getTimelineTime,
  getVersionAt,
  type Pause,
  type Timeline,
} from './timeline/timeline';
import {listTimelineDoses} from './timeline/timelineDoses';

type Regimens = Pick<MedicationState, 'currentRegimen' | 'plannedChanges'>;

/** Returns the current regimen, followed by the planned ones. */
export const listRegimens = ({currentRegimen, plannedChanges}: Regimens): Regimen[] => [
  currentRegimen,
  ...plannedChanges.map(({regimen}) => regimen),
];

/** Returns the regimen that was saved last, which is the one to edit. */
export const getLatestRegimen = ({currentRegimen, plannedChanges}: Regimens): Regimen =>
  plannedChanges.at(-1)?.regimen ?? currentRegimen;

export const isCourseOver = (regimens: Regimens, date: LocalDate): boolean =>
  listRegimens(regimens).every(regimen => hasEndedBefore(regimen, date));

const hasUnmarkedDose = (timeline: Timeline, interval: WallClockInterval): boolean => {
  const [startDate, endDate] = [interval.startsAt, interval.endsAt].map(getWallDate);
  return listTimelineDoses(timeline, {startDate, endDate}).some(
    dose => !dose.log && containsTime(interval, getScheduledAt(dose)),
  );
};

/**
 * After travel, a clock change or the migration, a pause can start or end in the future. Such a
 * bound counts as reached once no dose is left before it.
 */
export const findPauseInForce = (timeline: Timeline, time: WallClockTime): Pause | undefined => {
  const isReached = (bound: WallClockTime): boolean =>
    bound <= time ||
    (bound !== MAX_WALL_CLOCK_TIME && !hasUnmarkedDose(timeline, {startsAt: time, endsAt: bound}));
  return timeline.pauses.find(({startsAt, endsAt}) => isReached(startsAt) && !isReached(endsAt));
};

export const getMedicationState = (timeline: Timeline, now: ZonedTime): MedicationState => {
  const timelineTime = getTimelineTime(timeline, now);
  const regimens = {
    currentRegimen: getVersionAt(timeline, timelineTime).regimen,
    plannedChanges: timeline.versions.filter(({startsAt}) => startsAt > timelineTime),
  };
  const today = splitWallClockTime(addMinutes(timelineTime, -1)).date;
  const pause = findPauseInForce(timeline, timelineTime);
  const status = isCourseOver(regimens, today) ? 'ended' : (pause?.kind ?? 'active');
  return {...regimens, status, timelineTime, timeline};
};

/** Returns today's date in the medication's zone. */
export const getTimelineDate = ({timelineTime}: Medication): LocalDate => getWallDate(timelineTime);

/** Undefined until the user chooses a schedule. */
export const findCurrentPhase = ({currentRegimen, timelineTime}: Medication): Phase | undefined =>
  findPhaseSpan(currentRegimen, timelineTime)?.phase;

/** Returns the input that saves `medication` unchanged, with its planned change and its stock. */
export const toMedicationInput = (medication: Medication): MedicationInput => {
  const {status, currentRegimen, plannedChanges, timelineTime, timeline, stockCount, ...input} =
    medication;
  return {...input, regimen: getLatestRegimen(medication)};
};

export const isReminderOn = (
  {hasIntakeReminders, mutedTimes}: Pick<MedicationDetails, 'hasIntakeReminders' | 'mutedTimes'>,
  scheduledTime: LocalTime,
): boolean => hasIntakeReminders && !mutedTimes.includes(scheduledTime);

export const hasReminder = (input: MedicationInput): boolean =>
  (input.refillReminder && input.stockCount !== null) ||
  listRegimenTimes(input.regimen).some(({time}) => isReminderOn(input, time));
