import type {MeasurementType} from '../diaries/diaryEntry';
import type {GlucoseUnit} from '../diaries/glucoseUnit';

export type ImportUnit = {
  name: string;
  pattern: RegExp;
  /** Applies where a file names no unit: a value in any other would be outside the range. */
  isDefault?: boolean;
  /** The unit in which the diary validates the value. */
  glucoseUnit?: GlucoseUnit;
  convertValue?: (value: number) => number;
};

export const IMPORT_UNITS: Record<MeasurementType, ImportUnit[]> = {
  bloodPressure: [{name: 'mmHg', pattern: /mm ?hg/i, isDefault: true}],
  bloodSugar: [
    {name: 'mg/dl', pattern: /mg[\W_]*dl/i, glucoseUnit: 'mgPerDl'},
    {name: 'mmol/L', pattern: /mmol[\W_]*l/i, glucoseUnit: 'mmolPerL'},
  ],
  weight: [
    {name: 'kg', pattern: /kg\b/i},
    {name: 'lb', pattern: /(\b|_|weight)lbs?\b/i, convertValue: pounds => pounds * 0.45359237},
  ],
  temperature: [
    {name: '°C', pattern: /°C|^C$|celsius/i, isDefault: true},
    {name: '°F', pattern: /°F|^F$|fahrenheit/i, convertValue: degrees => (degrees - 32) / 1.8},
  ],
};

export const findUnit = (type: MeasurementType, text: string): ImportUnit | undefined =>
  IMPORT_UNITS[type].find(unit => unit.pattern.test(text));
