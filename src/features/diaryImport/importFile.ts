import {CsvFormatError, readCsvRows} from '@apobell/contract/csv/csvTable';
import {groupItems} from '@apobell/contract/groupItems';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {TFunction} from 'i18next';

import {MEGABYTE} from '../../shared/numbers/byteCount';
import type {Services} from '../core/services/services';
import type {MeasurementType} from '../diaries/diaryEntry';
import {readPickedDocument} from '../sharing/pickedDocument';
import {type ColumnRoles, hasDateColumn, hasRequiredColumns, parseLabel} from './columnRoles';
import {isDateText} from './recordedAtCells';
import {detectRoles} from './roleDetection';
import {splitSections, type TableSection} from './tableSections';

export const IMPORT_LIMITS = {
  maxMegabytes: 5,
  maxRowCount: 50_000,
  maxSectionCount: 20,
  maxColumnCount: 100,
};

const SAMPLED_ROW_COUNT = 20;

/** `samples` has the first content of each column, or an empty text. */
export type ImportSection = TableSection & {roles: ColumnRoles; samples: string[]};

export type ImportFile = {name: string; delimiter: string; sections: ImportSection[]};

type FileErrorReason = 'tooLarge' | 'tooComplex' | 'encoding' | 'noRows';

class ImportFileError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

const decodeText = (content: Uint8Array): string => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(content);
  } catch {
    throw new ImportFileError('encoding', 'content must be UTF-8 text');
  }
};

const assertAtMost = (
  name: keyof typeof IMPORT_LIMITS,
  count: number,
  reason: FileErrorReason,
): void => {
  if (count > IMPORT_LIMITS[name]) {
    throw new ImportFileError(reason, `${name} is ${IMPORT_LIMITS[name]}, received ${count}`);
  }
};

/** Known headers identify the delimiter best. Without them, a date beside a number does. */
const scoreRow = (cells: string[]): number => {
  const headerCount = cells.filter(cell => parseLabel(cell).role !== null).length;
  const hasReading =
    cells.some(cell => /^\s*\d{1,3}([.,/]\d+)?\D*$/.test(cell)) && cells.some(isDateText);
  return cells.length > 1 ? Math.max(headerCount, hasReading ? 1.5 : 0) : 0;
};

const isTable = ({roles, rows}: TableSection & {roles: ColumnRoles}): boolean =>
  hasRequiredColumns(roles) ||
  rows.slice(0, SAMPLED_ROW_COUNT).filter(row => row.cells.some(isDateText)).length > 1;

const listImportSections = (sections: TableSection[], type: MeasurementType): ImportSection[] => {
  // With several tables, a column such as `Value` need not belong to the opened diary.
  const tableCount = sections.filter(section => hasDateColumn(detectRoles(section, null))).length;
  const mappedSections = sections.map(section => ({
    ...section,
    roles: detectRoles(section, tableCount > 1 ? null : type),
  }));
  // The sections before the first table describe the device or its owner.
  const tables = mappedSections.slice(Math.max(mappedSections.findIndex(isTable), 0));
  // A known header that is repeated, as on each page of a report, continues its table.
  const groups = groupItems(tables, table =>
    hasRequiredColumns(table.roles) ? JSON.stringify([table.headers, table.roles]) : table,
  );
  assertAtMost('maxSectionCount', groups.size, 'tooComplex');
  return [...groups.values()].map(group => {
    const {headers} = group[0];
    assertAtMost('maxColumnCount', headers.length, 'tooComplex');
    const rows = group.flatMap(table => table.rows);
    const samples = headers.map(
      (_, index) => rows.find(row => row.cells[index])?.cells[index] ?? '',
    );
    return {...group[0], rows, samples};
  });
};

const parseImportFile = (name: string, content: Uint8Array, type: MeasurementType): ImportFile => {
  const {delimiter, rows} = readCsvRows(decodeText(content), scoreRow, 'a date and a reading');
  const sections = splitSections(rows);
  const rowCount = sections.reduce((sum, section) => sum + section.rows.length, 0);
  assertAtMost('maxRowCount', rowCount, 'tooLarge');
  if (rowCount === 0) {
    throw new ImportFileError('noRows', 'rowCount must be at least 1, received 0');
  }
  return {name, delimiter, sections: listImportSections(sections, type)};
};

/** Returns null when the user cancels. `formatFileError` translates a rejection. */
export const pickImportFile = async (
  services: Services,
  type: MeasurementType,
): Promise<ImportFile | null> => {
  const maxByteCount = IMPORT_LIMITS.maxMegabytes * MEGABYTE;
  const result = await readPickedDocument(services, maxByteCount);
  if (result.kind === 'cancelled') {
    return null;
  }
  if (result.kind === 'tooLarge') {
    throw new ImportFileError('tooLarge', `byteCount must be at most ${maxByteCount}`);
  }
  return parseImportFile(result.name, result.content, type);
};

export const formatFileError = (error: Error, t: TFunction<'diaryImport'>): string => {
  if (error instanceof CsvFormatError && error.reason !== 'duplicateColumn') {
    return t(`fileErrors.${error.reason}`, {rowNumber: error.rowNumber});
  }
  const reason = error instanceof ImportFileError ? error.reason : 'unreadable';
  return t(`fileErrors.${reason}`, IMPORT_LIMITS);
};
