import {Hono} from 'hono';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';

export const createHealthRoutes = (pool: Pool): Hono =>
  new Hono().get('/', async context => {
    await queryRows(pool, {text: 'SELECT 1'});
    return context.json({status: 'ok'});
  });
