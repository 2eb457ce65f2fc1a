import {render, screen} from '@testing-library/react-native';

import {App} from '../../src/app/App';
import {getServices} from '../../src/features/core/services/services';
import {registerNotificationHandler} from '../../src/features/reminders/notificationHandler';
import {createTestServices, createTestStandIns} from './testServices';
import {TEST_VIEWS} from './testViews';

export const launchApp = standIns => {
  registerNotificationHandler(standIns);
  render(<App dependencies={standIns} />);
};

/** Starts the whole app with the options of `createTestServices`, after `seedRecords(services)`. */
export const renderApp = async ({seedRecords = async _services => {}, ...options} = {}) => {
  const app = await createTestServices({views: TEST_VIEWS, ...options});
  await seedRecords(app.services);
  launchApp(app.standIns);
  return app;
};

/** Cold-starts the app on the same device, after `prepareStandIns(standIns)`. */
export const restartApp = async ({device, backend}, prepareStandIns = _standIns => {}) => {
  screen.unmount();
  const standIns = await createTestStandIns(device, backend, TEST_VIEWS);
  prepareStandIns(standIns);
  launchApp(standIns);
  return {device, backend, standIns, services: getServices(standIns)};
};
