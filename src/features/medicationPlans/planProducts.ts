import {type ProductSummary, productSummaryListSchema} from '@apobell/contract/products';

import type {Services} from '../core/services/services';
import {readCachedProduct} from '../products/productCache';
import type {MedicationPlan} from './medicationPlan';

export type PlanProducts = {products: ProductSummary[]; hasFailed: boolean};

const PZN_PREFIX_LENGTH = 3;

export const listPlanPzns = ({rows}: MedicationPlan): string[] =>
  rows.flatMap(row => (row.kind === 'medication' && row.pzn ? row.pzn : []));

const fetchByPrefix = async (
  services: Services,
  prefix: string,
  pzns: string[],
): Promise<PlanProducts> => {
  try {
    const products = await services.apiClient.fetchJson({
      path: `/products/by-pzn-prefix/${prefix}`,
      schema: productSummaryListSchema,
    });
    return {products: products.filter(({id}) => pzns.includes(id)), hasFailed: false};
  } catch {
    const cachedProducts = await Promise.all(
      pzns.filter(pzn => pzn.startsWith(prefix)).map(pzn => readCachedProduct(services, pzn)),
    );
    return {products: cachedProducts.flatMap(product => product ?? []), hasFailed: true};
  }
};

/** Sends only the first digits of each PZN, sorted, so the plan's order stays private. Never rejects. */
export const fetchPlanProducts = async (
  services: Services,
  pzns: string[],
): Promise<PlanProducts> => {
  const prefixes = [...new Set(pzns.map(pzn => pzn.slice(0, PZN_PREFIX_LENGTH)))].sort();
  const results = await Promise.all(prefixes.map(prefix => fetchByPrefix(services, prefix, pzns)));
  return {
    products: results.flatMap(result => result.products),
    hasFailed: results.some(result => result.hasFailed),
  };
};
