import {
  type Database,
  type Migration,
  openDatabase,
  type SqlReader,
  type Transaction,
  truncateWriteAheadLog,
} from '../../shared/database/database';
import {insertRow} from '../../shared/database/rowWriter';
import type {SqliteDriver} from '../../shared/dependencies/sqliteDriver';

/** Android cannot read a row over 2 MB, so a body is stored in chunks of under 1 MB of UTF-8. */
const CHUNK_LENGTH = 300_000;

const CACHE_MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE responses (
      cache_key TEXT PRIMARY KEY NOT NULL,
      collection TEXT NOT NULL,
      fetched_at TEXT NOT NULL
    )`,
    `CREATE TABLE response_chunks (
      cache_key TEXT NOT NULL REFERENCES responses (cache_key) ON DELETE CASCADE,
      chunk_index INTEGER NOT NULL,
      content TEXT NOT NULL,
      PRIMARY KEY (cache_key, chunk_index)
    )`,
  ],
];

type CachedResponse = {body: string; fetchedAt: string};

type Retention = {collection: string; maxEntryCount: number; retainedKeys: string[]};

export type ResponseCache = {
  readResponse: (cacheKey: string) => Promise<CachedResponse | null>;
  /** Evicts the oldest entries of the collection past `maxEntryCount`, except `retainedKeys`. */
  writeResponse: (
    cacheKey: string,
    response: CachedResponse,
    retention: Retention,
  ) => Promise<void>;
  /** Returns the most recently written key first. */
  listKeys: (collection: string) => Promise<string[]>;
  deleteAllResponses: () => Promise<void>;
};

const splitIntoChunks = (body: string): string[] => {
  const chunks: string[] = [];
  for (let start = 0; start < body.length;) {
    const splitsSurrogatePair = /[\uDC00-\uDFFF]/.test(body.charAt(start + CHUNK_LENGTH));
    const end = start + CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    chunks.push(body.slice(start, end));
    start = end;
  }
  return chunks;
};

const selectKeys = async (reader: SqlReader, collection: string): Promise<string[]> => {
  const rows = await reader.selectRows<{cache_key: string}>(
    'SELECT cache_key FROM responses WHERE collection = ? ORDER BY rowid DESC',
    [collection],
  );
  return rows.map(row => row.cache_key);
};

const deleteResponse = (transaction: Transaction, cacheKey: string): Promise<number> =>
  transaction.executeStatement('DELETE FROM responses WHERE cache_key = ?', [cacheKey]);

/** The database opens on first use, so a damaged cache cannot prevent the app from starting. */
export const createResponseCache = (driver: SqliteDriver): ResponseCache => {
  let database: Promise<Database> | undefined;
  const getDatabase = (): Promise<Database> =>
    (database ??= openDatabase(driver, 'cache', CACHE_MIGRATIONS));

  return {
    readResponse: async cacheKey => {
      const {selectRows} = await getDatabase();
      const chunks = await selectRows<{content: string; fetched_at: string}>(
        `SELECT content, fetched_at FROM responses JOIN response_chunks USING (cache_key)
         WHERE cache_key = ? ORDER BY chunk_index`,
        [cacheKey],
      );
      const body = chunks.map(chunk => chunk.content).join('');
      return chunks.length > 0 ? {body, fetchedAt: chunks[0].fetched_at} : null;
    },
    writeResponse: async (
      cacheKey,
      {body, fetchedAt},
      {collection, maxEntryCount, retainedKeys},
    ) => {
      const {runTransaction} = await getDatabase();
      await runTransaction(async transaction => {
        await deleteResponse(transaction, cacheKey);
        await insertRow(transaction, 'responses', {
          cache_key: cacheKey,
          collection,
          fetched_at: fetchedAt,
        });
        for (const [index, content] of splitIntoChunks(body).entries()) {
          await insertRow(transaction, 'response_chunks', {
            cache_key: cacheKey,
            chunk_index: index,
            content,
          });
        }
        const oldestKeys = (await selectKeys(transaction, collection)).slice(maxEntryCount);
        for (const evictedKey of oldestKeys.filter(key => !retainedKeys.includes(key))) {
          await deleteResponse(transaction, evictedKey);
        }
      });
    },
    listKeys: async collection => selectKeys(await getDatabase(), collection),
    deleteAllResponses: async () => {
      const {runTransaction} = await getDatabase();
      await runTransaction(transaction => transaction.executeStatement('DELETE FROM responses'));
      await truncateWriteAheadLog(await getDatabase());
    },
  };
};
