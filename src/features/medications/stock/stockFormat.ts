import type {i18n} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {formatQuantity} from '../doseFormat';
import type {Medication} from '../medication';
import type {StockForecast} from './stockForecast';

/** Omits the year when it is the current one. */
export const formatStockDate = (date: LocalDate, today: LocalDate, language: string): string =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'medium', language);

/** True when the expected stock assumes that unmarked doses were taken. */
export const isStockEstimated = ({stockCount}: Medication, stock: StockForecast): boolean =>
  stock.expectedCount !== stockCount;

/** Writes `19 tablets left, runs out 30 Jan`, or `About 19 …` for an estimate. */
export const formatStock = (
  medication: Medication,
  stock: StockForecast,
  today: LocalDate,
  translator: i18n,
): string => {
  const t = translator.getFixedT(null, 'stock');
  const {expectedCount, runOutDate} = stock;
  const accuracy = isStockEstimated(medication, stock) ? 'estimated' : 'exact';
  if (expectedCount === 0) {
    return t(`${accuracy}.empty`);
  }
  const quantity = formatQuantity(
    {amount: expectedCount, unit: medication.stockUnit},
    translator.getFixedT(null, 'medications'),
  );
  const remainder = t(`${accuracy}.remainder`, {quantity});
  return runOutDate === null
    ? remainder
    : t('remainderWithDate', {
        remainder,
        date: formatStockDate(runOutDate, today, translator.language),
      });
};

export const formatOrder = (orderDate: LocalDate, today: LocalDate, translator: i18n): string =>
  translator.t('ordered', {
    ns: 'stock',
    date: formatStockDate(orderDate, today, translator.language),
  });
