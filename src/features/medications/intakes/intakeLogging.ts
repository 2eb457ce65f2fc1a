import type {Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import {HOUR_MS} from '../../../shared/datetime/localDate';
import {readZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import {adjustStock, deductDose, updateThresholdInstant} from '../stock/stock';
import {toThousandths} from '../thousandths';
import type {IntakeState} from '../timeline/timeline';
import {type DoseKey, type DueDose, findDueDose} from './dueDoses';

/** A dose that is marked later than this is assumed to have been taken at its scheduled time. */
const MAX_LIVE_MARK_DELAY_MS = 12 * HOUR_MS;

const KEY_CONDITION = 'medication_id = ? AND date = ? AND time = ?';

const getKeyParameters = (key: DoseKey): string[] => [
  key.medicationId,
  key.scheduledDate,
  key.scheduledTime,
];

const deleteLog = async (transaction: Transaction, key: DoseKey): Promise<void> => {
  const [{deductedThousandths}] = await transaction.selectRows<{deductedThousandths: number}>(
    `SELECT deducted_thousandths AS deductedThousandths FROM intake_logs WHERE ${KEY_CONDITION}`,
    getKeyParameters(key),
  );
  await adjustStock(transaction, key.medicationId, deductedThousandths);
  await transaction.executeStatement(
    `DELETE FROM intake_logs WHERE ${KEY_CONDITION}`,
    getKeyParameters(key),
  );
};

const insertLog = async (
  transaction: Transaction,
  dose: DueDose,
  state: IntakeState,
  currentTime: Date,
): Promise<void> => {
  const isTaken = state === 'taken';
  const isRetroactive = currentTime.getTime() - dose.dueAt.getTime() > MAX_LIVE_MARK_DELAY_MS;
  const takenAt = isRetroactive ? dose.dueAt : currentTime;
  await insertRow(transaction, 'intake_logs', {
    medication_id: dose.medicationId,
    date: dose.scheduledDate,
    time: dose.scheduledTime,
    state,
    dose_thousandths: toThousandths(dose.amount),
    dose_unit: dose.unit,
    deducted_thousandths: isTaken ? await deductDose(transaction, dose.medicationId, dose) : 0,
    logged_at: currentTime.toISOString(),
    taken_at: isTaken ? takenAt.toISOString() : null,
  });
};

/**
 * Marks doses as taken or skipped, or removes their mark when `state` is null. It ignores a dose
 * that already has this state or is no longer scheduled, as after an outdated notification.
 */
export const setDoseStates = async (
  transaction: Transaction,
  doseKeys: DoseKey[],
  state: IntakeState | null,
  clock: Clock,
): Promise<void> => {
  const now = readZonedTime(clock);
  for (const key of doseKeys) {
    const dose = await findDueDose(transaction, key, now);
    if (!dose || (dose.log?.state ?? null) === state) {
      continue;
    }
    if (dose.log) {
      await deleteLog(transaction, dose);
    }
    if (state) {
      await insertLog(transaction, dose, state, now.currentTime);
    }
    await updateThresholdInstant(transaction, dose.medicationId, clock);
  }
};

/** Corrects the real time of a taken dose. Does nothing for any other dose. */
export const correctIntakeTime = async (
  transaction: Transaction,
  key: DoseKey,
  takenAt: Date,
): Promise<void> => {
  await transaction.executeStatement(
    `UPDATE intake_logs SET taken_at = ? WHERE ${KEY_CONDITION} AND state = 'taken'`,
    [takenAt.toISOString(), ...getKeyParameters(key)],
  );
};
