import {createDevice} from '../../../dev/standIns/device';
import {APP_LOCK_SETTING} from '../../../src/features/appLock/appLockSetting';
import {createAppPin} from '../../../src/features/appLock/appPin';
import {getServices} from '../../../src/features/core/services/services';
import {readSetting} from '../../../src/features/core/settings/settingsRepository';
import {deleteAllData} from '../../../src/features/dataDeletion/dataDeletion';
import {
  createFileContent,
  createSourcePhone,
  createTargetPhone,
  readPhoneState,
  restoreFile,
  stubKeyDerivation,
} from '../../support/backupPhones';
import {createTestStandIns} from '../../support/testServices';

const PATH = '/databases/personal.db';
const PAGE_BYTE_COUNT = 4096;

let content;
let newState;
let oldState;
let oldFiles;

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const source = await createSourcePhone();
  const target = await createTargetPhone();
  content = await createFileContent(source);
  newState = await readPhoneState(source);
  oldState = await readPhoneState(target);
  oldFiles = target.device.getState().files;
});

const startPhone = async files => {
  const device = createDevice({files});
  const services = getServices(await createTestStandIns(device));
  stubKeyDerivation(services);
  return {device, services};
};

const startPhonesWithOneZeroedPage = () =>
  Promise.all(
    Array.from({length: oldFiles[PATH].length / PAGE_BYTE_COUNT}, (_, index) =>
      startPhone({
        ...oldFiles,
        [PATH]: oldFiles[PATH].slice().fill(
          0,
          index * PAGE_BYTE_COUNT,
          (index + 1) * PAGE_BYTE_COUNT,
        ),
      }),
    ),
  );

it('restores a backup whichever page of the database is zeroed', async () => {
  for (const phone of await startPhonesWithOneZeroedPage()) {
    await restoreFile(phone, content);

    // Unreadable settings turn the app lock on.
    const tables = {...newState.tables, settings: expect.any(Array)};
    expect(await readPhoneState(phone)).toEqual({...newState, tables});
  }
});

it('deletes all data whichever page of the database is zeroed', async () => {
  for (const phone of await startPhonesWithOneZeroedPage()) {
    expect(await deleteAllData(phone.services)).toBe('complete');
    expect(Object.values((await readPhoneState(phone)).tables).flat()).toEqual([]);
  }
});

it('leaves a file that cannot be opened as it is', async () => {
  const files = {...oldFiles, [PATH]: oldFiles[PATH].slice().fill(0, 0, PAGE_BYTE_COUNT)};
  const phone = await startPhone(files);

  await expect(readPhoneState(phone)).rejects.toThrow('not a database');

  expect(phone.device.getState().files).toEqual(files);
});

it('starts with the old or the new records and their photos after any step of a restore', async () => {
  const phone = await startPhone(oldFiles);
  const fileSnapshots = [];
  phone.device.subscribeToChanges(({files}) => files && fileSnapshots.push(files));
  await restoreFile(phone, content);

  const profileNames = new Set();
  for (const files of fileSnapshots) {
    const {tables, photos} = await readPhoneState(await startPhone(files));
    const expected = tables.profiles[0].name === 'Anna' ? newState : oldState;
    expect(tables).toEqual(expected.tables);
    expect(photos).toMatchObject(expected.photos);
    profileNames.add(tables.profiles[0].name);
  }
  expect([...profileNames]).toEqual(['Ben', 'Anna']);
});

it.each([
  ['an unreadable', new Uint8Array(PAGE_BYTE_COUNT)],
  ['an empty', new Uint8Array(0)],
])('keeps exactly the old photos when a restore over %s database fails', async (_name, file) => {
  const phone = await startPhone({...oldFiles, [PATH]: file});
  const {fileStorage, sqliteDriver} = phone.services;
  vi.spyOn(sqliteDriver, 'renameFile').mockRejectedValue(new Error('disk is full'));

  await expect(restoreFile(phone, content)).rejects.toThrow('disk is full');

  expect(await fileStorage.listFiles(fileStorage.photoDirectory)).toMatchObject([
    {name: 'iron.jpg'},
  ]);
});

it('keeps the old records when a failed rename leaves a partial replacement', async () => {
  const phone = await startPhone(oldFiles);
  const {device, services} = phone;
  vi.spyOn(services.sqliteDriver, 'renameFile').mockImplementationOnce(async (_name, newName) => {
    const partialFile = {[`/databases/${newName}.db`]: new Uint8Array(0)};
    device.updateState({files: {...device.getState().files, ...partialFile}});
    throw new Error('disk is full');
  });

  await expect(restoreFile(phone, content)).rejects.toThrow('disk is full');

  expect(await readPhoneState(phone)).toEqual(oldState);
});

describe('the app lock after a restore over unreadable settings', () => {
  const startUnreadablePhone = async authenticationAvailability => {
    const phone = await startPhone({[PATH]: new Uint8Array(PAGE_BYTE_COUNT)});
    phone.device.updateState({authenticationAvailability});
    return phone;
  };

  it.each([
    [true, 'available'],
    [false, 'noLock'],
    [false, 'unsupportedLock'],
  ])('is %s when device authentication reports %s', async (isEnabled, availability) => {
    const phone = await startUnreadablePhone(availability);

    await restoreFile(phone, content);

    expect(await readSetting(phone.services.database, APP_LOCK_SETTING)).toBe(isEnabled);
  });

  it('is on when the phone has an app PIN', async () => {
    const phone = await startUnreadablePhone('unsupportedLock');
    await createAppPin(phone.services).savePin('482916');

    await restoreFile(phone, content);

    expect(await readSetting(phone.services.database, APP_LOCK_SETTING)).toBe(true);
  });
});
