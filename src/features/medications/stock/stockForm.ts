import type {TFunction} from 'i18next';

import {formatAmountInput, type NumberLimits, parseAmountInput, STOCK_LIMITS} from '../amountInput';
import type {StockInput} from './stockRecord';

export type StockFormValues = {
  stockCount: string;
  refillThreshold: string;
  refillReminder: boolean;
  /** The unit changed, and the user has neither counted again nor declined to. */
  needsRecount: boolean;
};

export type StockFieldName = 'stockCount' | 'refillThreshold';

export const STOCK_FIELD_NAMES: StockFieldName[] = ['stockCount', 'refillThreshold'];

const THRESHOLD_LIMITS: NumberLimits = {...STOCK_LIMITS, isInteger: true};

export const toStockFormValues = (stock: StockInput, language: string): StockFormValues => ({
  stockCount: formatAmountInput(stock.stockCount ?? null, language),
  refillThreshold: formatAmountInput(stock.refillThreshold, language),
  refillReminder: stock.refillReminder,
  needsRecount: false,
});

/** Returns the stock fields after a change of unit, in which the former amounts mean nothing. */
export const clearStockAmounts = (values: StockFormValues): StockFormValues => ({
  stockCount: '',
  refillThreshold: '',
  refillReminder: values.refillReminder,
  needsRecount: values.needsRecount || values.stockCount !== '',
});

/** The stock part of the medication form's schema. `storedValues` is null for a new medication. */
export const readStockValues = (
  values: StockFormValues,
  storedValues: StockFormValues | null,
  t: TFunction<'stock'>,
  reportError: (field: StockFieldName, message: string) => void,
): StockInput => {
  const {refillReminder, needsRecount} = values;
  const stockCount = parseAmountInput(values.stockCount, STOCK_LIMITS);
  const refillThreshold = parseAmountInput(values.refillThreshold, THRESHOLD_LIMITS);
  if (stockCount === null && (refillReminder || needsRecount || values.stockCount.trim())) {
    reportError('stockCount', t('errors.stockCount'));
  }
  if (refillThreshold === null && refillReminder) {
    reportError('refillThreshold', t('errors.refillThreshold'));
  }
  // A dose can be marked from a notification while the form shows the earlier stock.
  const isUntouched = !needsRecount && values.stockCount === storedValues?.stockCount;
  return {stockCount: isUntouched ? undefined : stockCount, refillThreshold, refillReminder};
};
