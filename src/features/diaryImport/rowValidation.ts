import type {CsvRow, CsvTable} from '@apobell/contract/csv/csvTable';
import {unescapeFormula} from '@apobell/contract/csv/csvWriter';
import type {i18n} from 'i18next';

import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {
  type DiaryEntryContent,
  GLUCOSE_CONTEXTS,
  type GlucoseContext,
  type MeasurementType,
} from '../diaries/diaryEntry';
import {createDiaryEntrySchema} from '../diaries/diaryEntrySchema';
import type {DiaryFormValues} from '../diaries/diaryFormValues';
import {createDiaryTextOptions} from '../diaries/diaryText';
import {GLUCOSE_UNITS} from '../diaries/glucoseUnit';
import {toWallClockTime} from '../diaries/wallClockTime';
import {
  type ImportCells,
  type ImportColumn,
  parseGlucoseContext,
  UNIT_NAMES,
} from './importColumns';
import {
  convertReading,
  findHeaderUnit,
  findRowUnit,
  readCell,
  readPressureCells,
} from './readingCells';
import {findDateOrder, getRecordedAtText, parseRecordedAt} from './recordedAtCells';

export type ImportOptions = {
  type: MeasurementType;
  /** The user's choice for blood sugar rows that name no context. */
  defaultContext: GlucoseContext | null;
  clockReading: ClockReading;
  i18n: i18n;
};

type Field =
  'date' | 'systolic' | 'diastolic' | 'pulse' | 'glucose' | 'weightKg' | 'context' | 'note';

export type ValidRow = {rowNumber: number; entry: DiaryEntryContent};

/** `value` is the field's text in the file. `field` is null when the whole row is malformed. */
export type RefusedRow = {rowNumber: number; field: Field | null; value: string; message: string};

type RowMessages = Record<
  'extraCells' | 'missingValue' | 'date' | 'ambiguousDate' | 'unit' | 'context',
  string
>;

const translateMessages = ({type, i18n: translator}: ImportOptions): RowMessages => {
  const t = translator.getFixedT(null, 'reports');
  const contextNames = GLUCOSE_CONTEXTS.map(context =>
    translator.t(`contexts.${context}`, {ns: 'diaries'}),
  );
  return {
    extraCells: t('import.rowErrors.extraCells'),
    missingValue: t('import.rowErrors.missingValue'),
    date: t('import.rowErrors.date'),
    ambiguousDate: t('import.rowErrors.ambiguousDate'),
    unit: t('import.rowErrors.unit', {units: UNIT_NAMES[type].join(t('import.or'))}),
    context: t('import.rowErrors.context', {contexts: contextNames.join(', ')}),
  };
};

const getFieldText = (cells: ImportCells, field: Field): string => {
  switch (field) {
    case 'date':
      return getRecordedAtText(cells);
    case 'glucose':
    case 'weightKg':
      return readCell(cells.reading);
    case 'context':
    case 'note':
      return readCell(cells[field]);
    case 'diastolic':
    case 'pulse':
    case 'systolic':
      return readPressureCells(cells)[field];
  }
};

/** Turns each row into the values of the diary's entry form, and applies that form's rules. */
export const validateRows = (
  {headers, rows}: CsvTable<ImportColumn>,
  options: ImportOptions,
): (ValidRow | RefusedRow)[] => {
  const {type, defaultContext} = options;
  const {currentTime, timeZone} = options.clockReading;
  const latestRecordedAt = toWallClockTime(toLocalDateTime(currentTime, timeZone));
  const schemas = Object.fromEntries(
    GLUCOSE_UNITS.map(unit => [
      unit,
      createDiaryEntrySchema(createDiaryTextOptions(options.i18n, unit), latestRecordedAt),
    ]),
  );
  const messages = translateMessages(options);
  const dateOrder = findDateOrder(rows);
  const headerUnit = findHeaderUnit(headers);

  const refuseRow = (
    {rowNumber, values}: CsvRow<ImportColumn>,
    field: Field,
    message: string,
  ): RefusedRow => {
    const value = getFieldText(values, field);
    return {rowNumber, field, value, message: value ? message : messages.missingValue};
  };

  const applySchema = (
    row: CsvRow<ImportColumn>,
    formValues: DiaryFormValues,
    schema = schemas.mgPerDl,
  ): ValidRow | RefusedRow => {
    const result = schema.safeParse(formValues);
    if (result.success) {
      return {rowNumber: row.rowNumber, entry: result.data};
    }
    const [{path, message}] = result.error.issues;
    const field = path[0] === 'recordedAt' ? 'date' : (path[0] as Field);
    return refuseRow(row, field, field === 'context' ? messages.context : message);
  };

  return rows.map(row => {
    const cells = row.values;
    if (row.hasExtraCells) {
      return {rowNumber: row.rowNumber, field: null, value: '', message: messages.extraCells};
    }
    const dateText = getRecordedAtText(cells);
    const recordedAt = parseRecordedAt(dateText, timeZone, dateOrder);
    if (!recordedAt) {
      const isAmbiguous = parseRecordedAt(dateText, timeZone, 'dayFirst') !== null;
      return refuseRow(row, 'date', isAmbiguous ? messages.ambiguousDate : messages.date);
    }
    // SQLite ends a text at a NUL character.
    const base = {recordedAt, note: unescapeFormula(cells.note ?? '').replaceAll('\0', '')};
    if (type === 'bloodPressure') {
      return applySchema(row, {...base, type, ...readPressureCells(cells)});
    }
    const unit = findRowUnit(cells, headerUnit);
    if (unit?.type !== type) {
      return refuseRow(row, type === 'weight' ? 'weightKg' : 'glucose', messages.unit);
    }
    const reading = convertReading(readCell(cells.reading), unit);
    if (type === 'weight') {
      return applySchema(row, {...base, type, weightKg: reading});
    }
    const contextText = readCell(cells.context);
    const context = (contextText ? parseGlucoseContext(contextText) : defaultContext) ?? '';
    return applySchema(row, {...base, type, glucose: reading, context}, schemas[unit.name]);
  });
};
