import path from 'node:path';

import {runner} from 'node-pg-migrate';

import {runWithClient} from './writeTransaction';

/** Applies up to `maxCount` pending SQL migrations under an advisory lock and returns their names. */
export const applyMigrations = (databaseUrl: string, maxCount = Infinity): Promise<string[]> =>
  runWithClient(databaseUrl, async client => {
    const migrations = await runner({
      dbClient: client,
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      count: maxCount,
      migrationsTable: 'schema_migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  });
