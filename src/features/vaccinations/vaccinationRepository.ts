import {z} from 'zod';

import type {SqlReader, Transaction} from '../../shared/database/database';
import {saveRow} from '../../shared/database/rowWriter';
import {filterOpenReminders} from './reminderCompletion';
import type {Vaccination, VaccinationReminder} from './vaccination';

type VaccinationRow = Omit<Vaccination, 'diseaseCodes'> & {diseaseCodesJson: string};
type ReminderRow = Omit<VaccinationReminder, 'diseaseCodes' | 'createdDate' | 'isCompleted'> & {
  createdDate: string | null;
  diseaseCodesJson: string;
  isCompleted: number;
};

/** Vaccinations are newest first; reminders, completed ones included, are earliest first. */
export type VaccinationRecords = {vaccinations: Vaccination[]; reminders: VaccinationReminder[]};

export type VaccinationEntry = {vaccination: Vaccination; reminder: VaccinationReminder | null};

const diseaseCodesSchema = z.array(z.string());

const selectVaccinations = async (
  reader: SqlReader,
  whereClause = '',
  parameters: string[] = [],
  orderClause = 'ORDER BY date DESC, rowid DESC',
): Promise<Vaccination[]> => {
  const rows = await reader.selectRows<VaccinationRow>(
    `SELECT id, profile_id AS profileId, vaccine_code AS vaccineCode, vaccine_name AS vaccineName,
       disease_codes_json AS diseaseCodesJson, date, dose_number AS doseNumber, batch,
       vaccination_location AS vaccinationLocation, notes
     FROM vaccinations ${whereClause} ${orderClause}`,
    parameters,
  );
  return rows.map(({diseaseCodesJson, ...row}) => ({
    ...row,
    diseaseCodes: diseaseCodesSchema.parse(JSON.parse(diseaseCodesJson)),
  }));
};

const selectReminders = async (
  reader: SqlReader,
  whereClause = '',
  parameters: string[] = [],
): Promise<VaccinationReminder[]> => {
  const rows = await reader.selectRows<ReminderRow>(
    `SELECT id, profile_id AS profileId, vaccination_id AS vaccinationId, due_date AS dueDate, title,
       disease_codes_json AS diseaseCodesJson, created_date AS createdDate,
       is_completed AS isCompleted
     FROM vaccination_reminders ${whereClause} ORDER BY due_date, title`,
    parameters,
  );
  return rows.map(({diseaseCodesJson, ...row}) => ({
    ...row,
    diseaseCodes: diseaseCodesSchema.parse(JSON.parse(diseaseCodesJson)),
    createdDate: row.createdDate ?? undefined,
    isCompleted: row.isCompleted === 1,
  }));
};

/** Returns one profile's vaccinations, newest first. */
export const listVaccinations = (reader: SqlReader, profileId: string): Promise<Vaccination[]> =>
  selectVaccinations(reader, 'WHERE profile_id = ?', [profileId]);

/** Returns one profile's vaccinations, the last one entered first. */
export const listVaccinationsByEntry = (
  reader: SqlReader,
  profileId: string,
): Promise<Vaccination[]> =>
  selectVaccinations(reader, 'WHERE profile_id = ?', [profileId], 'ORDER BY rowid DESC');

export const readVaccinationRecords = async (
  reader: SqlReader,
  profileId: string,
): Promise<VaccinationRecords> => ({
  vaccinations: await listVaccinations(reader, profileId),
  reminders: await selectReminders(reader, 'WHERE profile_id = ?', [profileId]),
});

/** Returns the open reminders of all profiles, overdue ones included, earliest first. */
export const listOpenVaccinationReminders = async (
  reader: SqlReader,
): Promise<VaccinationReminder[]> =>
  filterOpenReminders(await selectReminders(reader), await selectVaccinations(reader));

export const saveVaccinationReminder = (
  transaction: Transaction,
  reminder: VaccinationReminder,
): Promise<void> =>
  saveRow(transaction, 'vaccination_reminders', {
    id: reminder.id,
    profile_id: reminder.profileId,
    vaccination_id: reminder.vaccinationId,
    due_date: reminder.dueDate,
    title: reminder.title,
    disease_codes_json: JSON.stringify(reminder.diseaseCodes),
    created_date: reminder.createdDate ?? null,
    is_completed: Number(reminder.isCompleted),
  });

/** Inserts or updates the record, and replaces its reminder. */
export const saveVaccination = async (
  transaction: Transaction,
  {vaccination, reminder}: VaccinationEntry,
): Promise<void> => {
  await saveRow(transaction, 'vaccinations', {
    id: vaccination.id,
    profile_id: vaccination.profileId,
    vaccine_code: vaccination.vaccineCode,
    vaccine_name: vaccination.vaccineName,
    disease_codes_json: JSON.stringify(vaccination.diseaseCodes),
    date: vaccination.date,
    dose_number: vaccination.doseNumber,
    batch: vaccination.batch,
    vaccination_location: vaccination.vaccinationLocation,
    notes: vaccination.notes,
  });
  await transaction.executeStatement('DELETE FROM vaccination_reminders WHERE vaccination_id = ?', [
    vaccination.id,
  ]);
  if (reminder) {
    await saveVaccinationReminder(transaction, reminder);
  }
};

/** Also deletes the record's reminder. */
export const deleteVaccination = (transaction: Transaction, id: string): Promise<number> =>
  transaction.executeStatement('DELETE FROM vaccinations WHERE id = ?', [id]);

export const deleteVaccinationReminder = (transaction: Transaction, id: string): Promise<number> =>
  transaction.executeStatement('DELETE FROM vaccination_reminders WHERE id = ?', [id]);
