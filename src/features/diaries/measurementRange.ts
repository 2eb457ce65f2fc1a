import {formatFixedDecimal} from '../../shared/numbers/decimalFormat';
import {parseDecimalInput} from '../../shared/numbers/decimalInput';

/** The accepted values in the displayed unit. Both limits are included. */
export type MeasurementRange = {
  min: number;
  max: number;
  fractionDigits: 0 | 1;
  unit?: string;
  /** Converts to the stored unit, where that is another one. The stored value is then an integer. */
  storageFactor?: number;
};

export const toDisplayedValue = (storedValue: number, range: MeasurementRange): number =>
  storedValue / (range.storageFactor ?? 1);

export const formatMeasurement = (
  storedValue: number,
  range: MeasurementRange,
  language: string,
): string =>
  formatFixedDecimal(toDisplayedValue(storedValue, range), language, range.fractionDigits);

/** Returns the number that `formatMeasurement` shows. */
export const roundMeasurement = (storedValue: number, range: MeasurementRange): number =>
  range.storageFactor
    ? Number(toDisplayedValue(storedValue, range).toFixed(range.fractionDigits))
    : storedValue;

/**
 * Returns the value to store, or null for text that is no number, is outside `range` or has too
 * many fraction digits.
 */
export const parseMeasurement = (text: string, range: MeasurementRange): number | null => {
  const value = parseDecimalInput(text);
  if (
    value === null ||
    value < range.min ||
    value > range.max ||
    Number(value.toFixed(range.fractionDigits)) !== value
  ) {
    return null;
  }
  return range.storageFactor ? Math.round(value * range.storageFactor) : value;
};
