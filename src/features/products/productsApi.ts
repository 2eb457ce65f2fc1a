import {type Product, productListSchema} from '@apobell/contract/products';

import type {ApiRequest} from '../core/api/apiClient';
import {type CachedRequest, type CachePolicy, getCacheKey} from '../core/api/cachedRequest';
import type {RemoteQuery} from '../core/api/useRemoteQuery';
import {useRemoteQuery} from '../core/api/useRemoteQuery';
import {storedProductSchema} from './storedProduct';

export const PRODUCT_CACHE_POLICY: CachePolicy = {
  collection: 'products',
  maxEntryCount: 50,
  listRetainedKeys: async personalDatabase => {
    const rows = await personalDatabase.selectRows<{productId: string}>(
      'SELECT DISTINCT product_id AS productId FROM medications WHERE product_id IS NOT NULL',
    );
    return rows.map(({productId}) => getCacheKey(createProductRequest(productId)));
  },
};

export const createProductRequest = (productId: string): CachedRequest<Product> => ({
  path: `/products/${encodeURIComponent(productId)}`,
  schema: storedProductSchema,
  cachePolicy: PRODUCT_CACHE_POLICY,
});

export const createProductBarcodeRequest = (code: string): ApiRequest<Product[]> => ({
  path: `/products/by-barcode/${encodeURIComponent(code)}`,
  schema: productListSchema,
});

export const useProduct = (productId: string): RemoteQuery<Product> =>
  useRemoteQuery(createProductRequest(productId));
