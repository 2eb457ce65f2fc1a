import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// No test inspects a drawing, so each SVG element is a plain host component.
jest.mock('react-native-svg', () => {
  const names =
    'Circle ClipPath Defs G Line LinearGradient Path RadialGradient Rect Stop Svg Text TSpan';
  const components = Object.fromEntries(names.split(' ').map(name => [name, `Svg.${name}`]));
  return {__esModule: true, default: components.Svg, ...components};
});
require('@shopify/flash-list/jestSetup');

// The preset's mock records each call, and React reads the time for each component.
performance.now = Date.now;

// With a cold cache, the first render of a screen includes transforming its libraries.
configure({asyncUtilTimeout: 60_000});

// React captures a stack for each element in development, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 3;

// Cache expiry timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

// Screen tests run the whole app, whose queries settle by themselves; tests await the result.
const printError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) {
    printError(message, ...details);
  }
};

// The test renderer has no native views, so the bottom sheet finds no handle for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({findNodeHandle: () => 1}));
