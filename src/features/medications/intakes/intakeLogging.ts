import type {Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import {adjustStock, deductDose, updateThresholdInstant} from '../stock/stock';
import {toThousandths} from '../thousandths';
import type {DoseKey} from './doseExpansion';
import {type DueDose, type IntakeState, listMedicationDoses} from './dueDoses';

const deleteLog = async (
  transaction: Transaction,
  {medicationId, date, time}: DoseKey,
): Promise<void> => {
  const source = 'FROM intake_logs WHERE medication_id = ? AND date = ? AND time = ?';
  const parameters = [medicationId, date, time];
  const [{deductedThousandths}] = await transaction.selectRows<{deductedThousandths: number}>(
    `SELECT deducted_thousandths AS deductedThousandths ${source}`,
    parameters,
  );
  await adjustStock(transaction, medicationId, deductedThousandths);
  await transaction.executeStatement(`DELETE ${source}`, parameters);
};

const insertLog = async (
  transaction: Transaction,
  dose: DueDose,
  state: IntakeState,
  clock: Clock,
): Promise<void> => {
  const deductedThousandths =
    state === 'taken' ? await deductDose(transaction, dose.medicationId, dose) : 0;
  await insertRow(transaction, 'intake_logs', {
    medication_id: dose.medicationId,
    date: dose.date,
    time: dose.time,
    state,
    dose_thousandths: toThousandths(dose.amount),
    dose_unit: dose.unit,
    deducted_thousandths: deductedThousandths,
    logged_at: clock.getCurrentTime().toISOString(),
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
  for (const key of doseKeys) {
    const dose = (await listMedicationDoses(transaction, key)).find(({time}) => time === key.time);
    if (!dose || (dose.log?.state ?? null) === state) {
      continue;
    }
    if (dose.log) {
      await deleteLog(transaction, dose);
    }
    if (state) {
      await insertLog(transaction, dose, state, clock);
    }
    await updateThresholdInstant(transaction, dose.medicationId, clock);
  }
};
