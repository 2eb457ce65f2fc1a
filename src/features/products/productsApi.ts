import {
  type Product,
  productListSchema,
  productSchema,
  type ProductSearchResult,
  productSearchResultListSchema,
} from '@apobell/contract/products';

import type {ApiRequest} from '../api/apiClient';
import {type CachedRequest, type CachePolicy, getCacheKey} from '../api/cachedRequest';
import {listMedications} from '../medications/medicationRepository';

export const PRODUCT_CACHE_POLICY: CachePolicy = {
  collection: 'products',
  maxEntryCount: 50,
  listRetainedKeys: async personalDatabase =>
    (await listMedications(personalDatabase)).flatMap(({productId}) =>
      productId ? [getCacheKey(createProductRequest(productId))] : [],
    ),
};

export const createProductRequest = (productId: string): CachedRequest<Product> => ({
  path: `/products/${encodeURIComponent(productId)}`,
  schema: productSchema,
  cachePolicy: PRODUCT_CACHE_POLICY,
});

export const createProductSearchRequest = (
  query: string,
  offset: number,
): CachedRequest<ProductSearchResult[]> => ({
  path: '/products',
  parameters: {q: query, offset},
  schema: productSearchResultListSchema,
  cachePolicy: {collection: 'productSearches', maxEntryCount: 30},
});

export const createProductBarcodeRequest = (code: string): ApiRequest<Product[]> => ({
  path: `/products/by-barcode/${encodeURIComponent(code)}`,
  schema: productListSchema,
});
