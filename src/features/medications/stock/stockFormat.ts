import type {TFunction} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {formatQuantity} from '../doseFormat';
import type {Medication} from '../medication';

/** Omits the year when it is the current one. */
export const formatRunOutDate = (
  date: LocalDate,
  today: LocalDate,
  t: TFunction<'medications'>,
): string =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'medium',
    t('languageCode'),
  );

/** Writes `19 tablets left, runs out 30 Jan`. Null when the stock is not tracked. */
export const formatStock = (
  {stockCount, doseUnit}: Medication,
  runOutDate: LocalDate | null,
  today: LocalDate,
  t: TFunction<'medications'>,
): string | null => {
  if (stockCount === null) {
    return null;
  }
  if (stockCount === 0) {
    return t('stock.empty');
  }
  const quantity = formatQuantity({amount: stockCount, unit: doseUnit}, t);
  return runOutDate === null
    ? t('stock.badge', {quantity})
    : t('stock.badgeWithDate', {quantity, date: formatRunOutDate(runOutDate, today, t)});
};
