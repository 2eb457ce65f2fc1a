import {Client} from 'pg';

const WRITE_LOCK_ID = 7_402_001;
const CONNECTION_TIMEOUT_MS = 5000;

export const runWithClient = async <Result>(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<Result>,
): Promise<Result> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the current or next query, which reports it to the caller.
  client.on('error', () => {});
  await client.connect();
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
};

/**
 * Runs `writeRows` in one transaction; concurrent writers wait for each other.
 * On failure the connection closes, which rolls the transaction back.
 */
export const runWriteTransaction = <Result>(
  databaseUrl: string,
  writeRows: (client: Client) => Promise<Result>,
): Promise<Result> =>
  runWithClient(databaseUrl, async client => {
    // Compiling a statement that runs once takes longer than it saves.
    await client.query('BEGIN; SET LOCAL jit = off');
    await client.query('SELECT pg_advisory_xact_lock($1)', [WRITE_LOCK_ID]);
    const result = await writeRows(client);
    await client.query('COMMIT');
    return result;
  });
