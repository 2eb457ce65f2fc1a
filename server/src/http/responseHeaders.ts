import type {Http2Bindings, HttpBindings} from '@hono/node-server';

export const NO_STORE_HEADERS = {'Cache-Control': 'no-store'};

/**
 * Sets the headers that apply unless a route overrides them. Setting them through Hono would create
 * a `Headers` object, which slows an uncompressed product search.
 */
export const setDefaultHeaders = ({outgoing}: HttpBindings | Http2Bindings): void => {
  // A shared cache reports a response's age, which the app subtracts from its "last updated" time.
  // A phone's own HTTP cache does not, so it must revalidate.
  outgoing.setHeader('Cache-Control', 'public, max-age=0, s-maxage=60');
  outgoing.setHeader('Vary', 'Accept-Encoding');
  outgoing.setHeader('X-Content-Type-Options', 'nosniff');
};
