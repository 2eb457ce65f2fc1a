import {type DataSource, dataSourceListSchema} from '@apobell/contract/sources';

import type {CachedRequest} from '../api/cachedRequest';

export const SOURCES_REQUEST: CachedRequest<DataSource[]> = {
  path: '/sources',
  schema: dataSourceListSchema,
  cachePolicy: {collection: 'sources', maxEntryCount: 1},
};
