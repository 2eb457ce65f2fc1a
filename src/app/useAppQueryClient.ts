import {QueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {REMOTE_QUERY_KEY} from '../features/core/api/useRemoteQuery';
import type {Dependencies} from '../shared/dependencies/dependencies';

// Queries always run: most read SQLite, and a failed request is what reveals a lost connection.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

const refetchStaleResponses = (queryClient: QueryClient): Promise<void> =>
  queryClient.refetchQueries(
    {queryKey: [REMOTE_QUERY_KEY], type: 'active', stale: true},
    {cancelRefetch: false},
  );

/** Creates the query client, which reloads reference data on reconnection and in the foreground. */
export const useAppQueryClient = ({appLifecycle, networkState}: Dependencies): QueryClient => {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      appLifecycle.subscribeToState(
        state => state === 'active' && refetchStaleResponses(queryClient),
      ),
    [appLifecycle, queryClient],
  );
  useEffect(
    () =>
      networkState.subscribeToConnection(
        isConnected => isConnected && refetchStaleResponses(queryClient),
      ),
    [networkState, queryClient],
  );
  return queryClient;
};
