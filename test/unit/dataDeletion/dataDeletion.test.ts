import {describe, expect, it, vi} from 'vitest';

import {measureSystemBackup} from '../../../src/features/backup/systemBackupSize';
import {deleteAllData} from '../../../src/features/dataDeletion/dataDeletion';
import {createReminderPhone} from '../../support/reminderPhone';
import {readAllTables} from '../../support/sqlFaults';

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

  it('deletes the stored map tiles', async () => {
    const {services} = await createUsedPhone();
    const clearMapCache = vi.spyOn(services, 'clearMapCache');

    await deleteAllData(services);

    expect(clearMapCache).toHaveBeenCalled();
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

  it('keeps the photos when the records cannot be deleted', async () => {
    const {services} = await createUsedPhone();
    vi.spyOn(services.sqliteDriver, 'deleteFile').mockRejectedValueOnce(new Error('I/O error'));

    await expect(deleteAllData(services)).rejects.toThrow('I/O error');

    expect((await measureSystemBackup(services)).photoCount).toBe(1);
  });
});
