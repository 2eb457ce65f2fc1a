import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {serve} from '@hono/node-server';
import type {Logger} from 'pino';

import {createApp} from './app';
import type {Configuration} from './configuration';
import {createServingPool} from './database/servingPool';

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
  const server = serve({fetch: createApp(pool, logger).fetch, hostname: host, port});
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    stopServer: async () => {
      server.close();
      await once(server, 'close');
      await pool.end();
    },
  };
};
