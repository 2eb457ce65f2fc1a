import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppLock} from '../../features/appLock/useAppLock';
import {MINUTE_MS} from '../../shared/datetime/localDate';
import {PinInput} from './PinInput';

const DELAY_POLL_INTERVAL_MS = 1000;

type PinVerificationProps = {onVerify?: () => void};

/** A correct PIN unlocks the app. The lock screen and the settings share one failure count. */
export const PinVerification = ({onVerify}: PinVerificationProps): ReactElement => {
  const {t} = useTranslation('appLock');
  const {appLock} = useAppLock();
  const {data: delayMinutes = 0, refetch: refetchDelay} = useQuery({
    queryKey: ['pinDelay'],
    queryFn: async () => Math.ceil((await appLock.getRemainingDelayMs()) / MINUTE_MS),
    refetchInterval: ({state}) => (state.data ? DELAY_POLL_INTERVAL_MS : false),
    gcTime: 0,
  });
  const attempt = useMutation({
    mutationFn: appLock.authenticateWithPin,
    onSettled: () => refetchDelay(),
  });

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
