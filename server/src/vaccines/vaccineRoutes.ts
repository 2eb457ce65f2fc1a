import {barcodeParameterSchema, normaliseProductCode} from '@apobell/contract/productCodes';
import {vaccineQuerySchema} from '@apobell/contract/vaccines';
import {Hono} from 'hono';
import type {Pool} from 'pg';

import {parsePath, parseQuery} from '../http/requestValidation';
import {listRecommendations, listVaccines} from './vaccineRepository';

export const createVaccineRoutes = (pool: Pool): Hono =>
  new Hono()
    .get('/', async context => {
      const {language} = parseQuery(context, vaccineQuerySchema);
      return context.json(await listVaccines(pool, language));
    })
    .get('/recommendations', async context => context.json(await listRecommendations(pool)))
    .get('/by-barcode/:code', async context => {
      const {language} = parseQuery(context, vaccineQuerySchema);
      const barcode = normaliseProductCode(parsePath(context, barcodeParameterSchema).code);
      return context.json(barcode ? await listVaccines(pool, language, barcode) : []);
    });
