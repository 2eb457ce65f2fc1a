import type {HttpBindings} from '@hono/node-server';
import type {Context} from 'hono';
import {routePath} from 'hono/route';
import type {Logger} from 'pino';

/** Logged when the connection closes before the response is complete, as nginx does. */
export const CLIENT_DISCONNECTED_STATUS = 499;

/** Logs the route pattern only: queries and path parameters reveal positions and medicines. */
export const logAfterResponse = (logger: Logger, context: Context): void => {
  const startTime = performance.now();
  const {outgoing}: HttpBindings = context.env;
  outgoing.on('close', () =>
    logger.info({
      route: routePath(context),
      status: outgoing.writableFinished ? outgoing.statusCode : CLIENT_DISCONNECTED_STATUS,
      durationMs: Math.round(performance.now() - startTime),
      cause: outgoing.statusCode === 503 ? context.error?.message : undefined,
    }),
  );
};
