import type {MeasurementRange} from './measurementRange';

export const GLUCOSE_UNITS = ['mgPerDl', 'mmolPerL'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

/** A whole mg/dl is finer than 0.1 mmol/L, so a value in either unit reads back as typed. */
export const GLUCOSE_RANGES = {
  mgPerDl: {min: 20, max: 600, fractionDigits: 0, unit: 'mg/dl'},
  mmolPerL: {min: 1.1, max: 33.3, fractionDigits: 1, unit: 'mmol/L', storageFactor: 18},
} satisfies Record<GlucoseUnit, MeasurementRange>;
