import {Hono} from 'hono';
import type {Pool} from 'pg';

export const createPharmacyRoutes = (_pool: Pool): Hono => new Hono();
