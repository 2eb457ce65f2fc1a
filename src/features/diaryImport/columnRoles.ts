import {normaliseHeader} from '@apobell/contract/csv/csvTable';

import {GLUCOSE_CONTEXTS, type GlucoseContext} from '../diaries/definitions/bloodSugar';
import {listSpellings} from '../diaries/definitions/importFormat';
import {getImportFormat, MEASUREMENT_TYPES} from '../diaries/diaryDefinitions';
import type {MeasurementType, NumberFieldName} from '../diaries/diaryEntry';
import {CONTEXT_PATTERNS} from './choiceCells';

/** A column that holds a number. `pressure` holds two, written as `120/80`. */
export type ValueRole = 'pressure' | NumberFieldName<MeasurementType>;

const FIELD_COLUMNS = MEASUREMENT_TYPES.flatMap(type =>
  Object.entries<string[]>(getImportFormat(type).headers).map(([name, spellings]) => ({
    role: name as ValueRole,
    type,
    spellings,
  })),
);

export const VALUE_ROLE_TYPES = {
  pressure: 'bloodPressure',
  ...Object.fromEntries(FIELD_COLUMNS.map(({role, type}) => [role, type])),
} as Record<ValueRole, MeasurementType>;

/** Returns the role of a single column that holds a whole reading of `type`. */
export const getReadingRole = (type: MeasurementType): ValueRole =>
  type === 'bloodPressure'
    ? 'pressure'
    : (Object.keys(getImportFormat(type).headers)[0] as ValueRole);

/** The diaries define the headers of their numbers. Case, spaces and punctuation are ignored. */
const HEADER_SPELLINGS = {
  date: listSpellings('Datum|Messdatum|date|measurement date|actual date'),
  timestamp: listSpellings(
    `Zeitstempel|Gerätezeitstempel|Datum Uhrzeit|Datum und Uhrzeit|Datum Zeit|timestamp|
     device timestamp|timestampUnixMs|date time|date and time`,
  ),
  time: listSpellings('Uhrzeit|Zeit|Messzeit|time|measurement time'),
  pressure: listSpellings('Blutdruck|RR|blood pressure', ['mmHg']),
  /** A number whose diary the `measurementName` column names. */
  value: listSpellings('Wert|Messwert|Ergebnis|value|result', [
    'mg/dl',
    'mmol/L',
    'kg',
    'lb',
    'lbs',
  ]),
  measurementName: listSpellings('Name|Typ|Art|Messung|Messgröße|Parameter|type|measurement'),
  status: listSpellings('Status'),
  unit: listSpellings('Einheit|unit'),
  context: listSpellings('Gemessen|Kontext|Mahlzeit|Markierung|measured|context|meal'),
  tags: listSpellings('Tags'),
  fasting: listSpellings('Nüchtern|fasting'),
  beforeMeal: listSpellings('Vor Mahlzeit|Vor der Mahlzeit|Vor dem Essen|before meal'),
  afterMeal: listSpellings('Nach Mahlzeit|Nach der Mahlzeit|Nach dem Essen|after meal'),
  bedtime: listSpellings('Schlafenszeit|bedtime'),
  controlTest: listSpellings('Funktionskontrolle|Kontrollmessung|control test'),
  site: listSpellings('Messort|site'),
  note: listSpellings(
    `Notiz|Notizen|Bemerkung|Bemerkungen|Anmerkung|Anmerkungen|Hinweis|Kommentar|note|notes|
     comment|comments`,
  ),
};

export type ColumnRole = ValueRole | keyof typeof HEADER_SPELLINGS;

/** The role of each column of a table. A null column is not imported. */
export type ColumnRoles = (ColumnRole | null)[];

export const SELECTABLE_ROLES: ColumnRole[] = [
  'date',
  'time',
  'timestamp',
  ...(Object.keys(VALUE_ROLE_TYPES) as ValueRole[]),
  'unit',
  'context',
  'note',
];

const ROLES_BY_SPELLING = new Map(
  Object.entries(HEADER_SPELLINGS)
    .map(([role, spellings]) => ({role: role as ColumnRole, spellings}))
    .concat(FIELD_COLUMNS)
    .flatMap(({role, spellings}) =>
      spellings.map(spelling => [normaliseHeader(spelling), role] as const),
    ),
);

export const isValueRole = (role: ColumnRole | null): role is ValueRole =>
  role !== null && role in VALUE_ROLE_TYPES;

/** Reads a header or a row's measurement name, such as `Blood sugar (before meal)`. */
export const parseLabel = (
  label: string,
): {role: ColumnRole | null; context: GlucoseContext | null} => {
  const findRole = (text: string): ColumnRole | null =>
    ROLES_BY_SPELLING.get(normaliseHeader(text)) ?? null;
  const role = findRole(label);
  if (role !== null) {
    return {role, context: GLUCOSE_CONTEXTS.find(context => context === role) ?? null};
  }
  const context = GLUCOSE_CONTEXTS.find(
    name =>
      findRole(label.normalize('NFC').replace(CONTEXT_PATTERNS[name], '')) === 'glucoseMgPerDl',
  );
  return context ? {role: 'glucoseMgPerDl', context} : {role: null, context: null};
};

/** A column named `Time` may hold the date as well. */
export const hasDateColumn = (roles: ColumnRoles): boolean =>
  roles.includes('date') || roles.includes('timestamp') || roles.includes('time');

export const hasRequiredColumns = (roles: ColumnRoles): boolean =>
  hasDateColumn(roles) &&
  (MEASUREMENT_TYPES.some(type => roles.includes(getReadingRole(type))) ||
    (roles.includes('systolic') && roles.includes('diastolic')) ||
    (roles.includes('value') && roles.includes('measurementName')));
