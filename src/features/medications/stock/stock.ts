import type {Transaction} from '../../../shared/database/database';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import type {Dose, Medication} from '../medication';
import {toThousandths} from '../thousandths';

export const isStockLow = ({stockCount, refillThreshold}: Medication): boolean =>
  stockCount !== null && stockCount <= (refillThreshold ?? 0);

/** Keeps the first instant while stock stays low, so that only one refill reminder fires. */
export const updateThresholdInstant = async (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => {
  await transaction.executeStatement(
    `UPDATE medications SET threshold_reached_at = CASE
       WHEN status = 'active' AND refill_reminder = 1
         AND stock_thousandths <= refill_threshold_thousandths
       THEN COALESCE(threshold_reached_at, ?) END
     WHERE id = ?`,
    [clock.getCurrentTime().toISOString(), medicationId],
  );
};

/** Stock that is not tracked stays null. Call `updateThresholdInstant` after the last change. */
export const adjustStock = async (
  transaction: Transaction,
  medicationId: string,
  deltaThousandths: number,
): Promise<void> => {
  await transaction.executeStatement(
    'UPDATE medications SET stock_thousandths = stock_thousandths + ? WHERE id = ?',
    [deltaThousandths, medicationId],
  );
};

/**
 * Returns the deducted thousandths: at most the stock, and none for a dose in another unit than
 * the stock. Call `updateThresholdInstant` after the last change.
 */
export const deductDose = async (
  transaction: Transaction,
  medicationId: string,
  dose: Dose,
): Promise<number> => {
  const rows = await transaction.selectRows<{stockThousandths: number | null}>(
    'SELECT stock_thousandths AS stockThousandths FROM medications WHERE id = ? AND dose_unit = ?',
    [medicationId, dose.unit],
  );
  const deductedThousandths = Math.min(rows[0]?.stockThousandths ?? 0, toThousandths(dose.amount));
  await adjustStock(transaction, medicationId, -deductedThousandths);
  return deductedThousandths;
};

/** Detaches earlier logs from the stock, so that undoing one adds nothing to a new count. */
export const clearDeductions = async (
  transaction: Transaction,
  medicationId: string,
): Promise<void> => {
  for (const table of ['intake_logs', 'as_needed_logs']) {
    await transaction.executeStatement(
      `UPDATE ${table} SET deducted_thousandths = 0 WHERE medication_id = ?`,
      [medicationId],
    );
  }
};

/** Adds `amount` to the stock and re-arms the refill reminder. */
export const restockMedication = async (
  transaction: Transaction,
  medicationId: string,
  amount: number,
  clock: Clock,
): Promise<void> => {
  if (!(amount > 0)) {
    throw new Error(`amount must be greater than 0, received ${amount}`);
  }
  await transaction.executeStatement(
    `UPDATE medications
     SET stock_thousandths = COALESCE(stock_thousandths, 0) + ?, threshold_reached_at = NULL
     WHERE id = ?`,
    [toThousandths(amount), medicationId],
  );
  await updateThresholdInstant(transaction, medicationId, clock);
};
