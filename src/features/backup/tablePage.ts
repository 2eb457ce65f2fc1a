import {deflateSync, inflateSync} from 'fflate';
import {z} from 'zod';

import type {SqlValue} from '../../shared/dependencies/sqliteDriver';
import {MEGABYTE} from '../../shared/numbers/byteCount';
import {BackupError} from './backupError';
import {encodeJson, parseJson} from './jsonBytes';

export const MAX_RECORD_MEGABYTES = 250;

/** A JSON array of rows, each an array of values. `inflatedByteCount` is set when it is deflated. */
export type TablePage = {content: Uint8Array; inflatedByteCount?: number};

export const assertRecordSize = (pages: TablePage[]): void => {
  const byteCount = pages.reduce((sum, page) => sum + (page.inflatedByteCount ?? 0), 0);
  if (byteCount > MAX_RECORD_MEGABYTES * MEGABYTE) {
    throw new BackupError(
      'tooManyRecords',
      `pages must inflate to at most ${MAX_RECORD_MEGABYTES} MB, received ${byteCount} bytes`,
    );
  }
};

export const encodePage = (rows: SqlValue[][]): TablePage => {
  const json = encodeJson(rows);
  // Higher levels save little on these rows and are slow in interpreted JavaScript.
  return {content: deflateSync(json, {level: 1}), inflatedByteCount: json.length};
};

const inflatePage = ({content, inflatedByteCount}: TablePage): Uint8Array => {
  if (inflatedByteCount === undefined) {
    return content;
  }
  try {
    // With `out`, fflate allocates no more than the stated size.
    return inflateSync(content, {out: new Uint8Array(inflatedByteCount)});
  } catch (error) {
    throw new BackupError('damagedFile', `Inflating ${content.length} bytes failed: ${error}`);
  }
};

const isSqlValue = (value: unknown): boolean =>
  value === null || typeof value === 'string' || Number.isFinite(value);

export const parsePage = (page: TablePage, columns: string[]): Record<string, SqlValue>[] => {
  // One check per row: a zod union per value allocates an issue for each option that fails.
  const rowSchema = z.custom<SqlValue[]>(
    row => Array.isArray(row) && row.length === columns.length && row.every(isSqlValue),
  );
  return parseJson(inflatePage(page), z.array(rowSchema)).map(values =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]])),
  );
};
