import {type Database, openDatabase} from '../../shared/database/database';
import type {Dependencies} from '../../shared/dependencies/dependencies';
import {type ApiClient, createApiClient} from '../api/apiClient';
import {createResponseCache, type ResponseCache} from '../api/responseCache';
import {createReminderState, type ReminderState} from '../reminders/reminderState';
import {PERSONAL_MIGRATIONS} from '../storage/personalMigrations';

/** The dependencies with what the app builds on them. Usable without React. */
export type Services = Dependencies & {
  database: Database;
  apiClient: ApiClient;
  responseCache: ResponseCache;
  reminderState: ReminderState;
};

const createServices = async (dependencies: Dependencies): Promise<Services> => ({
  ...dependencies,
  database: await openDatabase(dependencies.sqliteDriver, 'personal', PERSONAL_MIGRATIONS),
  apiClient: createApiClient(dependencies.httpOptions),
  responseCache: createResponseCache(dependencies.sqliteDriver),
  reminderState: createReminderState(),
});

const servicesByDependencies = new WeakMap<Dependencies, Promise<Services>>();

/**
 * Returns the same services for the same dependencies: the screens and the notification handler
 * share one native connection, so they must share its mutex. A failed attempt can be repeated.
 */
export const getServices = (dependencies: Dependencies): Promise<Services> => {
  let services = servicesByDependencies.get(dependencies);
  if (!services) {
    services = createServices(dependencies);
    servicesByDependencies.set(dependencies, services);
    services.catch(() => servicesByDependencies.delete(dependencies));
  }
  return services;
};
