import type {SqlReader} from '../../shared/database/database';
import type {SqlValue} from '../../shared/dependencies/sqliteDriver';
import type {BackupTable} from './backupPayload';
import {listTableSchemas, type TableSchema} from './databaseSchema';
import {IS_PORTABLE_SETTING} from './portableSettings';
import type {TablePage} from './tablePage';
import {encodePage} from './tablePage';

/** Only one page of rows exists as JavaScript objects at a time. */
const PAGE_ROW_COUNT = 1000;

const exportPages = async (
  reader: SqlReader,
  {name, columns}: TableSchema,
): Promise<TablePage[]> => {
  const sql = `SELECT rowid AS rowId, ${columns.join(', ')} FROM ${name}
    WHERE rowid > ? ${name === 'settings' ? `AND ${IS_PORTABLE_SETTING}` : ''}
    ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}`;
  const selectPage = (lastRowId: SqlValue): Promise<Record<string, SqlValue>[]> =>
    reader.selectRows(sql, [lastRowId]);

  const pages: TablePage[] = [];
  let rows = await selectPage(Number.MIN_SAFE_INTEGER);
  while (rows.length > 0) {
    pages.push(encodePage(rows.map(row => columns.map(column => row[column]))));
    rows = await selectPage(rows[rows.length - 1].rowId);
  }
  return pages;
};

/** Exports whichever tables the database has, so a new table needs no change here. */
export const exportTables = async (reader: SqlReader): Promise<BackupTable[]> => {
  const tables: BackupTable[] = [];
  for (const schema of await listTableSchemas(reader)) {
    tables.push({...schema, pages: await exportPages(reader, schema)});
  }
  return tables;
};
