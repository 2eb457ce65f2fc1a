import {z} from 'zod';

import {createApiClient, getApiFailure} from '../../../src/features/core/api/apiClient';
import {fetchAndCache, readCachedResponse} from '../../../src/features/core/api/cachedRequest';
import {createTestServices} from '../../support/testServices';

const schema = z.object({text: z.string()});
const ROUTES = {'/a': {text: 'A'}, '/b': {text: 'B'}, '/c': {text: 'C'}};

const buildRequest = (path, policy = {}) => ({
  path,
  schema,
  cachePolicy: {collection: 'letters', maxEntryCount: 2, ...policy},
});

afterEach(() => vi.useRealTimers());

it('stores a response with the time it was fetched', async () => {
  const {services} = await createTestServices({
    routes: ROUTES,
    deviceState: {currentTime: new Date('2027-01-11T09:00:00Z')},
  });

  await fetchAndCache(services, buildRequest('/a'));

  expect(await readCachedResponse(services, '/a', schema)).toEqual({
    data: {text: 'A'},
    fetchedAt: '2027-01-11T09:00:00.000Z',
  });
});

it('dates a response back by the time that a shared cache has kept it', async () => {
  const {services} = await createTestServices({
    deviceState: {currentTime: new Date('2027-01-11T09:00:00Z')},
  });
  const sendRequest = async () => ({status: 200, data: {text: 'A'}, headers: {age: '45'}});
  const apiClient = createApiClient({baseUrl: '', adapter: sendRequest});

  const {fetchedAt} = await fetchAndCache({...services, apiClient}, buildRequest('/a'));

  expect(fetchedAt).toBe('2027-01-11T08:59:15.000Z');
});

it.each(['serverError', 'captivePortal', 'malformedJson', 'slow'])(
  'keeps the cached response when the backend fault is %s',
  async fault => {
    const {services, backend} = await createTestServices({routes: ROUTES});
    await fetchAndCache(services, buildRequest('/a'));
    backend.fault = fault;
    vi.useFakeTimers();

    const failure = fetchAndCache(services, buildRequest('/a')).catch(getApiFailure);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await failure).toBe('unavailable');
    expect((await readCachedResponse(services, '/a', schema)).data).toEqual({text: 'A'});
  },
);

it('evicts the oldest entry of a full collection', async () => {
  const {services} = await createTestServices({routes: ROUTES});

  for (const path of ['/a', '/b', '/c']) {
    await fetchAndCache(services, buildRequest(path));
  }

  expect(await services.responseCache.listKeys('letters')).toEqual(['/c', '/b']);
});

it('returns a body of several megabytes unchanged', async () => {
  const text = '💊a'.repeat(500_000);
  const {services} = await createTestServices({routes: {'/a': {text}}});

  await fetchAndCache(services, buildRequest('/a'));

  expect((await readCachedResponse(services, '/a', schema)).data.text === text).toBe(true);
});

it('returns the response when the cache database cannot be opened', async () => {
  const {services} = await createTestServices({routes: ROUTES});
  vi.spyOn(services.sqliteDriver, 'openConnection').mockRejectedValue(
    new Error('file is not a database'),
  );
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect((await fetchAndCache(services, buildRequest('/a'))).data).toEqual({text: 'A'});
});
