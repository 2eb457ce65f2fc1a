import type {CsvLayout, CsvTable} from '@apobell/contract/csv/csvTable';

import {GLUCOSE_CONTEXTS, type GlucoseContext, type MeasurementType} from '../diaries/diaryEntry';

/** `reading` holds a blood sugar value, a weight, or a blood pressure written as `120/80`. */
export type ImportColumn =
  | 'date'
  | 'time'
  | 'timestamp'
  | 'reading'
  | 'unit'
  | 'systolic'
  | 'diastolic'
  | 'pulse'
  | 'context'
  | 'note';

export type ImportCells = CsvTable<ImportColumn>['headers'];

export const UNIT_NAMES = {
  bloodPressure: ['mmHg'],
  bloodSugar: ['mg/dl', 'mmol/L'],
  weight: ['kg', 'lb'],
};

/** Spells each name alone and with each unit. Headers match without case and punctuation. */
const appendUnits = (names: string[], units: string[]): string[] =>
  names.flatMap(name => [
    name,
    ...units.flatMap(unit => [`${name} ${unit}`, `${name} in ${unit}`]),
  ]);

const GENERIC_NAMES = ['Wert', 'Messwert', 'value'];

const READING_HEADERS: Record<MeasurementType, string[]> = {
  bloodPressure: appendUnits(['Blutdruck', 'blood pressure', 'RR'], UNIT_NAMES.bloodPressure),
  bloodSugar: [
    ...UNIT_NAMES.bloodSugar,
    ...appendUnits(
      [
        'Blutzucker',
        'Blutzuckerwert',
        'BZ',
        'Glukose',
        'Glukosewert',
        'blood sugar',
        'glucose',
        'blood glucose',
        ...GENERIC_NAMES,
      ],
      UNIT_NAMES.bloodSugar,
    ),
  ],
  weight: [
    ...UNIT_NAMES.weight,
    ...appendUnits(
      ['Gewicht', 'Körpergewicht', 'weight', 'body weight', ...GENERIC_NAMES],
      [...UNIT_NAMES.weight, 'lbs'],
    ),
  ],
};

const COMMON_HEADERS = {
  date: ['Datum', 'Messdatum', 'measurement date'],
  time: ['Uhrzeit', 'Zeit', 'Messzeit'],
  timestamp: [
    'Zeitstempel',
    'Datum Uhrzeit',
    'Datum und Uhrzeit',
    'Datum Zeit',
    'date time',
    'date and time',
    'timestampUnixMs',
  ],
  unit: ['Einheit'],
  systolic: appendUnits(['Systolisch', 'Systole', 'systolic', 'sys'], UNIT_NAMES.bloodPressure),
  diastolic: appendUnits(['Diastolisch', 'Diastole', 'diastolic', 'dia'], UNIT_NAMES.bloodPressure),
  pulse: appendUnits(
    ['Puls', 'Pulsschlag', 'Herzfrequenz', 'pulse', 'pul', 'heart rate'],
    ['/min', '1/min', 'Schläge/min', 'bpm'],
  ),
  context: ['Gemessen', 'Kontext', 'Mahlzeit', 'measured', 'meal'],
  note: [
    'Notiz',
    'Notizen',
    'Bemerkung',
    'Bemerkungen',
    'Anmerkung',
    'Anmerkungen',
    'Hinweis',
    'Kommentar',
    'notes',
    'comment',
    'comments',
  ],
};

const CONTEXT_SPELLINGS: Record<GlucoseContext, RegExp> = {
  fasting: /^(nüchtern|nuechtern|fasting)$/i,
  beforeMeal: /^(vor (dem |der )?(essen|mahlzeit)|(before|pre)[ -]?(a )?meal)$/i,
  afterMeal: /^(nach (dem |der )?(essen|mahlzeit)|(after|post)[ -]?(a )?meal)$/i,
  bedtime: /^(vor dem schlafen(gehen)?|zur nacht|(at )?bedtime)$/i,
};

/** Between commas, an unquoted `5,9` would be read as the value 5 with the note `9`. */
const hasSplitDecimal: CsvLayout<ImportColumn>['isRowShifted'] = (cells, {delimiter, columns}) => {
  const index = columns.indexOf('reading');
  return (
    delimiter === ',' &&
    /^ *\d+,\d\d?$/.test(`${cells[index]},${cells[index + 1]}`) &&
    (cells.length > columns.length || columns[index + 1] === 'note')
  );
};

/** The required columns have alternatives, so `hasRequiredColumns` checks them. */
export const createImportLayout = (type: MeasurementType): CsvLayout<ImportColumn> => ({
  columns: {...COMMON_HEADERS, reading: READING_HEADERS[type]},
  requiredColumns: [],
  isRowShifted: type === 'bloodPressure' ? undefined : hasSplitDecimal,
});

export const hasRequiredColumns = (type: MeasurementType, headers: ImportCells): boolean =>
  Boolean(headers.date ?? headers.timestamp ?? headers.time) &&
  Boolean(headers.reading ?? (type === 'bloodPressure' && headers.systolic && headers.diastolic));

export const parseGlucoseContext = (text: string): GlucoseContext | undefined =>
  GLUCOSE_CONTEXTS.find(context => CONTEXT_SPELLINGS[context].test(text.normalize('NFKC')));
