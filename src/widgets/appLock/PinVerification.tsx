import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePinVerification} from '../../features/appLock/usePinVerification';
import {PinInput} from './PinInput';

type PinVerificationProps = {onVerify?: () => void};

/** A correct PIN unlocks the app. The lock screen and the settings share one failure count. */
export const PinVerification = ({onVerify}: PinVerificationProps): ReactElement => {
  const {t} = useTranslation('appLock');
  const {delayMinutes, attempt} = usePinVerification();

  const getError = (): string | undefined => {
    if (delayMinutes > 0) {
      return t('pin.delay', {count: delayMinutes});
    }
    if (attempt.isError) {
      return t('pin.checkFailed');
    }
    return attempt.data === false ? t('pin.wrong') : undefined;
  };

  return (
    <PinInput
      instruction={t('pin.enter')}
      error={getError()}
      isDisabled={attempt.isPending || delayMinutes > 0}
      onComplete={pin => attempt.mutate(pin, {onSuccess: isCorrect => isCorrect && onVerify?.()})}
    />
  );
};
