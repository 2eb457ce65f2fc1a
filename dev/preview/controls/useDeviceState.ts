import {useSyncExternalStore} from 'react';

import type {Device, DeviceState} from '../../standIns/device';

export const useDeviceState = (device: Device): DeviceState =>
  useSyncExternalStore(device.subscribeToChanges, device.getState);
