import type {SqlReader} from '../../shared/database/database';
import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import type {DiaryEntry} from '../diaries/diaryEntry';
import {readLatestDiaryEntries} from '../diaries/diaryRepository';
import type {Medication} from '../medications/medication';
import {listMedicationOverviews} from '../medications/medicationOverviews';
import {filterOpenReminders} from '../vaccinations/reminderCompletion';
import type {VaccinationReminder} from '../vaccinations/vaccination';
import {readVaccinationRecords} from '../vaccinations/vaccinationRepository';

export type HealthSummary = {
  medicationCount: number;
  activeMedications: Medication[];
  lowStockCount: number;
  vaccinationCount: number;
  nextVaccination?: VaccinationReminder;
  latestDiaryEntry?: DiaryEntry;
};

export const readHealthSummary = async (
  reader: SqlReader,
  profileId: string,
  clockReading: ClockReading,
): Promise<HealthSummary> => {
  const overviews = await listMedicationOverviews(reader, {profileId}, clockReading);
  const medications = overviews.map(({medication}) => medication);
  const activeMedications = medications.filter(({status}) => status === 'active');
  const {vaccinations, reminders} = await readVaccinationRecords(reader, profileId);
  const {entries} = await readLatestDiaryEntries(reader, profileId);
  return {
    medicationCount: medications.length,
    activeMedications,
    lowStockCount: overviews.filter(({stock}) => stock?.isLow).length,
    vaccinationCount: vaccinations.length,
    nextVaccination: filterOpenReminders(reminders, vaccinations)[0],
    latestDiaryEntry: entries[0],
  };
};

export const hasRecords = (summary: HealthSummary): boolean =>
  summary.medicationCount > 0 ||
  summary.vaccinationCount > 0 ||
  summary.latestDiaryEntry !== undefined;
