import {createDatabase, type Database} from '../../../shared/database/database';
import type {Dependencies} from '../../../shared/dependencies/dependencies';
import {type ApiClient, createApiClient} from '../api/apiClient';
import {createResponseCache, type ResponseCache} from '../api/responseCache';
import {PERSONAL_MIGRATIONS} from '../storage/personalMigrations';

/** The dependencies with what the app builds on them. Usable without React. */
export type Services = Dependencies & {
  database: Database;
  apiClient: ApiClient;
  responseCache: ResponseCache;
};

const createServices = (dependencies: Dependencies): Services => ({
  ...dependencies,
  database: createDatabase(dependencies.sqliteDriver, 'personal', PERSONAL_MIGRATIONS),
  apiClient: createApiClient(dependencies.httpOptions),
  responseCache: createResponseCache(dependencies.sqliteDriver),
});

const servicesByDependencies = new WeakMap<Dependencies, Services>();

/**
 * Returns the same services for the same dependencies: the screens and the notification handler
 * share one native connection, so they must share its mutex.
 */
export const getServices = (dependencies: Dependencies): Services => {
  let services = servicesByDependencies.get(dependencies);
  if (!services) {
    services = createServices(dependencies);
    servicesByDependencies.set(dependencies, services);
  }
  return services;
};
