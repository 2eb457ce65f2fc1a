import {
  assertNoDeferredModules,
  assertNoDevelopmentModules,
  assertPackagesLinked,
  listPackageNames,
  toModulePaths,
} from '../../../scripts/bundleChecks';

const PROJECT_DIRECTORY = '/home/dev/apobell';

const checkSource = (path: string) =>
  assertNoDevelopmentModules(toModulePaths([`${PROJECT_DIRECTORY}/${path}`], PROJECT_DIRECTORY));

it.each([
  'dev/standIns/device.ts',
  'test/support/fakeBackend.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/some-library/node_modules/sql.js/dist/sql-wasm.js',
])('refuses a bundle that contains %s', path => {
  expect(() => checkSource(path)).toThrow(path);
});

it.each([
  'src/app/App.tsx',
  'node_modules/react-native-webview/index.js',
  'node_modules/some-library/dev/index.js',
])('accepts a bundle that contains %s', path => {
  expect(() => checkSource(path)).not.toThrow();
});

it('lists each bundled package once', () => {
  const modulePaths = [
    'index.js',
    'node_modules/@a/b/1.js',
    'node_modules/@a/b/2.js',
    'node_modules/c/1.js',
  ];

  expect(listPackageNames(modulePaths)).toEqual(['@a/b', 'c']);
});

it('refuses a native library only on the platform where it is not linked', () => {
  const config = {dependencies: {scanner: {platforms: {ios: null, android: {}}}}};

  expect(() => assertPackagesLinked(['scanner'], config, 'ios')).toThrow('scanner');
  expect(() => assertPackagesLinked(['scanner'], config, 'android')).not.toThrow();
});

it('refuses a launch that evaluates the chart package', () => {
  const paths = ['index.js', 'node_modules/victory-core/es/index.js'];

  expect(() => assertNoDeferredModules(paths)).toThrow('victory-core');
});
