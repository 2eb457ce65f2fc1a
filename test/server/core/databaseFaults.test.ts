import {pino} from 'pino';

import {createTemporaryDatabase} from '../../../dev/developmentDatabase';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {startServer} from '../../../server/src/server';
import {waitForBlockedQuery} from '../../support/databaseLocks';
import {startDatabaseProxy} from '../../support/databaseProxy';

let database;
let proxy;
let server;

const startProxiedServer = () =>
  startServer(
    {databaseUrl: proxy.databaseUrl, host: '127.0.0.1', port: 0},
    pino({level: 'silent'}),
  );
const getStatus = async (path, {url} = server) => {
  const response = await fetch(url + path);
  await response.arrayBuffer();
  return response.status;
};

const runWithLockedSources = runWhileLocked =>
  runWithClient(database.databaseUrl, async client => {
    await client.query('BEGIN; LOCK TABLE data_sources');
    return runWhileLocked(client);
  });

beforeAll(async () => {
  database = await createTemporaryDatabase();
  return database.dropDatabase;
});

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.databaseUrl);
  server = await startProxiedServer();
  return () => server.stopServer().then(proxy.stopProxy);
});

it('answers 503 with an error body while the database is down', async () => {
  proxy.setMode('drop');

  const response = await fetch(`${server.url}/health`);

  expect(response.status).toBe(503);
  expect((await response.json()).error.code).toBe('database_unavailable');
});

it('recovers without a restart when the database returns', async () => {
  await getStatus('/health');
  proxy.setMode('drop');
  await getStatus('/health');

  proxy.setMode('forward');

  expect(await getStatus('/health')).toBe(200);
});

it('answers 503 when the connection drops during a query', async () => {
  const status = await runWithLockedSources(async client => {
    const request = getStatus('/sources');
    await waitForBlockedQuery(client);
    proxy.closeConnections();
    return request;
  });

  expect(status).toBe(503);
});

it('answers 503 when a query exceeds the statement timeout', async () => {
  expect(await runWithLockedSources(() => getStatus('/sources'))).toBe(503);
});

it('completes a request in progress when it shuts down', async () => {
  const stoppingServer = await startProxiedServer();

  const {request, shutdown} = await runWithLockedSources(async client => {
    const blockedRequest = getStatus('/sources', stoppingServer);
    await waitForBlockedQuery(client);
    return {request: blockedRequest, shutdown: stoppingServer.stopServer()};
  });
  await shutdown;

  expect(await request).toBe(200);
});
