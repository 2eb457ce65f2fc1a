import type {DataSource} from '@apobell/contract/sources';
import type {Client, Pool} from 'pg';

import {queryRows} from '../database/servingPool';

export const listSources = (pool: Pool): Promise<DataSource[]> =>
  queryRows<DataSource>(pool, {
    text: `SELECT kind, name, licence, to_char(data_date, 'YYYY-MM-DD') AS date, is_demo AS "isDemo"
           FROM data_sources ORDER BY kind, name`,
  });

export const saveSource = async (client: Client, source: DataSource): Promise<void> => {
  await client.query(
    `INSERT INTO data_sources (kind, name, licence, data_date, is_demo) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (kind, name) DO UPDATE
     SET licence = coalesce(excluded.licence, data_sources.licence), data_date = excluded.data_date`,
    [source.kind, source.name, source.licence, source.date, source.isDemo],
  );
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
