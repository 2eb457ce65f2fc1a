import {pino} from 'pino';

import {DatabaseUnavailableError} from '../../../server/src/database/servingPool';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {startServer} from '../../../server/src/server';
import {createPzn, startCatalogueApi} from '../../support/catalogueApi';
import {waitForBlockedQuery} from '../../support/databaseLocks';
import {startDatabaseProxy} from '../../support/databaseProxy';

let api;

const importProduct = name => api.importRows([{id: createPzn(), name}]);

const requestSearch = async ({url}, query) => {
  const response = await fetch(`${url}/products?q=${query}`);
  return {status: response.status, body: await response.json()};
};

const startProxiedServer = async mode => {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  proxy.setMode(mode);
  const server = await startServer(
    {databaseUrl: proxy.databaseUrl, host: '127.0.0.1', port: 0},
    pino({level: 'silent'}),
  );
  onTestFinished(() => server.stopServer().then(proxy.stopProxy));
  return {proxy, server};
};

beforeAll(async () => {
  api = await startCatalogueApi();
  await importProduct('Bestandol');
  await api.refreshSearchIndex();
  return api.stopApi;
});

it('finds an imported product without a restart or a signal', async () => {
  await importProduct('Novumin');

  await expect
    .poll(() => requestSearch(api, 'novumin'), {timeout: 30_000})
    .toMatchObject({body: [{name: 'Novumin'}]});
});

it('answers from the previous index while a rebuild is in progress', async () => {
  const response = await runWithClient(api.databaseUrl, async client => {
    await client.query('BEGIN; LOCK TABLE product_records');
    await runWithClient(api.databaseUrl, writer =>
      writer.query('UPDATE catalogue_version SET version = DEFAULT'),
    );
    await waitForBlockedQuery(client);
    return requestSearch(api, 'bestandol');
  });

  expect(response.body).toMatchObject([{name: 'Bestandol'}]);
});

it('keeps the previous index after a failed refresh', async () => {
  const {proxy, server} = await startProxiedServer('forward');
  proxy.setMode('drop');

  await expect(server.refreshSearchIndex()).rejects.toThrow(DatabaseUnavailableError);

  expect((await requestSearch(server, 'bestandol')).body).toMatchObject([{name: 'Bestandol'}]);
});

it('answers 503 when the database was down at its start', async () => {
  const {server} = await startProxiedServer('drop');

  expect((await requestSearch(server, 'bestandol')).status).toBe(503);
});

it('builds the first index once the database is back', async () => {
  const {proxy, server} = await startProxiedServer('drop');
  proxy.setMode('forward');

  await server.refreshSearchIndex();

  expect((await requestSearch(server, 'bestandol')).body).toMatchObject([{name: 'Bestandol'}]);
});
