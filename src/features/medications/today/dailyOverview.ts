import {groupItems} from '../../../shared/collections/groupItems';
import type {SqlReader} from '../../../shared/database/database';
import {
  addDays,
  getIsoWeekday,
  type LocalDate,
  type LocalTime,
} from '../../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {
  type AsNeededLog,
  type AsNeededSummary,
  findAsNeededPhase,
  listAsNeededLogs,
  readAsNeededSummary,
} from '../intakes/asNeededIntakes';
import {type DueDose, listDueDoses} from '../intakes/dueDoses';
import {type Medication} from '../medication';
import {listMedications} from '../medicationRepository';
import {getLatestRegimen, isCourseOver} from '../medicationState';
import {hasSchedule} from '../regimen/regimen';

/** The doses of one person at one time. */
export type DoseSlot = {time: LocalTime; profileId: string; doses: DueDose[]};

export type AsNeededEntry = AsNeededSummary & {medication: Medication; logs: AsNeededLog[]};

export type DailyOverviewQuery = ZonedTime & {date: LocalDate; profileId?: string};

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

/** Without `profileId`, it covers the whole family. */
export const readDailyOverview = async (
  reader: SqlReader,
  {date, profileId, ...now}: DailyOverviewQuery,
): Promise<DailyOverview> => {
  const {currentTime, timeZone} = now;
  const today = toLocalDateTime(currentTime, timeZone).date;
  const dayQuery = {profileId, startDate: date, endDate: date};
  const weekDates = listWeekDates(date);
  const weekQuery = {profileId, startDate: weekDates[0], endDate: weekDates[6]};
  // A dose that a short pause hid today can still be recorded once the medication is resumed.
  const weekDoses = (await listDueDoses(reader, {...weekQuery, includesHidden: true}, now)).filter(
    dose => !dose.hiddenBy || (dose.date === today && dose.medication.status === 'active'),
  );
  const medications = await listMedications(reader, {profileId}, now);
  const isActive = (medication: Medication): boolean =>
    medication.status === 'active' &&
    medication.currentRegimen.startDate <= date &&
    !isCourseOver(medication, date);

  const asNeededLogs = await listAsNeededLogs(reader, dayQuery);
  const asNeededEntries: AsNeededEntry[] = [];
  for (const medication of medications) {
    const logs = asNeededLogs.filter(log => log.medicationId === medication.id);
    if (logs.length > 0 || (findAsNeededPhase(medication) && isActive(medication))) {
      asNeededEntries.push({
        medication,
        logs,
        ...(await readAsNeededSummary(reader, medication.id, currentTime)),
      });
    }
  }

  return {
    slots: groupIntoSlots(weekDoses.filter(dose => dose.date === date)),
    asNeededEntries,
    unscheduledMedications: medications.filter(
      medication => !hasSchedule(getLatestRegimen(medication)) && isActive(medication),
    ),
    datesWithDoses: [...new Set(weekDoses.map(dose => dose.date))],
  };
};
