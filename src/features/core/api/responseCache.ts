import {createDatabase, type SqlReader, type Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import type {Migration} from '../../../shared/database/schema';
import type {SqliteDriver} from '../../../shared/dependencies/sqliteDriver';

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
  ['ALTER TABLE responses ADD COLUMN summary TEXT'],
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
  /** Like `listKeys`. Each body is summarised once, so a list does not read large responses again. */
  listSummaries: (collection: string, summariseBody: (body: string) => string) => Promise<string[]>;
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

const selectResponse = async (
  reader: SqlReader,
  cacheKey: string,
): Promise<CachedResponse | null> => {
  const chunks = await reader.selectRows<{content: string; fetched_at: string}>(
    `SELECT content, fetched_at FROM responses JOIN response_chunks USING (cache_key)
     WHERE cache_key = ? ORDER BY chunk_index`,
    [cacheKey],
  );
  const body = chunks.map(chunk => chunk.content).join('');
  return chunks.length > 0 ? {body, fetchedAt: chunks[0].fetched_at} : null;
};

const loadSummaries = async (
  transaction: Transaction,
  collection: string,
  summariseBody: (body: string) => string,
): Promise<string[]> => {
  const rows = await transaction.selectRows<{cache_key: string; summary: string | null}>(
    'SELECT cache_key, summary FROM responses WHERE collection = ? ORDER BY rowid DESC',
    [collection],
  );
  const saveSummary = async (cacheKey: string): Promise<string> => {
    const summary = summariseBody((await selectResponse(transaction, cacheKey))?.body ?? '');
    await transaction.executeStatement('UPDATE responses SET summary = ? WHERE cache_key = ?', [
      summary,
      cacheKey,
    ]);
    return summary;
  };
  const summaries: string[] = [];
  for (const row of rows) {
    summaries.push(row.summary ?? (await saveSummary(row.cache_key)));
  }
  return summaries;
};

const deleteResponse = (transaction: Transaction, cacheKey: string): Promise<number> =>
  transaction.executeStatement('DELETE FROM responses WHERE cache_key = ?', [cacheKey]);

const isIntact = (reader: SqlReader): Promise<boolean> =>
  reader.selectRows<Record<string, string>>('PRAGMA quick_check(1)').then(
    ([row]) => Object.values(row)[0] === 'ok',
    () => false,
  );

export const createResponseCache = (driver: SqliteDriver): ResponseCache => {
  const database = createDatabase(driver, 'cache', CACHE_MIGRATIONS);

  /** Repeats `runQuery` on a new file if it failed because the file is damaged. */
  const runWithRecovery = async <Result>(runQuery: () => Promise<Result>): Promise<Result> => {
    try {
      return await runQuery();
    } catch (error) {
      if (await isIntact(database)) {
        throw error;
      }
      await database.deleteFile();
      return runQuery();
    }
  };

  return {
    readResponse: cacheKey => runWithRecovery(() => selectResponse(database, cacheKey)),
    writeResponse: async (
      cacheKey,
      {body, fetchedAt},
      {collection, maxEntryCount, retainedKeys},
    ) => {
      const writeRows = async (transaction: Transaction): Promise<void> => {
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
      };
      await runWithRecovery(() => database.runTransaction(writeRows));
    },
    listKeys: collection => runWithRecovery(() => selectKeys(database, collection)),
    listSummaries: (collection, summariseBody) =>
      runWithRecovery(() =>
        database.runTransaction(transaction =>
          loadSummaries(transaction, collection, summariseBody),
        ),
      ),
    deleteAllResponses: database.deleteFile,
  };
};
