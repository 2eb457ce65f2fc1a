import type {UseMutationResult} from '@tanstack/react-query';

import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {deleteProfile} from './profileDeletion';

export const useDeleteProfile = (): UseMutationResult<void, Error, string> =>
  usePersonalMutation(deleteProfile);
