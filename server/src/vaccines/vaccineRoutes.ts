import {Hono} from 'hono';
import type {Pool} from 'pg';

export const createVaccineRoutes = (_pool: Pool): Hono => new Hono();
