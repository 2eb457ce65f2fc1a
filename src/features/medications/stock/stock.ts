import type {Transaction} from '../../../shared/database/database';
import {saveRow} from '../../../shared/database/rowWriter';
import {MAX_WALL_CLOCK_TIME} from '../../../shared/datetime/wallClockTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import type {Dose, Medication, MedicationInput} from '../medication';
import {subtractThousandths, toThousandths} from '../thousandths';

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
       WHEN refill_reminder = 1 AND stock_thousandths <= refill_threshold_thousandths
         AND NOT EXISTS (
           SELECT 1 FROM medication_pauses WHERE medication_id = medications.id AND ends_at = ?)
       THEN COALESCE(threshold_reached_at, ?) END
     WHERE id = ?`,
    [MAX_WALL_CLOCK_TIME, clock.getCurrentTime().toISOString(), medicationId],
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
    'SELECT stock_thousandths AS stockThousandths FROM medications WHERE id = ? AND stock_unit = ?',
    [medicationId, dose.unit],
  );
  const stockThousandths = rows[0]?.stockThousandths ?? 0;
  const remainingThousandths = subtractThousandths(stockThousandths, toThousandths(dose.amount));
  const deductedThousandths = stockThousandths - Math.max(remainingThousandths, 0);
  await adjustStock(transaction, medicationId, -deductedThousandths);
  return deductedThousandths;
};

/** Detaches earlier logs from the stock, so that undoing one adds nothing to a new count. */
const clearDeductions = async (transaction: Transaction, medicationId: string): Promise<void> => {
  for (const table of ['intake_logs', 'as_needed_logs']) {
    await transaction.executeStatement(
      `UPDATE ${table} SET deducted_thousandths = 0 WHERE medication_id = ?`,
      [medicationId],
    );
  }
};

/** A count in a former unit is discarded, so that 7 tablets never become 7 mg. */
export const saveStock = async (
  transaction: Transaction,
  input: MedicationInput,
  stored: Medication | null,
  clock: Clock,
): Promise<void> => {
  const {id, regimen, refillThreshold, refillReminder} = input;
  const keepsUnit = stored?.stockUnit === regimen.doseUnit;
  const storedStockCount = keepsUnit ? stored.stockCount : null;
  const {stockCount = storedStockCount} = input;
  if (stored && stored.stockCount !== null && (stockCount === null || !keepsUnit)) {
    await clearDeductions(transaction, id);
  }
  const isRestocked = (stockCount ?? 0) > (storedStockCount ?? 0);
  await saveRow(transaction, 'medications', {
    id,
    stock_unit: regimen.doseUnit,
    stock_thousandths: stockCount === null ? null : toThousandths(stockCount),
    refill_threshold_thousandths: refillThreshold === null ? null : toThousandths(refillThreshold),
    refill_reminder: Number(refillReminder),
    threshold_reached_at: isRestocked ? null : (stored?.thresholdReachedAt ?? null),
  });
  await updateThresholdInstant(transaction, id, clock);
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
