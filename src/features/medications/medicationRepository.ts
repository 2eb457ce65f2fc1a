import type {SqlReader} from '../../shared/database/database';
import type {IntakeTime, Medication} from './medication';
import {frequencySchema} from './medication';

/** Narrows a read to one profile or one medication. An empty scope covers all profiles. */
export type MedicationScope = {profileId?: string; medicationId?: string};

/** `sql` becomes part of a statement, so it must never come from input. */
export type SqlCondition = {sql: string; parameters: string[]};

type MedicationRow = Omit<Medication, 'frequency' | 'intakeTimes' | 'refillReminder'> & {
  frequencyJson: string | null;
  refillReminder: number;
};

type IntakeTimeRow = Omit<IntakeTime, 'reminderOn'> & {medicationId: string; reminderOn: number};

/** Returns the condition on the `medications` table that selects `scope`. */
export const getScopeCondition = ({profileId, medicationId}: MedicationScope): SqlCondition => {
  if (medicationId !== undefined) {
    return {sql: 'id = ?', parameters: [medicationId]};
  }
  return profileId === undefined
    ? {sql: '1', parameters: []}
    : {sql: 'profile_id = ?', parameters: [profileId]};
};

export const selectMedications = async (
  reader: SqlReader,
  {sql, parameters}: SqlCondition,
): Promise<Medication[]> => {
  const rows = await reader.selectRows<MedicationRow>(
    `SELECT id, profile_id AS profileId, product_id AS productId, name,
       dose_thousandths / 1000.0 AS doseAmount, dose_unit AS doseUnit,
       frequency_json AS frequencyJson, intake_advice AS intakeAdvice, notes, photo_uri AS photoUri,
       start_date AS startDate, end_date AS endDate, status,
       stock_thousandths / 1000.0 AS stockCount,
       refill_threshold_thousandths / 1000.0 AS refillThreshold, refill_reminder AS refillReminder,
       threshold_reached_at AS thresholdReachedAt, created_at AS createdAt
     FROM medications WHERE ${sql} ORDER BY name COLLATE NOCASE, rowid`,
    parameters,
  );
  const timeRows = await reader.selectRows<IntakeTimeRow>(
    `SELECT medication_id AS medicationId, time, dose_thousandths / 1000.0 AS amount,
       reminder_on AS reminderOn
     FROM intake_times WHERE medication_id IN (SELECT id FROM medications WHERE ${sql})
     ORDER BY time`,
    parameters,
  );

  const medicationsById = new Map<string, Medication>();
  for (const {frequencyJson, ...row} of rows) {
    medicationsById.set(row.id, {
      ...row,
      frequency: frequencyJson === null ? null : frequencySchema.parse(JSON.parse(frequencyJson)),
      intakeTimes: [],
      refillReminder: row.refillReminder === 1,
    });
  }
  for (const {medicationId, time, amount, reminderOn} of timeRows) {
    medicationsById
      .get(medicationId)
      ?.intakeTimes.push({time, amount, reminderOn: reminderOn === 1});
  }
  return [...medicationsById.values()];
};

/** Returns medications of every status, sorted by name; of all profiles without `profileId`. */
export const listMedications = (reader: SqlReader, profileId?: string): Promise<Medication[]> =>
  selectMedications(reader, getScopeCondition({profileId}));

export const findMedication = async (
  reader: SqlReader,
  medicationId: string,
): Promise<Medication | null> =>
  (await selectMedications(reader, getScopeCondition({medicationId})))[0] ?? null;

export const getMedication = async (
  reader: SqlReader,
  medicationId: string,
): Promise<Medication> => {
  const medication = await findMedication(reader, medicationId);
  if (!medication) {
    throw new Error(`medicationId must identify a stored medication, received ${medicationId}`);
  }
  return medication;
};
