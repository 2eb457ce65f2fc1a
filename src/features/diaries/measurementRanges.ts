import {parseDecimalInput} from '../../shared/numbers/decimalInput';

export type MeasurementRange = {min: number; max: number; fractionDigits: 0 | 1; unit?: string};

export const MAX_ATTACK_DAYS = 14;

/** Both limits are accepted. Blood sugar has one range for each `GlucoseUnit`. */
export const MEASUREMENT_RANGES = {
  systolic: {min: 60, max: 260, fractionDigits: 0, unit: 'mmHg'},
  diastolic: {min: 30, max: 160, fractionDigits: 0, unit: 'mmHg'},
  pulse: {min: 20, max: 250, fractionDigits: 0, unit: '/min'},
  mgPerDl: {min: 20, max: 600, fractionDigits: 0, unit: 'mg/dl'},
  mmolPerL: {min: 1.1, max: 33.3, fractionDigits: 1, unit: 'mmol/L'},
  weightKg: {min: 1, max: 400, fractionDigits: 1, unit: 'kg'},
  intensity: {min: 0, max: 10, fractionDigits: 0},
  flow: {min: 0, max: 3, fractionDigits: 0},
  hours: {min: 0, max: MAX_ATTACK_DAYS * 24, fractionDigits: 0},
  minutes: {min: 0, max: 59, fractionDigits: 0},
} satisfies Record<string, MeasurementRange>;

/** Returns null for text that is no number, is outside `range` or has too many fraction digits. */
export const parseMeasurement = (text: string, range: MeasurementRange): number | null => {
  const value = parseDecimalInput(text);
  if (value === null || value < range.min || value > range.max) {
    return null;
  }
  return Number(value.toFixed(range.fractionDigits)) === value ? value : null;
};
