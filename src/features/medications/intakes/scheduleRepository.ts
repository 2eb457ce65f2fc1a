import type {SqlReader, Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import {MAX_DATE} from '../../../shared/datetime/localDate';
import {addDays, type LocalDate, type LocalTime} from '../../../shared/datetime/localDate';
import {createRecordId} from '../../../shared/identifiers/recordId';
import {recurringFrequencySchema} from '../medication';
import {isPastEndDate, isRecurring, type MedicationInput} from '../medication';
import type {SqlCondition} from '../medicationRepository';
import {toThousandths} from '../thousandths';
import {type DoseKey, type IntakeSchedule, isScheduleDue} from './doseExpansion';

type ScheduleRow = Omit<IntakeSchedule, 'frequency' | 'reminderOn'> & {
  frequencyJson: string;
  reminderOn: number;
};

export const selectSchedules = async (
  reader: SqlReader,
  {sql, parameters}: SqlCondition,
): Promise<IntakeSchedule[]> => {
  const rows = await reader.selectRows<ScheduleRow>(
    `SELECT id, medication_id AS medicationId, time, dose_thousandths / 1000.0 AS amount,
       dose_unit AS unit, reminder_on AS reminderOn, frequency_json AS frequencyJson,
       anchor_date AS anchorDate, first_date AS firstDate, last_date AS lastDate
     FROM intake_schedules WHERE ${sql}`,
    parameters,
  );
  return rows.map(({frequencyJson, ...row}) => ({
    ...row,
    frequency: recurringFrequencySchema.parse(JSON.parse(frequencyJson)),
    reminderOn: row.reminderOn === 1,
  }));
};

/** Removes every dose from `today` on, except today's doses at `keptTimes`. */
export const closeSchedules = async (
  transaction: Transaction,
  medicationId: string,
  today: LocalDate,
  keptTimes: LocalTime[],
): Promise<void> => {
  const schedules = await selectSchedules(transaction, {
    sql: 'medication_id = ? AND last_date >= ?',
    parameters: [medicationId, today],
  });
  for (const schedule of schedules) {
    const isKeptToday = keptTimes.includes(schedule.time) && isScheduleDue(schedule, today);
    const lastDate = isKeptToday ? today : addDays(today, -1);
    if (lastDate < schedule.firstDate) {
      await transaction.executeStatement('DELETE FROM intake_schedules WHERE id = ?', [
        schedule.id,
      ]);
    } else {
      await transaction.executeStatement('UPDATE intake_schedules SET last_date = ? WHERE id = ?', [
        lastDate,
        schedule.id,
      ]);
    }
  }
};

/** Opens a period for each intake time, on `startDate` or `getEarliestDate(time)` if that is later. */
export const openSchedules = async (
  transaction: Transaction,
  medication: MedicationInput,
  getEarliestDate: (time: LocalTime) => LocalDate,
): Promise<void> => {
  const {frequency, intakeTimes, startDate, endDate} = medication;
  if (!isRecurring(frequency)) {
    return;
  }
  for (const {time, amount, reminderOn} of intakeTimes) {
    const earliestDate = getEarliestDate(time);
    if (!isPastEndDate(medication, earliestDate)) {
      await insertRow(transaction, 'intake_schedules', {
        id: createRecordId(),
        medication_id: medication.id,
        time,
        dose_thousandths: toThousandths(amount),
        dose_unit: medication.doseUnit,
        reminder_on: Number(reminderOn),
        frequency_json: JSON.stringify(frequency),
        anchor_date: startDate,
        first_date: earliestDate > startDate ? earliestDate : startDate,
        // Unlike NULL, it lets one index range find open and closed periods.
        last_date: endDate ?? MAX_DATE,
      });
    }
  }
};

/** Turns the reminder of one intake time on or off, for every date. */
export const setIntakeReminder = async (
  transaction: Transaction,
  {medicationId, time}: Omit<DoseKey, 'date'>,
  reminderOn: boolean,
): Promise<void> => {
  for (const table of ['intake_times', 'intake_schedules']) {
    await transaction.executeStatement(
      `UPDATE ${table} SET reminder_on = ? WHERE medication_id = ? AND time = ?`,
      [Number(reminderOn), medicationId, time],
    );
  }
};
