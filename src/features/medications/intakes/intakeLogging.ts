import type {Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import {HOUR_MS} from '../../../shared/datetime/localDate';
import {readZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import type {Dose} from '../medication';
import {adjustStock, deductDose} from '../stock/stockDeduction';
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
    deducted_thousandths: isTaken
      ? await deductDose(transaction, dose.medicationId, dose, takenAt)
      : 0,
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
  }
};

/** Corrects the real time of a taken dose. Does nothing for any other dose. */
export const correctIntakeTime = async (
  transaction: Transaction,
  key: DoseKey,
  takenAt: Date,
): Promise<void> => {
  const [log] = await transaction.selectRows<Dose & {deductedThousandths: number}>(
    `SELECT dose_thousandths / 1000.0 AS amount, dose_unit AS unit,
       deducted_thousandths AS deductedThousandths
     FROM intake_logs WHERE ${KEY_CONDITION} AND state = 'taken'`,
    getKeyParameters(key),
  );
  if (!log) {
    return;
  }
  // The new time may be on the other side of the last stock count.
  await adjustStock(transaction, key.medicationId, log.deductedThousandths);
  const deductedThousandths = await deductDose(transaction, key.medicationId, log, takenAt);
  await transaction.executeStatement(
    `UPDATE intake_logs SET taken_at = ?, deducted_thousandths = ? WHERE ${KEY_CONDITION}`,
    [takenAt.toISOString(), deductedThousandths, ...getKeyParameters(key)],
  );
};
