import {skipToken, useQuery} from '@tanstack/react-query';

import {MINUTE_MS} from '../../../shared/datetime/localDate';
import {useServices} from '../services/ServicesContext';
import {type ApiFailure, getApiFailure} from './apiClient';
import {type CachedRequest, fetchAndCache, getCacheKey, readCachedResponse} from './cachedRequest';

export const REMOTE_QUERY_KEY = 'remote';

export type RemoteQuery<Data> = {
  /** The backend's response. Until it arrives, and when it fails, the cached one. */
  data: Data | undefined;
  fetchedAt: string | undefined;
  failure: ApiFailure | null;
  isFetching: boolean;
  refetchData: () => void;
};

/** Loads reference data through the response cache. A null `request` loads nothing. */
export const useRemoteQuery = <Data>(request: CachedRequest<Data> | null): RemoteQuery<Data> => {
  const services = useServices();
  const queryKey = [
    REMOTE_QUERY_KEY,
    request?.cachePolicy.collection,
    request && getCacheKey(request),
  ];
  const cacheQuery = useQuery({
    queryKey: [...queryKey, 'cache'],
    queryFn: request
      ? () => readCachedResponse(services, getCacheKey(request), request.schema)
      : skipToken,
    gcTime: 0,
  });
  const networkQuery = useQuery({
    queryKey: [...queryKey, 'network'],
    queryFn: request ? () => fetchAndCache(services, request) : skipToken,
    staleTime: MINUTE_MS,
    refetchOnMount: 'always',
  });

  const response = networkQuery.data ?? cacheQuery.data;
  return {
    data: response?.data,
    fetchedAt: response?.fetchedAt,
    failure:
      networkQuery.isError && !cacheQuery.isPending ? getApiFailure(networkQuery.error) : null,
    isFetching: networkQuery.isFetching,
    refetchData: () => request && networkQuery.refetch(),
  };
};
