import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {MINUTE_MS} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import type {RemoteQuery} from '../core/api/useRemoteQuery';

const MAX_RESPONSE_AGE_MS = 5 * MINUTE_MS;

/** Checks each minute, and when the screen gains focus, whether the response must be reloaded. */
export const usePeriodicReload = (
  query: Pick<RemoteQuery<unknown>, 'fetchedAt' | 'isFetching' | 'refetchData'>,
): void => {
  const {currentTime} = useCurrentTime();
  const isFocused = useIsFocused();
  const reloadIfOutdated = useEffectEvent((time: Date) => {
    const {fetchedAt, isFetching, refetchData} = query;
    if (fetchedAt && !isFetching && time.getTime() - Date.parse(fetchedAt) >= MAX_RESPONSE_AGE_MS) {
      refetchData();
    }
  });
  useEffect(() => {
    if (isFocused) {
      reloadIfOutdated(currentTime);
    }
  }, [currentTime, isFocused]);
};
