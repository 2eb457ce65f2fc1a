import type {MiddlewareHandler} from 'hono';
import {routePath} from 'hono/route';
import type {Logger} from 'pino';

/** Logs the route pattern only: queries and path parameters reveal positions and medicines. */
export const logRequests =
  (logger: Logger): MiddlewareHandler =>
  async (context, next) => {
    const startTime = performance.now();
    await next();
    const entry = {
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
      cause: context.res.status === 503 ? context.error?.message : undefined,
    };
    // Formatting the line is deferred until the response has been sent.
    setImmediate(() => logger.info(entry));
  };
