import {groupItems} from '../../../shared/collections/groupItems';
import type {SqlReader} from '../../../shared/database/database';
import {
  addDays,
  getIsoWeekday,
  type LocalDate,
  type LocalTime,
} from '../../../shared/datetime/localDate';
import {
  type AsNeededLog,
  type AsNeededSummary,
  listAsNeededLogs,
  readAsNeededSummary,
} from '../intakes/asNeededIntakes';
import {isScheduleDue} from '../intakes/doseExpansion';
import {type DueDose, listDueDoses} from '../intakes/dueDoses';
import {selectSchedules} from '../intakes/scheduleRepository';
import {getMedicationStatus, type Medication} from '../medication';
import {getScopeCondition, listMedications} from '../medicationRepository';

/** The doses of one person at one time. */
export type DoseSlot = {time: LocalTime; profileId: string; doses: DueDose[]};

export type AsNeededEntry = AsNeededSummary & {medication: Medication; logs: AsNeededLog[]};

export type DailyOverviewQuery = {date: LocalDate; profileId?: string; currentTime: Date};

export type DailyOverview = {
  slots: DoseSlot[];
  asNeededEntries: AsNeededEntry[];
  unscheduledMedications: Medication[];
  /** The dates of the same week that have a scheduled dose. */
  datesWithDoses: LocalDate[];
};

export const listWeekDates = (date: LocalDate): LocalDate[] =>
  Array.from({length: 7}, (_, index) => addDays(date, index + 1 - getIsoWeekday(date)));

const groupIntoSlots = (doses: DueDose[]): DoseSlot[] =>
  [...groupItems(doses, ({time, profileId}) => `${time} ${profileId}`).values()].map(group => ({
    time: group[0].time,
    profileId: group[0].profileId,
    doses: group,
  }));

const filterDatesWithDoses = async (
  reader: SqlReader,
  dates: LocalDate[],
  profileId: string | undefined,
): Promise<LocalDate[]> => {
  const scope = getScopeCondition({profileId});
  const schedules = await selectSchedules(reader, {
    sql: `medication_id IN (SELECT id FROM medications WHERE ${scope.sql}) AND last_date >= ?`,
    parameters: [...scope.parameters, dates[0]],
  });
  return dates.filter(date => schedules.some(schedule => isScheduleDue(schedule, date)));
};

/** Without `profileId`, it covers the whole family. */
export const readDailyOverview = async (
  reader: SqlReader,
  {date, profileId, currentTime}: DailyOverviewQuery,
): Promise<DailyOverview> => {
  const dayQuery = {profileId, startDate: date, endDate: date};
  const medications = await listMedications(reader, profileId);
  const isActive = (medication: Medication): boolean =>
    medication.startDate <= date && getMedicationStatus(medication, date) === 'active';

  const asNeededLogs = await listAsNeededLogs(reader, dayQuery);
  const asNeededEntries: AsNeededEntry[] = [];
  for (const medication of medications) {
    const logs = asNeededLogs.filter(log => log.medicationId === medication.id);
    if (logs.length > 0 || (medication.frequency?.kind === 'asNeeded' && isActive(medication))) {
      asNeededEntries.push({
        medication,
        logs,
        ...(await readAsNeededSummary(reader, medication.id, currentTime)),
      });
    }
  }

  return {
    slots: groupIntoSlots(await listDueDoses(reader, dayQuery)),
    asNeededEntries,
    unscheduledMedications: medications.filter(
      medication => !medication.frequency && isActive(medication),
    ),
    datesWithDoses: await filterDatesWithDoses(reader, listWeekDates(date), profileId),
  };
};
