import type {LocalDate} from '../../../shared/datetime/localDate';
import type {DoseUnit} from '../medication';

export type StockRecord = {
  /** The unit of `stockCount` and `refillThreshold`: that of the regimen that was saved last. */
  stockUnit: DoseUnit;
  /** The last count, plus restocks, minus the doses marked as taken. Null when not tracked. */
  stockCount: number | null;
  /** `stockCount` accounts for the doses that were due up to this instant, marked or not. */
  stockCountedAt: string;
  /** Null when the threshold is given by `refillLeadDays`. */
  refillThreshold: number | null;
  refillLeadDays: number;
  refillReminder: boolean;
  /** One refill reminder is delivered for each value of this instant. */
  refillArmedAt: string;
  /** Set by release 1.0.0 when it scheduled the reminder, which must not be delivered again. */
  thresholdReachedAt: string | null;
  /** Set from the order of a new pack until its arrival. */
  orderDate: LocalDate | null;
};

export type StockInput = Pick<
  StockRecord,
  'refillThreshold' | 'refillLeadDays' | 'refillReminder'
> & {
  /** A new count. Omit it to keep the stored stock, which may have changed since it was read. */
  stockCount?: number | null;
};

export const BLANK_STOCK: StockInput = {
  stockCount: null,
  refillThreshold: null,
  refillLeadDays: 10,
  refillReminder: true,
};

/** The columns of `medications` that make a `StockRow`. */
export const STOCK_COLUMNS = `stock_unit AS stockUnit, stock_thousandths / 1000.0 AS stockCount,
  stock_counted_at AS stockCountedAt, refill_threshold_thousandths / 1000.0 AS refillThreshold,
  refill_lead_days AS refillLeadDays, refill_reminder AS refillReminder,
  refill_armed_at AS refillArmedAt, threshold_reached_at AS thresholdReachedAt,
  order_date AS orderDate`;

export type StockRow = Omit<StockRecord, 'refillReminder'> & {refillReminder: number};

export const toStockRecord = (row: StockRow): StockRecord => ({
  stockUnit: row.stockUnit,
  stockCount: row.stockCount,
  stockCountedAt: row.stockCountedAt,
  refillThreshold: row.refillThreshold,
  refillLeadDays: row.refillLeadDays,
  refillReminder: row.refillReminder === 1,
  refillArmedAt: row.refillArmedAt,
  thresholdReachedAt: row.thresholdReachedAt,
  orderDate: row.orderDate,
});
