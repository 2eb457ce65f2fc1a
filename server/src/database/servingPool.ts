import {type Client, DatabaseError, Pool, type QueryConfig, type QueryResultRow} from 'pg';
import type {Logger} from 'pino';

import {describeError} from './errorDescription';

// Connecting and querying together stay under the app's request timeout of 10 s.
const CONNECTION_TIMEOUT_MS = 3500;
const STATEMENT_TIMEOUT_MS = 5000;
const UNRESPONSIVE_SERVER_TIMEOUT_MS = 6000;

/** SQLSTATE classes: connection, authorisation, missing database, rollback, resources, shutdown. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57)/;

export type Queryable = Pool | Client;

/** The message names the cause and contains no parameter value, so it may be logged. */
export class DatabaseUnavailableError extends Error {}

/**
 * Ends a connection whose server does not answer, which fails its query. pg's `query_timeout` would
 * keep every result alive until a major garbage collection, and slow a city's query by a quarter.
 */
const endUnresponsiveConnections = (pool: Pool, logger: Logger): void => {
  const timers = new WeakMap<Client, ReturnType<typeof setTimeout>>();
  const endConnection = (client: Client): Promise<void> => {
    logger.warn(`The database did not answer within ${UNRESPONSIVE_SERVER_TIMEOUT_MS} ms`);
    return client.end();
  };
  pool.on('acquire', client =>
    timers.set(client, setTimeout(endConnection, UNRESPONSIVE_SERVER_TIMEOUT_MS, client)),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
};

export const createServingPool = (
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = 10,
): Pool => {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    options: '-c default_transaction_read_only=on -c jit=off',
  });
  // Without a listener, the loss of an idle connection terminates the process.
  pool.on('error', error => logger.warn({reason: error.message}, 'Idle connection lost'));
  endUnresponsiveConnections(pool, logger);
  return pool;
};

/** Each route group has its own pool, so that a lock on one group's tables leaves the others served. */
export type ServingPools = Record<'pharmacies' | 'products' | 'content' | 'health', Pool>;

export const createServingPools = (databaseUrl: string, logger: Logger): ServingPools => ({
  pharmacies: createServingPool(databaseUrl, logger, 6),
  products: createServingPool(databaseUrl, logger, 4),
  content: createServingPool(databaseUrl, logger, 4),
  health: createServingPool(databaseUrl, logger, 1),
});

/** Runs a query and throws `DatabaseUnavailableError` for failures that a retry may resolve. */
export const queryRows = async <Row extends QueryResultRow>(
  database: Queryable,
  query: QueryConfig,
): Promise<Row[]> => {
  try {
    return (await database.query<Row>(query)).rows;
  } catch (error) {
    if (error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '')) {
      throw error;
    }
    const cause = error instanceof DatabaseError ? `SQLSTATE ${error.code}` : describeError(error);
    throw new DatabaseUnavailableError(cause, {cause: error});
  }
};
