import {createRecordId} from '../../shared/identifiers/recordId';
import type {Services} from '../core/services/services';
import {writeSetting} from '../core/settings/settingsRepository';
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
