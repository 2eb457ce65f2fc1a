import {deleteAppPin} from '../appLock/appPin';
import type {Services} from '../core/services/services';
import {deleteDirectoryFiles} from '../core/storage/deleteDirectoryFiles';
import {syncReminders} from '../reminders/reminderSync';

// A synchronisation alone keeps displayed notifications that belong to no record.
const removeAllNotifications = async (services: Services): Promise<void> => {
  const displayed = await services.notifier.listDisplayedNotifications();
  await syncReminders(
    services,
    displayed.map(({id}) => id),
  );
};

/**
 * Rejects, with nothing changed, when the records cannot be deleted. After that it attempts every
 * other step, and returns `incomplete` if one fails.
 */
export const deleteAllData = async (services: Services): Promise<'complete' | 'incomplete'> => {
  const {database, fileStorage, responseCache, secureStorage} = services;

  await database.deleteFile();
  const results = await Promise.allSettled([
    deleteDirectoryFiles(fileStorage, fileStorage.photoDirectory),
    // In sequence, because on Android the system caches contain the temporary directory.
    deleteDirectoryFiles(fileStorage, fileStorage.temporaryDirectory).finally(
      fileStorage.clearSystemCaches,
    ),
    responseCache.deleteAllResponses(),
    services.clearMapCache(),
    deleteAppPin(secureStorage),
    removeAllNotifications(services),
  ]);
  return results.every(({status}) => status === 'fulfilled') ? 'complete' : 'incomplete';
};
