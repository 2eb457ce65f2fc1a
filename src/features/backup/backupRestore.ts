import type {SqlReader} from '../../shared/database/database';
import {insertRows} from '../../shared/database/rowWriter';
import {ForeignKeyError} from '../../shared/database/schema';
import type {FileStorage} from '../../shared/dependencies/fileServices';
import type {SqlValue} from '../../shared/dependencies/sqliteDriver';
import {APP_LOCK_SETTING} from '../appLock/appLockSetting';
import {createAppPin} from '../appLock/appPin';
import {getPinMethod, getUnlockMethod, isLockPaused} from '../appLock/unlockMethod';
import type {Services} from '../core/services/services';
import {writeSetting} from '../core/settings/settingsRepository';
import {PERSONAL_MIGRATIONS} from '../core/storage/personalMigrations';
import {deleteUnreferencedPhotos, getPhotoPath} from '../medications/medicationPhotos';
import {readPickedDocument} from '../sharing/pickedDocument';
import {decryptPayload} from './backupCipher';
import {type BackupEnvelope, MAX_BACKUP_BYTE_COUNT, parseEnvelope} from './backupEnvelope';
import {BackupError} from './backupError';
import {type BackupContent, type BackupPhoto, parsePayload} from './backupPayload';
import {IS_PORTABLE_SETTING} from './portableSettings';
import {importTables} from './tableImport';

export type EncryptedBackup = {name: string; byteCount: number; envelope: BackupEnvelope};

export type DecryptedBackup = BackupContent & {schemaVersion: number};

/** Checks all that needs no password. Returns null when the user cancels. */
export const pickBackup = async (services: Services): Promise<EncryptedBackup | null> => {
  const result = await readPickedDocument(services, MAX_BACKUP_BYTE_COUNT);
  if (result.kind === 'cancelled') {
    return null;
  }
  if (result.kind === 'tooLarge') {
    throw new BackupError('tooLarge', `file must have at most ${MAX_BACKUP_BYTE_COUNT} bytes`);
  }
  const {name, content} = result;
  return {name, byteCount: content.length, envelope: parseEnvelope(content)};
};

export const decryptBackup = async (
  {encryption}: Services,
  envelope: BackupEnvelope,
  password: string,
): Promise<DecryptedBackup> => ({
  ...parsePayload(await decryptPayload(encryption, envelope, password)),
  schemaVersion: envelope.header.schemaVersion,
});

/**
 * A stored photo never changes and has a unique name, so no current photo is overwritten. A file
 * with the same name and another size is the result of an interrupted write.
 */
const listMissingPhotos = async (
  fileStorage: FileStorage,
  photos: BackupPhoto[],
): Promise<BackupPhoto[]> => {
  const files = await fileStorage.listFiles(fileStorage.photoDirectory);
  const byteCountsByName = new Map(files.map(file => [file.name, file.byteCount]));
  return photos.filter(({name, content}) => byteCountsByName.get(name) !== content.length);
};

/** Also counts reminders that are too distant to be scheduled yet. */
const hasStoredReminders = async (reader: SqlReader): Promise<boolean> => {
  const rows = await reader.selectRows(
    `SELECT 1 FROM medications
     WHERE has_intake_reminders = 1 OR (refill_reminder = 1 AND stock_thousandths IS NOT NULL)
     UNION ALL SELECT 1 FROM vaccination_reminders WHERE is_completed = 0
     UNION ALL SELECT 1 FROM measurement_reminders
     UNION ALL SELECT 1 FROM cabinet_packs WHERE expiry_date IS NOT NULL OR use_within_count IS NOT NULL
     LIMIT 1`,
  );
  return rows.length > 0;
};

/** Returns null when the database is too damaged to read them. */
const readDeviceSettings = (reader: SqlReader): Promise<Record<string, SqlValue>[] | null> =>
  reader
    .selectRows<Record<string, SqlValue>>(`SELECT * FROM settings WHERE NOT ${IS_PORTABLE_SETTING}`)
    .catch(() => null);

const canLockApp = async (services: Services): Promise<boolean> =>
  !isLockPaused(
    await getUnlockMethod(
      services.deviceAuthentication,
      await getPinMethod(createAppPin(services)),
    ),
  );

/**
 * Replaces all records and photos, or nothing. Photos are only added before the swap and the old
 * ones only deleted after it, so the records have their photos whenever the process ends.
 */
export const restoreBackup = async (
  services: Services,
  backup: DecryptedBackup,
): Promise<{hasReminders: boolean; hasEnabledAppLock: boolean}> => {
  const {database, fileStorage} = services;
  const deviceSettings = await readDeviceSettings(database);
  // The lock may have been on, and damage must not remove it.
  const hasEnabledAppLock = deviceSettings === null && (await canLockApp(services));
  const missingPhotos = await listMissingPhotos(fileStorage, backup.photos);
  let hasReminders = false;
  try {
    await database.replaceFile(async transaction => {
      await importTables(transaction, backup, PERSONAL_MIGRATIONS);
      await insertRows(transaction, 'settings', deviceSettings ?? []);
      if (hasEnabledAppLock) {
        await writeSetting(transaction, APP_LOCK_SETTING, true);
      }
      for (const {name, content} of missingPhotos) {
        await fileStorage.writeFile(getPhotoPath(fileStorage, name), content);
      }
      hasReminders = await hasStoredReminders(transaction);
    });
  } catch (error) {
    // A damaged or empty database cannot tell which photos are in use.
    await Promise.allSettled(
      missingPhotos.map(({name}) => fileStorage.deleteFile(getPhotoPath(fileStorage, name))),
    );
    throw error instanceof ForeignKeyError ? new BackupError('damagedFile', error.message) : error;
  }
  await deleteUnreferencedPhotos(services);
  return {hasReminders, hasEnabledAppLock};
};
