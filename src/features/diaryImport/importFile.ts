import {
  type CsvErrorReason,
  CsvFormatError,
  type CsvTable,
  parseCsvTable,
} from '@apobell/contract/csv/csvTable';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {TFunction} from 'i18next';

import {MEGABYTE} from '../../shared/numbers/byteCount';
import type {Services} from '../core/services/services';
import type {MeasurementType} from '../diaries/diaryEntry';
import {readPickedDocument} from '../sharing/pickedDocument';
import {createImportLayout, hasRequiredColumns, type ImportColumn} from './importColumns';

export const IMPORT_LIMITS = {maxMegabytes: 5, maxRowCount: 50_000};

export type ImportFile = {name: string; table: CsvTable<ImportColumn>};

type FileErrorReason = CsvErrorReason | 'tooLarge' | 'encoding' | 'noRows';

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

const parseImportTable = (content: Uint8Array, type: MeasurementType): ImportFile['table'] => {
  const table = parseCsvTable(decodeText(content), createImportLayout(type));
  if (!hasRequiredColumns(type, table.headers)) {
    throw new ImportFileError(
      'missingHeader',
      `headers must include a date and a ${type} reading, received ${Object.values(table.headers)}`,
    );
  }
  const rowCount = table.rows.length;
  if (rowCount === 0 || rowCount > IMPORT_LIMITS.maxRowCount) {
    throw new ImportFileError(
      rowCount === 0 ? 'noRows' : 'tooLarge',
      `rowCount must be between 1 and ${IMPORT_LIMITS.maxRowCount}, received ${rowCount}`,
    );
  }
  return table;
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
  const {name, content} = result;
  return {name, table: parseImportTable(content, type)};
};

export const formatFileError = (error: Error, t: TFunction<'reports'>): string => {
  if (error instanceof CsvFormatError) {
    return t(`import.fileErrors.${error.reason}`, {location: error.location});
  }
  const reason = error instanceof ImportFileError ? error.reason : 'unreadable';
  return t(`import.fileErrors.${reason}`, IMPORT_LIMITS);
};
