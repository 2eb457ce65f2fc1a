import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressControl, pressTab} from '../../support/userActions';

const SOURCES = [
  {
    kind: 'pharmacies',
    name: 'OpenStreetMap contributors',
    licence: 'ODbL',
    date: '2027-01-04',
    isDemo: false,
  },
];

const openMore = async () => {
  const app = await renderApp({routes: {'/sources': SOURCES}});
  await pressTab('More');
  return app;
};

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Backup', [/Open Apobell once/, /Use a screen lock/, 'Total']],
  ['About Apobell', [/^Version \d/]],
  ['Legal notice', [/Beispiel GmbH.*Musterstraße 1/, 'Erika Mustermann', /HRB/, /^DE0/]],
  [
    'Privacy',
    [
      /Beispiel GmbH/,
      /plan is read .* first three digits/,
      /your packs .* first three digits/,
      /Mapbox receives/,
      /YouTube/,
      /ML Kit/,
    ],
  ],
  [
    'Terms of use',
    [
      /does not replace advice/,
      /You are responsible/,
      /phone is switched on/,
      /accepts no liability/,
      /own backup system/,
      /screen lock/,
    ],
  ],
  ['Data sources', [/© OpenStreetMap contributors Licence: ODbL As of 4 Jan 2027/]],
])('shows the notices of %s with accessible controls', async (rowName, expectedTexts) => {
  await openMore();

  await pressButton(rowName);

  for (const text of expectedTexts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(findAccessibilityViolations()).toEqual([]);
});

it('opens the licence text of the typeface', async () => {
  await openMore();
  await pressButton('Licences');
  await screen.findByText('Mapbox Maps SDK');
  expect(findAccessibilityViolations()).toEqual([]);

  await pressButton('Inter, OFL-1.1');

  expect(await screen.findByText(/The Inter Project Authors/)).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('switches the language', async () => {
  await openMore();

  await pressButton(/^Language/);
  await pressControl('radio', 'Deutsch');

  expect(await screen.findByRole('button', {name: 'Sprache, Deutsch'})).toBeOnTheScreen();
  expect(findAccessibilityViolations()).toEqual([]);
});

it('applies the chosen theme to the native pickers', async () => {
  const {standIns} = await openMore();
  const setColorScheme = jest.spyOn(standIns.systemAppearance, 'setColorScheme');

  await pressButton(/^Theme/);
  await pressControl('radio', 'Dark');

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it('starts an e-mail to the privacy contact', async () => {
  const {device} = await openMore();
  await pressButton('Privacy');

  await pressControl('link', /^Privacy contact/);

  expect(device.getState().openedUrls).toEqual(['mailto:datenschutz@example.com']);
});

it('warns on Android when the backup approaches 25 MB', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const {
    services: {fileStorage},
  } = await openMore();
  await fileStorage.writeFile(`${fileStorage.photoDirectory}/pack.jpg`, new Uint8Array(22_000_000));

  await pressButton('Backup');

  expect(await screen.findByText('Close to the 25 MB limit')).toBeOnTheScreen();
});

it('returns to onboarding after all data is deleted', async () => {
  await openMore();

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(await screen.findByText('All data has been deleted.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});
