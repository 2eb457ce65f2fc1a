import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {writeSetting} from '../core/settings/settingsRepository';
import {useSaveSetting, useSetting} from '../core/settings/useSetting';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {APP_LOCK_SETTING} from './appLockSetting';
import {getToggleRequirement} from './unlockMethod';
import {useAppLock} from './useAppLock';

type PinStep = 'verifyToTurnOff' | 'verifyToChange' | 'choose';

type AppLockSettings = {
  isEnabled: boolean;
  /** The user tried to turn the lock on, and the phone still has no screen lock. */
  needsDeviceLock: boolean;
  /** Null while no PIN is requested. */
  pinStep: PinStep | null;
  toggleLock: (isTurningOn: boolean) => Promise<void>;
  startPinChange: () => void;
  handleVerifiedPin: () => void;
  handleChosenPin: (pin: string) => void;
  cancelPinStep: () => void;
};

export const useAppLockSettings = (): AppLockSettings => {
  const {t} = useTranslation('appLock');
  const showToast = useShowToast();
  const {appLock, hasPin, method} = useAppLock();
  const isEnabled = useSetting(APP_LOCK_SETTING);
  const saveIsEnabled = useSaveSetting(APP_LOCK_SETTING);
  const pinSaving = usePersonalMutation(async ({database}, pin: string) => {
    await appLock.savePin(pin);
    if (!isEnabled) {
      await database.runTransaction(transaction =>
        writeSetting(transaction, APP_LOCK_SETTING, true),
      );
    }
    showToast(t('pin.saved'));
  });
  const [pinStep, setPinStep] = useState<PinStep | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  const toggleLock = async (isTurningOn: boolean): Promise<void> => {
    switch (getToggleRequirement(await appLock.refreshMethod(), isTurningOn)) {
      case 'devicePrompt':
        if (await appLock.authenticateWithDevice(isTurningOn ? 'turnOn' : 'turnOff')) {
          saveIsEnabled(isTurningOn);
        }
        return;
      case 'currentPin':
        return setPinStep('verifyToTurnOff');
      case 'newPin':
        return setPinStep('choose');
      case 'deviceLock':
        return setWasRefused(true);
      case 'none':
        return saveIsEnabled(isTurningOn);
    }
  };

  return {
    isEnabled,
    needsDeviceLock: wasRefused && !isEnabled && method === 'noDeviceLock',
    pinStep,
    toggleLock,
    startPinChange: () => setPinStep(hasPin ? 'verifyToChange' : 'choose'),
    handleVerifiedPin: () => {
      setPinStep(pinStep === 'verifyToChange' ? 'choose' : null);
      if (pinStep === 'verifyToTurnOff') {
        saveIsEnabled(false);
      }
    },
    handleChosenPin: pin => {
      setPinStep(null);
      pinSaving.mutate(pin);
    },
    cancelPinStep: () => setPinStep(null),
  };
};
