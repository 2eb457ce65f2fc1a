import type {UseMutationResult} from '@tanstack/react-query';
import {useMutation, useQuery} from '@tanstack/react-query';

import {MINUTE_MS} from '../../shared/datetime/localDate';
import {useAppLock} from './useAppLock';

const DELAY_POLL_INTERVAL_MS = 1000;

type PinVerificationState = {
  delayMinutes: number;
  attempt: UseMutationResult<boolean, Error, string>;
};

export const usePinVerification = (): PinVerificationState => {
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
  return {delayMinutes, attempt};
};
