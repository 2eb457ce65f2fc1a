// Operators hold databases like this one. If a test fails, fix the migration and never the fixture.
import {readFileSync} from 'node:fs';

import {pino} from 'pino';

import {createTemporaryDatabase} from '../../../dev/developmentDatabase';
import {applyMigrations} from '../../../server/src/database/migrations';
import {runWithClient} from '../../../server/src/database/writeTransaction';
import {startServer} from '../../../server/src/server';

const RELEASED_SCHEMA_VERSION = 5;

let server;

const getJson = async path => (await fetch(server.url + path)).json();

beforeAll(async () => {
  vi.setSystemTime('2027-01-11T12:00:00+01:00');
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase(RELEASED_SCHEMA_VERSION);
  await runWithClient(databaseUrl, client =>
    client.query(readFileSync('test/fixtures/release1/server.sql', 'utf8')),
  );
  await applyMigrations(databaseUrl);
  server = await startServer({databaseUrl, host: '127.0.0.1', port: 0}, pino({level: 'error'}));
  return async () => {
    vi.useRealTimers();
    await server.stopServer();
    await dropDatabase();
  };
});

it.each([
  [
    '/pharmacies?q=Berlin',
    {
      dutyRosterValidUntil: '2027-01-12T07:30:00.000Z',
      pharmacies: [{id: 'osm-node-1', name: 'Stadt-Apotheke', duties: [{kind: 'standby'}]}],
    },
  ],
  [
    '/pharmacies?q=10115',
    {
      pharmacies: [
        {openingHours: [1, 2, 3, 4, 5].map(weekday => ({weekday, from: '08:00', to: '18:00'}))},
      ],
    },
  ],
  ['/pharmacies?q=80331', {pharmacies: [{openingHours: null}]}],
  ['/products?q=dolomin', [{id: 'dolomin', strength: '400 mg'}]],
  [
    '/products/by-barcode/2000000000015',
    [{leafletHtml: '<p>Gebrauchsinformation</p>', insertHtml: '<p>Fachinformation</p>'}],
  ],
  ['/products/17000027', {activeIngredients: ['Ramipril'], shortage: {reason: 'Nachfrage'}}],
  ['/vaccines', [{code: 'shingrix'}]],
  ['/news', [{title: 'Grippewelle'}]],
])('serves %s from a migrated schema 5 database', async (path, expected) => {
  expect(await getJson(path)).toMatchObject(expected);
});

it('serves a photo from a migrated schema 5 database', async () => {
  const {photoUrls} = await getJson('/products/dolomin');

  expect((await fetch(server.url + photoUrls[0])).headers.get('Content-Type')).toBe('image/png');
});
