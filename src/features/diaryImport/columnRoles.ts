import {normaliseHeader} from '@apobell/contract/csv/csvTable';

import {GLUCOSE_CONTEXTS, type GlucoseContext} from '../diaries/definitions/bloodSugar';
import type {MeasurementType} from '../diaries/diaryEntry';
import {CONTEXT_PATTERNS} from './choiceCells';

/** The diary of each column that holds a number. `pressure` holds two, written as `120/80`. */
export const VALUE_ROLE_TYPES = {
  pressure: 'bloodPressure',
  systolic: 'bloodPressure',
  diastolic: 'bloodPressure',
  pulse: 'bloodPressure',
  glucoseMgPerDl: 'bloodSugar',
  weightKg: 'weight',
  temperatureCelsius: 'temperature',
} as const satisfies Record<string, MeasurementType>;

export type ValueRole = keyof typeof VALUE_ROLE_TYPES;

/** The role of a single column that holds a diary's whole reading. */
export const READING_ROLES: Record<MeasurementType, ValueRole> = {
  bloodPressure: 'pressure',
  bloodSugar: 'glucoseMgPerDl',
  weight: 'weightKg',
  temperature: 'temperatureCelsius',
};

/** Spells each of the `|`-separated `names` alone and with each of `units`. */
const listSpellings = (names: string, units: string[] = []): string[] =>
  names
    .split('|')
    .flatMap(name => [name, ...units.flatMap(unit => [`${name} ${unit}`, `${name} in ${unit}`])]);

const listPressureSpellings = (prefix: 'sys' | 'dias', abbreviation: string): string[] =>
  listSpellings(
    `${abbreviation}|RR ${abbreviation}|Blutdruck ${abbreviation}|blood pressure ${abbreviation}|
     ${prefix}tole|${prefix}tolisch|${prefix}tolischer Blutdruck|Blutdruck ${prefix}tolisch|
     ${prefix}tolic|${prefix}tolic pressure|${prefix}tolic blood pressure|
     blood pressure ${prefix}tolic`,
    ['mmHg'],
  );

const GLUCOSE_UNIT_NAMES = ['mg/dl', 'mmol/L'];
const WEIGHT_UNIT_NAMES = ['kg', 'lb', 'lbs'];

/** Headers match without case, spaces and punctuation. */
const HEADER_SPELLINGS = {
  date: listSpellings('Datum|Messdatum|date|measurement date|actual date'),
  timestamp: listSpellings(
    `Zeitstempel|Gerätezeitstempel|Datum Uhrzeit|Datum und Uhrzeit|Datum Zeit|timestamp|
     device timestamp|timestampUnixMs|date time|date and time`,
  ),
  time: listSpellings('Uhrzeit|Zeit|Messzeit|time|measurement time'),
  pressure: listSpellings('Blutdruck|RR|blood pressure', ['mmHg']),
  systolic: listPressureSpellings('sys', 'sys'),
  diastolic: listPressureSpellings('dias', 'dia'),
  pulse: listSpellings(
    'Puls|Pulsschlag|Ruhepuls|Herzfrequenz|Ruheherzfrequenz|pulse|pul|heart rate|resting heart rate',
    ['/min', '1/min', 'Schläge/min', 'bpm'],
  ),
  glucoseMgPerDl: listSpellings(
    `Blutzucker|Blutzuckerwert|Blutzuckermessung|BZ|Glukose|Glukosewert|Glukosewert-Verlauf|
     Glukose-Scan|Glukose-Teststreifen|blood sugar|blood sugar measurement|blood glucose|glucose|
     glucose value|historic glucose|scan glucose|strip glucose|mg/dl|mmol/L`,
    GLUCOSE_UNIT_NAMES,
  ),
  weightKg: listSpellings('Gewicht|Körpergewicht|weight|body weight|kg|lb|lbs', WEIGHT_UNIT_NAMES),
  temperatureCelsius: listSpellings(
    'Temperatur|Körpertemperatur|Fieber|temperature|body temperature',
    ['°C', '°F'],
  ),
  /** A number whose diary the `measurementName` column names. */
  value: listSpellings('Wert|Messwert|Ergebnis|value|result', [
    ...GLUCOSE_UNIT_NAMES,
    ...WEIGHT_UNIT_NAMES,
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

export type ColumnRole = keyof typeof HEADER_SPELLINGS;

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
  (Object.keys(HEADER_SPELLINGS) as ColumnRole[]).flatMap(role =>
    HEADER_SPELLINGS[role].map(spelling => [normaliseHeader(spelling), role] as const),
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
  (Object.values(READING_ROLES).some(role => roles.includes(role)) ||
    (roles.includes('systolic') && roles.includes('diastolic')) ||
    (roles.includes('value') && roles.includes('measurementName')));
