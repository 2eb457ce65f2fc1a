import {randomBytes} from 'node:crypto';

import {pino} from 'pino';

import {seedDemoNews} from '../../../dev/demoData/news/demoNews';
import {runWriteTransaction} from '../../../server/src/database/writeTransaction';
import {saveImage} from '../../../server/src/media/mediaRepository';
import {startTestApi} from '../../support/testApi';

const logEntries = [];
let api;

beforeAll(async () => {
  api = await startTestApi(
    pino({base: null, timestamp: false}, {write: line => logEntries.push(JSON.parse(line))}),
  );
  await runWriteTransaction(api.databaseUrl, client =>
    seedDemoNews(client, new Date('2027-01-11')),
  );
  return api.stopApi;
});

const getHeader = async (path, name) => (await fetch(api.url + path)).headers.get(name);

describe('responses', () => {
  it('compresses JSON', async () => {
    expect(await getHeader('/news', 'content-encoding')).toBe('gzip');
  });

  it('answers 304 for a matching ETag', async () => {
    const headers = {'if-none-match': await getHeader('/news', 'etag')};

    expect((await fetch(`${api.url}/news`, {headers, cache: 'force-cache'})).status).toBe(304);
  });

  it.each(['/news', '/products?q=ibu'])('lets only shared caches keep %s, for 60 s', async path => {
    expect(await getHeader(path, 'cache-control')).toBe('public, max-age=0, s-maxage=60');
  });

  it.each(['/health', '/sources/status', '/news/unknown'])('lets no cache keep %s', async path => {
    expect(await getHeader(path, 'cache-control')).toBe('no-store');
  });

  it('sends an image of several chunks unchanged', async () => {
    const image = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), randomBytes(300_000)]);
    const path = await runWriteTransaction(api.databaseUrl, client => saveImage(client, image));

    const body = await (await fetch(api.url + path)).arrayBuffer();

    expect(image.equals(Buffer.from(body))).toBe(true);
  });

  it('marks media as immutable', async () => {
    const [{imageUrl}] = (await api.getJson('/news')).body;

    expect(await getHeader(imageUrl, 'cache-control')).toContain('immutable');
  });

  it.each(['/unknown', '/news/unknown', '/news/%', `/media/${'0'.repeat(64)}`])(
    'answers 404 with an error body for %s',
    async path => {
      expect(await api.getJson(path)).toMatchObject({
        status: 404,
        body: {error: {code: 'not_found'}},
      });
    },
  );

  it.each([
    ['id', 'a NUL byte', '/news/a%00'],
    ['id', '10,000 characters', `/news/${'a'.repeat(10_000)}`],
    ['hash', 'a percent sign', '/media/%'],
  ])('answers 400 naming %s when it has %s', async (name, _fault, path) => {
    expect(await api.getJson(path)).toMatchObject({
      status: 400,
      body: {error: {message: expect.stringContaining(`${name} must be`)}},
    });
  });
});

it.each([
  ['/news/demo-1?q=private', '/news/:id', 200],
  ['/products?q=private', '/products', 200],
  ['/products?offset=private', '/products', 400],
])('logs only the route pattern, status and duration of %s', async (path, route, status) => {
  const previousEntryCount = logEntries.length;

  await api.getJson(path);

  expect(logEntries.slice(previousEntryCount)).toEqual([
    {level: 30, route, status, durationMs: expect.any(Number)},
  ]);
});
