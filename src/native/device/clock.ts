import {getTimeZone} from 'react-native-localize';

import {MINUTE_MS} from '../../shared/datetime/localDate';
import type {Clock} from '../../shared/dependencies/deviceServices';
import {appLifecycle} from './appLifecycle';

// React Native provides this global but does not declare its type.
declare const performance: {now: () => number};

const getDelayUntilNextMinute = (): number => MINUTE_MS - (Date.now() % MINUTE_MS);

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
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
