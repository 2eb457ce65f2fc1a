import {act, screen} from '@testing-library/react-native';

import {findPharmacyRow, renderPharmacies} from '../../support/pharmacyScreens';
import {restartApp} from '../../support/renderApp';

const NOTICE_TITLE = 'Apobell cannot be reached';
const REQUEST_TIMEOUT_MS = 10_000;

const cachePharmacies = async () => {
  const app = await renderPharmacies();
  await findPharmacyRow('Stadt-Apotheke');
  return app;
};

it.each(['serverError', 'captivePortal', 'malformedJson'])(
  'shows the cached list with a notice when the backend fault is %s',
  async fault => {
    const app = await cachePharmacies();
    app.backend.fault = fault;

    await restartApp(app);

    expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(await findPharmacyRow('Stadt-Apotheke')).toBeOnTheScreen();
  },
);

describe('a backend that does not answer', () => {
  const realSetTimeout = setTimeout;
  let requestTimeoutCallbacks;

  afterEach(() => {
    globalThis.setTimeout = realSetTimeout;
  });

  beforeEach(async () => {
    const app = await cachePharmacies();
    app.backend.fault = 'slow';
    requestTimeoutCallbacks = [];
    // Not a spy: Testing Library treats a mocked `setTimeout` as fake timers.
    globalThis.setTimeout = (callback, delayMs, ...parameters) => {
      if (delayMs === REQUEST_TIMEOUT_MS) {
        requestTimeoutCallbacks.push(callback);
        return undefined;
      }
      return realSetTimeout(callback, delayMs, ...parameters);
    };
    await restartApp(app);
  });

  it('leaves the cached list without a notice before the timeout', async () => {
    expect(await findPharmacyRow('Stadt-Apotheke')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it('leaves the cached list with a notice after the timeout', async () => {
    await findPharmacyRow('Stadt-Apotheke');

    await act(async () => requestTimeoutCallbacks.forEach(callback => callback()));

    expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(await findPharmacyRow('Stadt-Apotheke')).toBeOnTheScreen();
  });
});
