import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {parseDecimalInput} from '../../shared/numbers/decimalInput';
import {fromThousandths, hasThirds, toThousandths} from './thousandths';

export type NumberLimits = {minimum: number; maximum: number; isInteger?: boolean};

/** The maximum allows for doses in international units. */
export const DOSE_LIMITS: NumberLimits = {minimum: 0.001, maximum: 100_000_000};

export const STOCK_LIMITS: NumberLimits = {...DOSE_LIMITS, minimum: 0};

/** Rounds to thousandths. Returns null for text that is invalid, ambiguous or outside `limits`. */
export const parseAmountInput = (text: string, limits: NumberLimits): number | null => {
  const value = parseDecimalInput(text);
  if (value === null || value < limits.minimum || value > limits.maximum) {
    return null;
  }
  return limits.isInteger && !Number.isInteger(value)
    ? null
    : fromThousandths(toThousandths(value));
};

/** Writes 1.125 as `1.1250`, since `1.125` is refused as a possible thousands separator. */
export const formatAmountInput = (amount: number | null, language: string): string => {
  if (amount === null) {
    return '';
  }
  if (hasThirds(toThousandths(amount))) {
    return `${Math.floor(amount) || ''} ${Math.round((amount % 1) * 3)}/3`.trim();
  }
  const text = formatDecimal(amount, language);
  return parseDecimalInput(text) === null ? `${text}0` : text;
};
