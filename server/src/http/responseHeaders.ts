import type {MiddlewareHandler} from 'hono';

export const NO_STORE_HEADERS = {'Cache-Control': 'no-store'};

/** Sets the headers that apply unless a route overrides them. */
export const setDefaultHeaders: MiddlewareHandler = (context, next) => {
  // A shared cache reports a response's age, which the app subtracts from its "last updated" time.
  // A phone's own HTTP cache does not, so it must revalidate.
  context.header('Cache-Control', 'public, max-age=0, s-maxage=60');
  context.header('Vary', 'Accept-Encoding');
  context.header('X-Content-Type-Options', 'nosniff');
  return next();
};
