import {useState} from 'react';

import type {RemoteQuery} from './useRemoteQuery';

export type RefreshProps = {refreshing: boolean; onRefresh: () => void};

/** Returns a list's pull-to-refresh props. A reload in the background shows no indicator. */
export const useManualRefresh = (
  query: Pick<RemoteQuery<unknown>, 'isFetching' | 'refetchData'>,
): RefreshProps => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !query.isFetching) {
    setIsRefreshing(false);
  }
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      query.refetchData();
      setIsRefreshing(true);
    },
  };
};
