import {DatabaseError, Pool, type QueryConfig, type QueryResultRow} from 'pg';
import type {Logger} from 'pino';

// Connecting and querying together stay under the app's request timeout of 10 s.
const CONNECTION_TIMEOUT_MS = 3500;
const STATEMENT_TIMEOUT_MS = 5000;
const UNRESPONSIVE_SERVER_TIMEOUT_MS = 6000;

/** SQLSTATE classes: connection, authorisation, missing database, rollback, resources, shutdown. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|55|57)/;

export class DatabaseUnavailableError extends Error {}

export const createServingPool = (databaseUrl: string, logger: Logger): Pool => {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: UNRESPONSIVE_SERVER_TIMEOUT_MS,
    options: '-c default_transaction_read_only=on -c jit=off',
  });
  // Without a listener, the loss of an idle connection terminates the process.
  pool.on('error', error => logger.warn({reason: error.message}, 'Idle connection lost'));
  return pool;
};

/** Runs a query and throws `DatabaseUnavailableError` for failures that a retry may resolve. */
export const queryRows = async <Row extends QueryResultRow>(
  pool: Pool,
  query: QueryConfig,
): Promise<Row[]> => {
  try {
    return (await pool.query<Row>(query)).rows;
  } catch (error) {
    if (error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code ?? '')) {
      throw error;
    }
    throw new DatabaseUnavailableError('The database is unavailable', {cause: error});
  }
};
