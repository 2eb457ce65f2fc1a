import {
  getAndroidLimitWarning,
  measureSystemBackup,
} from '../../../src/features/backup/systemBackupSize';
import {formatByteCount, MEGABYTE} from '../../../src/shared/numbers/byteCount';
import {createPhone, storeMedicationWithPhoto} from '../../support/backupPhones';

describe('system backup size', () => {
  it('is the size of the personal database file and the photos', async () => {
    const {device, services} = await createPhone();
    await storeMedicationWithPhoto(services, {id: 'ramipril', photo: new Uint8Array(1500)});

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
