import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {SqlReader} from '../../../shared/database/database';
import {useServices} from '../services/ServicesContext';

export const PERSONAL_QUERY_KEY = 'personal';

export const refreshPersonalQueries = async (queryClient: QueryClient): Promise<void> => {
  const filter = {queryKey: [PERSONAL_QUERY_KEY]};
  // A first load that is in progress may have read its rows before the commit.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
};

/** Reads from the personal database. Every commit refreshes the result. */
export const usePersonalQuery = <Data>(
  queryKey: readonly unknown[],
  readData: (reader: SqlReader) => Promise<Data>,
  options: {keepsPreviousData?: boolean} = {},
): UseQueryResult<Data> => {
  const {database} = useServices();
  return useQuery<Data>({
    queryKey: [PERSONAL_QUERY_KEY, ...queryKey],
    queryFn: () => readData(database),
    // Without retention, a form never takes its initial values from an outdated result.
    gcTime: 0,
    placeholderData: options.keepsPreviousData ? previousData => previousData : undefined,
  });
};
