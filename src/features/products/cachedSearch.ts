import type {ProductSummary} from '@apobell/contract/products';
import type {ProductQuery} from '@apobell/contract/productSearch';

import {filterProducts} from './productSummary';

/** The offline search, over the products that were opened before. */
export const searchCachedProducts = (
  products: ProductSummary[],
  {q, form, strength}: ProductQuery,
): ProductSummary[] =>
  filterProducts(products, q)
    .filter(product => !form || product.formCategory === form)
    .filter(product => !strength || product.strength === strength);
