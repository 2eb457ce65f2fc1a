import type {IncomingMessage, ServerResponse} from 'node:http';

export const NO_STORE_HEADERS = {'Cache-Control': 'no-store'};

/**
 * Sets the headers that apply unless a route overrides them. Setting them through Hono would create
 * a `Headers` object, which takes a tenth of a product search's time.
 */
export const setDefaultHeaders = (_request: IncomingMessage, response: ServerResponse): void => {
  // A shared cache reports a response's age, which the app subtracts from its "last updated" time.
  // A phone's own HTTP cache does not, so it must revalidate.
  response.setHeader('Cache-Control', 'public, max-age=0, s-maxage=60');
  response.setHeader('Vary', 'Accept-Encoding');
  response.setHeader('X-Content-Type-Options', 'nosniff');
};
