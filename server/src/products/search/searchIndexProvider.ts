import type {Pool} from 'pg';
import type {Logger} from 'pino';

import {describeError} from '../../database/errorDescription';
import {DatabaseUnavailableError} from '../../database/servingPool';
import type {SearchIndex} from './searchIndex';
import {loadSearchIndex, readCatalogueVersion} from './searchRepository';

// A read replica offers no LISTEN, so the catalogue's version is polled.
const POLL_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 5000;

type SearchIndexProvider = {
  /** Throws `DatabaseUnavailableError` until the first build has succeeded. */
  getIndex: () => SearchIndex;
  /** Resolves once the index contains every import that was committed before the call. */
  refreshIndex: () => Promise<void>;
  stopRefreshing: () => Promise<void>;
};

/**
 * Resolves after the first attempt to build the index. Later builds replace it only when they are
 * complete, so requests use the previous index during a rebuild and after a failed one.
 */
export const startSearchIndexProvider = async (
  databaseUrl: string,
  pool: Pool,
  logger: Logger,
): Promise<SearchIndexProvider> => {
  const shutdown = new AbortController();
  let current: {version: string; index: SearchIndex} | undefined;
  let refreshQueue: Promise<unknown> = Promise.resolve();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  const rebuildIfStale = async (): Promise<void> => {
    // The version is read first, so an import that commits during the build causes another one.
    const version = await readCatalogueVersion(pool);
    if (version !== current?.version) {
      current = {version, index: await loadSearchIndex(databaseUrl, shutdown.signal)};
    }
  };

  const refreshIndex = (): Promise<void> => {
    const refresh = refreshQueue.then(rebuildIfStale);
    refreshQueue = Promise.allSettled([refresh]);
    return refresh;
  };

  const schedulePoll = (delayMs: number): void => {
    pollTimer = shutdown.signal.aborted ? undefined : setTimeout(pollCatalogue, delayMs);
  };

  const pollCatalogue = async (): Promise<void> => {
    try {
      await refreshIndex();
      schedulePoll(POLL_INTERVAL_MS);
    } catch (error) {
      if (!shutdown.signal.aborted) {
        logger.warn({reason: describeError(error)}, 'Search index refresh failed');
      }
      schedulePoll(RETRY_DELAY_MS);
    }
  };

  await pollCatalogue();
  return {
    getIndex: () => {
      if (!current) {
        throw new DatabaseUnavailableError('The search index has not been built yet');
      }
      return current.index;
    },
    refreshIndex,
    stopRefreshing: async () => {
      shutdown.abort();
      clearTimeout(pollTimer);
      await refreshQueue;
    },
  };
};
