import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import type {ProfileDetails} from './profileActions';
import {createProfile, updateProfile} from './profileActions';
import type {Profile} from './profileRepository';

/** Creates a profile, or updates `profile` when there is one. */
export const useSaveProfile = (profile?: Profile): Submission<ProfileDetails> =>
  useFormMutation((services, details) =>
    profile ? updateProfile(services, {...profile, ...details}) : createProfile(services, details),
  );
