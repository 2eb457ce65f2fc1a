import {createRoot} from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import {App} from '../../src/app/App';
import {registerNotificationHandler} from '../../src/features/reminders/notificationHandler';
import type {Device} from '../standIns/device';
import {createStandIns, type StandIns} from '../standIns/standIns';
import {chooseFile, downloadFile, readFont} from './browserFiles';
import {PREVIEW_VIEWS} from './views/previewViews';

export type Preview = {
  device: Device;
  getStandIns: () => StandIns;
  /** Cold-starts the app. The device keeps its storage and notifications. */
  startApp: () => void;
};

export const createPreview = async (device: Device, container: HTMLElement): Promise<Preview> => {
  const sqlJs = await initSqlJs({locateFile: () => sqlJsWasmUrl});
  const root = createRoot(container);
  let standIns: StandIns;
  let startCount = 0;

  device.subscribeToChanges(({currentTime, sharedFiles}) => {
    if (currentTime) {
      standIns.notifier.deliverDueNotifications();
    }
    if (sharedFiles) {
      downloadFile(sharedFiles[sharedFiles.length - 1]);
    }
  });

  return {
    device,
    getStandIns: () => standIns,
    startApp: () => {
      standIns = createStandIns(device, {
        sqlJs,
        httpOptions: {baseUrl: `${location.origin}/api`},
        views: PREVIEW_VIEWS,
        chooseFile,
        readFont,
      });
      registerNotificationHandler(standIns);
      root.render(<App key={++startCount} dependencies={standIns} />);
    },
  };
};
