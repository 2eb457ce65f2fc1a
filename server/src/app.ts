import {Hono} from 'hono';
import type {Pool} from 'pg';
import type {Logger} from 'pino';

import {createHealthRoutes} from './health/healthRoutes';
import {createErrorHandler, sendError} from './http/errorResponses';
import {logRequests} from './http/requestLog';
import {encodeResponses} from './http/responseEncoding';
import {createMediaRoutes} from './media/mediaRoutes';
import {createNewsRoutes} from './news/newsRoutes';
import {createPharmacyRoutes} from './pharmacies/pharmacyRoutes';
import {createProductRoutes} from './products/productRoutes';
import {createShortageRoutes} from './shortages/shortageRoutes';
import {createSourceRoutes} from './sources/sourceRoutes';
import {createVaccineRoutes} from './vaccines/vaccineRoutes';

export const createApp = (pool: Pool, logger: Logger): Hono => {
  const app = new Hono();
  app.use(logRequests(logger), encodeResponses);
  app.use((context, next) => {
    // Caches must revalidate, or the app's "last updated" time would overstate freshness.
    context.header('Cache-Control', 'no-cache');
    context.header('X-Content-Type-Options', 'nosniff');
    return next();
  });
  app.route('/pharmacies', createPharmacyRoutes(pool));
  app.route('/products', createProductRoutes(pool));
  app.route('/shortages', createShortageRoutes(pool));
  app.route('/vaccines', createVaccineRoutes(pool));
  app.route('/news', createNewsRoutes(pool));
  app.route('/media', createMediaRoutes(pool));
  app.route('/sources', createSourceRoutes(pool));
  app.route('/health', createHealthRoutes(pool));
  app.notFound(context => sendError(context, 'not_found', 'No route matches the request'));
  app.onError(createErrorHandler(logger));
  return app;
};
