import {productQuerySchema, productSearchParameterSchema} from '@apobell/contract/productSearch';
import {Hono, type MiddlewareHandler} from 'hono';
import {compress} from 'hono/compress';

import {parseQuery} from '../../http/requestValidation';
import {findFilterOptions, searchProducts} from './productSearch';
import type {SearchIndex} from './searchIndex';

const compressResponse = compress();

/** `compress` builds the response's `Headers` object before it looks at the request. */
const compressIfAccepted: MiddlewareHandler = (context, next) =>
  context.req.header('Accept-Encoding') ? compressResponse(context, next) : next();

export const createSearchRoutes = (getIndex: () => SearchIndex): Hono =>
  new Hono()
    .get('/', compressIfAccepted, context => {
      const query = parseQuery(context, productSearchParameterSchema);
      return context.json(searchProducts(getIndex(), query));
    })
    .get('/search/filters', compressIfAccepted, context => {
      const query = parseQuery(context, productQuerySchema);
      return context.json(findFilterOptions(getIndex(), query));
    });
