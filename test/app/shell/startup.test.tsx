import {screen} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  createFileContent,
  createSourcePhone,
  PASSWORD,
  stubKeyDerivation,
} from '../../support/backupPhones';
import {launchApp, renderApp} from '../../support/renderApp';
import {createTestServices, createTestStandIns} from '../../support/testServices';
import {TEST_VIEWS} from '../../support/testViews';
import {pressButton, typeText, updateDevice} from '../../support/userActions';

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

const launchWithDamagedDatabase = async () => {
  const {device, backend} = await createTestServices({
    profiles: [],
    deviceState: {files: {'/databases/personal.db': new Uint8Array(4096)}},
  });
  const standIns = await createTestStandIns(device, backend, TEST_VIEWS);
  stubKeyDerivation(standIns);
  launchApp(standIns);
  return device;
};

it('dials the emergency number from the start failure screen', async () => {
  const device = await launchWithDamagedDatabase();

  await pressButton(/^Call 112/);

  expect(device.getState().openedUrls).toEqual(['tel:112']);
});

it('restores a backup from the start failure screen', async () => {
  const content = await createFileContent(await createSourcePhone());
  const device = await launchWithDamagedDatabase();
  await updateDevice(device, {pickedFile: {name: 'picked.apobell', content}});

  await pressButton('Restore from a backup file');
  await pressButton('Choose file');
  await typeText('Password', PASSWORD);
  await pressButton('Open backup');
  await pressButton('Restore');
  await pressButton('Replace');

  expect(await screen.findByRole('tab', {name: 'Pharmacies'})).toBeSelected();
});

it('opens onboarding after all data is deleted from the start failure screen', async () => {
  await launchWithDamagedDatabase();

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});
