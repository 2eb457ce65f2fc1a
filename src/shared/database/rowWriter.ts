import type {SqlValue} from '../dependencies/sqliteDriver';
import type {Transaction} from './database';

type Row = Record<string, SqlValue>;

/** The limit of the SQLite versions that Android ships before version 12. */
const MAX_PARAMETER_COUNT = 999;

/**
 * Inserts rows that all have the keys of the first, with as few statements as SQLite allows.
 * `table` and the keys become SQL identifiers, so they must never come from input.
 */
export const insertRows = async (
  transaction: Transaction,
  table: string,
  rows: Row[],
): Promise<void> => {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    await transaction.executeStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
};

export const insertRow = (transaction: Transaction, table: string, row: Row): Promise<void> =>
  insertRows(transaction, table, [row]);

/** Updates or inserts by `id`. SQLite 3.9 has no UPSERT, and REPLACE would delete child rows. */
export const saveRow = async (
  transaction: Transaction,
  table: string,
  row: Row & {id: string},
): Promise<void> => {
  const {id, ...values} = row;
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  const changedRowCount = await transaction.executeStatement(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
  );
  if (changedRowCount === 0) {
    await insertRow(transaction, table, row);
  }
};
