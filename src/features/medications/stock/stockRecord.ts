import type {DoseUnit} from '../medication';

export type StockRecord = {
  /** The unit of `stockCount` and `refillThreshold`: that of the regimen that was saved last. */
  stockUnit: DoseUnit;
  stockCount: number | null;
  refillThreshold: number | null;
  refillReminder: boolean;
  /** Set while there is no open pause, `refillReminder` is on and stock is at most the threshold. */
  thresholdReachedAt: string | null;
};

export type StockInput = Pick<StockRecord, 'refillThreshold' | 'refillReminder'> & {
  /** Omit it to keep the stored stock, which may have changed since the medication was read. */
  stockCount?: number | null;
};

export const BLANK_STOCK: StockInput = {
  stockCount: null,
  refillThreshold: null,
  refillReminder: false,
};

/** The columns of `medications` that make a `StockRow`. */
export const STOCK_COLUMNS = `stock_unit AS stockUnit, stock_thousandths / 1000.0 AS stockCount,
  refill_threshold_thousandths / 1000.0 AS refillThreshold, refill_reminder AS refillReminder,
  threshold_reached_at AS thresholdReachedAt`;

export type StockRow = Omit<StockRecord, 'refillReminder'> & {refillReminder: number};

export const toStockRecord = (row: StockRow): StockRecord => ({
  stockUnit: row.stockUnit,
  stockCount: row.stockCount,
  refillThreshold: row.refillThreshold,
  refillReminder: row.refillReminder === 1,
  thresholdReachedAt: row.thresholdReachedAt,
});
