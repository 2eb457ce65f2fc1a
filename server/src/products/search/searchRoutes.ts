import {productQuerySchema, productSearchParameterSchema} from '@apobell/contract/productSearch';
import {type Context, Hono} from 'hono';
import {compress} from 'hono/compress';
import type {Logger} from 'pino';

import {logAfterResponse} from '../../http/requestLog';
import {parseQuery} from '../../http/requestValidation';
import {findFilterOptions, searchProducts} from './productSearch';
import type {SearchIndex} from './searchIndex';

const compressResponse = compress();

const sendJson = (context: Context, body: object): Response | Promise<Response> => {
  context.res = context.json(body);
  return context.req.header('Accept-Encoding')
    ? compressResponse(context, async () => {}).then(() => context.res)
    : context.res;
};

/**
 * Hono answers synchronously when a route has a single handler, which saves a tenth of the time of an
 * uncompressed search. The handlers therefore log and compress by themselves.
 */
export const createSearchRoutes = (logger: Logger, getIndex: () => SearchIndex): Hono =>
  new Hono()
    .get('/products', context => {
      logAfterResponse(logger, context);
      const query = parseQuery(context, productSearchParameterSchema);
      return sendJson(context, searchProducts(getIndex(), query));
    })
    .get('/products/search/filters', context => {
      logAfterResponse(logger, context);
      const query = parseQuery(context, productQuerySchema);
      return sendJson(context, findFilterOptions(getIndex(), query));
    });
