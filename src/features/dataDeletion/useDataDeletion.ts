import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {REMOTE_QUERY_KEY} from '../core/api/useRemoteQuery';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {deleteAllData} from './dataDeletion';

type DataDeletion = {requestDeletion: () => Promise<void>; isDeleting: boolean};

export const useDataDeletion = (): DataDeletion => {
  const {t} = useTranslation('more');
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  // The commit unmounts the calling screen, after which a callback of `mutate` would not run.
  const deletion = usePersonalMutation(async services => {
    const outcome = await deleteAllData(services);
    queryClient.removeQueries({queryKey: [REMOTE_QUERY_KEY]});
    showToast(t(`deletion.${outcome}`), outcome === 'complete' ? 'success' : 'warning');
  });

  return {
    isDeleting: deletion.isPending,
    requestDeletion: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('deletion.title'),
        message: t('deletion.message'),
        confirmTitle: t('deletion.confirm'),
      });
      if (isConfirmed) {
        deletion.mutate();
      }
    },
  };
};
