import {Hono} from 'hono';
import type {Pool} from 'pg';

export const createProductRoutes = (_pool: Pool): Hono => new Hono();
