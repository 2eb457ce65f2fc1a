import {BLOOD_PRESSURE_DIARY} from './definitions/bloodPressure';
import {BLOOD_SUGAR_DIARY} from './definitions/bloodSugar';
import type {DiaryDefinition, MeasurementDefinition} from './definitions/diaryDefinition';
import type {DiaryField} from './definitions/diaryField';
import type {ImportFormat} from './definitions/importFormat';
import {MENSTRUAL_DIARY} from './definitions/menstrual';
import {MIGRAINE_DIARY} from './definitions/migraine';
import {TEMPERATURE_DIARY} from './definitions/temperature';
import {WEIGHT_DIARY} from './definitions/weight';
import type {DiaryType, FieldName, MeasurementType} from './diaryEntry';
import type {GlucoseUnit} from './glucoseUnit';
import type {MeasurementRange} from './measurementRange';

const MEASUREMENT_DEFINITIONS: {[Type in MeasurementType]: MeasurementDefinition<Type>} = {
  bloodPressure: BLOOD_PRESSURE_DIARY,
  bloodSugar: BLOOD_SUGAR_DIARY,
  weight: WEIGHT_DIARY,
  temperature: TEMPERATURE_DIARY,
};

/** In the order of display. */
const DIARY_DEFINITIONS: {[Type in DiaryType]: DiaryDefinition<Type>} = {
  ...MEASUREMENT_DEFINITIONS,
  migraine: MIGRAINE_DIARY,
  menstrual: MENSTRUAL_DIARY,
};

export const DIARY_TYPES = Object.keys(DIARY_DEFINITIONS) as DiaryType[];

export const MEASUREMENT_TYPES = Object.keys(MEASUREMENT_DEFINITIONS) as MeasurementType[];

export type NamedField = DiaryField & {name: FieldName};

type NumberField = {name: FieldName; range: MeasurementRange};

export const getDiaryDefinition = <Type extends DiaryType>(type: Type): DiaryDefinition<Type> =>
  DIARY_DEFINITIONS[type];

export const getImportFormat = (type: MeasurementType): ImportFormat =>
  MEASUREMENT_DEFINITIONS[type].importFormat;

export const isMeasurementType = (type: DiaryType): type is MeasurementType =>
  DIARY_DEFINITIONS[type].kind === 'measurement';

export const listFields = (type: DiaryType): NamedField[] =>
  Object.entries<DiaryField>(DIARY_DEFINITIONS[type].fields).map(([name, field]) => ({
    ...field,
    name: name as FieldName,
  }));

export const listNumberFields = (type: DiaryType, glucoseUnit: GlucoseUnit): NumberField[] =>
  listFields(type).flatMap(({name, control}) =>
    control.kind === 'number' ? [{name, range: control.getRange(glucoseUnit)}] : [],
  );

/** Lists the fields that are drawn as lines and can have a target range. */
export const listSeriesFields = (type: DiaryType, glucoseUnit: GlucoseUnit): NumberField[] => {
  const definition = getDiaryDefinition(type);
  return listNumberFields(type, glucoseUnit).filter(
    ({name}) => definition.kind === 'measurement' && definition.seriesNames.includes(name),
  );
};
