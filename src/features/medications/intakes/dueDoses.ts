import type {SqlReader} from '../../../shared/database/database';
import {type DateRange} from '../../../shared/datetime/localDate';
import type {Dose, Medication} from '../medication';
import {getScopeCondition, type MedicationScope, selectMedications} from '../medicationRepository';
import {type DoseKey, expandSchedules, getDoseId, type ScheduledDose} from './doseExpansion';
import {selectSchedules} from './scheduleRepository';

export type IntakeState = 'taken' | 'skipped';

type IntakeLog = {state: IntakeState; loggedAt: string};

export type DueDose = ScheduledDose & {
  /** The result of `getDoseId`. */
  id: string;
  profileId: string;
  medication: Medication;
  /** Null while the dose is unmarked. */
  log: IntakeLog | null;
};

export type DoseQuery = DateRange & MedicationScope;

type LogRow = DoseKey & Dose & IntakeLog;

const compareText = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

/** Returns the scheduled doses with their logs, sorted by date, time and medication name. */
export const listDueDoses = async (reader: SqlReader, query: DoseQuery): Promise<DueDose[]> => {
  const scope = getScopeCondition(query);
  const dates = [query.startDate, query.endDate];
  const parameters = [...scope.parameters, ...dates];
  const scopeSql = `medication_id IN (SELECT id FROM medications WHERE ${scope.sql})`;
  const periodSql = 'last_date >= ? AND first_date <= ?';
  const logDateSql = 'date BETWEEN ? AND ?';

  const schedules = await selectSchedules(reader, {
    sql: `${scopeSql} AND ${periodSql}`,
    parameters,
  });
  const logRows = await reader.selectRows<LogRow>(
    `SELECT medication_id AS medicationId, date, time, dose_thousandths / 1000.0 AS amount,
       dose_unit AS unit, state, logged_at AS loggedAt
     FROM intake_logs WHERE ${scopeSql} AND ${logDateSql}`,
    parameters,
  );
  const medications = await selectMedications(reader, {
    sql: `${scope.sql} AND (
      EXISTS (SELECT 1 FROM intake_schedules WHERE medication_id = medications.id AND ${periodSql})
      OR EXISTS (SELECT 1 FROM intake_logs WHERE medication_id = medications.id AND ${logDateSql}))`,
    parameters: [...parameters, ...dates],
  });
  const medicationIndexes = Object.fromEntries(medications.map(({id}, index) => [id, index]));

  const dosesById = new Map<string, DueDose>();
  const setDose = (dose: ScheduledDose, log: IntakeLog | null): void => {
    // Outside a transaction, the medication may be deleted between the reads.
    const medication = medications[medicationIndexes[dose.medicationId]];
    if (medication) {
      const id = getDoseId(dose);
      dosesById.set(id, {...dose, id, profileId: medication.profileId, medication, log});
    }
  };
  for (const dose of expandSchedules(schedules, query)) {
    setDose(dose, null);
  }
  // A log keeps its own dose, also when it was marked ahead and its schedule changed since.
  for (const {state, loggedAt, ...dose} of logRows) {
    const reminderOn = dosesById.get(getDoseId(dose))?.reminderOn ?? false;
    setDose({...dose, reminderOn}, {state, loggedAt});
  }

  return [...dosesById.values()].sort(
    (first, second) =>
      compareText(first.date, second.date) ||
      compareText(first.time, second.time) ||
      medicationIndexes[first.medicationId] - medicationIndexes[second.medicationId],
  );
};

export const listMedicationDoses = (
  reader: SqlReader,
  {medicationId, date}: Omit<DoseKey, 'time'>,
): Promise<DueDose[]> => listDueDoses(reader, {medicationId, startDate: date, endDate: date});
