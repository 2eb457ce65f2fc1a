import {productQuerySchema, productSearchParameterSchema} from '@apobell/contract/productSearch';
import {Hono} from 'hono';
import {compress} from 'hono/compress';

import {parseQuery} from '../../http/requestValidation';
import {findFilterOptions, searchProducts} from './productSearch';
import type {SearchIndex} from './searchIndex';

export const createSearchRoutes = (getIndex: () => SearchIndex): Hono =>
  new Hono()
    .get('/', compress(), context => {
      const query = parseQuery(context, productSearchParameterSchema);
      return context.json(searchProducts(getIndex(), query));
    })
    .get('/search/filters', compress(), context => {
      const query = parseQuery(context, productQuerySchema);
      return context.json(findFilterOptions(getIndex(), query));
    });
