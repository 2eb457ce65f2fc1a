export const GLUCOSE_UNITS = ['mgPerDl', 'mmolPerL'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

const MG_PER_DL_PER_UNIT: Record<GlucoseUnit, number> = {mgPerDl: 1, mmolPerL: 18};

/** A whole mg/dl is finer than 0.1 mmol/L, so a value in either unit reads back as typed. */
export const convertToMgPerDl = (value: number, unit: GlucoseUnit): number =>
  Math.round(value * MG_PER_DL_PER_UNIT[unit]);

export const convertFromMgPerDl = (glucoseMgPerDl: number, unit: GlucoseUnit): number =>
  glucoseMgPerDl / MG_PER_DL_PER_UNIT[unit];
