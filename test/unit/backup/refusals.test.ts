import {encryptPayload} from '../../../src/features/backup/backupCipher';
import {
  encodeEnvelope,
  MAX_BACKUP_BYTE_COUNT,
  parseEnvelope,
} from '../../../src/features/backup/backupEnvelope';
import {encodePayload} from '../../../src/features/backup/backupPayload';
import {decryptBackup, pickBackup} from '../../../src/features/backup/backupRestore';
import {encodePage} from '../../../src/features/backup/tablePage';
import {PERSONAL_MIGRATIONS} from '../../../src/features/core/storage/personalMigrations';
import {
  createFileContent,
  createPhone,
  createSourcePhone,
  createTargetPhone,
  PASSWORD,
  readPhoneState,
  restoreFile,
  storeMedicationWithPhoto,
} from '../../support/backupPhones';
import {storeMedication} from '../../support/medicationBuilders';

let content;
let backup;
let target;

beforeEach(async () => {
  content = await createFileContent(await createSourcePhone());
  target = await createTargetPhone();
  backup = await decryptBackup(target.services, parseEnvelope(content), PASSWORD);
});

/** Also expects that the records and photos are unchanged and the picked copy is deleted. */
const expectRefusal = async (file, code, password = PASSWORD) => {
  const initialState = await readPhoneState(target);
  await expect(restoreFile(target, file, password)).rejects.toMatchObject({code});
  expect(await readPhoneState(target)).toEqual(initialState);
};

const changeHeader = changes => {
  const envelope = parseEnvelope(content);
  return encodeEnvelope({...envelope, header: {...envelope.header, ...changes}});
};

const encryptFile = async payload =>
  encodeEnvelope(
    await encryptPayload(
      target.services.encryption,
      {payload, schemaVersion: backup.schemaVersion},
      PASSWORD,
    ),
  );

describe('file and header', () => {
  it('returns no file when the user cancels the picker', async () => {
    expect(await pickBackup(target.services)).toBeNull();
  });

  it('refuses a wrong password', () => expectRefusal(content, 'wrongPassword', 'Grüne Gießkanne'));

  it.each([0, 4, 9, 97, 500, -1])('refuses a file truncated at offset %i', offset =>
    expectRefusal(content.slice(0, offset), 'damagedFile'),
  );

  it('reports a changed bit after the format version as damage, never as a wrong password', async () => {
    const headerOffsets = Array.from({length: 87}, (_, index) => 10 + index);
    for (const offset of [...headerOffsets, 97, 500, content.length - 1]) {
      const changedByte = content[offset] + (content[offset] % 2 === 0 ? 1 : -1);
      await expectRefusal(content.with(offset, changedByte), 'damagedFile');
    }
  });

  it('refuses a file of another kind', () =>
    expectRefusal(new TextEncoder().encode('%PDF-1.7 '.repeat(40)), 'foreignFile'));

  it('refuses a newer format version', () => expectRefusal(content.with(9, 3), 'newerVersion'));

  it('refuses a newer schema version', () =>
    expectRefusal(changeHeader({schemaVersion: PERSONAL_MIGRATIONS.length + 1}), 'newerVersion'));

  it('refuses a file one byte past the size limit', () =>
    expectRefusal(new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1), 'tooLarge'));

  it('cannot decrypt a file whose header was changed together with its checksum', () =>
    expectRefusal(changeHeader({schemaVersion: 4}), 'wrongPassword'));

  it.each([
    {N: 2 ** 18, r: 8, p: 1},
    {N: 1, r: 8, p: 1},
    {N: 2 ** 16, r: 255, p: 1},
    {N: 2 ** 16, r: 8, p: 5},
    {N: 2 ** 16, r: 8, p: 0},
  ])('refuses the scrypt cost %o', cost => expectRefusal(changeHeader({cost}), 'damagedFile'));
});

describe('correctly encrypted payload', () => {
  const SETTINGS = {name: 'settings', columns: ['name', 'value_json']};

  it.each([
    ['an unknown table', {name: 'sqlite_master', columns: ['name']}, ['x']],
    [
      'SQL as a column name',
      {name: 'settings', columns: ["name, value_json) SELECT ?, '1' --"]},
      ['theme'],
    ],
    ['a row with too few values', SETTINGS, ['theme']],
    ['an object as a value', SETTINGS, ['theme', {}]],
    [
      'a row without its parent',
      {name: 'diary_preferences', columns: ['profile_id', 'glucose_unit']},
      ['missing', 'mgPerDl'],
    ],
  ])('refuses %s', async (_, table, row) => {
    const tables = [...backup.tables, {...table, pages: [encodePage([row])]}];

    await expectRefusal(await encryptFile(encodePayload({...backup, tables})), 'damagedFile');
  });

  it('refuses pages whose stated size exceeds the limit before inflating them', async () => {
    const pages = [{content: Uint8Array.of(0), inflatedByteCount: 250_000_000}];
    const text = Buffer.from(encodePayload({...backup, tables: [{...SETTINGS, pages}]})).toString(
      'latin1',
    );
    const payload = Buffer.from(text.replace('250000000', '250000001'), 'latin1');

    await expectRefusal(await encryptFile(payload), 'tooManyRecords');
  });

  it('refuses a page that inflates to more than its stated size', async () => {
    const pages = [{...encodePage([['theme', 'x'.repeat(5000)]]), inflatedByteCount: 100}];

    await expectRefusal(
      await encryptFile(encodePayload({...backup, tables: [{...SETTINGS, pages}]})),
      'damagedFile',
    );
  });

  it('refuses a photo name that leaves the photo directory', async () => {
    const text = Buffer.from(encodePayload(backup)).toString('latin1');
    const payload = Buffer.from(text.replace('ramipril.jpg', '../../ab.jpg'), 'latin1');

    await expectRefusal(await encryptFile(payload), 'damagedFile');
  });

  it('refuses a payload that is shorter than its manifest states', async () =>
    expectRefusal(await encryptFile(encodePayload(backup).slice(0, -1)), 'damagedFile'));
});

describe('createBackup', () => {
  it('writes 100 medications with ten years of daily logs in under 5 MB', async () => {
    const phone = await createPhone();
    for (let index = 0; index < 100; index++) {
      await storeMedication(phone.services, {id: crypto.randomUUID()});
    }
    await phone.services.database.runTransaction(transaction =>
      transaction.executeStatement(
        `INSERT INTO intake_logs (medication_id, date, time, state, dose_thousandths, dose_unit,
           deducted_thousandths, logged_at)
         WITH RECURSIVE days (date) AS (
           SELECT '2017-01-01' UNION ALL SELECT date(date, '+1 day') FROM days LIMIT 3653)
         SELECT id, date, '08:00', 'taken', 1000, 'tablet', 1000, date || 'T07:00:00.000Z'
         FROM days CROSS JOIN medications`,
      ),
    );

    expect((await createFileContent(phone)).length).toBeLessThan(5_000_000);
  });

  it.each([
    ['the photos alone exceed', MAX_BACKUP_BYTE_COUNT + 1],
    ['photos and records together exceed', MAX_BACKUP_BYTE_COUNT - 100],
  ])('creates no file when %s the size limit', async (_, photoByteCount) => {
    const phone = await createPhone();
    await storeMedicationWithPhoto(phone.services, {
      id: 'large',
      photo: new Uint8Array(photoByteCount),
    });
    // The stand-in cipher would take seconds for this size.
    phone.services.encryption.encryptData = async ({data}) => new Uint8Array(data.length + 16);

    await expect(createFileContent(phone)).rejects.toMatchObject({code: 'tooLarge'});
  });
});
