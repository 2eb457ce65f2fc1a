import {getBarcodeKey} from '@apobell/contract/productCodes';
import {type Product, productSummarySchema} from '@apobell/contract/products';
import {z} from 'zod';

import {
  cacheResponse,
  fetchAndCache,
  getCacheKey,
  readCachedResponse,
} from '../core/api/cachedRequest';
import type {Services} from '../core/services/services';
import {createProductRequest, PRODUCT_CACHE_POLICY} from './productsApi';
import {storedProductSchema} from './storedProduct';

const cachedSummarySchema = productSummarySchema.extend({barcodes: z.array(z.string())});

type CachedSummary = z.infer<typeof cachedSummarySchema>;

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

/** Like any unreadable cache entry, a damaged text is a miss. */
const parseSummary = (text: string, schema: z.ZodType<CachedSummary>): CachedSummary | null => {
  try {
    return cachedSummarySchema.parse(schema.parse(JSON.parse(text)));
  } catch {
    return null;
  }
};

/** Returns the most recently loaded product first. */
export const listCachedProducts = async ({responseCache}: Services): Promise<CachedSummary[]> => {
  const summaries = await responseCache.listSummaries(PRODUCT_CACHE_POLICY.collection, body =>
    JSON.stringify(parseSummary(body, storedProductSchema)),
  );
  return summaries.flatMap(text => parseSummary(text, cachedSummarySchema) ?? []);
};

/** `code` is a PZN or a GTIN in any of its lengths. */
export const findCachedProductsByCode = async (
  services: Services,
  code: string,
): Promise<Product[]> => {
  const matches = (await listCachedProducts(services).catch(() => [])).filter(({id, barcodes}) =>
    [id, ...barcodes].map(getBarcodeKey).includes(getBarcodeKey(code)),
  );
  const products = await Promise.all(matches.map(({id}) => readCachedProduct(services, id)));
  return products.flatMap(product => product ?? []);
};
