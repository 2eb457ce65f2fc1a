import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

import {ErrorState} from './ErrorState';
import {SkeletonList} from './SkeletonList';

type QueryContentProps<Data> = {query: UseQueryResult<Data>; children: (data: Data) => ReactNode};

/** Renders the loading and error states of a query on the personal database. */
export const QueryContent = <Data,>({query, children}: QueryContentProps<Data>): ReactNode => {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <SkeletonList />;
};
