import type {CsvTable} from '@apobell/contract/csv/csvTable';

import {parseDecimalInput} from '../../shared/numbers/decimalInput';
import type {GlucoseUnit} from '../diaries/glucoseUnit';
import type {ImportCells, ImportColumn} from './importColumns';

/** `factor` converts to the unit that the diary validates, which keeps `fractionDigits`. */
const UNITS = [
  {name: 'mgPerDl', type: 'bloodSugar', pattern: /mg[\W_]*dl/i, factor: 1, fractionDigits: 0},
  {name: 'mmolPerL', type: 'bloodSugar', pattern: /mmol[\W_]*l/i, factor: 1, fractionDigits: 1},
  {name: 'kg', type: 'weight', pattern: /kg/i, factor: 1, fractionDigits: 1},
  {name: 'lb', type: 'weight', pattern: /lb/i, factor: 0.45359237, fractionDigits: 1},
] as const;

type Unit = (typeof UNITS)[number];

const MISSING_VALUE = /^(null|n\/?a|[-–]+)$/i;
const UNIT_SUFFIX = /(mg\/dl|mmol\/l|kg|lbs?)$/i;
const PRESSURE_UNIT_SUFFIX = /(mmHg|bpm|\/min)$/i;

/** Returns an empty string for the placeholders that other apps write for a missing value. */
export const readCell = (cell = ''): string => (MISSING_VALUE.test(cell) ? '' : cell);

export const readPressureCells = (
  cells: ImportCells,
): Record<'systolic' | 'diastolic' | 'pulse', string> => {
  const readNumber = (cell?: string): string =>
    readCell(cell).replace(PRESSURE_UNIT_SUFFIX, '').trim();
  const [systolic, ...remainder] = readCell(cells.reading).split('/');
  return {
    systolic: readNumber(cells.systolic ?? systolic),
    diastolic: readNumber(cells.diastolic ?? remainder.join('/')),
    pulse: readNumber(cells.pulse),
  };
};

const findUnit = (text: string): Unit | undefined => UNITS.find(unit => unit.pattern.test(text));

export const findHeaderUnit = ({timestamp, reading = ''}: ImportCells): Unit | undefined =>
  // The export format of the app "Blood pressure monitor" defines this column as kilograms.
  findUnit(timestamp === 'timestampUnixMs' && reading === 'bodyweight' ? 'kg' : reading);

/** Returns the unit only if the header, the unit column and the cell name exactly one. */
export const findRowUnit = (cells: ImportCells, headerUnit: Unit | undefined): Unit | undefined => {
  const unitTexts = [readCell(cells.unit), UNIT_SUFFIX.exec(cells.reading ?? '')?.[0] ?? ''];
  const units = new Set(unitTexts.filter(Boolean).map(findUnit));
  if (headerUnit) {
    units.add(headerUnit);
  }
  return units.size === 1 ? [...units][0] : undefined;
};

export const findCoarsestGlucoseUnit = ({headers, rows}: CsvTable<ImportColumn>): GlucoseUnit =>
  [headers, ...rows.map(row => row.values)].some(({reading, unit}) =>
    /mmol/i.test(`${reading} ${unit}`),
  )
    ? 'mmolPerL'
    : 'mgPerDl';

/** Rounds to the diary's precision. Text that is no number is left for the validation to refuse. */
export const convertReading = (text: string, {factor, fractionDigits}: Unit): string => {
  const value = parseDecimalInput(text.replace(UNIT_SUFFIX, ''));
  const scale = 10 ** fractionDigits;
  return value === null ? text : String(Math.round(value * factor * scale) / scale);
};
