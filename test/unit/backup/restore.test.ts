import {parseEnvelope} from '../../../src/features/backup/backupEnvelope';
import {decryptBackup, restoreBackup} from '../../../src/features/backup/backupRestore';
import {encodePage} from '../../../src/features/backup/tablePage';
import {
  readStoredSettings,
  writeSetting,
} from '../../../src/features/core/settings/settingsRepository';
import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {getPhotoPath} from '../../../src/features/medications/medicationPhotos';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {insertRows} from '../../../src/shared/database/rowWriter';
import {
  createFileContent,
  createPhone,
  createSourcePhone,
  createTargetPhone,
  PASSWORD,
  readPhoneState,
  restoreFile,
} from '../../support/backupPhones';
import {ANNA} from '../../support/profileBuilders';
import {expectAtomicAction} from '../../support/sqlFaults';

let source;
let target;

beforeEach(async () => {
  source = await createSourcePhone();
  target = await createTargetPhone();
});

const storeSettings = ({services}, values) =>
  services.database.runTransaction(async transaction => {
    for (const [name, value] of Object.entries(values)) {
      await writeSetting(transaction, {name}, value);
    }
  });

const readSourceBackup = async () =>
  decryptBackup(source.services, parseEnvelope(await createFileContent(source)), PASSWORD);

describe('file content', () => {
  it('summarises each profile for the preview', async () => {
    expect(await readSourceBackup()).toMatchObject({
      createdAt: '2027-01-11T09:00:00.000Z',
      profiles: [{name: 'Anna', medicationCount: 2, vaccinationCount: 0, diaryEntryCount: 0}],
    });
  });

  it('has no record in plain text', async () => {
    const text = Buffer.from(await createFileContent(source)).toString('latin1');

    expect(text).not.toMatch(/"Anna"|Ramipril|medications/);
  });

  it('has a new salt each time', async () => {
    const first = parseEnvelope(await createFileContent(source));
    const second = parseEnvelope(await createFileContent(source));

    expect(second.header.salt).not.toEqual(first.header.salt);
  });

  it('omits a photo that no record references', async () => {
    const {fileStorage} = source.services;
    await fileStorage.writeFile(getPhotoPath(fileStorage, 'orphan.jpg'), Uint8Array.of(1));

    const {photos} = await readSourceBackup();

    expect(photos.map(photo => photo.name)).toEqual(['ramipril.jpg', 'metformin.jpg']);
  });

  it('omits the settings of the device', async () => {
    await storeSettings(source, {
      theme: 'dark',
      appLock: true,
      lastLocation: {},
      testReminderAt: '',
    });

    const {tables} = await readSourceBackup();

    expect(tables.find(({name}) => name === 'settings').pages).toEqual([
      encodePage([['theme', '"dark"']]),
    ]);
  });

  it('omits the table that Android adds to each database', async () => {
    await source.services.database.runTransaction(transaction =>
      transaction.executeStatement('CREATE TABLE android_metadata (locale TEXT)'),
    );

    const {tables} = await readSourceBackup();

    expect(tables.map(({name}) => name)).not.toContain('android_metadata');
  });
});

describe('restoreBackup', () => {
  it('restores a table of several pages in its order', async () => {
    const rows = Array.from({length: 2001}, (_, index) => ({
      id: `entry-${index}`,
      profile_id: ANNA.id,
      diary_type: 'weight',
      recorded_at: '2027-01-10T07:30',
    }));
    await source.services.database.runTransaction(transaction =>
      insertRows(transaction, 'diary_entries', rows),
    );

    await restoreFile(target, await createFileContent(source));

    expect((await readPhoneState(target)).tables.diary_entries).toMatchObject(rows);
  });

  it('accepts the password with decomposed umlauts', async () => {
    await restoreFile(target, await createFileContent(source), 'gru\u0308ne Gießkanne');

    expect(await readPhoneState(target)).toEqual(await readPhoneState(source));
  });

  it("replaces the preferences and keeps this phone's app lock", async () => {
    await storeSettings(source, {theme: 'dark', appLock: false});
    await storeSettings(target, {language: 'de', appLock: true});

    await restoreFile(target, await createFileContent(source));

    expect(await readStoredSettings(target.services.database)).toEqual({
      theme: '"dark"',
      appLock: 'true',
    });
  });

  it('ignores an app lock setting in the file', async () => {
    const backup = await readSourceBackup();
    backup.tables.find(({name}) => name === 'settings').pages = [encodePage([['appLock', 'true']])];

    await restoreBackup(target.services, backup);

    expect(await readStoredSettings(target.services.database)).toEqual({});
  });

  it('leaves the notifications of the restored records after the next synchronisation', async () => {
    await syncReminders(source.services);
    await syncReminders(target.services);

    await restoreFile(target, await createFileContent(source));
    await syncReminders(target.services);

    expect(target.device.getState().pendingNotifications).not.toEqual([]);
    expect(target.device.getState().pendingNotifications).toEqual(
      source.device.getState().pendingNotifications,
    );
  });

  it('reports no reminders for a backup that has only a profile', async () => {
    const content = await createFileContent(await createPhone());

    expect(await restoreFile(target, content)).toMatchObject({hasReminders: false});
  });

  it('reports reminders for a backup whose only record is a pack with an expiry date', async () => {
    const phone = await createPhone();
    const pack = {
      id: 'pack',
      is_lookup_pending: 0,
      use_within_unit: 'days',
      expiry_date: '2028-05-31',
    };
    await phone.services.database.runTransaction(transaction =>
      insertRows(transaction, 'cabinet_packs', [pack]),
    );

    expect(await restoreFile(target, await createFileContent(phone))).toMatchObject({
      hasReminders: true,
    });
  });

  it('leaves foreign keys in force', async () => {
    await restoreFile(target, await createFileContent(source));

    await deleteProfile(target.services, ANNA.id);

    expect((await readPhoneState(target)).tables.medications).toEqual([]);
  });
});

describe('write failures', () => {
  it('keeps all records and photos whichever write statement fails', async () => {
    const backup = await readSourceBackup();
    const photoNamesAfterFailure = new Set();

    await expectAtomicAction(target, () =>
      restoreBackup(target.services, backup).catch(async error => {
        photoNamesAfterFailure.add(Object.keys((await readPhoneState(target)).photos).join());
        throw error;
      }),
    );

    expect([...photoNamesAfterFailure]).toEqual(['iron.jpg']);
  });

  it.each(['ramipril.jpg', 'metformin.jpg'])(
    'changes nothing when photo %s is written only in part',
    async name => {
      const content = await createFileContent(source);
      const initialState = await readPhoneState(target);
      const {writeFile} = target.services.fileStorage;
      target.services.fileStorage.writeFile = async (path, bytes) => {
        if (!path.endsWith(name)) {
          return writeFile(path, bytes);
        }
        await writeFile(path, bytes.subarray(0, 1));
        throw new Error('disk is full');
      };

      await expect(restoreFile(target, content)).rejects.toThrow('disk is full');

      expect(await readPhoneState(target)).toEqual(initialState);
    },
  );

  it('keeps the photos that the phone and a failed restore have in common', async () => {
    const content = await createFileContent(source);
    const initialState = await readPhoneState(source);
    source.sqlFaults.failWriteAfter(0);

    await expect(restoreFile(source, content)).rejects.toThrow('disk is full');

    expect(await readPhoneState(source)).toEqual(initialState);
  });

  it('replaces a partial photo that an interrupted restore left', async () => {
    const {fileStorage} = target.services;
    await fileStorage.writeFile(getPhotoPath(fileStorage, 'ramipril.jpg'), Uint8Array.of(255));

    await restoreFile(target, await createFileContent(source));

    expect((await readPhoneState(target)).photos).toEqual((await readPhoneState(source)).photos);
  });
});
