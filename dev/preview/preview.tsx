import {createRoot} from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import {App} from '../../src/app/App';
import {registerNotificationHandler} from '../../src/features/reminders/notificationHandler';
import type {NotificationEvent} from '../../src/shared/dependencies/notifier';
import type {Device} from '../standIns/device';
import {createStandIns, type StandIns} from '../standIns/standIns';
import {chooseFile, downloadFile, readFont} from './browserFiles';
import {PREVIEW_VIEWS} from './views/previewViews';

const PERMISSION_KEYS = [
  'isLocationAllowed',
  'isCameraAllowed',
  'notificationPermission',
  'areExactAlarmsAllowed',
  'isBatteryOptimised',
];
const CLOCK_STEP_MS = 10_000;

export type Preview = {
  device: Device;
  getStandIns: () => StandIns;
  /** Cold-starts the app. The device keeps its storage and notifications. */
  startApp: (launchEvent?: NotificationEvent) => void;
  /** Closes the app and removes its alarms, until `startApp` is called. */
  forceStopApp: () => void;
};

export const createPreview = async (device: Device, container: HTMLElement): Promise<Preview> => {
  const sqlJs = await initSqlJs({locateFile: () => sqlJsWasmUrl});
  const root = createRoot(container);
  let standIns: StandIns;
  let startCount = 0;

  device.subscribeToChanges(({sharedFiles}) => {
    if (sharedFiles) {
      downloadFile(sharedFiles[sharedFiles.length - 1]);
    }
  });

  // On a phone, a permission changes in the system settings, from which the user returns.
  device.subscribeToChanges(changes => {
    if (PERMISSION_KEYS.some(key => key in changes)) {
      device.updateState({lifecycleState: device.getState().lifecycleState});
    }
  });

  setInterval(
    () =>
      standIns.notifier.advanceClock(
        new Date(device.getState().currentTime.getTime() + CLOCK_STEP_MS),
      ),
    CLOCK_STEP_MS,
  );

  return {
    device,
    getStandIns: () => standIns,
    startApp: launchEvent => {
      standIns = createStandIns(device, {
        sqlJs,
        httpOptions: {baseUrl: `${location.origin}/api`},
        views: PREVIEW_VIEWS,
        chooseFile,
        readFont,
      });
      if (launchEvent) {
        standIns.notifier.setLaunchEvent(launchEvent);
      }
      registerNotificationHandler(standIns);
      root.render(<App key={++startCount} dependencies={standIns} />);
    },
    forceStopApp: () => {
      root.render(null);
      standIns.notifier.simulateForceStop();
    },
  };
};
