import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import {serve} from '@hono/node-server';
import type {Logger} from 'pino';

import {createApp} from './app';
import type {Configuration} from './configuration';
import {createServingPools} from './database/servingPool';
import {setDefaultHeaders} from './http/responseHeaders';
import {startSearchIndexProvider} from './products/search/searchIndexProvider';

const IDLE_CHECK_INTERVAL_MS = 100;
export const SHUTDOWN_TIMEOUT_MS = 5000;
/** Closes a connection that neither sends nor receives, such as that of a stalled reader. */
const INACTIVITY_TIMEOUT_MS = 30_000;

export type RunningServer = {
  url: string;
  /** Refuses new connections, gives the open ones `timeoutMs` to complete, and closes the pools. */
  stopServer: (timeoutMs?: number) => Promise<void>;
};

export const startServer = async (
  {databaseUrl, host, port}: Configuration,
  logger: Logger,
): Promise<RunningServer & {refreshSearchIndex: () => Promise<void>}> => {
  const pools = createServingPools(databaseUrl, logger);
  const searchIndex = await startSearchIndexProvider(databaseUrl, pools.products, logger);
  const app = createApp(pools, logger, searchIndex.getIndex);
  const server = serve({
    fetch: (request, bindings) => {
      setDefaultHeaders(bindings);
      return app.fetch(request, bindings);
    },
    hostname: host,
    port,
  }) as Server;
  server.setTimeout(INACTIVITY_TIMEOUT_MS);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    refreshSearchIndex: searchIndex.refreshIndex,
    stopServer: async (timeoutMs = SHUTDOWN_TIMEOUT_MS) => {
      server.close();
      // `close` ends only the connections that are idle now; a busy keep-alive one would stay open.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server, 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await searchIndex.stopRefreshing();
      await Promise.all(Object.values(pools).map(pool => pool.end()));
    },
  };
};
