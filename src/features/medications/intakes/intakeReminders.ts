import type {Transaction} from '../../../shared/database/database';
import type {LocalTime} from '../../../shared/datetime/localDate';
import {readZonedTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import type {Medication, MedicationDetails} from '../medication';
import {getMedication, writeIntakeReminders} from '../medicationRepository';
import {isReminderOn, listRegimens} from '../medicationState';
import {listRegimenTimes} from '../regimen/regimen';
import type {DoseKey} from './dueDoses';

const listScheduledTimes = (medication: Medication): LocalTime[] => {
  const intakeTimes = listRegimens(medication).flatMap(listRegimenTimes);
  return [...new Set(intakeTimes.map(({time}) => time))];
};

/** Drops a muted time that is no longer scheduled, so that it reminds if it is added again. */
export const saveIntakeReminders = async (
  transaction: Transaction,
  {id, hasIntakeReminders, mutedTimes}: MedicationDetails,
  now: ZonedTime,
): Promise<void> => {
  const scheduledTimes = listScheduledTimes(await getMedication(transaction, id, now));
  const remainingTimes = mutedTimes.filter(time => scheduledTimes.includes(time));
  await writeIntakeReminders(transaction, id, hasIntakeReminders, remainingTimes);
};

/** Turns the reminder of one intake time on or off, for every date. */
export const setIntakeReminder = async (
  transaction: Transaction,
  {medicationId, scheduledTime}: Omit<DoseKey, 'scheduledDate'>,
  isOn: boolean,
  clock: Clock,
): Promise<void> => {
  const medication = await getMedication(transaction, medicationId, readZonedTime(clock));
  const times = [...new Set([...listScheduledTimes(medication), scheduledTime])];
  const mutedTimes = times.filter(time =>
    time === scheduledTime ? !isOn : !isReminderOn(medication, time),
  );
  const hasReminders = mutedTimes.length < times.length;
  await writeIntakeReminders(
    transaction,
    medicationId,
    hasReminders,
    hasReminders ? mutedTimes : [],
  );
};
