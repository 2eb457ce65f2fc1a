import {once} from 'node:events';
import {connect} from 'node:net';

import {pino} from 'pino';

import {startServerProcess} from '../../../benchmarks/support/serverProcess';
import {createTemporaryDatabase} from '../../../dev/developmentDatabase';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {startServer} from '../../../server/src/server';
import {waitForBlockedQuery} from '../../support/databaseLocks';
import {startDatabaseProxy} from '../../support/databaseProxy';

let database;
let proxy;
let server;
let logEntries;

const startProxiedServer = () =>
  startServer(
    {databaseUrl: proxy.databaseUrl, host: '127.0.0.1', port: 0},
    pino({}, {write: line => logEntries.push(JSON.parse(line))}),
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
  logEntries = [];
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

it('answers 503 and logs the cause when a query exceeds the statement timeout', async () => {
  expect(await runWithLockedSources(() => getStatus('/sources'))).toBe(503);
  await expect
    .poll(() => logEntries)
    .toContainEqual(expect.objectContaining({route: '/sources', cause: 'SQLSTATE 57014'}));
});

it('replaces a connection on which the database does not answer', async () => {
  await getStatus('/health');
  proxy.setMode('ignore');
  const statusWithoutAnswer = await getStatus('/health');

  proxy.setMode('forward');

  expect([statusWithoutAnswer, await getStatus('/health')]).toEqual([503, 200]);
});

it('serves pharmacies and /health while product requests wait for a lock', async () => {
  await runWithClient(database.databaseUrl, async client => {
    await client.query('BEGIN; LOCK TABLE products');
    const productRequests = Array.from({length: 30}, () => getStatus('/products/17000027'));
    await waitForBlockedQuery(client);

    expect(await getStatus('/pharmacies?lat=52.5&lon=13.4')).toBe(200);
    expect(await getStatus('/health')).toBe(200);

    await client.query('ROLLBACK');
    await Promise.all(productRequests);
  });
});

it('closes a connection with a half-sent request at the shutdown deadline', async () => {
  const {url, stopServer} = await startProxiedServer();
  const socket = connect(new URL(url).port, '127.0.0.1');
  // The response to the first request shows that the server has read the start of the second.
  socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n\r\nGET /health HTTP/1.1\r\nHo');
  await once(socket, 'data');

  await Promise.all([stopServer(50), once(socket, 'close')]);

  expect(socket.closed).toBe(true);
});

it('exits on SIGTERM while the database does not answer', async () => {
  const serverProcess = await startServerProcess(proxy.databaseUrl);
  await getStatus('/health', serverProcess);
  proxy.setMode('ignore');

  await serverProcess.stopServer();

  expect(() => process.kill(serverProcess.processId, 0)).toThrow('ESRCH');
});

it('logs the cause when the search index has not been built', async () => {
  proxy.setMode('drop');
  const unreadyServer = await startProxiedServer();

  await getStatus('/products?q=ibu', unreadyServer).finally(unreadyServer.stopServer);

  expect(logEntries).toContainEqual(
    expect.objectContaining({status: 503, cause: 'The search index has not been built yet'}),
  );
});

it('logs 499 for a client that disconnects during a query', async () => {
  await runWithLockedSources(async client => {
    const socket = connect(new URL(server.url).port, '127.0.0.1');
    socket.write('GET /sources HTTP/1.1\r\nHost: localhost\r\n\r\n');
    await waitForBlockedQuery(client);

    socket.destroy();

    await expect
      .poll(() => logEntries)
      .toContainEqual(expect.objectContaining({route: '/sources', status: 499}));
  });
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
