import type {TFunction} from 'i18next';

import {formatAmountInput, type NumberLimits, parseAmountInput, STOCK_LIMITS} from '../amountInput';
import {MIN_LEAD_DAYS} from './stockForecast';
import {BLANK_STOCK, type StockInput} from './stockRecord';

export const THRESHOLD_KINDS = ['days', 'amount'] as const;

export type StockFormValues = {
  stockCount: string;
  refillReminder: boolean;
  thresholdKind: (typeof THRESHOLD_KINDS)[number];
  refillThreshold: string;
  refillLeadDays: string;
  /** The unit or strength changed, so `stockCount` is required, and is a count even if unedited. */
  needsRecount: boolean;
};

export const STOCK_FIELD_NAMES = ['stockCount', 'refillThreshold', 'refillLeadDays'] as const;

type StockFieldName = (typeof STOCK_FIELD_NAMES)[number];

const THRESHOLD_LIMITS: NumberLimits = {...STOCK_LIMITS, isInteger: true};
const LEAD_DAY_LIMITS: NumberLimits = {minimum: MIN_LEAD_DAYS, maximum: 180, isInteger: true};

export const toStockFormValues = (stock: StockInput, language: string): StockFormValues => {
  const {stockCount = null, refillThreshold} = stock;
  return {
    stockCount: formatAmountInput(stockCount, language),
    // The switch appears with the stock, and starts on.
    refillReminder: stock.refillReminder || stockCount === null,
    thresholdKind: refillThreshold === null ? 'days' : 'amount',
    refillThreshold: formatAmountInput(refillThreshold, language),
    refillLeadDays: String(stock.refillLeadDays),
    needsRecount: false,
  };
};

/** Returns the stock fields after a change of unit, in which the former amounts mean nothing. */
export const clearStockAmounts = (values: StockFormValues): StockFormValues => ({
  stockCount: '',
  refillReminder: values.refillReminder,
  thresholdKind: 'days',
  refillThreshold: '',
  refillLeadDays: values.refillLeadDays,
  needsRecount: values.needsRecount || values.stockCount !== '',
});

/** The stock part of the medication form's schema. `storedValues` is null for a new medication. */
export const readStockValues = (
  values: StockFormValues,
  storedValues: StockFormValues | null,
  isStrengthChanged: boolean,
  t: TFunction<'stock'>,
  reportError: (field: StockFieldName, message: string) => void,
): StockInput => {
  const {refillReminder, thresholdKind, needsRecount} = values;
  const isTracked = values.stockCount.trim() !== '';
  const stockCount = parseAmountInput(values.stockCount, STOCK_LIMITS);
  const refillThreshold = parseAmountInput(values.refillThreshold, THRESHOLD_LIMITS);
  const refillLeadDays = parseAmountInput(values.refillLeadDays, LEAD_DAY_LIMITS);
  if (stockCount === null && (isTracked || needsRecount)) {
    reportError('stockCount', t('errors.stockCount'));
  }
  const visibleKind = isTracked && refillReminder ? thresholdKind : null;
  if (visibleKind === 'amount' && refillThreshold === null) {
    reportError('refillThreshold', t('errors.refillThreshold'));
  }
  if (visibleKind === 'days' && refillLeadDays === null) {
    reportError('refillLeadDays', t('errors.refillLeadDays', LEAD_DAY_LIMITS));
  }
  // A dose can be marked from a notification while the form shows the earlier stock.
  const isUntouched = isTracked && !needsRecount && values.stockCount === storedValues?.stockCount;
  if (isUntouched && isStrengthChanged) {
    reportError('stockCount', t('errors.otherStrength'));
  }
  return {
    stockCount: isUntouched ? undefined : stockCount,
    refillThreshold: thresholdKind === 'amount' ? refillThreshold : null,
    refillLeadDays: refillLeadDays ?? BLANK_STOCK.refillLeadDays,
    refillReminder,
  };
};
