import {Hono} from 'hono';
import type {Pool} from 'pg';

import {listSources} from './sourceRepository';

export const createSourceRoutes = (pool: Pool): Hono =>
  new Hono().get('/', async context => context.json(await listSources(pool)));
