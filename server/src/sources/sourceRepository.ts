import type {DataSource} from '@apobell/contract/sources';
import type {Client} from 'pg';

import {type Queryable, queryRows} from '../database/servingPool';

export const listSources = (database: Queryable): Promise<DataSource[]> =>
  queryRows<DataSource>(database, {
    text: `SELECT kind, name, licence, to_char(data_date, 'YYYY-MM-DD') AS date, is_demo AS "isDemo"
           FROM data_sources ORDER BY kind, name`,
  });

export const saveSource = async (client: Client, source: DataSource): Promise<void> => {
  await client.query(
    `INSERT INTO data_sources (kind, name, licence, data_date, is_demo, imported_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (kind, name) DO UPDATE
     SET licence = coalesce(excluded.licence, data_sources.licence), data_date = excluded.data_date,
       imported_at = excluded.imported_at`,
    [source.kind, source.name, source.licence, source.date, source.isDemo, new Date()],
  );
};

export const deleteSource = async (client: Client, kind: string, name: string): Promise<void> => {
  await client.query('DELETE FROM data_sources WHERE kind = $1 AND name = $2', [kind, name]);
};

export const getDatabaseContent = async (
  client: Client,
): Promise<'empty' | 'demo' | 'imported'> => {
  const {rows} = await client.query<{is_demo: boolean}>('SELECT is_demo FROM data_sources');
  if (rows.length === 0) {
    return 'empty';
  }
  return rows.some(row => row.is_demo) ? 'demo' : 'imported';
};
