import {readFileSync} from 'node:fs';

import {FONTS} from '../../../src/shared/theme/typography';

const findMatches = (path: string, pattern: RegExp) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]);

it("includes only the personal database and the photos in Android's backups", () => {
  const expectedPaths = ['personal.db', 'personal.db-journal', 'personal.db-wal', 'photos'];
  const listIncludedPaths = (fileName: string) =>
    findMatches(`android/app/src/main/res/xml/${fileName}`, /<include .*path="(.*)"/g);

  expect(listIncludedPaths('backup_rules.xml')).toEqual(expectedPaths);
  expect(listIncludedPaths('data_extraction_rules.xml')).toEqual([
    ...expectedPaths,
    ...expectedPaths,
  ]);
});

it("copies and registers each of the theme's fonts on iOS", () => {
  const expectedNames = Object.values(FONTS).sort();

  const copiedNames = findMatches(
    'ios/Apobell.xcodeproj/project.pbxproj',
    /(\S+)\.ttf in Resources \*\/,/g,
  );
  const registeredNames = findMatches('ios/Apobell/Info.plist', /<string>(.+)\.ttf</g);

  expect(copiedNames.sort()).toEqual(expectedNames);
  expect(registeredNames.sort()).toEqual(expectedNames);
});

it.each(['de', 'en'])('has each iOS permission text in the language %s', language => {
  const translatedKeys = findMatches(
    `ios/Apobell/${language}.lproj/InfoPlist.strings`,
    /^"(\w+)" = ".+";$/gm,
  );

  expect(translatedKeys).toEqual(findMatches('ios/Apobell/Info.plist', /(\w+UsageDescription)/g));
});

it.each([
  ['@react-native-community/geolocation', 'NSLocationAlwaysAndWhenInUseUsageDescription'],
  ['react-native-vision-camera', 'NSMicrophoneUsageDescription'],
  ['react-native-vision-camera', 'NSMotionUsageDescription'],
  ['react-native-image-picker', 'NSPhotoLibraryAddUsageDescription'],
])('explains an API that %s links with %s', (_packageName, key) => {
  expect(findMatches('ios/Apobell/Info.plist', /(\w+UsageDescription)/g)).toContain(key);
});

it("raises the pods' deployment targets after React Native's own step", () => {
  const steps = findMatches(
    'ios/Podfile',
    /^ +(react_native_post_install|raise_deployment_targets)\(/gm,
  );

  expect(steps).toEqual(['react_native_post_install', 'raise_deployment_targets']);
});

it("compiles the iOS class that provides the app's native module", () => {
  const [moduleName] = findMatches('src/native/specs/NativeSystemServices.ts', /<Spec>\('(\w+)'/g);
  const {codegenConfig} = JSON.parse(readFileSync('package.json', 'utf8'));

  const compiledNames = findMatches(
    'ios/Apobell.xcodeproj/project.pbxproj',
    /(\S+)\.mm in Sources \*\/,/g,
  );

  expect(compiledNames).toEqual([codegenConfig.ios.modulesProvider[moduleName]]);
});
