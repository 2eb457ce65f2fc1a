import {useTranslation} from 'react-i18next';

import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {useShowToast} from '../../../shared/ui/feedback/ToastProvider';
import {useConfirmation} from '../../../shared/ui/overlays/ConfirmationProvider';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import type {Medication} from '../medication';
import {confirmClock, isClockBeforeCreation, isClockReset} from './clockCheck';
import {formatInstant} from './timeFormat';

/** Call the result before changing stored medications, and continue only if it resolves to true. */
export const useClockCheck = (): ((medications: Medication[]) => Promise<boolean>) => {
  const {t} = useTranslation('medications');
  const {clock} = useDependencies();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const {mutateAsync} = usePersonalMutation(({database}, ids: string[]) =>
    database.runTransaction(transaction => confirmClock(transaction, ids, clock.getCurrentTime())),
  );

  return async medications => {
    const currentTime = clock.getCurrentTime();
    const laterMedications = medications.filter(item => isClockBeforeCreation(item, currentTime));
    if (laterMedications.length === 0) {
      return true;
    }
    if (isClockReset(currentTime)) {
      showToast(t('clockCheck.reset', {year: currentTime.getUTCFullYear()}), 'warning');
      return false;
    }
    const [{name, createdAt}] = laterMedications;
    const isConfirmed = await requestConfirmation({
      title: t('clockCheck.title'),
      message: t('clockCheck.message', {
        name,
        currentTime: formatInstant(currentTime, clock.getTimeZone(), t),
        creationTime: formatInstant(new Date(createdAt), clock.getTimeZone(), t),
      }),
      confirmTitle: t('clockCheck.confirm'),
    });
    return (
      isConfirmed &&
      mutateAsync(laterMedications.map(({id}) => id)).then(
        () => true,
        () => false,
      )
    );
  };
};
