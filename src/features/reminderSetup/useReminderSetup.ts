import {useTranslation} from 'react-i18next';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import {useSaveSetting, useSetting} from '../core/settings/useSetting';
import {MEDICINE_NAMES_SETTING} from './reminderSettings';
import {useRequestNotificationPermission} from './useNotificationPermission';

/**
 * Returns a function to call after a reminder is saved. It asks for the notification permission
 * and, the first time, whether notifications may name medicines. It never rejects.
 */
export const useReminderSetup = (): (() => Promise<void>) => {
  const {t} = useTranslation('reminders');
  const {notifier} = useDependencies();
  const requestPermission = useRequestNotificationPermission();
  const requestConfirmation = useConfirmation();
  const showsMedicineNames = useSetting(MEDICINE_NAMES_SETTING);
  const saveShowsMedicineNames = useSaveSetting(MEDICINE_NAMES_SETTING);

  return async () => {
    await requestPermission();
    if (showsMedicineNames === null) {
      saveShowsMedicineNames(
        await requestConfirmation({
          title: t('namesChoice.title'),
          message: notifier.canIdentifyResponses
            ? `${t('namesChoice.message')}\n\n${t('namesChoice.takenNote')}`
            : t('namesChoice.message'),
          confirmTitle: t('namesChoice.show'),
          cancelTitle: t('namesChoice.hide'),
          variant: 'primary',
        }),
      );
    }
  };
};
