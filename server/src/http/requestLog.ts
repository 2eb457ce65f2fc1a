import type {MiddlewareHandler} from 'hono';
import {routePath} from 'hono/route';
import type {Logger} from 'pino';

/** Logs the route pattern only: queries and path parameters reveal positions and medicines. */
export const logRequests =
  (logger: Logger): MiddlewareHandler =>
  async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info({
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    });
  };
