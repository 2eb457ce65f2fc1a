import type {DateOrder} from '@apobell/contract/csv/dateCell';
import type {i18n} from 'i18next';
import type {ZodSafeParseResult} from 'zod';

import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import {toWallClockTime} from '../../shared/datetime/wallClockTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import type {GlucoseContext} from '../diaries/definitions/bloodSugar';
import type {ImportUnit} from '../diaries/definitions/importFormat';
import {getImportFormat, listNumberFields} from '../diaries/diaryDefinitions';
import type {
  DiaryEntryContent,
  DiaryType,
  DiaryValues,
  FieldName,
  MeasurementType,
} from '../diaries/diaryEntry';
import {createDiaryTextOptions} from '../diaries/diaryText';
import {createNoteSchema, createReadingSchema} from '../diaries/form/diaryEntrySchema';
import type {SchemaOptions} from '../diaries/form/inputSchemas';
import type {GlucoseUnit} from '../diaries/glucoseUnit';
import type {MeasurementRange} from '../diaries/measurementRange';
import {findUnit} from './importUnits';
import {isDateAmbiguous, parseRecordedAt} from './recordedAtCells';
import type {SourceReading} from './sourceReadings';

/** No reading reaches 1,000, so a separator is never one of thousands. */
const NUMBER_WITH_UNIT = /^(\d+(?:[.,]\d+)?)\s*(\D*)$/;

/** What the user decides where the file does not. */
export type ImportDefaults = {
  unitNames: Partial<Record<MeasurementType, string>>;
  dateOrder?: DateOrder;
  context: GlucoseContext | null;
};

export type ValidationOptions = {defaults: ImportDefaults; clockReading: ClockReading; i18n: i18n};

export type ValidRow = {
  rowNumber: number;
  entry: DiaryEntryContent<MeasurementType>;
  unixMinute: number | null;
  /** The unit in which the file gives a blood sugar. */
  glucoseUnit: GlucoseUnit;
};

/** `value` is the field's text in the file. `field` is null when the whole row is malformed. */
export type RefusedRow = {
  rowNumber: number;
  field: FieldName | 'date' | 'note' | null;
  value: string;
  message: string;
};

type FieldTexts = Partial<Record<FieldName, string>>;

const getFieldTexts = ({valueTexts}: SourceReading): FieldTexts => {
  if (valueTexts.pressure === undefined) {
    return valueTexts;
  }
  const [systolic, ...remainder] = valueTexts.pressure.split(/\s*\/\s*/);
  return {systolic, diastolic: remainder.join('/'), ...valueTexts};
};

/** Lists the distinct units in the header, the unit column and the cells. Unknown is undefined. */
const listNamedUnits = (reading: SourceReading): (ImportUnit | undefined)[] => {
  const {type, headerUnit, unitText, valueTexts} = reading;
  const suffixes = Object.entries(valueTexts).map(([role, text]) =>
    role === 'pulse' ? '' : (NUMBER_WITH_UNIT.exec(text)?.[2] ?? ''),
  );
  const units = [unitText, ...suffixes].filter(Boolean).map(text => findUnit(type, text));
  return [...new Set(headerUnit ? [headerUnit, ...units] : units)];
};

export const needsUnit = (reading: SourceReading): boolean =>
  !getImportFormat(reading.type).units.some(unit => unit.isDefault) &&
  listNamedUnits(reading).length === 0;

/** Rounds to the diary's precision. Text that is no number is left for the schema to refuse. */
const convertText = (text: string, unit: ImportUnit, range: MeasurementRange): string => {
  const number = NUMBER_WITH_UNIT.exec(text)?.[1];
  if (number === undefined) {
    return text;
  }
  const value = Number(number.replace(',', '.'));
  const scale = 10 ** range.fractionDigits;
  return String(Math.round((unit.convertValue?.(value) ?? value) * scale) / scale);
};

type ValuesParser = (reading: SourceReading) => ZodSafeParseResult<DiaryValues[DiaryType]>;

/** Applies the rules of the diary's entry form, except that a context is optional. */
const createValuesParser = (
  type: MeasurementType,
  unit: ImportUnit,
  options: SchemaOptions,
): ValuesParser => {
  const glucoseUnit = unit.glucoseUnit ?? options.glucoseUnit;
  const schema = createReadingSchema(type, {...options, glucoseUnit}, {context: null});
  const fields = listNumberFields(type, glucoseUnit);
  return reading => {
    const texts = getFieldTexts(reading);
    const inputs: FieldTexts = {context: '', site: reading.site ?? ''};
    for (const {name, range} of fields) {
      inputs[name] = convertText(texts[name] ?? '', unit, range);
    }
    return schema.safeParse(inputs);
  };
};

/** All `readings` must be of `type`. */
export const validateReadings = (
  type: MeasurementType,
  readings: SourceReading[],
  {defaults, clockReading: {currentTime, timeZone}, i18n: translator}: ValidationOptions,
): (ValidRow | RefusedRow)[] => {
  const t = translator.getFixedT(null, 'diaryImport');
  const latestTime = toWallClockTime(toLocalDateTime(currentTime, timeZone));
  const options = {...createDiaryTextOptions(translator, 'mgPerDl'), latestTime};
  const {units} = getImportFormat(type);
  const parsers = units.map(unit => createValuesParser(type, unit, options));
  const noteSchema = createNoteSchema(options);
  const defaultUnit = units.find(unit => unit.isDefault || unit.name === defaults.unitNames[type]);
  const mainField = listNumberFields(type, 'mgPerDl')[0].name;
  // Translating is slow, and every row of a file can have the same fault.
  const messages = {
    ...t('rowErrors', {returnObjects: true, units: units.map(unit => unit.name).join(t('or'))}),
    future: options.t('errors.future'),
  };

  return readings.map(reading => {
    const {dateText} = reading;
    const [rowNumber] = reading.rowNumbers;
    const refuseRow = (field: NonNullable<RefusedRow['field']>, message: string): RefusedRow => {
      const value = {...getFieldTexts(reading), date: dateText, note: reading.note}[field] ?? '';
      return {rowNumber, field, value, message: value ? message : messages.missingValue};
    };
    const time = parseRecordedAt(dateText, timeZone, defaults.dateOrder);
    if (!time) {
      return refuseRow('date', isDateAmbiguous(dateText) ? messages.ambiguousDate : messages.date);
    }
    if (time.recordedAt > latestTime) {
      return refuseRow('date', messages.future);
    }
    const namedUnits = listNamedUnits(reading);
    const unit = namedUnits.length === 0 ? defaultUnit : namedUnits[0];
    if (!unit || namedUnits.length > 1) {
      return refuseRow(mainField, namedUnits.length === 0 ? messages.missingUnit : messages.unit);
    }
    const values = parsers[units.indexOf(unit)](reading);
    if (!values.success) {
      const [{path, message}] = values.error.issues;
      return refuseRow(path[0] as FieldName, message);
    }
    const note = noteSchema.safeParse(reading.note);
    if (!note.success) {
      return refuseRow('note', note.error.issues[0].message);
    }
    const entry = {
      type,
      recordedAt: time.recordedAt,
      note: note.data,
      ...values.data,
    } as ValidRow['entry'];
    if (entry.type === 'bloodSugar') {
      entry.context = reading.context ?? defaults.context;
    }
    const glucoseUnit = unit.glucoseUnit ?? options.glucoseUnit;
    return {rowNumber, entry, unixMinute: time.unixMinute, glucoseUnit};
  });
};
