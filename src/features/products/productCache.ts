import {
  type Product,
  type ProductSummary,
  productSummaryListSchema,
} from '@apobell/contract/products';

import {
  cacheResponse,
  fetchAndCache,
  getCacheKey,
  readCachedResponse,
} from '../core/api/cachedRequest';
import type {Services} from '../core/services/services';
import {createProductRequest, PRODUCT_CACHE_POLICY} from './productsApi';

export const cacheProduct = async (services: Services, product: Product): Promise<void> => {
  await cacheResponse(services, createProductRequest(product.id), product);
};

export const readCachedProduct = async (
  services: Services,
  productId: string,
): Promise<Product | undefined> => {
  const request = createProductRequest(productId);
  return (await readCachedResponse(services, getCacheKey(request), request.schema))?.data;
};

/** Falls back to the cached product when the request fails. */
export const loadProduct = async (services: Services, productId: string): Promise<Product> => {
  try {
    return (await fetchAndCache(services, createProductRequest(productId))).data;
  } catch (error) {
    const cachedProduct = await readCachedProduct(services, productId);
    if (!cachedProduct) {
      throw error;
    }
    return cachedProduct;
  }
};

/** Returns the most recently loaded product first. */
export const listCachedProducts = async (services: Services): Promise<ProductSummary[]> => {
  const cacheKeys = await services.responseCache.listKeys(PRODUCT_CACHE_POLICY.collection);
  const responses = await Promise.all(
    cacheKeys.map(key => readCachedResponse(services, key, productSummaryListSchema.element)),
  );
  return responses.flatMap(response => response?.data ?? []);
};
