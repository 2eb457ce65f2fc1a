import {Hono} from 'hono';
import type {Pool} from 'pg';

export const createMediaRoutes = (_pool: Pool): Hono => new Hono();
