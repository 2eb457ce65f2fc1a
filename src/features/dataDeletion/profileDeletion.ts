import type {Services} from '../core/services/services';
import {deleteUnreferencedPhotos} from '../medications/medicationPhotos';

/** Foreign keys delete the profile's records, and the commit makes the reminders synchronise. */
export const deleteProfile = async (services: Services, profileId: string): Promise<void> => {
  await services.database.runTransaction(transaction =>
    transaction.executeStatement('DELETE FROM profiles WHERE id = ?', [profileId]),
  );
  await deleteUnreferencedPhotos(services);
};
