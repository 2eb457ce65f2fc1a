import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSaveSetting, useSetting} from '../../features/core/settings/useSetting';
import {getImmediateDate, IMMEDIATE_DELAY_SECONDS} from '../../features/reminders/reminder';
import {useReminderStatus} from '../../features/reminders/useReminderStatus';
import {
  MEDICINE_NAMES_SETTING,
  TEST_REMINDER_SETTING,
} from '../../features/reminderSetup/reminderSettings';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../features/reminderSetup/useNotificationPermission';
import {formatDate} from '../../shared/datetime/dateFormat';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import type {NotificationSettingsPage} from '../../shared/dependencies/notifier';
import {Button} from '../../shared/ui/buttons/Button';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {PhonePermissionRows} from '../../widgets/reminders/PhonePermissionRows';
import {ReminderPermissionBanner} from '../../widgets/reminders/ReminderPermissionBanner';

export const NotificationSettingsScreen = (): ReactElement => {
  const {t, i18n} = useTranslation('reminders', {keyPrefix: 'settings'});
  const {clock, notifier} = useDependencies();
  const showToast = useShowToast();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const status = useReminderStatus();
  const showsNames = useSetting(MEDICINE_NAMES_SETTING) === true;
  const saveShowsNames = useSaveSetting(MEDICINE_NAMES_SETTING);
  const saveTestReminder = useSaveSetting(TEST_REMINDER_SETTING);
  const isGranted = permission?.notifications === 'granted';
  const coverageEnd =
    status.kind === 'succeeded' &&
    status.coveredUntil &&
    toLocalDateTime(status.coveredUntil, clock.getTimeZone());

  const openSetting = (page: NotificationSettingsPage): Promise<void> =>
    page === 'notifications' && permission?.notifications === 'undetermined'
      ? requestPermission()
      : notifier.openSettings(page);

  const sendTestReminder = (): void => {
    saveTestReminder(getImmediateDate(clock.getCurrentTime()).toISOString(), {
      onSuccess: () => showToast(t('testSent', {seconds: IMMEDIATE_DELAY_SECONDS})),
    });
  };

  return (
    <ScrollScreen title={t('title')}>
      <ReminderPermissionBanner />
      {status.kind === 'pending' && <SkeletonList rowCount={1} />}
      {status.kind === 'succeeded' && isGranted && (
        <RowGroup>
          {coverageEnd ? (
            <RowLayout
              icon={CalendarCheck}
              caption={t('coveredUntil')}
              title={t('coveredTime', {
                date: formatDate(coverageEnd.date, 'weekdayAndDate', i18n.language),
                time: coverageEnd.time,
              })}
            />
          ) : (
            <RowLayout icon={CalendarCheck} title={t('nothingScheduled')} />
          )}
        </RowGroup>
      )}
      <Footnote text={t('coverageNote')} />
      <SectionHeading title={t('phone')} />
      {permission && <PhonePermissionRows permission={permission} onOpen={openSetting} />}
      <SectionHeading title={t('content')} />
      <RowGroup>
        <SwitchRow
          title={t('names')}
          subtitle={t(notifier.canIdentifyResponses ? 'namesHintWithTaken' : 'namesHint')}
          isOn={showsNames}
          onChange={saveShowsNames}
        />
      </RowGroup>
      {isGranted && (
        <Gutter>
          <Button title={t('test')} icon={BellRing} variant="tinted" onPress={sendTestReminder} />
        </Gutter>
      )}
    </ScrollScreen>
  );
};
