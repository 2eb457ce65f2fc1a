import {getTimeZone} from 'react-native-localize';

import {MINUTE_MS} from '../../shared/datetime/localDate';
import type {Clock} from '../../shared/dependencies/deviceServices';
import NativeSystemServices from '../specs/NativeSystemServices';
import {appLifecycle} from './appLifecycle';

const getDelayUntilNextMinute = (): number => MINUTE_MS - (Date.now() % MINUTE_MS);

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => NativeSystemServices.getUptimeMs(),
  getTimeZone,
  subscribeToTicks: listener => {
    const emitTick = (): void => {
      clearTimeout(timer);
      timer = setTimeout(emitTick, getDelayUntilNextMinute());
      listener();
    };
    let timer = setTimeout(emitTick, getDelayUntilNextMinute());
    const unsubscribeFromState = appLifecycle.subscribeToState(
      state => state === 'active' && emitTick(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribeFromState();
    };
  },
};
