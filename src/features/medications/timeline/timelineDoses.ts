import {type DateRange, listDates} from '../../../shared/datetime/localDate';
import {
  MAX_WALL_CLOCK_TIME,
  MIN_WALL_CLOCK_TIME,
  splitWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import {compareText, getMaxText, getMinText} from '../../../shared/text/textOrder';
import type {Dose} from '../medication';
import {getPhaseKind} from '../regimen/phase';
import {listPhaseSpans, type Regimen, type WallClockInterval} from '../regimen/regimen';
import {
  containsTime,
  getScheduledAt,
  type IntakeLog,
  type PauseKind,
  type RegimenVersion,
  type ScheduledTime,
  type Timeline,
} from './timeline';

export type ScheduledDose = ScheduledTime & Dose;

export type TimelineDose = ScheduledDose & {
  version: RegimenVersion;
  /** Null while the dose is unmarked. */
  log: IntakeLog | null;
  /** Set for an unmarked dose inside a pause. It is not due, but can still be recorded. */
  hiddenBy: PauseKind | null;
};

const ALL_TIME = {startsAt: MIN_WALL_CLOCK_TIME, endsAt: MAX_WALL_CLOCK_TIME};

/** Returns what one regimen prescribes within `range` and `validity`, in chronological order. */
export const listRegimenDoses = (
  regimen: Regimen,
  range: DateRange,
  validity: WallClockInterval = ALL_TIME,
): ScheduledDose[] =>
  listPhaseSpans(regimen).flatMap(({phase, firstDate, ...span}) => {
    const startsAt = getMaxText(span.startsAt, validity.startsAt);
    const endsAt = getMinText(span.endsAt, validity.endsAt);
    const {listDoses} = getPhaseKind(phase.kind);
    return listDates({
      startDate: getMaxText(range.startDate, splitWallClockTime(startsAt).date),
      endDate: getMinText(range.endDate, splitWallClockTime(endsAt).date),
    })
      .flatMap(scheduledDate =>
        listDoses(phase, scheduledDate, firstDate).map(({time, amount}) => ({
          scheduledDate,
          scheduledTime: time,
          amount,
          unit: regimen.doseUnit,
        })),
      )
      .filter(dose => containsTime({startsAt, endsAt}, getScheduledAt(dose)));
  });

/** Returns a lookup of the last record that has started, for times in ascending order. */
const createCursor = <Item extends {startsAt: WallClockTime}>(
  items: Item[],
): ((time: WallClockTime) => Item | undefined) => {
  let startedCount = 0;
  return time => {
    while (startedCount < items.length && items[startedCount].startsAt <= time) {
      startedCount++;
    }
    return items[startedCount - 1];
  };
};

/** Derives the doses whose scheduled date is in `range`, in chronological order. */
export const listTimelineDoses = (
  {versions, pauses, logs}: Timeline,
  range: DateRange,
): TimelineDose[] => {
  const rangeLogs = logs.filter(
    ({scheduledDate}) => range.startDate <= scheduledDate && scheduledDate <= range.endDate,
  );
  const logsByTime = new Map(rangeLogs.map(log => [getScheduledAt(log), log]));
  const unmarkedDoses = versions
    .flatMap(({regimen, startsAt}, index) => {
      const endsAt = versions[index + 1]?.startsAt ?? MAX_WALL_CLOCK_TIME;
      return listRegimenDoses(regimen, range, {startsAt, endsAt});
    })
    .filter(dose => !logsByTime.has(getScheduledAt(dose)));

  const findVersion = createCursor(versions);
  const findPause = createCursor(pauses);
  // A log keeps its own amount, and stays even if no version schedules it.
  return [...unmarkedDoses, ...rangeLogs]
    .sort((first, second) => compareText(getScheduledAt(first), getScheduledAt(second)))
    .map(({scheduledDate, scheduledTime, amount, unit}) => {
      const time = getScheduledAt({scheduledDate, scheduledTime});
      const log = logsByTime.get(time) ?? null;
      const pause = findPause(time);
      const hiddenBy = !log && pause && containsTime(pause, time) ? pause.kind : null;
      const version = findVersion(time) ?? versions[0];
      return {scheduledDate, scheduledTime, amount, unit, version, log, hiddenBy};
    });
};

/** Returns the timeline after saving `version`, which replaces all others from its start onwards. */
export const addVersion = (timeline: Timeline, version: RegimenVersion): Timeline => ({
  ...timeline,
  versions: [...timeline.versions.filter(({startsAt}) => startsAt < version.startsAt), version],
});
