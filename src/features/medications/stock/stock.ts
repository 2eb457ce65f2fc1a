import type {Transaction} from '../../../shared/database/database';
import {saveRow} from '../../../shared/database/rowWriter';
import {DAY_MS, type LocalDate} from '../../../shared/datetime/localDate';
import {readZonedTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import type {Medication, MedicationInput} from '../medication';
import {getMedication} from '../medicationRepository';
import {toMedicationInput} from '../medicationState';
import {toThousandths} from '../thousandths';
import {readExpectedThousandths} from './expectedStock';
import {adjustStock, clearDeductions} from './stockDeduction';
import {readStockForecast} from './stockForecast';

/** A restock books older unmarked doses as taken, which limits the history that a forecast reads. */
const MAX_UNMARKED_AGE_MS = 30 * DAY_MS;

/** A count above this multiple of the expected stock is a new pack, not a correction. */
const NEW_PACK_RATIO = 1.5;

const writeCount = async (
  transaction: Transaction,
  id: string,
  stockThousandths: number | null,
  countedAt: Date,
): Promise<void> => {
  await clearDeductions(transaction, id, countedAt);
  await saveRow(transaction, 'medications', {
    id,
    stock_thousandths: stockThousandths,
    stock_counted_at: countedAt.toISOString(),
  });
};

const resetRefillReminder = (transaction: Transaction, id: string, now: ZonedTime): Promise<void> =>
  saveRow(transaction, 'medications', {
    id,
    refill_armed_at: now.currentTime.toISOString(),
    threshold_reached_at: null,
  });

/** A null `orderDate` closes the order. */
export const setOrderDate = async (
  transaction: Transaction,
  medicationId: string,
  orderDate: LocalDate | null,
): Promise<void> => {
  await transaction.executeStatement('UPDATE medications SET order_date = ? WHERE id = ?', [
    orderDate,
    medicationId,
  ]);
};

export const enableRefillReminder = (transaction: Transaction, id: string): Promise<void> =>
  saveRow(transaction, 'medications', {id, refill_reminder: 1});

/** A count in a former unit is discarded, so that 7 tablets never become 7 mg. */
export const saveStock = async (
  transaction: Transaction,
  input: MedicationInput,
  stored: Medication | null,
  now: ZonedTime,
): Promise<void> => {
  const {id, regimen, refillThreshold} = input;
  const formerForecast = stored && (await readStockForecast(transaction, stored, now));
  const keepsUnit = stored?.stockUnit === regimen.doseUnit;
  const stockCount = keepsUnit ? input.stockCount : (input.stockCount ?? null);

  await saveRow(transaction, 'medications', {
    id,
    stock_unit: regimen.doseUnit,
    refill_threshold_thousandths: refillThreshold === null ? null : toThousandths(refillThreshold),
    refill_lead_days: input.refillLeadDays,
    refill_reminder: Number(input.refillReminder),
  });
  const staysUntracked = stockCount === null && stored?.stockCount === null;
  if (stockCount !== undefined && !staysUntracked) {
    const stockThousandths = stockCount === null ? null : toThousandths(stockCount);
    await writeCount(transaction, id, stockThousandths, now.currentTime);
  }

  const saved = await getMedication(transaction, id, now);
  const isLow = (await readStockForecast(transaction, saved, now))?.isLow;
  const includesNewPack = (stockCount ?? 0) > NEW_PACK_RATIO * (formerForecast?.expectedCount ?? 0);
  if (!keepsUnit || includesNewPack || (formerForecast?.isLow && !isLow)) {
    await resetRefillReminder(transaction, id, now);
  }
  if (includesNewPack && !isLow) {
    await setOrderDate(transaction, id, null);
  }
};

/** Replaces the stock by a count at the current time. A first count turns the reminder on. */
export const countStock = async (
  transaction: Transaction,
  medicationId: string,
  stockCount: number,
  clock: Clock,
): Promise<void> => {
  const now = readZonedTime(clock);
  const stored = await getMedication(transaction, medicationId, now);
  const refillReminder = stored.refillReminder || stored.stockCount === null;
  const input = {...toMedicationInput(stored), stockCount, refillReminder};
  await saveStock(transaction, input, stored, now);
};

/** Adds `amount` to the expected stock, re-arms the refill reminder and closes an open order. */
export const restockMedication = async (
  transaction: Transaction,
  medicationId: string,
  amount: number,
  clock: Clock,
): Promise<void> => {
  if (!(amount > 0)) {
    throw new Error(`amount must be greater than 0, received ${amount}`);
  }
  const now = readZonedTime(clock);
  const medication = await getMedication(transaction, medicationId, now);
  const readExpectedAt = (currentTime: Date): Promise<number> =>
    readExpectedThousandths(transaction, medication, {...now, currentTime});

  // The doses that the former stock did not cover were not taken from the new pack.
  if (medication.stockCount === null || (await readExpectedAt(now.currentTime)) < 0) {
    await countStock(transaction, medicationId, amount, clock);
  } else {
    const cutoffTime = new Date(now.currentTime.getTime() - MAX_UNMARKED_AGE_MS);
    if (new Date(medication.stockCountedAt) < cutoffTime) {
      await writeCount(transaction, medicationId, await readExpectedAt(cutoffTime), cutoffTime);
    }
    await adjustStock(transaction, medicationId, toThousandths(amount));
  }
  await resetRefillReminder(transaction, medicationId, now);
  await setOrderDate(transaction, medicationId, null);
};
