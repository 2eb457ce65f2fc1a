import {gunzipSync} from 'node:zlib';

import {Hono} from 'hono';

import {sendJsonText} from '../../../server/src/http/jsonResponse';
import {encodeResponses} from '../../../server/src/http/responseEncoding';

const LARGE_BODY = {text: 'Größe '.repeat(500)};

const app = new Hono()
  .use(encodeResponses)
  .get('/large', context => context.json(LARGE_BODY, 200, {'Cache-Control': 'no-cache'}))
  .get('/text', context => sendJsonText(context, JSON.stringify(LARGE_BODY)))
  .get('/small', context => context.json([]))
  .get('/missing', context => context.json({}, 404))
  .get('/image', context =>
    context.body(new Uint8Array(2000), 200, {'Content-Type': 'image/png', ETag: '"abc"'}),
  );

const sendRequest = (path, headers) => app.request(path, {headers});
const getEntityTag = async path => (await sendRequest(path)).headers.get('ETag');

it('compresses large JSON for a client that accepts gzip', async () => {
  const response = await sendRequest('/large', {'Accept-Encoding': 'br, gzip'});

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(JSON.parse(gunzipSync(await response.arrayBuffer()))).toEqual(LARGE_BODY);
});

it.each([
  ['/large', 'identity'],
  ['/large', 'gzip;q=0'],
  ['/small', 'gzip'],
  ['/image', 'gzip'],
])('does not compress %s for Accept-Encoding %s', async (path, encoding) => {
  const response = await sendRequest(path, {'Accept-Encoding': encoding});

  expect(response.headers.get('Content-Encoding')).toBeNull();
});

it('answers a matching entity tag with 304 and the caching headers', async () => {
  const entityTag = await getEntityTag('/large');

  const response = await sendRequest('/large', {'If-None-Match': `"other", ${entityTag}`});

  expect(response.status).toBe(304);
  expect(Object.fromEntries(response.headers)).toEqual({
    'cache-control': 'no-cache',
    etag: entityTag,
    vary: 'Accept-Encoding',
  });
});

it('sends the body when the entity tag belongs to other content', async () => {
  const response = await sendRequest('/large', {'If-None-Match': await getEntityTag('/small')});

  expect(await response.json()).toEqual(LARGE_BODY);
});

it('gives serialised JSON the entity tag of the same value', async () => {
  expect(await getEntityTag('/text')).toBe(await getEntityTag('/large'));
});

it('keeps the entity tag that a route sets', async () => {
  expect(await getEntityTag('/image')).toBe('"abc"');
});

it('keeps the status of an error for a conditional request', async () => {
  const response = await sendRequest('/missing', {'If-None-Match': '*'});

  expect(response.status).toBe(404);
});
