import type {SqlValue} from '../dependencies/sqliteDriver';
import type {Transaction} from './database';

type Row = Record<string, SqlValue>;

/** `table` and the keys of `row` become SQL identifiers, so they must never come from input. */
export const insertRow = async (
  transaction: Transaction,
  table: string,
  row: Row,
): Promise<void> => {
  const columns = Object.keys(row);
  await transaction.executeStatement(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(row),
  );
};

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
