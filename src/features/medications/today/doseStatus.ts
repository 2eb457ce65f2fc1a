import {HOUR_MS, MINUTE_MS} from '../../../shared/datetime/localDate';
import type {ZonedTime} from '../../../shared/datetime/zonedTime';
import type {DueDose} from '../intakes/dueDoses';
import {isOutstandingDose, isSupersededDose} from '../intakes/outstandingDose';
import {findPostponementError, type Postponements} from '../intakes/postponements';
import {hasSchedule} from '../regimen/regimen';
import type {IntakeState, PauseKind} from '../timeline/timeline';

/** An unmarked dose is `due` for this long, and `overdue` afterwards. */
const DUE_PERIOD_MS = HOUR_MS;

/** Midnight does not close a dose that is younger than this. */
const OVERNIGHT_PERIOD_MS = 6 * HOUR_MS;

export type DueStatus = 'planned' | 'due' | 'overdue';

type StopKind = PauseKind | 'superseded';

export type DoseStatus = DueStatus | 'postponed' | StopKind | IntakeState;

/** `postponedUntil` is set only while `status` is `postponed`. */
export type ListedDose = DueDose & {status: DoseStatus; postponedUntil: Date | null};

export const getDueStatus = (dueAt: Date, currentTime: Date): DueStatus => {
  if (dueAt > currentTime) {
    return 'planned';
  }
  return currentTime.getTime() - dueAt.getTime() < DUE_PERIOD_MS ? 'due' : 'overdue';
};

export const isInOvernightPeriod = ({dueAt}: DueDose, currentTime: Date): boolean =>
  currentTime.getTime() - dueAt.getTime() < OVERNIGHT_PERIOD_MS;

const findStopKind = (
  dose: DueDose,
  postponements: Postponements,
  currentTime: Date,
): StopKind | null => {
  const {status, currentRegimen} = dose.medication;
  if (!hasSchedule(currentRegimen)) {
    return 'ended';
  }
  // A course ends at midnight, which must not stop its last dose while that is still open.
  const isStillOpen =
    isOutstandingDose(dose) &&
    (isInOvernightPeriod(dose, currentTime) || postponements.has(dose.id));
  if (status !== 'active' && !isStillOpen) {
    return status;
  }
  return isSupersededDose(dose) ? 'superseded' : dose.hiddenBy && 'paused';
};

export const toListedDose = (
  dose: DueDose,
  postponements: Postponements,
  currentTime: Date,
): ListedDose => {
  const closedStatus = dose.log?.state ?? findStopKind(dose, postponements, currentTime);
  const postponedUntil = postponements.get(dose.id);
  if (!closedStatus && postponedUntil && postponedUntil > currentTime) {
    return {...dose, status: 'postponed', postponedUntil};
  }
  // An expired postponement does not make the dose `due` again, which would advise making it up.
  return {
    ...dose,
    status: closedStatus ?? getDueStatus(dose.dueAt, currentTime),
    postponedUntil: null,
  };
};

/** Such a dose is neither offered nor counted, but its sheet can still record it. */
export const isStopped = ({status}: ListedDose): boolean =>
  status === 'paused' || status === 'ended' || status === 'superseded';

export const isPending = (dose: ListedDose): boolean => !dose.log && !isStopped(dose);

/** False once the medication's next dose is due, since no valid time is left. */
export const isPostponable = (dose: ListedDose, now: ZonedTime): boolean => {
  const nextMinute = new Date(now.currentTime.getTime() + MINUTE_MS);
  return isPending(dose) && findPostponementError(dose, nextMinute, now) !== 'afterNextDose';
};

const STATUS_PRIORITY: DoseStatus[] = [
  'overdue',
  'due',
  'postponed',
  'planned',
  'skipped',
  'taken',
  'paused',
  'superseded',
];

/** Returns the status that stands for a group: the one that needs attention first. */
export const getGroupStatus = (items: {status: DoseStatus}[]): DoseStatus =>
  STATUS_PRIORITY.find(status => items.some(item => item.status === status)) ?? 'ended';
