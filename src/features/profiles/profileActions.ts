import {createRecordId} from '../../shared/identifiers/recordId';
import {deleteUnreferencedPhotos} from '../medications/medicationPhotos';
import type {Services} from '../services/services';
import {writeSetting} from '../settings/settingsRepository';
import {ACTIVE_PROFILE_SETTING} from './activeProfileSetting';
import {type Profile, saveProfile} from './profileRepository';

export type ProfileDetails = Pick<Profile, 'name' | 'birthDate' | 'color'>;

/** The new profile becomes the active one. */
export const createProfile = (
  {clock, database}: Services,
  details: ProfileDetails,
): Promise<void> =>
  database.runTransaction(async transaction => {
    const id = createRecordId();
    await saveProfile(transaction, {
      ...details,
      id,
      createdAt: clock.getCurrentTime().toISOString(),
    });
    await writeSetting(transaction, ACTIVE_PROFILE_SETTING, id);
  });

export const updateProfile = ({database}: Services, profile: Profile): Promise<void> =>
  database.runTransaction(transaction => saveProfile(transaction, profile));

/** Foreign keys delete the profile's records, and the commit makes the reminders synchronise. */
export const deleteProfile = async (services: Services, profileId: string): Promise<void> => {
  await services.database.runTransaction(transaction =>
    transaction.executeStatement('DELETE FROM profiles WHERE id = ?', [profileId]),
  );
  await deleteUnreferencedPhotos(services);
};
