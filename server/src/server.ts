import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import {serve} from '@hono/node-server';
import type {Logger} from 'pino';

import {createApp} from './app';
import type {Configuration} from './configuration';
import {createServingPool} from './database/servingPool';

const IDLE_CHECK_INTERVAL_MS = 100;

export type RunningServer = {
  url: string;
  /** Refuses new connections, completes the requests in progress and closes the pool. */
  stopServer: () => Promise<void>;
};

export const startServer = async (
  {databaseUrl, host, port}: Configuration,
  logger: Logger,
): Promise<RunningServer> => {
  const pool = createServingPool(databaseUrl, logger);
  const server = serve({fetch: createApp(pool, logger).fetch, hostname: host, port}) as Server;
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    stopServer: async () => {
      server.close();
      // `close` ends only the connections that are idle now; a busy keep-alive one would stay open.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server, 'close');
      clearInterval(timer);
      await pool.end();
    },
  };
};
