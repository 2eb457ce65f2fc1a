import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {useReminderStatus, useStartReminderSync} from '../../features/reminders/useReminderStatus';
import {useNotificationPermission} from '../../features/reminderSetup/useNotificationPermission';
import {useReminderSetup} from '../../features/reminderSetup/useReminderSetup';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

/** Renders only when the system blocks, refuses or delays reminders. Show it where a reminder is on. */
export const ReminderPermissionBanner = (): ReactElement | null => {
  const {t} = useTranslation(['reminders', 'common']);
  const {notifier} = useDependencies();
  const permission = useNotificationPermission();
  const status = useReminderStatus();
  const startSync = useStartReminderSync();
  const setUpReminders = useReminderSetup();

  if (permission && permission.notifications !== 'granted') {
    // Android shows its prompt again while it can, and only then the system settings.
    const settingsTitle = t(Platform.OS === 'android' ? 'blocked.allow' : 'common:openSettings');
    const action =
      permission.notifications === 'undetermined'
        ? {title: t('blocked.allow'), onPress: setUpReminders}
        : {title: settingsTitle, onPress: () => notifier.openSettings('notifications')};
    return (
      <Gutter>
        <Banner
          tone="danger"
          icon={BellOff}
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={action}
        />
      </Gutter>
    );
  }
  if (status.kind === 'failed') {
    return (
      <Gutter>
        <Banner
          tone="danger"
          icon={BellOff}
          title={t('failed.title')}
          message={t('failed.message')}
          action={{title: t('failed.retry'), onPress: startSync}}
        />
      </Gutter>
    );
  }
  if (permission && !permission.areExactAlarmsAllowed) {
    return (
      <Gutter>
        <Banner
          tone="warning"
          icon={AlarmClock}
          title={t('inexact.title')}
          message={t('inexact.message')}
          action={{title: t('inexact.allow'), onPress: () => notifier.openSettings('exactAlarms')}}
        />
      </Gutter>
    );
  }
  return null;
};
