import {Hono} from 'hono';
import {pino} from 'pino';

import {limitConcurrency} from '../../../server/src/http/concurrencyLimit';
import {createErrorHandler} from '../../../server/src/http/errorResponses';

let app;
let startedCount;

const sendRequest = async (durationMs, signal) => app.request(`/${durationMs}`, {signal});

const waitForStatuses = async requests => {
  await vi.runAllTimersAsync();
  return (await Promise.all(requests)).map(response => response.status);
};

beforeEach(() => {
  vi.useFakeTimers();
  startedCount = 0;
  app = new Hono()
    .use(limitConcurrency(1))
    .get('/:durationMs', async context => {
      startedCount++;
      await new Promise(resolve => setTimeout(resolve, Number(context.req.param('durationMs'))));
      return context.json({});
    })
    .onError(createErrorHandler(pino({level: 'silent'})));
  return () => vi.useRealTimers();
});

it('serves a burst that fits into the queue timeout', async () => {
  expect(await waitForStatuses([400, 400, 400].map(durationMs => sendRequest(durationMs)))).toEqual(
    [200, 200, 200],
  );
});

it('refuses a request whose queue timeout expires', async () => {
  expect(await waitForStatuses([sendRequest(5000), sendRequest(1)])).toEqual([200, 503]);
});

it('refuses at once, with Retry-After, behind two seconds of queued work', async () => {
  for (let index = 0; index < 50; index++) {
    await waitForStatuses([sendRequest(100)]);
  }
  const requests = Array.from({length: 21}, () => sendRequest(100));

  const response = await requests.at(-1);

  expect(response.status).toBe(503);
  expect(response.headers.get('Retry-After')).toBe('2');
  expect((await response.json()).error.code).toBe('overloaded');
});

it('never starts a queued request whose client has disconnected', async () => {
  const controller = new AbortController();
  const requests = [sendRequest(100), sendRequest(100, controller.signal), sendRequest(100)];

  controller.abort();

  expect(await waitForStatuses(requests)).toEqual([200, 499, 200]);
  expect(startedCount).toBe(2);
});
