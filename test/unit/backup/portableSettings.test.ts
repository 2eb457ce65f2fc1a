import {readdirSync, readFileSync} from 'node:fs';

import {IS_PORTABLE_SETTING} from '../../../src/features/backup/portableSettings';

const SETTING_DECLARATION = /: Setting<[^=]+> = \{[^}]*?name: '(\w+)'/g;

// A new setting belongs either here or in `portableSettings.ts`.
const DEVICE_SETTING_NAMES = [
  'appLock',
  'knownTimeZone',
  'lastLocation',
  'lastPharmacyPlace',
  'pillBoxProgress',
  'reminderDeliveryLog',
  'testReminderAt',
];

it('transfers every declared setting except those that belong to the device', () => {
  const declaredNames = readdirSync('src', {recursive: true})
    .filter(path => /\.tsx?$/.test(path))
    .flatMap(path => [...readFileSync(`src/${path}`, 'utf8').matchAll(SETTING_DECLARATION)])
    .map(([, name]) => name);

  const excludedNames = declaredNames.filter(name => !IS_PORTABLE_SETTING.includes(`'${name}'`));

  expect(excludedNames.sort()).toEqual(DEVICE_SETTING_NAMES);
});
