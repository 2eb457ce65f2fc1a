import {z} from 'zod';

import type {SqlReader, Transaction} from '../../shared/database/database';
import {saveRow} from '../../shared/database/rowWriter';
import {addDays, type LocalTime, MAX_DATE} from '../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import {type Medication, type MedicationDetails} from './medication';
import {getMedicationState} from './medicationState';
import {localTimeSchema} from './regimen/intakeTimes';
import {STOCK_COLUMNS, type StockRow, toStockRecord} from './stock/stockRecord';
import {MAX_ZONE_OFFSET_DAYS} from './timeline/timeline';
import {selectTimelines} from './timeline/timelineRepository';

/** Narrows a read to one profile or one medication. An empty scope covers all profiles. */
export type MedicationScope = {profileId?: string; medicationId?: string};

/** `sql` becomes part of a statement, so it must never come from input. */
export type SqlCondition = {sql: string; parameters: string[]};

type EncodedFields = {
  substances: string;
  mutedTimes: string;
  hasIntakeReminders: number;
  hasFollowUpReminders: number;
};

type MedicationRow = Omit<MedicationDetails, keyof EncodedFields> &
  EncodedFields &
  StockRow & {createdAt: string};

const substancesSchema = z.array(z.string());
const mutedTimesSchema = z.array(localTimeSchema);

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
  condition: SqlCondition,
  now: ZonedTime,
): Promise<Medication[]> => {
  const rows = await reader.selectRows<MedicationRow>(
    `SELECT id, profile_id AS profileId, product_id AS productId, name,
       substances_json AS substances, composition_key AS compositionKey,
       form_category AS formCategory, reason, intake_advice AS intakeAdvice, notes, photo_uri AS photoUri,
       has_intake_reminders AS hasIntakeReminders, muted_times_json AS mutedTimes,
       has_follow_up_reminders AS hasFollowUpReminders, created_at AS createdAt, ${STOCK_COLUMNS}
     FROM medications WHERE ${condition.sql} ORDER BY name COLLATE NOCASE, rowid`,
    condition.parameters,
  );
  const yesterday = addDays(toLocalDateTime(now.currentTime, now.timeZone).date, -1);
  const timelines = await selectTimelines(reader, condition, {
    startDate: addDays(yesterday, -MAX_ZONE_OFFSET_DAYS),
    endDate: MAX_DATE,
  });

  return rows.flatMap(row => {
    const timeline = timelines.get(row.id);
    // Outside a transaction, the medication may be deleted between the reads.
    if (!timeline) {
      return [];
    }
    return {
      ...row,
      substances: substancesSchema.parse(JSON.parse(row.substances)),
      mutedTimes: mutedTimesSchema.parse(JSON.parse(row.mutedTimes)),
      hasIntakeReminders: row.hasIntakeReminders === 1,
      hasFollowUpReminders: row.hasFollowUpReminders === 1,
      ...toStockRecord(row),
      ...getMedicationState(timeline, now),
    };
  });
};

/** Returns medications of every status, sorted by name. */
export const listMedications = (
  reader: SqlReader,
  scope: MedicationScope,
  now: ZonedTime,
): Promise<Medication[]> => selectMedications(reader, getScopeCondition(scope), now);

export const findMedication = async (
  reader: SqlReader,
  medicationId: string,
  now: ZonedTime,
): Promise<Medication | null> => (await listMedications(reader, {medicationId}, now))[0] ?? null;

export const getMedication = async (
  reader: SqlReader,
  medicationId: string,
  now: ZonedTime,
): Promise<Medication> => {
  const medication = await findMedication(reader, medicationId, now);
  if (!medication) {
    throw new Error(`medicationId must identify a stored medication, received ${medicationId}`);
  }
  return medication;
};

export const writeMedicationDetails = (
  transaction: Transaction,
  details: MedicationDetails,
  createdAt: string,
): Promise<void> =>
  saveRow(transaction, 'medications', {
    id: details.id,
    profile_id: details.profileId,
    product_id: details.productId,
    name: details.name,
    substances_json: JSON.stringify(details.substances),
    composition_key: details.compositionKey,
    form_category: details.formCategory,
    reason: details.reason,
    intake_advice: details.intakeAdvice,
    notes: details.notes,
    photo_uri: details.photoUri,
    has_follow_up_reminders: Number(details.hasFollowUpReminders),
    created_at: createdAt,
  });

export const writeIntakeReminders = async (
  transaction: Transaction,
  medicationId: string,
  hasIntakeReminders: boolean,
  mutedTimes: LocalTime[],
): Promise<void> => {
  await transaction.executeStatement(
    'UPDATE medications SET has_intake_reminders = ?, muted_times_json = ? WHERE id = ?',
    [Number(hasIntakeReminders), JSON.stringify(mutedTimes), medicationId],
  );
};
