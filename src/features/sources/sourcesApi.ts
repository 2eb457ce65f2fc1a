import {type DataSource, dataSourceListSchema} from '@apobell/contract/sources';

import type {CachedRequest} from '../core/api/cachedRequest';
import type {RemoteQuery} from '../core/api/useRemoteQuery';
import {useRemoteQuery} from '../core/api/useRemoteQuery';

const SOURCES_REQUEST: CachedRequest<DataSource[]> = {
  path: '/sources',
  schema: dataSourceListSchema,
  cachePolicy: {collection: 'sources', maxEntryCount: 1},
};

export const useDataSources = (): RemoteQuery<DataSource[]> => useRemoteQuery(SOURCES_REQUEST);
