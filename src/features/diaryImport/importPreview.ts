import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../shared/database/database';
import type {Diary, MeasurementType} from '../diaries/diaryEntry';
import {type ColumnRoles, hasRequiredColumns} from './columnRoles';
import {separateDuplicates, type ValidRowGroups} from './duplicateRows';
import type {ImportFile, ImportSection} from './importFile';
import {
  type ImportDefaults,
  needsUnit,
  type RefusedRow,
  validateReadings,
  type ValidationOptions,
} from './readingValidation';
import {findDateOrder, hasTime, isDateAmbiguous} from './recordedAtCells';
import {isRowShifted, listSourceReadings, type SourceReading} from './sourceReadings';
import type {TableRow} from './tableSections';

export const ROW_GROUPS = ['accepted', 'duplicate', 'refused'] as const;

/** A file with the user's choices. `diary` is the one from which the import was opened. */
export type ImportRequest = {
  diary: Diary<MeasurementType>;
  file: ImportFile;
  defaults: ImportDefaults;
  includedTypes: Partial<Record<MeasurementType, boolean>>;
};

type ImportDiary = {
  type: MeasurementType;
  readingCount: number;
  isIncluded: boolean;
  needsUnit: boolean;
};

export type ImportPreview = ValidRowGroups & {
  request: ImportRequest;
  refused: RefusedRow[];
  diaries: ImportDiary[];
  /** Rows that hold something else, such as insulin or cholesterol. */
  otherRowCount: number;
  needsDateOrder: boolean;
  lacksContext: boolean;
  lacksTime: boolean;
};

type SectionContent = {
  readings: SourceReading[];
  shiftedRows: TableRow[];
  otherRowCount: number;
  defaultTypes: MeasurementType[];
};

export const createImportRequest = (
  diary: Diary<MeasurementType>,
  file: ImportFile,
): ImportRequest => {
  const headers = file.sections.flatMap(section => section.headers.map(text => text.toLowerCase()));
  const defaults: ImportDefaults = {
    // The export format of the app "Blood pressure monitor" defines its weight as kilograms.
    unitNames: headers.includes('timestampunixms') ? {weight: 'kg'} : {},
    // The German LibreView export writes the day first.
    dateOrder: headers.includes('gerätezeitstempel') ? 'dayFirst' : undefined,
    context: null,
  };
  return {diary, file, defaults, includedTypes: {}};
};

export const assignRoles = (
  request: ImportRequest,
  sectionIndex: number,
  roles: ColumnRoles,
): ImportRequest => {
  const sections = request.file.sections.map((section, index) =>
    index === sectionIndex ? {...section, roles} : section,
  );
  return {...request, file: {...request.file, sections}};
};

/**
 * By default, a section with readings for the opened diary, or with any kind of record in each row,
 * feeds only that diary. Any other section feeds its own.
 */
const readSection = (section: ImportSection, {diary, file}: ImportRequest): SectionContent => {
  const rowsByShift = groupItems(section.rows, row => isRowShifted(row, section, file.delimiter));
  const rows = rowsByShift.get(false) ?? [];
  const readings = listSourceReadings({...section, rows});
  const types = [...new Set(readings.map(reading => reading.type))];
  return {
    readings,
    shiftedRows: rowsByShift.get(true) ?? [],
    otherRowCount: rows.length - new Set(readings.flatMap(reading => reading.rowNumbers)).size,
    defaultTypes:
      types.includes(diary.type) || section.roles.includes('value') ? [diary.type] : types,
  };
};

export const createImportPreview = async (
  reader: SqlReader,
  request: ImportRequest,
  options: Omit<ValidationOptions, 'defaults'>,
): Promise<ImportPreview> => {
  const contents = request.file.sections
    .filter(section => hasRequiredColumns(section.roles))
    .map(section => readSection(section, request));
  const defaultTypes = contents.flatMap(content => content.defaultTypes);
  const isIncluded = (type: MeasurementType): boolean =>
    request.includedTypes[type] ?? defaultTypes.includes(type);
  const allReadings = contents.flatMap(content => content.readings);
  const readings = allReadings.filter(reading => isIncluded(reading.type));
  const readingsByType = [...groupItems(allReadings, reading => reading.type)];
  const provenOrder = findDateOrder(allReadings.map(reading => reading.dateText));
  const defaults = {...request.defaults, dateOrder: provenOrder ?? request.defaults.dateOrder};
  const rows = readingsByType.flatMap(([type, typeReadings]) =>
    isIncluded(type) ? validateReadings(type, typeReadings, {...options, defaults}) : [],
  );
  const message = options.i18n.t('rowErrors.extraCells', {ns: 'diaryImport'});
  const shiftedRows = contents
    .flatMap(content => content.shiftedRows)
    .map(({rowNumber}) => ({rowNumber, field: null, value: '', message}));
  const validRows = rows.filter(row => 'entry' in row);
  return {
    ...(await separateDuplicates(reader, request.diary.profileId, validRows)),
    request,
    refused: [...rows.filter(row => 'message' in row), ...shiftedRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    diaries: readingsByType.map(([type, typeReadings]) => ({
      type,
      readingCount: typeReadings.length,
      isIncluded: isIncluded(type),
      needsUnit: isIncluded(type) && typeReadings.some(needsUnit),
    })),
    otherRowCount: contents.reduce((sum, content) => sum + content.otherRowCount, 0),
    needsDateOrder: !provenOrder && readings.some(({dateText}) => isDateAmbiguous(dateText)),
    lacksContext: readings.some(({type, context}) => type === 'bloodSugar' && context === null),
    lacksTime: readings.some(({dateText}) => dateText !== '' && !hasTime(dateText)),
  };
};
