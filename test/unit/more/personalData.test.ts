import {describe, expect, it, vi} from 'vitest';

import {deleteAllData} from '../../../src/features/more/dataDeletion';
import {
  formatByteCount,
  getAndroidLimitWarning,
  measureSystemBackup,
} from '../../../src/features/more/systemBackupSize';
import {createReminderPhone} from '../../support/reminderPhone';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';

const MEGABYTE = 1024 * 1024;

const createUsedPhone = async () => {
  const phone = await createReminderPhone({medications: [{name: 'Sertralin'}]});
  const {fileStorage, responseCache} = phone.services;
  await fileStorage.writeFile(`${fileStorage.photoDirectory}/pack.jpg`, new Uint8Array(1500));
  await fileStorage.writeFile(`${fileStorage.temporaryDirectory}/report.pdf`, new Uint8Array(700));
  await responseCache.writeResponse(
    '/products/1',
    {body: 'Sertralin', fetchedAt: '2027-01-11T06:00:00Z'},
    {collection: 'products', maxEntryCount: 5, retainedKeys: []},
  );
  phone.device.updateState({secrets: {appPin: '{}'}});
  await phone.advanceClock('2027-01-11T08:05+01:00');
  return phone;
};

const listFilesContaining = (device, text) =>
  Object.entries(device.getState().files)
    .filter(([, content]) => Buffer.from(content).includes(text))
    .map(([path]) => path);

describe('deleteAllData', () => {
  it('empties every table', async () => {
    const {services} = await createUsedPhone();

    expect(await deleteAllData(services)).toBe('complete');

    expect(Object.values(await readAllTables(services.database)).flat()).toEqual([]);
  });

  it('leaves no deleted text in either database file', async () => {
    const {device, services} = await createUsedPhone();
    expect(listFilesContaining(device, 'Sertralin')).toHaveLength(2);

    await deleteAllData(services);

    expect(listFilesContaining(device, 'Sertralin')).toEqual([]);
  });

  it('deletes photos and temporary files', async () => {
    const {device, services} = await createUsedPhone();

    await deleteAllData(services);

    expect(Object.keys(device.getState().files).filter(path => !path.endsWith('.db'))).toEqual([]);
  });

  it('deletes a picked photo that was never saved', async () => {
    const {device, services} = await createUsedPhone();
    device.updateState({pickedFile: {name: 'pack.jpg', content: Buffer.from('unsaved photo')}});
    await services.photoPicker.pickPhoto({source: 'library'});
    expect(listFilesContaining(device, 'unsaved photo')).toHaveLength(1);

    await deleteAllData(services);

    expect(listFilesContaining(device, 'unsaved photo')).toEqual([]);
  });

  it('removes pending and displayed notifications', async () => {
    const {listDisplayedIds, listPending, services} = await createUsedPhone();
    expect(listDisplayedIds()).toHaveLength(1);

    await deleteAllData(services);

    expect([...listPending(), ...listDisplayedIds()]).toEqual([]);
  });

  it('reports a file that cannot be deleted, and still deletes the secrets', async () => {
    const {device, services} = await createUsedPhone();
    vi.spyOn(services.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));

    expect(await deleteAllData(services)).toBe('incomplete');
    expect(device.getState().secrets).toEqual({});
  });

  it('deletes all records or none', async () => {
    const phone = await createUsedPhone();

    await expectAtomicAction(phone, () => deleteAllData(phone.services));
  });

  it('keeps the photos when the records cannot be deleted', async () => {
    const {services, sqlFaults} = await createUsedPhone();
    sqlFaults.failWriteAfter(1);

    await expect(deleteAllData(services)).rejects.toThrow('disk is full');

    expect((await measureSystemBackup(services)).photoCount).toBe(1);
  });
});

describe('system backup size', () => {
  it('is the size of the personal database file and the photos', async () => {
    const {device, services} = await createUsedPhone();

    const {totalByteCount} = await measureSystemBackup(services);

    expect(totalByteCount).toBe(device.getState().files['/databases/personal.db'].length + 1500);
  });

  it.each([
    [19.9, null],
    [20, 'nearLimit'],
    [25, 'nearLimit'],
    [25.1, 'overLimit'],
  ])('of %d MB has the warning %s', (megabytes, expected) => {
    expect(getAndroidLimitWarning(megabytes * MEGABYTE)).toBe(expected);
  });

  it.each([
    [0, '0 KB'],
    [1500, '2 KB'],
    [20.5 * MEGABYTE, '20,5 MB'],
  ])('of %i bytes reads %s in German', (byteCount, expected) => {
    expect(formatByteCount(byteCount, 'de')).toBe(expected);
  });
});
