import type {SqlReader} from '../../shared/database/database';
import type {FileStorage} from '../../shared/dependencies/fileServices';
import {deleteUnreferencedPhotos, getPhotoPath} from '../medications/medicationPhotos';
import type {Services} from '../services/services';
import {readPickedDocument} from '../sharing/pickedDocument';
import {PERSONAL_MIGRATIONS} from '../storage/personalMigrations';
import {decryptPayload} from './backupCipher';
import {type BackupEnvelope, MAX_BACKUP_BYTE_COUNT, parseEnvelope} from './backupEnvelope';
import {BackupError} from './backupError';
import {type BackupContent, type BackupPhoto, parsePayload} from './backupPayload';
import {replaceTables} from './tableImport';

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
const writeMissingPhotos = async (
  fileStorage: FileStorage,
  photos: BackupPhoto[],
): Promise<void> => {
  const files = await fileStorage.listFiles(fileStorage.photoDirectory);
  const byteCountsByName = new Map(files.map(file => [file.name, file.byteCount]));
  for (const {name, content} of photos) {
    if (byteCountsByName.get(name) !== content.length) {
      await fileStorage.writeFile(getPhotoPath(fileStorage, name), content);
    }
  }
};

/** Also counts reminders that are too distant to be scheduled yet. */
const hasStoredReminders = async (reader: SqlReader): Promise<boolean> => {
  const rows = await reader.selectRows(
    `SELECT 1 FROM intake_times WHERE reminder_on = 1
     UNION ALL SELECT 1 FROM medications WHERE refill_reminder = 1
     UNION ALL SELECT 1 FROM vaccination_reminders WHERE is_completed = 0
     UNION ALL SELECT 1 FROM measurement_reminders
     LIMIT 1`,
  );
  return rows.length > 0;
};

/**
 * Replaces all records and photos, or nothing. Photos are only added before the commit and only
 * deleted after it, so the records have their photos whenever the process ends.
 */
export const restoreBackup = async (
  services: Services,
  backup: DecryptedBackup,
): Promise<{hasReminders: boolean}> => {
  try {
    return await services.database.runTransaction(async transaction => {
      await replaceTables(transaction, backup, PERSONAL_MIGRATIONS);
      await writeMissingPhotos(services.fileStorage, backup.photos);
      return {hasReminders: await hasStoredReminders(transaction)};
    });
  } finally {
    await deleteUnreferencedPhotos(services);
  }
};
