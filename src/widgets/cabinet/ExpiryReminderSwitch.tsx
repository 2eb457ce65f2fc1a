import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EXPIRY_REMINDER_SETTING} from '../../features/cabinet/expiryReminderSetting';
import {useSaveSetting, useSetting} from '../../features/core/settings/useSetting';
import {useStartReminderSync} from '../../features/reminders/useReminderStatus';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';

export const ExpiryReminderSwitch = (): ReactElement => {
  const {t} = useTranslation('cabinet', {keyPrefix: 'reminder'});
  const isOn = useSetting(EXPIRY_REMINDER_SETTING);
  const saveIsOn = useSaveSetting(EXPIRY_REMINDER_SETTING);
  const startSync = useStartReminderSync();
  return (
    <SwitchRow
      title={t('title')}
      subtitle={t('hint')}
      isOn={isOn}
      onChange={value => saveIsOn(value, {onSuccess: () => startSync()})}
    />
  );
};
