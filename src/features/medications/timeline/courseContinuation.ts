import type {Transaction} from '../../../shared/database/transaction';
import {addDays, countDaysBetween, type LocalDate} from '../../../shared/datetime/localDate';
import {readZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import type {Medication} from '../medication';
import {resumeMedication, saveMedication} from '../medicationActions';
import {getMedication} from '../medicationRepository';
import {getLatestRegimen, getTimelineDate, toMedicationInput} from '../medicationState';
import type {Regimen} from '../regimen/regimen';
import {getScheduledAt} from './timeline';
import {listRegimenDoses} from './timelineDoses';

/** Returns the same course from today, or from tomorrow if one of today's doses has passed. */
export const getRepeatedCourse = (medication: Medication): Regimen => {
  const regimen = getLatestRegimen(medication);
  const moveTo = (startDate: LocalDate): Regimen => ({
    ...regimen,
    startDate,
    endDate:
      regimen.endDate && addDays(startDate, countDaysBetween(regimen.startDate, regimen.endDate)),
  });
  const today = getTimelineDate(medication);
  const todayDoses = listRegimenDoses(moveTo(today), {startDate: today, endDate: today});
  const hasPassedDose = todayDoses.some(dose => getScheduledAt(dose) < medication.timelineTime);
  return moveTo(hasPassedDose ? addDays(today, 1) : today);
};

/** Resumes a course whose last day has passed, with the `regimen` that the user chose for it. */
export const continueCourse = async (
  transaction: Transaction,
  medicationId: string,
  regimen: Regimen,
  clock: Clock,
): Promise<void> => {
  const medication = await getMedication(transaction, medicationId, readZonedTime(clock));
  await saveMedication(transaction, {...toMedicationInput(medication), regimen}, clock);
  await resumeMedication(transaction, medicationId, clock);
};
