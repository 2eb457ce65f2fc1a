import {screen, waitFor} from '@testing-library/react-native';

import {listProfiles} from '../../../src/features/profiles/profileRepository';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  createFileContent,
  createSourcePhone,
  createTargetPhone,
  PASSWORD,
  restoreFile,
  stubKeyDerivation,
} from '../../support/backupPhones';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressTab, typeText} from '../../support/userActions';

const openBackupScreen = async (title, {profiles = [ANNA], deviceState = {}} = {}) => {
  const app = await renderApp({profiles, deviceState, seedRecords: stubKeyDerivation});
  if (profiles.length > 0) {
    await pressTab('More');
    await pressButton(/^Backup/);
  }
  await pressButton(new RegExp(`^${title}`));
  return app;
};

describe('creating a backup', () => {
  const submitPasswords = async (password, confirmation = password) => {
    const app = await openBackupScreen('Create a backup file');
    await typeText('Password', password);
    await typeText('Repeat password', confirmation);
    await pressButton('Create file');
    return app;
  };

  it('shows the error of each password field accessibly', async () => {
    await submitPasswords('short', 'shorts');

    expect(await screen.findByText('Enter at least 8 characters.')).toBeOnTheScreen();
    expect(screen.getByText('The passwords do not match.')).toBeOnTheScreen();
    expect(findAccessibilityViolations()).toEqual([]);
  });

  it('saves a dated file that another phone restores', async () => {
    const {device} = await submitPasswords(PASSWORD);
    await pressButton('Save file');
    await screen.findByText('Backup saved');
    expect(findAccessibilityViolations()).toEqual([]);

    const [{name, content}] = device.getState().sharedFiles;
    const target = await createTargetPhone();
    await restoreFile(target, content);

    expect(name).toBe('Apobell-2027-01-11.apobell');
    expect(await listProfiles(target.services.database)).toEqual([ANNA]);
  });

  it('keeps a shared file until the screen closes', async () => {
    const {fileStorage} = (await submitPasswords(PASSWORD)).services;
    const listTemporaryFiles = () => fileStorage.listFiles(fileStorage.temporaryDirectory);
    await pressButton('Share file');
    await screen.findByText('Check that the file has arrived');
    expect(await listTemporaryFiles()).toHaveLength(1);

    await pressButton('Done');

    await waitFor(async () => expect(await listTemporaryFiles()).toEqual([]));
  });

  it('asks before leaving after the save dialog was cancelled', async () => {
    const {services} = await submitPasswords(PASSWORD);
    const saveFile = jest.spyOn(services.fileSharing, 'saveFile').mockResolvedValue(false);
    await pressButton('Save file');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  let content;

  beforeAll(async () => {
    content = await createFileContent(await createSourcePhone());
  });

  const chooseFile = async ({profiles = [BEN], file = content} = {}) => {
    const app = await openBackupScreen('Restore from a backup file', {
      profiles,
      deviceState: {
        pickedFile: {name: 'Apobell.apobell', content: file},
        notificationPermission: 'undetermined',
      },
    });
    await pressButton('Choose file');
    return app;
  };

  const submitPassword = async (password = PASSWORD) => {
    await typeText('Password', password);
    await pressButton('Open backup');
  };

  it('reports a truncated file before asking for the password', async () => {
    await chooseFile({profiles: [], file: content.slice(0, 500)});

    expect(await screen.findByText('The file is damaged or incomplete')).toBeOnTheScreen();
    expect(findAccessibilityViolations()).toEqual([]);
  });

  it('allows another attempt after a wrong password', async () => {
    await chooseFile({profiles: []});
    await submitPassword('wrong password');
    await screen.findByText(/^Wrong password/);
    expect(findAccessibilityViolations()).toEqual([]);

    await submitPassword();

    expect(await screen.findByText('In this backup')).toBeOnTheScreen();
  });

  it('shows the date, profiles and records of the file', async () => {
    await chooseFile({profiles: []});
    await submitPassword();

    expect(await screen.findByText('11 January 2027, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Anna')).toBeOnTheScreen();
    expect(screen.getByText('2 medications')).toBeOnTheScreen();
    expect(findAccessibilityViolations()).toEqual([]);
  });

  it('sets up the reminders on a phone without a profile', async () => {
    const {device} = await chooseFile({profiles: []});
    await submitPassword();

    await pressButton('Restore');

    await screen.findByRole('button', {name: 'Switch profile, currently Anna'});
    await waitFor(() => expect(device.getState().pendingNotifications).not.toEqual([]));
    expect(device.getState().notificationPermission).toBe('granted');
  });

  it('keeps the records when the user declines to replace them', async () => {
    const {services} = await chooseFile();
    await submitPassword();
    await pressButton('Restore');
    await screen.findByText(/Affected: Ben/);

    await pressButton('Cancel');

    await screen.findByRole('button', {name: 'Restore', disabled: false});
    expect(await listProfiles(services.database)).toEqual([BEN]);
  });

  it('opens My Health with the restored profile after replacing', async () => {
    await chooseFile();
    await submitPassword();
    await pressButton('Restore');

    await pressButton('Replace');

    expect(
      await screen.findByRole('button', {name: 'Switch profile, currently Anna'}),
    ).toBeOnTheScreen();
  });

  it('reports a failed write and offers the restore again', async () => {
    const {sqlFaults} = await chooseFile({profiles: []});
    await submitPassword();
    sqlFaults.failWriteAfter(3);

    await pressButton('Restore');

    expect(await screen.findByText(/^The backup could not be restored/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: 'Restore', disabled: false})).toBeOnTheScreen();
  });
});
