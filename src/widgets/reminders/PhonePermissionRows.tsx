import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import type {
  NotificationPermissionStatus,
  NotificationSettingsPage,
} from '../../shared/dependencies/notifier';
import {Icon} from '../../shared/ui/Icon';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';

type PhonePermissionRowsProps = {
  permission: NotificationPermissionStatus;
  onOpen: (page: NotificationSettingsPage) => void;
};

const renderStateIcon = (isReliable: boolean): ReactElement =>
  isReliable ? (
    <Icon icon={CircleCheck} color="success" />
  ) : (
    <Icon icon={TriangleAlert} color="warning" />
  );

export const PhonePermissionRows = ({
  permission,
  onOpen,
}: PhonePermissionRowsProps): ReactElement => {
  const {t} = useTranslation('reminders', {keyPrefix: 'settings'});
  const {notifications, areExactAlarmsAllowed, isBatteryOptimised, hasPowerManager} = permission;
  const isGranted = notifications === 'granted';
  const hasAlarmSettings = Platform.OS !== 'ios';

  return (
    <RowGroup>
      <ActionRow
        role="link"
        indicator={renderStateIcon(isGranted)}
        caption={t('permission')}
        title={t(isGranted ? 'allowed' : 'notAllowed')}
        onPress={() => onOpen('notifications')}
      />
      {hasAlarmSettings && (
        <ActionRow
          role="link"
          indicator={renderStateIcon(areExactAlarmsAllowed)}
          caption={t('exactAlarms')}
          title={t(areExactAlarmsAllowed ? 'allowed' : 'notAllowed')}
          onPress={() => onOpen('exactAlarms')}
        />
      )}
      {hasAlarmSettings && (
        <ActionRow
          role="link"
          indicator={renderStateIcon(!isBatteryOptimised)}
          caption={t('battery')}
          title={t(isBatteryOptimised ? 'restricted' : 'unrestricted')}
          onPress={() => onOpen('battery')}
        />
      )}
      {hasPowerManager && (
        <ActionRow
          role="link"
          icon={Zap}
          caption={t('powerManager')}
          title={t('powerManagerHint')}
          onPress={() => onOpen('powerManager')}
        />
      )}
    </RowGroup>
  );
};
