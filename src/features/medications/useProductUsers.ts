import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {Profile} from '../profiles/profileRepository';
import {useProfiles} from '../profiles/useProfiles';
import {listMedications} from './medicationRepository';

export type ProductUser = {profile: Profile; isPaused: boolean};

/** Returns the profiles that have the product as an active or paused medication. */
export const useProductUsers = (productId: string): ProductUser[] => {
  const profiles = useProfiles();
  const clockReading = useCurrentTime();
  const {data: medications = []} = usePersonalQuery(['productUsers', clockReading.today], reader =>
    listMedications(reader, {}, clockReading),
  );

  return profiles.flatMap(profile => {
    const statuses = medications
      .filter(
        medication => medication.productId === productId && medication.profileId === profile.id,
      )
      .map(medication => medication.status)
      .filter(status => status !== 'ended');
    return statuses.length > 0 ? {profile, isPaused: !statuses.includes('active')} : [];
  });
};
