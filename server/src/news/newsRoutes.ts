import {Hono} from 'hono';
import type {Pool} from 'pg';

export const createNewsRoutes = (_pool: Pool): Hono => new Hono();
