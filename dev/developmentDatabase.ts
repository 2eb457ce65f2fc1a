import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

import {escapeIdentifier} from 'pg';

import {describeError} from '../server/src/database/errorDescription';
import {applyMigrations} from '../server/src/database/migrations';
import {runWithClient} from '../server/src/database/writeTransaction';

// Linux packages ask for a password over TCP but accept the OS user on their socket.
const SOCKET_DIRECTORY = '/var/run/postgresql';

export const getDevelopmentDatabaseUrl = (): string => {
  const socketParameter = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${SOCKET_DIRECTORY}`
    : '';
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/apobell_dev${socketParameter}`
  );
};

const replaceDatabaseName = (databaseUrl: string, name: string): string =>
  Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;

/** Creates the database when it is missing, and migrates it. */
export const prepareDatabase = async (
  databaseUrl: string,
  migrationCount?: number,
): Promise<void> => {
  try {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), async client => {
      const {rowCount} = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
      if (rowCount === 0) {
        await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
      }
    });
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${describeError(error)}). Start it, or set DATABASE_URL to its address.`,
    );
  }
  await applyMigrations(databaseUrl, migrationCount);
};

type TemporaryDatabase = {databaseUrl: string; dropDatabase: () => Promise<unknown>};

/** Creates an empty, migrated database beside the development database, for a test or benchmark. */
export const createTemporaryDatabase = async (
  migrationCount?: number,
): Promise<TemporaryDatabase> => {
  const name = `apobell_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await prepareDatabase(databaseUrl, migrationCount);
  return {
    databaseUrl,
    dropDatabase: () =>
      runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), client =>
        client.query(`DROP DATABASE ${name} WITH (FORCE)`),
      ),
  };
};
