import {type ProductSummary, productSummaryListSchema} from '@apobell/contract/products';

import type {Services} from '../core/services/services';
import {readCachedProduct} from './productCache';

type PznLookup = {
  products: ProductSummary[];
  /** Their request failed, so the catalogue may still know them. */
  failedPzns: string[];
};

const PZN_PREFIX_LENGTH = 3;

const fetchByPrefix = async (
  services: Services,
  prefix: string,
  allPzns: string[],
): Promise<PznLookup> => {
  const pzns = allPzns.filter(pzn => pzn.startsWith(prefix));
  try {
    const products = await services.apiClient.fetchJson({
      path: `/products/by-pzn-prefix/${prefix}`,
      schema: productSummaryListSchema,
    });
    return {products: products.filter(({id}) => pzns.includes(id)), failedPzns: []};
  } catch {
    const cachedProducts = await Promise.all(pzns.map(pzn => readCachedProduct(services, pzn)));
    return {
      products: cachedProducts.flatMap(product => product ?? []),
      failedPzns: pzns.filter((_pzn, index) => !cachedProducts[index]),
    };
  }
};

/** Sends only the first digits of each PZN, sorted, so their order stays private. Never rejects. */
export const fetchProductsByPzn = async (
  services: Services,
  pzns: string[],
): Promise<PznLookup> => {
  const prefixes = [...new Set(pzns.map(pzn => pzn.slice(0, PZN_PREFIX_LENGTH)))].sort();
  const results = await Promise.all(prefixes.map(prefix => fetchByPrefix(services, prefix, pzns)));
  return {
    products: results.flatMap(({products}) => products),
    failedPzns: results.flatMap(({failedPzns}) => failedPzns),
  };
};
