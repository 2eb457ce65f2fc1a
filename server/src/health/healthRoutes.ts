import {Hono} from 'hono';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';
import {NO_STORE_HEADERS} from '../http/responseHeaders';

export const createHealthRoutes = (pool: Pool): Hono =>
  new Hono().get('/', async context => {
    await queryRows(pool, {text: 'SELECT 1'});
    return context.json({status: 'ok'}, 200, NO_STORE_HEADERS);
  });
