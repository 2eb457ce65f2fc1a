import {idParameterSchema} from '@apobell/contract/fields';
import {barcodeParameterSchema} from '@apobell/contract/productCodes';
import {pznPrefixParameterSchema} from '@apobell/contract/products';
import {Hono} from 'hono';
import type {Pool} from 'pg';

import {sendError} from '../http/errorResponses';
import {parsePath} from '../http/requestValidation';
import {
  findProductById,
  findProductsByBarcode,
  findSummariesByPznPrefix,
} from './productRepository';

export const createProductRoutes = (pool: Pool): Hono =>
  new Hono()
    .get('/by-barcode/:code', async context => {
      const {code} = parsePath(context, barcodeParameterSchema);
      return context.json(await findProductsByBarcode(pool, code));
    })
    .get('/by-pzn-prefix/:prefix', async context => {
      const {prefix} = parsePath(context, pznPrefixParameterSchema);
      return context.json(await findSummariesByPznPrefix(pool, prefix));
    })
    .get('/:id', async context => {
      const {id} = parsePath(context, idParameterSchema);
      const product = await findProductById(pool, id);
      return product
        ? context.json(product)
        : sendError(context, 'not_found', `No product has the id ${id}`);
    });
