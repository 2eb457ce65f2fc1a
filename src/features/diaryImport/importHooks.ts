import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {ImportPreview} from './importPreview';
import {
  deleteImport,
  type ImportResult,
  listImports,
  saveImport,
  type StoredImport,
} from './importRepository';

export const useSaveImport = (): Submission<ImportPreview, ImportResult | null> =>
  useFormMutation(saveImport);

export const useImports = (profileId: string): UseQueryResult<StoredImport[]> =>
  usePersonalQuery(['diaryImports', profileId], reader => listImports(reader, profileId));

/** Returns a function that asks, and then deletes an import with its entries. */
export const useUndoImport = (
  onUndone?: () => void,
): ((storedImport: StoredImport) => Promise<void>) => {
  const {t} = useTranslation('diaryImport');
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const deletion = usePersonalMutation(async ({database}, importId: string) => {
    await database.runTransaction(transaction => deleteImport(transaction, importId));
    showToast(t('undo.done'));
    onUndone?.();
  });
  return async ({id, fileName, entryCount}) => {
    const isConfirmed = await requestConfirmation({
      title: t('undo.title'),
      message: t('undo.message', {fileName, count: entryCount}),
      confirmTitle: t('undo.confirm'),
    });
    if (isConfirmed) {
      deletion.mutate(id);
    }
  };
};
