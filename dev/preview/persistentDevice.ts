import {clear, entries, setMany} from 'idb-keyval';

import {createDevice, type Device} from '../standIns/device';

const PERSISTENT_KEYS = ['files', 'secrets', 'languageCode', 'notificationPermission'];

/** Returns a device whose storage survives a page reload. */
export const loadPersistentDevice = async (): Promise<Device> => {
  const device = createDevice({
    currentTime: new Date(),
    languageCode: navigator.language.startsWith('de') ? 'de' : 'en',
    notificationPermission: 'undetermined',
    ...Object.fromEntries(await entries<string>()),
  });
  device.subscribeToChanges(changes =>
    setMany(Object.entries(changes).filter(([key]) => PERSISTENT_KEYS.includes(key))),
  );
  return device;
};

export const eraseDevice = async (): Promise<void> => {
  await clear();
  window.parent.location.reload();
};
