import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {readAppSettings, validateReleaseSettings} from '../../../scripts/appSettings';

const RELEASE_SETTINGS = {
  API_URL: 'https://api.example.com',
  MAPBOX_ACCESS_TOKEN: '',
  PUBLISHER_NAME: 'Beispiel GmbH',
  PUBLISHER_ADDRESS: 'Musterstraße 1, 10115 Berlin',
  PUBLISHER_EMAIL: 'kontakt@example.com',
  PUBLISHER_PHONE: '+49 30 23125-000',
  PUBLISHER_REPRESENTATIVE: '',
  PUBLISHER_REGISTER: '',
  PUBLISHER_VAT_ID: '',
  PRIVACY_EMAIL: 'datenschutz@example.com',
};

it('prefers the environment to .env, unless its value is empty', ({onTestFinished}) => {
  const directory = mkdtempSync(join(tmpdir(), 'apobell-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  writeFileSync(join(directory, '.env'), 'API_URL=https://a.example\nMAPBOX_ACCESS_TOKEN=pk.a\n');

  const settings = readAppSettings(directory, 'production', {
    API_URL: 'https://b.example',
    MAPBOX_ACCESS_TOKEN: '',
  });

  expect(settings).toMatchObject({API_URL: 'https://b.example', MAPBOX_ACCESS_TOKEN: 'pk.a'});
});

it('accepts a release without the optional settings', () => {
  expect(() => validateReleaseSettings(RELEASE_SETTINGS)).not.toThrow();
});

it.each([
  ['API_URL', ''],
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'api.example.com'],
  ['API_URL', 'https://'],
  ['PUBLISHER_NAME', ' '],
  ['PUBLISHER_ADDRESS', ''],
  ['PUBLISHER_EMAIL', 'example.com'],
  ['PUBLISHER_PHONE', ''],
  ['PUBLISHER_PHONE', '+49 (0)30 23125000'],
  ['PRIVACY_EMAIL', ''],
])('refuses a release in which %s is "%s"', (name, value) => {
  expect(() => validateReleaseSettings({...RELEASE_SETTINGS, [name]: value})).toThrow(
    `${name} must`,
  );
});

it('names all missing settings in one error', () => {
  const settings = {...RELEASE_SETTINGS, PUBLISHER_NAME: '', PRIVACY_EMAIL: ''};

  expect(() => validateReleaseSettings(settings)).toThrow(/^PUBLISHER_NAME .*\nPRIVACY_EMAIL /);
});

it('refuses a release with a secret Mapbox token, and does not print it', () => {
  const settings = {...RELEASE_SETTINGS, MAPBOX_ACCESS_TOKEN: 'sk.secret'};

  expect(() => validateReleaseSettings(settings)).toThrow('received "sk.…"');
});
