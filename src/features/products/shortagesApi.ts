import {type ProductShortage, shortageListSchema} from '@apobell/contract/shortages';

import {type RemoteQuery, useRemoteQuery} from '../core/api/useRemoteQuery';

/** Loads every current shortage, so the server does not learn which products are of interest. */
export const useShortages = (): RemoteQuery<ProductShortage[]> =>
  useRemoteQuery({
    path: '/shortages',
    schema: shortageListSchema,
    cachePolicy: {collection: 'shortages', maxEntryCount: 1},
  });
