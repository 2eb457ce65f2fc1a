import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import type {Submission} from '../core/forms/useSubmitGuard';
import {useSubmitGuard} from '../core/forms/useSubmitGuard';
import {useServices} from '../core/services/ServicesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {useRequestNotificationPermission} from '../reminderSetup/useNotificationPermission';
import type {SharedFile} from '../sharing/sharedFiles';
import {createBackup} from './backupCreation';
import type {DeliveryMethod, DeliveryResult} from './backupDelivery';
import {deliverBackup} from './backupDelivery';
import {MAX_BACKUP_MEGABYTES} from './backupEnvelope';
import {getBackupErrorCode} from './backupError';
import type {DecryptedBackup, EncryptedBackup} from './backupRestore';
import {decryptBackup, pickBackup, restoreBackup} from './backupRestore';
import type {ProfileSummary} from './backupSummary';
import {listProfileSummaries} from './backupSummary';
import {MAX_RECORD_MEGABYTES} from './tablePage';

export const useProfileSummaries = (): UseQueryResult<ProfileSummary[]> =>
  usePersonalQuery(['backupSummary'], listProfileSummaries);

export const useCreateBackup = (): Submission<string, SharedFile> => {
  const {t} = useTranslation('backup');
  const services = useServices();
  const showToast = useShowToast();
  const describeError = (error: Error): string => {
    const code = getBackupErrorCode(error);
    return code === 'tooLarge' || code === 'tooManyRecords'
      ? t(`create.${code}`, {
          maxMegabytes: MAX_BACKUP_MEGABYTES,
          maxRecordMegabytes: MAX_RECORD_MEGABYTES,
        })
      : t('create.failed');
  };
  return useSubmitGuard(
    useMutation({
      mutationFn: (password: string) => createBackup(services, password),
      onError: error => showToast(describeError(error), 'danger'),
    }),
  );
};

export const useDeliverBackup = (
  file: SharedFile,
): UseMutationResult<DeliveryResult, Error, DeliveryMethod> => {
  const {t} = useTranslation('backup');
  const services = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: method => deliverBackup(services, file, method),
    onError: () => showToast(t('delivery.failed'), 'danger'),
  });
};

export const usePickBackup = (): UseMutationResult<EncryptedBackup | null, Error, void> => {
  const services = useServices();
  return useMutation({mutationFn: () => pickBackup(services)});
};

export const useDecryptBackup = (file: EncryptedBackup): Submission<string, DecryptedBackup> => {
  const services = useServices();
  return useSubmitGuard(
    useMutation({
      mutationFn: (password: string) => decryptBackup(services, file.envelope, password),
    }),
  );
};

/** The commit can unmount the caller, after which a callback of `mutate` would not run. */
export const useRestoreBackup = (backup: DecryptedBackup, onRestore: () => void): Submission => {
  const {t} = useTranslation('backup');
  const services = useServices();
  const showToast = useShowToast();
  const requestNotificationPermission = useRequestNotificationPermission();
  return useSubmitGuard(
    useMutation({
      mutationFn: async () => {
        const {hasReminders, hasEnabledAppLock} = await restoreBackup(services, backup);
        showToast(t('review.succeeded'), 'success');
        if (hasEnabledAppLock) {
          showToast(t('review.lockEnabled'), 'warning');
        }
        onRestore();
        if (hasReminders) {
          await requestNotificationPermission();
        }
      },
      onError: error =>
        showToast(t(getBackupErrorCode(error) ? 'review.damaged' : 'review.failed'), 'danger'),
    }),
  );
};
