import BellRing from 'lucide-react-native/icons/bell-ring';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppLock} from '../../features/appLock/useAppLock';
import {useAppLockSettings} from '../../features/appLock/useAppLockSettings';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';
import {PinCreation} from '../../widgets/appLock/PinCreation';
import {PinVerification} from '../../widgets/appLock/PinVerification';

export const AppLockSettingsScreen = (): ReactElement => {
  const {t} = useTranslation('appLock');
  const {method, hasPin, hasPromptFailed} = useAppLock();
  const settings = useAppLockSettings();
  const {isEnabled, pinStep} = settings;
  const usesPin = method === 'pin' || method === 'missingPin';

  const renderNotice = (): ReactElement | null => {
    if (settings.needsDeviceLock) {
      return (
        <Banner
          tone="warning"
          title={t('settings.noDeviceLock.title')}
          message={t('settings.noDeviceLock.message')}
        />
      );
    }
    if (isEnabled && method === 'noDeviceLock') {
      return <Banner tone="warning" title={t('paused.title')} message={t('paused.noDeviceLock')} />;
    }
    if (isEnabled && method === 'missingPin') {
      return (
        <Banner
          tone="warning"
          title={t('paused.title')}
          message={t('settings.missingPin')}
          action={{title: t('settings.setPin'), onPress: settings.startPinChange}}
        />
      );
    }
    return hasPromptFailed ? <Banner tone="warning" message={t('authenticationFailed')} /> : null;
  };
  const notice = renderNotice();

  return (
    <ScrollScreen title={t('title')}>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          title={t('settings.switch')}
          isOn={isEnabled}
          onChange={settings.toggleLock}
        />
        {isEnabled && hasPin && (
          <ActionRow
            icon={KeyRound}
            title={t('settings.changePin')}
            onPress={settings.startPinChange}
          />
        )}
      </RowGroup>
      {notice ? (
        <Gutter>{notice}</Gutter>
      ) : (
        <Footnote text={t(usesPin ? 'settings.withPin' : 'settings.withDevice')} />
      )}
      <SectionHeading title={t('settings.rulesHeading')} />
      <RowGroup>
        <RowLayout
          icon={Timer}
          title={t('settings.timing.title')}
          subtitle={t('settings.timing.text')}
        />
        <RowLayout
          icon={BellRing}
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.text')}
        />
      </RowGroup>
      <Sheet title={t('pin.title')} isOpen={pinStep !== null} onClose={settings.cancelPinStep}>
        {pinStep === 'choose' ? (
          <PinCreation onChoose={settings.handleChosenPin} />
        ) : (
          <PinVerification onVerify={settings.handleVerifiedPin} />
        )}
      </Sheet>
    </ScrollScreen>
  );
};
