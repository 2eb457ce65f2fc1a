import {unescapeFormula} from '@apobell/contract/csv/csvWriter';
import {groupItems} from '@apobell/contract/groupItems';

import {joinTexts} from '../../shared/text/joinTexts';
import {GLUCOSE_CONTEXTS, type GlucoseContext} from '../diaries/definitions/bloodSugar';
import type {ImportUnit} from '../diaries/definitions/importFormat';
import type {TemperatureSite} from '../diaries/definitions/temperature';
import type {MeasurementType} from '../diaries/diaryEntry';
import {CONTEXT_PATTERNS, parseChoice, SITE_PATTERNS} from './choiceCells';
import {
  type ColumnRole,
  isValueRole,
  parseLabel,
  VALUE_ROLE_TYPES,
  type ValueRole,
} from './columnRoles';
import type {ImportSection} from './importFile';
import {findUnit} from './importUnits';
import {joinDateAndTime} from './recordedAtCells';
import type {TableRow} from './tableSections';

const MISSING_VALUE = /^(null|nan|n\/?a|[-–]+)$/i;
const MISSING_NOTE = /^[-–]+$/;
/** Devices write 0 for a value that they did not measure. */
const ZERO = /^0+([.,]0+)?$/;
const SET_FLAG = /^(x|1|ja|yes|wahr|true)$/i;
const UNCONFIRMED_STATUS = /^(skipped|rejected|missed|übersprungen|ausgelassen)$/i;

/** One reading as the file spells it. */
export type SourceReading = {
  rowNumbers: number[];
  type: MeasurementType;
  dateText: string;
  valueTexts: Partial<Record<ValueRole, string>>;
  /** The unit that the header of the value's column names. */
  headerUnit?: ImportUnit;
  unitText: string;
  context: GlucoseContext | null;
  site: TemperatureSite | null;
  note: string;
};

type ColumnIndexes = Map<ColumnRole | null, number[]>;

/** `occurrence` counts the earlier columns of the same role. */
type ValueColumn = {
  index: number;
  occurrence: number;
  role: ValueRole;
  headerUnit?: ImportUnit;
  context: GlucoseContext | null;
};

const readCell = (cell = ''): string => (MISSING_VALUE.test(cell) ? '' : cell);

/** The second reading of a row uses the second time column, or the first if there is only one. */
const readRoleCell = (
  {cells}: TableRow,
  columns: ColumnIndexes,
  role: ColumnRole,
  occurrence = 0,
): string => {
  const indexes = columns.get(role);
  return indexes ? readCell(cells[indexes[occurrence] ?? indexes[0]]) : '';
};

const readDateText = (row: TableRow, columns: ColumnIndexes, occurrence: number): string => {
  const date = readRoleCell(row, columns, 'date', occurrence);
  const time = readRoleCell(row, columns, 'time', occurrence);
  const timestamp = readRoleCell(row, columns, 'timestamp', occurrence);
  return (date && time) || !timestamp
    ? joinDateAndTime(date, time)
    : joinDateAndTime(timestamp, '');
};

const createReading = (
  row: TableRow,
  columns: ColumnIndexes,
  column: ValueColumn,
): SourceReading => {
  const readText = (role: ColumnRole): string =>
    readRoleCell(row, columns, role, column.occurrence);
  const type = VALUE_ROLE_TYPES[column.role];
  const namedContext = parseChoice(readText('context'), CONTEXT_PATTERNS);
  const site = parseChoice(readText('site'), SITE_PATTERNS);
  const notes = (columns.get('note') ?? [])
    .map(index => row.cells[index] ?? '')
    .filter(text => !MISSING_NOTE.test(text))
    .map(unescapeFormula);
  // A choice that the diary does not offer is kept in the note.
  const unknownChoices = [!namedContext && readText('context'), !site && readText('site')];
  return {
    rowNumbers: [],
    type,
    dateText: readDateText(row, columns, column.occurrence),
    valueTexts: {},
    headerUnit: column.headerUnit,
    unitText: column.role === 'pulse' ? '' : readText('unit'),
    context:
      namedContext ??
      column.context ??
      GLUCOSE_CONTEXTS.find(context => SET_FLAG.test(readText(context))) ??
      parseChoice(readText('tags'), CONTEXT_PATTERNS),
    site,
    // SQLite ends a text at a NUL character.
    note: joinTexts([...unknownChoices, ...notes], ', ').replaceAll('\0', ''),
  };
};

/** Returns a function that lists the value columns of a row, which its name cell may determine. */
const createColumnResolver = (
  {headers, roles}: ImportSection,
  columns: ColumnIndexes,
): ((row: TableRow) => ValueColumn[]) => {
  const findHeaderUnit = (role: ValueRole, index: number): ImportUnit | undefined =>
    findUnit(VALUE_ROLE_TYPES[role], headers[index]);
  const fixedColumns = roles.flatMap((role, index): ValueColumn[] => {
    const occurrence = roles.slice(0, index).filter(other => other === role).length;
    return isValueRole(role)
      ? [
          {
            index,
            occurrence,
            role,
            headerUnit: findHeaderUnit(role, index),
            context: parseLabel(headers[index]).context,
          },
        ]
      : [];
  });
  const index = roles.indexOf('value');
  const nameIndexes = columns.get('measurementName');
  if (index < 0 || !nameIndexes) {
    return () => fixedColumns;
  }
  return ({cells}) => {
    const namedColumns = nameIndexes.flatMap((nameIndex): ValueColumn[] => {
      const {role, context} = parseLabel(cells[nameIndex] ?? '');
      return isValueRole(role)
        ? [{index, occurrence: 0, role, headerUnit: findHeaderUnit(role, index), context}]
        : [];
    });
    return [...fixedColumns, ...namedColumns.slice(0, 1)];
  };
};

/** Between commas, an unquoted `5,9` would be read as the value 5 with the note `9`. */
export const isRowShifted = (
  {cells}: TableRow,
  {roles}: ImportSection,
  delimiter: string,
): boolean =>
  cells.slice(roles.length).some(Boolean) ||
  (delimiter === ',' &&
    roles.some(
      (role, index) =>
        (cells.length > roles.length || roles[index + 1] === 'note') &&
        (role === 'value' || (isValueRole(role) && VALUE_ROLE_TYPES[role] !== 'bloodPressure')) &&
        /^\d+,\d\d?$/.test(`${cells[index]},${cells[index + 1]}`),
    ));

const isMeasurementRow = (row: TableRow, columns: ColumnIndexes): boolean =>
  !SET_FLAG.test(readRoleCell(row, columns, 'controlTest')) &&
  !UNCONFIRMED_STATUS.test(readRoleCell(row, columns, 'status'));

/**
 * A row can hold several readings or none. Where each row holds one named value, the n-th
 * systolic, diastolic and pulse rows of a time form the n-th reading.
 */
export const listSourceReadings = (section: ImportSection): SourceReading[] => {
  const {roles, rows} = section;
  const columns = groupItems([...roles.keys()], index => roles[index]);
  const listValueColumns = createColumnResolver(section, columns);
  const readingsByKey = new Map<string, SourceReading>();
  const valueCounts = new Map<string, number>();
  const createReadingKey = (row: TableRow, {index, occurrence, role}: ValueColumn): string => {
    const type = VALUE_ROLE_TYPES[role];
    if (roles[index] !== 'value') {
      return `${type} row ${row.rowNumber} ${occurrence}`;
    }
    const dateText = readDateText(row, columns, 0);
    const valueCount = valueCounts.get(`${role} ${dateText}`) ?? 0;
    valueCounts.set(`${role} ${dateText}`, valueCount + 1);
    return `${type} ${dateText} ${valueCount}`;
  };
  for (const row of rows.filter(candidate => isMeasurementRow(candidate, columns))) {
    for (const column of listValueColumns(row)) {
      const {index, role} = column;
      const text = readCell(row.cells[index]);
      if (text === '' || ZERO.test(text)) {
        continue;
      }
      const key = createReadingKey(row, column);
      const reading = readingsByKey.get(key) ?? createReading(row, columns, column);
      readingsByKey.set(key, reading);
      reading.valueTexts[role] = text;
      reading.rowNumbers.push(row.rowNumber);
    }
  }
  // Scales and watches record a pulse without a blood pressure.
  return [...readingsByKey.values()].filter(({valueTexts}) =>
    Object.keys(valueTexts).some(role => role !== 'pulse'),
  );
};
