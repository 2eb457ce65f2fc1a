import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import type {VaccinationReminder} from '../../features/vaccinations/vaccination';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ReminderDateForm} from './ReminderDateForm';

type ReminderDateSheetProps = {reminder: VaccinationReminder | null; onClose: () => void};

export const ReminderDateSheet = ({reminder, onClose}: ReminderDateSheetProps): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const showToast = useShowToast();
  const setUpReminders = useReminderSetup();

  const finishSaving = async (): Promise<void> => {
    onClose();
    await setUpReminders();
    showToast(t('reminders.saved'));
  };

  return (
    <Sheet title={t('edit.reminder')} isOpen={reminder !== null} onClose={onClose}>
      {reminder && <ReminderDateForm reminder={reminder} onSaved={finishSaving} />}
    </Sheet>
  );
};
