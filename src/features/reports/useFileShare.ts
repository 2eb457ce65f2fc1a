import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import type {Services} from '../core/services/services';
import {useServices} from '../core/services/ServicesContext';
import {shareTemporaryFile} from '../sharing/sharedFiles';
import {useSharedFileCleanup} from '../sharing/useSharedFileCleanup';
import type {ReportFile} from './reportFiles';

const MAX_LISTED_CHARACTER_COUNT = 20;

type CreateFile = (services: Services) => Promise<ReportFile>;

/** Creates and shares a file, which is deleted when the screen closes. A failure shows a message. */
export const useFileShare = (): UseMutationResult<void, Error, CreateFile> => {
  const {t} = useTranslation('reports');
  const services = useServices();
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  useSharedFileCleanup();

  const confirmFile = async ({missingCharacters = []}: ReportFile): Promise<boolean> =>
    missingCharacters.length === 0 ||
    requestConfirmation({
      title: t('missingCharacters.title'),
      message: t('missingCharacters.message', {
        characters: missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' '),
      }),
      confirmTitle: t('missingCharacters.confirm'),
      variant: 'primary',
    });

  return useMutation({
    mutationFn: async createFile => {
      const file = await createFile(services);
      if (await confirmFile(file)) {
        await shareTemporaryFile(services, file);
      }
    },
    onError: () => showToast(t('shareFailed'), 'danger'),
  });
};
