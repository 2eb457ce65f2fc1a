import type {i18n} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {formatQuantity} from '../doseFormat';
import type {Medication} from '../medication';

/** Omits the year when it is the current one. */
export const formatRunOutDate = (date: LocalDate, today: LocalDate, language: string): string =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'medium', language);

/** Writes `19 tablets left, runs out 30 Jan`. Null when the stock is not tracked. */
export const formatStock = (
  {stockCount, stockUnit}: Medication,
  runOutDate: LocalDate | null,
  today: LocalDate,
  translator: i18n,
): string | null => {
  const t = translator.getFixedT(null, 'stock');
  if (stockCount === null) {
    return null;
  }
  if (stockCount === 0) {
    return t('empty');
  }
  const quantity = formatQuantity(
    {amount: stockCount, unit: stockUnit},
    translator.getFixedT(null, 'medications'),
  );
  return runOutDate === null
    ? t('badge', {quantity})
    : t('badgeWithDate', {
        quantity,
        date: formatRunOutDate(runOutDate, today, translator.language),
      });
};
