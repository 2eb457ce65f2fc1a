import type {SqlReader} from '../../../shared/database/database';
import {addDays, DAY_MS, type LocalDate} from '../../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {compareText} from '../../../shared/text/textOrder';
import {type AsNeededLog, listAsNeededLogs} from '../intakes/asNeededIntakes';
import type {Medication} from '../medication';
import {MAX_ZONE_OFFSET_DAYS} from '../timeline/timeline';

export type TimelineEntry = {log: AsNeededLog; medication: Medication; isRemoved: boolean};

/** Today's timeline also covers the last 24 hours. */
const isInTimeline = (
  log: AsNeededLog,
  date: LocalDate,
  {currentTime, timeZone}: ZonedTime,
): boolean =>
  log.date === date ||
  (date === toLocalDateTime(currentTime, timeZone).date &&
    currentTime.getTime() - Date.parse(log.takenAt) < DAY_MS);

export const listTimelineLogs = async (
  reader: SqlReader,
  {date, profileId}: {date: LocalDate; profileId?: string},
  now: ZonedTime,
): Promise<AsNeededLog[]> => {
  const logs = await listAsNeededLogs(reader, {
    profileId,
    startDate: addDays(date, -1 - MAX_ZONE_OFFSET_DAYS),
    endDate: addDays(date, MAX_ZONE_OFFSET_DAYS),
  });
  return logs.filter(log => isInTimeline(log, date, now));
};

/** Merges the logs of all medications, newest first. Each of `undoneLogs` keeps its position. */
export const listTimelineEntries = (
  {
    date,
    medications,
    asNeededLogs,
  }: {date: LocalDate; medications: Medication[]; asNeededLogs: AsNeededLog[]},
  undoneLogs: AsNeededLog[],
  now: ZonedTime,
): TimelineEntry[] => {
  const logsById = new Map([...undoneLogs, ...asNeededLogs].map(log => [log.id, log]));
  return [...logsById.values()]
    .filter(log => isInTimeline(log, date, now))
    .sort(
      (first, second) =>
        compareText(second.takenAt, first.takenAt) || compareText(second.id, first.id),
    )
    .flatMap(log => {
      const medication = medications.find(({id}) => id === log.medicationId);
      return medication ? {log, medication, isRemoved: !asNeededLogs.includes(log)} : [];
    });
};
