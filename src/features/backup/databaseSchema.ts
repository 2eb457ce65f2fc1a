import type {SqlReader} from '../../shared/database/database';

export type TableSchema = {name: string; columns: string[]};

/** Lists the app's tables in creation order, without those that SQLite and Android add. */
export const listTableSchemas = async (reader: SqlReader): Promise<TableSchema[]> => {
  const tables = await reader.selectRows<{name: string}>(
    `SELECT name FROM sqlite_master
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'android_metadata'
     ORDER BY rowid`,
  );
  const schemas: TableSchema[] = [];
  for (const {name} of tables) {
    const columns = await reader.selectRows<{name: string}>(`PRAGMA table_info(${name})`);
    schemas.push({name, columns: columns.map(column => column.name)});
  }
  return schemas;
};
