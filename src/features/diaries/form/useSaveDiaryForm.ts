import {useTranslation} from 'react-i18next';

import {useConfirmation} from '../../../shared/ui/overlays/ConfirmationProvider';
import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Submission} from '../../core/forms/useSubmitGuard';
import {describeExceededLimit} from '../../medications/intakes/asNeededLimits';
import {DoseLimitError} from '../attackIntakes';
import type {Diary, DiaryEntry} from '../diaryEntry';
import type {DiarySubmission} from './diaryFormValues';
import {saveDiaryForm} from './saveDiaryForm';

/** Asks before logging a dose past the user's limits. The result is false when they decline. */
export const useSaveDiaryForm = (
  diary: Diary,
  storedEntry: DiaryEntry | null,
): Submission<DiarySubmission, boolean> => {
  const {t} = useTranslation('medications');
  const requestConfirmation = useConfirmation();
  return useFormMutation(async ({database, clock}, submission) => {
    const saveForm = (overridesLimits: boolean): Promise<void> =>
      database.runTransaction(transaction =>
        saveDiaryForm(transaction, {diary, storedEntry, submission}, {clock, overridesLimits}),
      );
    try {
      await saveForm(false);
      return true;
    } catch (error) {
      if (!(error instanceof DoseLimitError)) {
        throw error;
      }
      const {name, unit} = error.dose;
      const reasons = error.limits.map(limit =>
        describeExceededLimit(limit, unit, clock.getTimeZone(), t),
      );
      const isConfirmed = await requestConfirmation({
        title: t('asNeeded.limitTitle'),
        message: `${name}: ${reasons.join(' ')}`,
        confirmTitle: t('asNeeded.logAnyway'),
      });
      if (isConfirmed) {
        await saveForm(true);
      }
      return isConfirmed;
    }
  });
};
