import type {SqlReader} from '../../shared/database/database';
import {addDays} from '../../shared/datetime/localDate';
import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import type {DiaryEntry} from '../diaries/diaryEntry';
import {readLatestDiaryEntries} from '../diaries/diaryRepository';
import {type DueDose, listDueDoses} from '../medications/intakes/dueDoses';
import {listMedicationOverviews} from '../medications/medicationOverviews';
import {filterOpenReminders} from '../vaccinations/reminderCompletion';
import type {VaccinationReminder} from '../vaccinations/vaccination';
import {readVaccinationRecords} from '../vaccinations/vaccinationRepository';

/** Far enough to find the next dose of a weekly medicine. */
const LOOKAHEAD_DAY_COUNT = 7;

export type HealthSummary = {
  /** From today on. */
  doses: DueDose[];
  medicationCount: number;
  activeMedicationCount: number;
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
  const {today} = clockReading;
  const overviews = await listMedicationOverviews(reader, {profileId}, clockReading);
  const medications = overviews.map(({medication}) => medication);
  const activeMedications = medications.filter(({status}) => status === 'active');
  const {vaccinations, reminders} = await readVaccinationRecords(reader, profileId);
  const {entries} = await readLatestDiaryEntries(reader, profileId);
  return {
    doses: await listDueDoses(
      reader,
      {
        profileId,
        startDate: today,
        endDate: addDays(today, LOOKAHEAD_DAY_COUNT),
      },
      clockReading,
    ),
    medicationCount: medications.length,
    activeMedicationCount: activeMedications.length,
    lowStockCount: overviews.filter(({stock}) => stock?.isLow).length,
    vaccinationCount: vaccinations.length,
    nextVaccination: filterOpenReminders(reminders, vaccinations)[0],
    latestDiaryEntry: entries[0],
  };
};
