import {constants, type Context, createContext} from 'node:vm';

import {version as nitroVersion} from 'react-native-nitro-modules/package.json';

import {addNoOpMethods} from './fakeNativeModules';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const CONSOLE_WARNING_LEVEL = 2;

const HERMES_GLOBALS = {atob, btoa, TextEncoder, HermesInternal: {hasPromise: () => true}};

const REACT_NATIVE_GLOBALS = {
  RN$Bridgeless: true,
  RN$registerCallableModule: () => {},
  RN$LegacyInterop_UIManager_getConstants: () => ({BVLinearGradient: {NativeProps: {}}}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  __nativeComponentRegistry__hasComponent: () => true,
  // Exits, because React would catch an error that is thrown here.
  nativeLoggingHook: (message: string, level: number) => {
    if (level >= CONSOLE_WARNING_LEVEL) {
      console.error(`The app must log no warning or error, received: ${message}`);
      process.exit(1);
    }
  },
};

/** These libraries install their native side as globals. Worklets do not run. */
const createLibraryGlobals = (): object => ({
  // With this flag on and nothing marked as changed, a shared value keeps its initial value.
  __reanimatedModuleProxy: addNoOpMethods({
    getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
  }),
  __workletsModuleProxy: addNoOpMethods({synchronizableGetBlocking: () => false}, () => ({})),
  NitroModulesProxy: addNoOpMethods({
    version: nitroVersion,
    box: (value: object) => ({unbox: () => value}),
    createHybridObject: () => addNoOpMethods({}),
  }),
});

const createTimers = (stopSignal: AbortSignal): object => {
  const timerIds: number[] = [];
  stopSignal.addEventListener('abort', () => timerIds.forEach(timerId => clearTimeout(timerId)));
  const trackTimer = (timer: unknown): number => {
    const timerId = Number(timer);
    timerIds.push(timerId);
    if (stopSignal.aborted) {
      clearTimeout(timerId);
    }
    return timerId;
  };
  return {
    setTimeout: (callback: () => void, delayMs: number) =>
      trackTimer(setTimeout(callback, delayMs)),
    setInterval: (callback: () => void, delayMs: number) =>
      trackTimer(setInterval(callback, delayMs)),
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      trackTimer(setTimeout(() => callback(performance.now()))),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
};

/** Returns a global object like a phone's. `stopSignal` cancels its timers. */
export const createPhoneContext = (stopSignal: AbortSignal): Context => {
  // A contextified global would slow down each access to a built-in.
  const context = createContext(constants.DONT_CONTEXTIFY);
  context.Intl = Object.fromEntries(HERMES_INTL_MEMBERS.map(name => [name, context.Intl[name]]));
  delete context.Array.prototype.toSorted;
  return Object.assign(
    context,
    HERMES_GLOBALS,
    REACT_NATIVE_GLOBALS,
    createLibraryGlobals(),
    createTimers(stopSignal),
  );
};
