import {screen} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {launchApp, renderApp} from '../../support/renderApp';
import {createTestServices, createTestStandIns} from '../../support/testServices';
import {TEST_VIEWS} from '../../support/testViews';
import {pressButton} from '../../support/userActions';

const launchWithUnopenableDatabase = async () => {
  const {device, backend} = await createTestServices();
  const standIns = await createTestStandIns(device, backend, TEST_VIEWS);
  jest
    .spyOn(standIns.sqliteDriver, 'openConnection')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  launchApp(standIns);
  await screen.findByText('Your records could not be opened');
};

it('opens Pharmacies when a profile exists', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', {name: 'Pharmacies'})).toBeSelected();
});

it('follows the German language of the phone', async () => {
  await renderApp({deviceState: {languageCode: 'de'}});

  expect(await screen.findByRole('tab', {name: 'Apotheken'})).toBeOnTheScreen();
});

it('starts with the stored profile when opening the database succeeds on retry', async () => {
  await launchWithUnopenableDatabase();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', {name: 'Pharmacies'})).toBeSelected();
});

it('gives every control of the start failure screen a role and a distinct name', async () => {
  await launchWithUnopenableDatabase();

  expect(findAccessibilityViolations()).toEqual([]);
});
