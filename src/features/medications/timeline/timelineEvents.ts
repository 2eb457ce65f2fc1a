import {
  MAX_WALL_CLOCK_TIME,
  toWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import {compareText, getMaxText, getMinText} from '../../../shared/text/textOrder';
import {getLastDate, hasSchedule, listPhaseSpans, type Regimen} from '../regimen/regimen';
import type {Pause, PauseKind, RegimenVersion, Timeline} from './timeline';

export type TimelineEvent = {time: WallClockTime} & (
  | {kind: 'started' | 'changed'; regimen: Regimen; formerName: string | null}
  | {kind: PauseKind | 'resumed' | 'lastDay'}
);

const listVersionEvents = (versions: RegimenVersion[]): TimelineEvent[] =>
  versions.flatMap(({startsAt, regimen, formerName}, index): TimelineEvent[] => {
    const time = getMaxText(
      startsAt,
      toWallClockTime({date: regimen.startDate, time: regimen.startTime}),
    );
    const endsAt = versions[index + 1]?.startsAt ?? MAX_WALL_CLOCK_TIME;
    const lastDate = getLastDate(regimen);
    const courseEnd = listPhaseSpans(regimen).at(-1)?.endsAt ?? MAX_WALL_CLOCK_TIME;
    const events: TimelineEvent[] = [];
    if (time < getMinText(endsAt, courseEnd) && (index > 0 || hasSchedule(regimen))) {
      events.push({kind: time > startsAt ? 'started' : 'changed', time, regimen, formerName});
    }
    if (lastDate !== null && courseEnd <= endsAt) {
      events.push({kind: 'lastDay', time: toWallClockTime({date: lastDate, time: '23:59'})});
    }
    return events;
  });

const listPauseEvents = (pauses: Pause[]): TimelineEvent[] =>
  pauses.flatMap(({kind, startsAt, endsAt}, index): TimelineEvent[] => {
    const isResumed = endsAt < (pauses[index + 1]?.startsAt ?? MAX_WALL_CLOCK_TIME);
    return isResumed
      ? [
          {kind, time: startsAt},
          {kind: 'resumed', time: endsAt},
        ]
      : [{kind, time: startsAt}];
  });

/** Returns when each start, change, pause and end took effect up to `lastTime`, newest first. */
export const listTimelineEvents = (
  {versions, pauses}: Omit<Timeline, 'logs'>,
  lastTime: WallClockTime,
): TimelineEvent[] =>
  [...listVersionEvents(versions), ...listPauseEvents(pauses)]
    .filter(({time}) => time <= lastTime)
    .sort((first, second) => compareText(first.time, second.time))
    .reverse();
