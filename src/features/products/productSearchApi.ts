import {
  type ProductFilterOptions,
  productFilterOptionsSchema,
  type ProductQuery,
  type ProductSearchResult,
  productSearchResultListSchema,
} from '@apobell/contract/productSearch';

import type {CachedRequest} from '../core/api/cachedRequest';
import {type RemoteQuery, useRemoteQuery} from '../core/api/useRemoteQuery';

/** The search ignores letter case, so every spelling shares one cached response. */
const createParameters = ({q, form, strength}: ProductQuery): Record<string, string> => ({
  q: q.toLowerCase(),
  ...(form && {form}),
  ...(strength && {strength}),
});

export const createProductSearchRequest = (
  query: ProductQuery,
  offset: number,
): CachedRequest<ProductSearchResult[]> => ({
  path: '/products',
  parameters: {...createParameters(query), offset},
  schema: productSearchResultListSchema,
  cachePolicy: {collection: 'productSearches', maxEntryCount: 30},
});

export const useProductFilterOptions = (query: ProductQuery): RemoteQuery<ProductFilterOptions> =>
  useRemoteQuery({
    path: '/products/search/filters',
    parameters: createParameters(query),
    schema: productFilterOptionsSchema,
    cachePolicy: {collection: 'productFilters', maxEntryCount: 30},
  });
