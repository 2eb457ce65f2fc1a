import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../../shared/ui/feedback/ToastProvider';
import type {Services} from '../services/services';
import {useServices} from '../services/ServicesContext';

/** Runs one user action, which writes in one transaction. A failure shows a message. */
export const usePersonalMutation = <Input = void, Result = unknown>(
  runAction: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> => {
  const {t} = useTranslation('common');
  const services = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: input => runAction(services, input),
    onError: () => showToast(t('saveFailed'), 'danger'),
  });
};
