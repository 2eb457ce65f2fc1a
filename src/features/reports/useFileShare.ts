import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import type {Services} from '../core/services/services';
import {useServices} from '../core/services/ServicesContext';
import {type SharedFile, shareTemporaryFile} from '../sharing/sharedFiles';
import {useSharedFileCleanup} from '../sharing/useSharedFileCleanup';

type CreateFile = (services: Services) => Promise<SharedFile>;

/** Creates and shares a file, which is deleted when the screen closes. A failure shows a message. */
export const useFileShare = (): UseMutationResult<void, Error, CreateFile> => {
  const {t} = useTranslation('reports');
  const services = useServices();
  const showToast = useShowToast();
  useSharedFileCleanup();
  return useMutation({
    mutationFn: async createFile => shareTemporaryFile(services, await createFile(services)),
    onError: () => showToast(t('shareFailed'), 'danger'),
  });
};
