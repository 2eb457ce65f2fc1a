import {AxiosError, getAdapter} from 'axios';

import type {HttpOptions} from '../../src/shared/dependencies/dependencies';
import type {Device} from './device';

/** Fails each request with a network error while the device has no connection. */
export const createHttpOptions = (
  device: Device,
  {baseUrl, adapter = getAdapter('xhr')}: HttpOptions,
): HttpOptions => ({
  baseUrl,
  adapter: config =>
    device.getState().isConnected
      ? adapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
});
