import type {Services} from '../core/services/services';
import {readSetting, writeSetting} from '../core/settings/settingsRepository';
import {deleteUnreferencedPhotos} from '../medications/medicationPhotos';
import {ACTIVE_PROFILE_SETTING} from '../profiles/activeProfileSetting';

/** Foreign keys delete the profile's records, and the commit makes the reminders synchronise. */
export const deleteProfile = async (services: Services, profileId: string): Promise<void> => {
  await services.database.runTransaction(async transaction => {
    await transaction.executeStatement('DELETE FROM profiles WHERE id = ?', [profileId]);
    if ((await readSetting(transaction, ACTIVE_PROFILE_SETTING)) === profileId) {
      await writeSetting(transaction, ACTIVE_PROFILE_SETTING, null);
    }
  });
  await deleteUnreferencedPhotos(services);
};
