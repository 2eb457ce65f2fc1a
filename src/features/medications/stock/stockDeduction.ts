import type {Transaction} from '../../../shared/database/database';
import {MINUTE_MS} from '../../../shared/datetime/localDate';
import type {Dose} from '../medication';
import {subtractThousandths, toThousandths} from '../thousandths';

/** Stock that is not tracked stays null. */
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
 * Returns the deducted thousandths: at most the stock, and none for a dose in another unit or one
 * that was taken before the last count. The stock that a medication is created with is often the
 * size of the pack, so it is reduced by earlier doses too.
 */
export const deductDose = async (
  transaction: Transaction,
  medicationId: string,
  dose: Dose,
  takenAt: Date,
): Promise<number> => {
  // An intake time that the user entered has no seconds.
  const latestIntakeTime = new Date(takenAt.getTime() + MINUTE_MS);
  const rows = await transaction.selectRows<{stockThousandths: number | null}>(
    `SELECT stock_thousandths AS stockThousandths FROM medications
     WHERE id = ? AND stock_unit = ? AND (stock_counted_at < ? OR stock_counted_at = created_at)`,
    [medicationId, dose.unit, latestIntakeTime.toISOString()],
  );
  const stockThousandths = rows[0]?.stockThousandths ?? 0;
  const remainingThousandths = subtractThousandths(stockThousandths, toThousandths(dose.amount));
  const deductedThousandths = stockThousandths - Math.max(remainingThousandths, 0);
  await adjustStock(transaction, medicationId, -deductedThousandths);
  return deductedThousandths;
};

/** Detaches the logs up to `takenUntil` from the stock, so that undoing one adds nothing to it. */
export const clearDeductions = async (
  transaction: Transaction,
  medicationId: string,
  takenUntil: Date,
): Promise<void> => {
  for (const table of ['intake_logs', 'as_needed_logs']) {
    await transaction.executeStatement(
      `UPDATE ${table} SET deducted_thousandths = 0
       WHERE medication_id = ? AND deducted_thousandths > 0 AND taken_at <= ?`,
      [medicationId, takenUntil.toISOString()],
    );
  }
};
