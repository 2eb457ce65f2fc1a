import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {readAppSettings, validateReleaseSettings} from '../../../scripts/appSettings';

it('prefers the environment to .env, unless its value is empty', ({onTestFinished}) => {
  const directory = mkdtempSync(join(tmpdir(), 'apobell-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  writeFileSync(join(directory, '.env'), 'API_URL=https://a.example\nMAPBOX_ACCESS_TOKEN=pk.a\n');

  const settings = readAppSettings(directory, 'production', {
    API_URL: 'https://b.example',
    MAPBOX_ACCESS_TOKEN: '',
  });

  expect(settings).toEqual({apiUrl: 'https://b.example', mapboxAccessToken: 'pk.a'});
});

it.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'refuses a release with the API address "%s"',
  apiUrl => {
    expect(() => validateReleaseSettings({apiUrl, mapboxAccessToken: ''})).toThrow(
      `received "${apiUrl}"`,
    );
  },
);

it('refuses a release with a secret Mapbox token, and does not print it', () => {
  const settings = {apiUrl: 'https://api.example.com', mapboxAccessToken: 'sk.secret'};

  expect(() => validateReleaseSettings(settings)).toThrow('received "sk.…"');
});
