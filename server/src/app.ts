import {Hono} from 'hono';
import {compress} from 'hono/compress';
import {etag} from 'hono/etag';
import type {Logger} from 'pino';

import type {ServingPools} from './database/servingPool';
import {createHealthRoutes} from './health/healthRoutes';
import {limitConcurrency} from './http/concurrencyLimit';
import {createErrorHandler, sendError} from './http/errorResponses';
import {logAfterResponse} from './http/requestLog';
import {createMediaRoutes} from './media/mediaRoutes';
import {createNewsRoutes} from './news/newsRoutes';
import {createPharmacyRoutes} from './pharmacies/pharmacyRoutes';
import {createProductRoutes} from './products/productRoutes';
import type {SearchIndex} from './products/search/searchIndex';
import {createSearchRoutes} from './products/search/searchRoutes';
import {createShortageRoutes} from './shortages/shortageRoutes';
import {createSourceRoutes} from './sources/sourceRoutes';
import {createVaccineRoutes} from './vaccines/vaccineRoutes';

const MAX_ACTIVE_REQUESTS_PER_GROUP = 4;

export const createDatabaseApp = (pools: ServingPools, logger: Logger): Hono => {
  const app = new Hono();
  const addRouteGroup = (routesByPath: Record<string, Hono>): void => {
    const concurrencyLimit = limitConcurrency(MAX_ACTIVE_REQUESTS_PER_GROUP);
    for (const [path, routes] of Object.entries(routesByPath)) {
      app.use(`${path}/*`, concurrencyLimit, compress(), etag());
      app.route(path, routes);
    }
  };

  app.use((context, next) => {
    logAfterResponse(logger, context);
    return next();
  });
  addRouteGroup({'/pharmacies': createPharmacyRoutes(pools.pharmacies)});
  addRouteGroup({
    '/products': createProductRoutes(pools.products),
    '/shortages': createShortageRoutes(pools.products),
  });
  addRouteGroup({
    '/vaccines': createVaccineRoutes(pools.content),
    '/news': createNewsRoutes(pools.content),
    '/media': createMediaRoutes(pools.content),
    '/sources': createSourceRoutes(pools.content),
  });
  app.route('/health', createHealthRoutes(pools.health));
  app.notFound(context => sendError(context, 'not_found', 'No route matches the request'));
  app.onError(createErrorHandler(logger));
  return app;
};

/** Serves the search, which needs no queue or ETag, and passes every other request on. */
export const createApp = (
  pools: ServingPools,
  logger: Logger,
  getSearchIndex: () => SearchIndex,
): Hono => {
  const databaseApp = createDatabaseApp(pools, logger);
  return createSearchRoutes(logger, getSearchIndex)
    .onError(createErrorHandler(logger))
    .notFound(context => databaseApp.fetch(context.req.raw, context.env));
};
