import {createContext, useContext} from 'react';

import {useSetting} from '../core/settings/useSetting';
import {ACTIVE_PROFILE_SETTING} from './activeProfileSetting';
import type {Profile} from './profileRepository';

export const ProfilesContext = createContext<Profile[]>([]);

export const useProfiles = (): Profile[] => useContext(ProfilesContext);

/** Only for screens after onboarding, which are mounted only while a profile exists. */
export const useActiveProfile = (): Profile => {
  const profiles = useProfiles();
  const activeProfileId = useSetting(ACTIVE_PROFILE_SETTING);
  return profiles.find(profile => profile.id === activeProfileId) ?? profiles[0];
};
