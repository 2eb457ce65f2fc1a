import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEnableRefillReminder} from '../../../features/medications/stock/stockHooks';
import {useReminderSetup} from '../../../features/reminderSetup/useReminderSetup';
import {Banner} from '../../../shared/ui/feedback/Banner';

type RefillReminderNoticeProps = {medicationId: string};

export const RefillReminderNotice = ({medicationId}: RefillReminderNoticeProps): ReactElement => {
  const {t} = useTranslation('stock', {keyPrefix: 'reminderOff'});
  const enabling = useEnableRefillReminder();
  const setUpReminders = useReminderSetup();
  const enableReminder = async (): Promise<void> => {
    enabling.mutate(medicationId);
    await setUpReminders();
  };
  return (
    <Banner
      icon={BellOff}
      message={t('message')}
      action={{title: t('action'), label: t('actionLabel'), onPress: enableReminder}}
    />
  );
};
