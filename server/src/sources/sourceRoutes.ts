import {Hono} from 'hono';
import type {Pool} from 'pg';

import {NO_STORE_HEADERS} from '../http/responseHeaders';
import {listSources} from './sourceRepository';
import {listRosterStatuses, listSourceStatuses} from './sourceStatus';

export const createSourceRoutes = (pool: Pool): Hono =>
  new Hono()
    .get('/', async context => context.json(await listSources(pool)))
    .get('/status', async context => {
      const currentTime = new Date();
      const sources = await listSourceStatuses(pool, currentTime);
      const rosters = await listRosterStatuses(pool, currentTime);
      return context.json({sources, rosters}, 200, NO_STORE_HEADERS);
    });
