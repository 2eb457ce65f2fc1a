import {NativeModules} from 'react-native';

import type {HttpOptions} from '../shared/dependencies/dependencies';

const DEVELOPMENT_API_PORT = 3000;

/** The phone or emulator already reaches the developer's computer under the host of Metro. */
const getDevelopmentApiUrl = (): string => {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
};

/** Only a debug build can lack `apiUrl`: metro.config.js refuses a release bundle without it. */
export const createHttpOptions = (apiUrl: string | undefined): HttpOptions => ({
  baseUrl: apiUrl ? apiUrl.replace(/\/+$/, '') : getDevelopmentApiUrl(),
});
