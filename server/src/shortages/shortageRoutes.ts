import type {ProductShortage} from '@apobell/contract/shortages';
import {Hono} from 'hono';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';

const listCurrentShortages = (pool: Pool): Promise<ProductShortage[]> =>
  queryRows<ProductShortage>(pool, {
    name: 'list-current-shortages',
    text: `SELECT product_id AS "productId", to_json(start_date) AS "startDate",
                  to_json(expected_end_date) AS "expectedEndDate", reason
           FROM current_shortages ORDER BY product_id`,
  });

export const createShortageRoutes = (pool: Pool): Hono =>
  new Hono().get('/', async context => context.json(await listCurrentShortages(pool)));
