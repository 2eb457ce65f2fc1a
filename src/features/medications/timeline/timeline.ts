import type {LocalDate, LocalTime} from '../../../shared/datetime/localDate';
import {
  addMinutes,
  MAX_WALL_CLOCK_TIME,
  toWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {getMaxText} from '../../../shared/text/textOrder';
import type {Dose} from '../medication';
import type {Regimen, WallClockInterval} from '../regimen/regimen';

/** Applies until the next version starts. A medication's first one starts at `MIN_WALL_CLOCK_TIME`. */
export type RegimenVersion = {
  startsAt: WallClockTime;
  regimen: Regimen;
  savedAt: string;
  /** Set once the strength has changed: the amounts of this version refer to this medicine. */
  formerName: string | null;
};

export type PauseKind = 'paused' | 'ended';

/** An open pause ends at `MAX_WALL_CLOCK_TIME`. */
export type Pause = WallClockInterval & {kind: PauseKind};

/** The date and time that the regimen states, in its own zone. Edits and travel do not alter them. */
export type ScheduledTime = {scheduledDate: LocalDate; scheduledTime: LocalTime};

export type IntakeState = 'taken' | 'skipped';

/** `takenAt` is the real time of a taken dose, and null for a skipped one. */
export type IntakeLog = ScheduledTime &
  Dose & {state: IntakeState; loggedAt: string; takenAt: string | null};

/** The records from which a medication's doses are derived, each list in chronological order. */
export type Timeline = {versions: RegimenVersion[]; pauses: Pause[]; logs: IntakeLog[]};

/** The dates of one instant in two zones differ by at most this. */
export const MAX_ZONE_OFFSET_DAYS = 2;

export const getScheduledAt = ({scheduledDate, scheduledTime}: ScheduledTime): WallClockTime =>
  toWallClockTime({date: scheduledDate, time: scheduledTime});

export const containsTime = ({startsAt, endsAt}: WallClockInterval, time: WallClockTime): boolean =>
  startsAt <= time && time < endsAt;

/** Returns the first minute whose doses are not yet due. A null `regimenZone` follows the phone. */
export const getNextMinute = (
  regimenZone: string | null,
  {currentTime, timeZone}: ZonedTime,
): WallClockTime =>
  addMinutes(toWallClockTime(toLocalDateTime(currentTime, regimenZone ?? timeZone)), 1);

/**
 * Returns "now" on the timeline: the next minute in the zone of the regimen in force. After a
 * change to a zone that is behind, it stays at the start of that change.
 */
export const getTimelineTime = ({versions}: Timeline, now: ZonedTime): WallClockTime =>
  versions.reduce(
    (time, {startsAt, regimen}) =>
      startsAt > time ? time : getMaxText(startsAt, getNextMinute(regimen.timeZone, now)),
    versions[0].startsAt,
  );

export const getVersionAt = ({versions}: Timeline, time: WallClockTime): RegimenVersion =>
  versions.filter(({startsAt}) => startsAt <= time).at(-1) ?? versions[0];

export const findOpenPause = ({pauses}: Timeline): Pause | undefined =>
  pauses.find(({endsAt}) => endsAt === MAX_WALL_CLOCK_TIME);
