import type {SqlReader} from '../../shared/database/database';
import {listTableNames} from '../../shared/database/schema';

export type TableSchema = {name: string; columns: string[]};

export const listTableSchemas = async (reader: SqlReader): Promise<TableSchema[]> => {
  const schemas: TableSchema[] = [];
  for (const name of await listTableNames(reader)) {
    const columns = await reader.selectRows<{name: string}>(`PRAGMA table_info(${name})`);
    schemas.push({name, columns: columns.map(column => column.name)});
  }
  return schemas;
};
