import type {SqlReader, Transaction} from '../../shared/database/database';
import {insertRow, saveRow} from '../../shared/database/rowWriter';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {getCurrentLocalDateTime, type LocalDateTime} from '../../shared/datetime/zonedTime';
import type {Clock} from '../../shared/dependencies/deviceServices';
import {listMedicationDoses} from './intakes/dueDoses';
import {moveFutureLogs} from './intakes/futureLogs';
import {closeSchedules, openSchedules} from './intakes/scheduleRepository';
import {
  getMedicationStatus,
  isPastEndDate,
  type Medication,
  type MedicationInput,
} from './medication';
import {findMedication, getMedication} from './medicationRepository';
import {
  type ChangeStart,
  type DayPlan,
  planRegimenChange,
  planResume,
  planStartNow,
  planStop,
  type RegimenChange,
} from './regimenChange';
import {clearDeductions, updateThresholdInstant} from './stock/stock';
import {toThousandths} from './thousandths';

const writeMedicationRow = async (
  transaction: Transaction,
  input: MedicationInput,
  stored: Medication | null,
  clock: Clock,
): Promise<void> => {
  const storedStockCount = stored?.stockCount ?? null;
  const {stockCount = storedStockCount, refillThreshold} = input;
  const isRestocked = (stockCount ?? 0) > (storedStockCount ?? 0);
  if (storedStockCount !== null && (stockCount === null || stored?.doseUnit !== input.doseUnit)) {
    await clearDeductions(transaction, input.id);
  }
  await saveRow(transaction, 'medications', {
    id: input.id,
    profile_id: input.profileId,
    product_id: input.productId,
    name: input.name,
    dose_thousandths: toThousandths(input.doseAmount),
    dose_unit: input.doseUnit,
    frequency_json: input.frequency && JSON.stringify(input.frequency),
    intake_advice: input.intakeAdvice,
    notes: input.notes,
    photo_uri: input.photoUri,
    start_date: input.startDate,
    end_date: input.endDate,
    status: stored?.status ?? 'active',
    stock_thousandths: stockCount === null ? null : toThousandths(stockCount),
    refill_threshold_thousandths: refillThreshold === null ? null : toThousandths(refillThreshold),
    refill_reminder: Number(input.refillReminder),
    threshold_reached_at: isRestocked ? null : (stored?.thresholdReachedAt ?? null),
    created_at: stored?.createdAt ?? clock.getCurrentTime().toISOString(),
  });
  await updateThresholdInstant(transaction, input.id, clock);
};

const writeIntakeTimes = async (
  transaction: Transaction,
  {id, intakeTimes}: MedicationInput,
  today: LocalDate,
): Promise<void> => {
  await transaction.executeStatement('DELETE FROM intake_times WHERE medication_id = ?', [id]);
  for (const {time, amount, reminderOn} of intakeTimes) {
    await insertRow(transaction, 'intake_times', {
      medication_id: id,
      time,
      dose_thousandths: toThousandths(amount),
      reminder_on: Number(reminderOn),
    });
  }
  if (intakeTimes.length > 0) {
    // A dose that stays today at a former time has its reminder on if any intake time has.
    await transaction.executeStatement(
      `UPDATE intake_schedules SET reminder_on = COALESCE(
         (SELECT reminder_on FROM intake_times
          WHERE medication_id = intake_schedules.medication_id AND time = intake_schedules.time), ?)
       WHERE medication_id = ? AND last_date >= ?`,
      [Number(intakeTimes.some(({reminderOn}) => reminderOn)), id, today],
    );
  }
};

const replaceSchedules = async (
  transaction: Transaction,
  medication: MedicationInput,
  today: LocalDate,
  {keptDoses, addedDoses}: DayPlan,
): Promise<void> => {
  const keptTimes = keptDoses.map(dose => dose.time);
  await closeSchedules(transaction, medication.id, today, keptTimes);
  await openSchedules(transaction, medication, time =>
    addedDoses.some(dose => dose.time === time) ? today : addDays(today, 1),
  );
};

/** Describes how saving `input` would change today's doses. Null when no stored dose changes. */
export const readRegimenChange = async (
  reader: SqlReader,
  input: MedicationInput,
  now: LocalDateTime,
): Promise<RegimenChange | null> => {
  const stored = await findMedication(reader, input.id);
  if (stored?.status !== 'active') {
    return null;
  }
  const todayDoses = await listMedicationDoses(reader, {medicationId: input.id, date: now.date});
  return planRegimenChange(stored, input, todayDoses, now);
};

/**
 * Creates a medication with doses from its `startDate`, or edits one without changing past days.
 * `changeStart` is the user's answer for an edit whose `RegimenChange` has `needsChoice`.
 * With `now`, a new or changed regimen follows `planStartNow`.
 */
export const saveMedication = async (
  transaction: Transaction,
  input: MedicationInput,
  clock: Clock,
  changeStart: ChangeStart | 'now' = 'tomorrow',
): Promise<void> => {
  const now = getCurrentLocalDateTime(clock);
  const stored = await findMedication(transaction, input.id);
  const change = await readRegimenChange(transaction, input, now);
  await writeMedicationRow(transaction, input, stored, clock);
  await writeIntakeTimes(transaction, input, now.date);
  if (stored) {
    await moveFutureLogs(transaction, stored, input, now.date);
  }
  if (changeStart === 'now') {
    if (!stored || change) {
      const doses = await listMedicationDoses(transaction, {
        medicationId: input.id,
        date: now.date,
      });
      await replaceSchedules(transaction, input, now.date, planStartNow(input, doses, now));
    }
  } else if (!stored) {
    await openSchedules(transaction, input, () => input.startDate);
  } else if (change) {
    const plan = change.plans[change.needsChoice ? changeStart : 'today'];
    await replaceSchedules(transaction, input, now.date, plan);
  }
};

const stopMedication = async (
  transaction: Transaction,
  medicationId: string,
  status: 'paused' | 'ended',
  clock: Clock,
): Promise<void> => {
  const now = getCurrentLocalDateTime(clock);
  const todayDoses = await listMedicationDoses(transaction, {medicationId, date: now.date});
  const keptTimes = planStop(todayDoses, now).keptDoses.map(dose => dose.time);
  await closeSchedules(transaction, medicationId, now.date, keptTimes);
  await transaction.executeStatement('UPDATE medications SET status = ? WHERE id = ?', [
    status,
    medicationId,
  ]);
  await updateThresholdInstant(transaction, medicationId, clock);
};

export const pauseMedication = (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => stopMedication(transaction, medicationId, 'paused', clock);

export const endMedication = (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => stopMedication(transaction, medicationId, 'ended', clock);

/** Resumes a paused or ended medication. An end date that has passed is removed. */
export const resumeMedication = async (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => {
  const now = getCurrentLocalDateTime(clock);
  const stored = await getMedication(transaction, medicationId);
  if (getMedicationStatus(stored, now.date) === 'active') {
    return;
  }
  const medication = {...stored, endDate: isPastEndDate(stored, now.date) ? null : stored.endDate};
  const todayDoses = await listMedicationDoses(transaction, {medicationId, date: now.date});
  await replaceSchedules(
    transaction,
    medication,
    now.date,
    planResume(medication, todayDoses, now),
  );
  await transaction.executeStatement(
    "UPDATE medications SET status = 'active', end_date = ? WHERE id = ?",
    [medication.endDate, medicationId],
  );
  await updateThresholdInstant(transaction, medicationId, clock);
};

/** Also deletes its schedules and logs. Call `deleteUnreferencedPhotos` after the commit. */
export const deleteMedication = async (
  transaction: Transaction,
  medicationId: string,
): Promise<void> => {
  await transaction.executeStatement('DELETE FROM medications WHERE id = ?', [medicationId]);
};
