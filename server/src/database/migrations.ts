import path from 'node:path';

import {runner} from 'node-pg-migrate';

import {runWithClient} from './writeTransaction';

/** Applies the pending SQL migrations under an advisory lock and returns their names. */
export const applyMigrations = (databaseUrl: string): Promise<string[]> =>
  runWithClient(databaseUrl, async client => {
    const migrations = await runner({
      dbClient: client,
      dir: path.join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  });
