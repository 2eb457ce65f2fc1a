import type {FileStorage, OutgoingFile} from '../../shared/dependencies/fileServices';
import type {Services} from '../services/services';
import {BACKUP_EXTENSION, type BackupFile} from './backupCreation';

/** Never rejects: the files are encrypted, and the next call deletes any that remain. */
export const deleteTemporaryBackups = async (fileStorage: FileStorage): Promise<void> => {
  try {
    const files = await fileStorage.listFiles(fileStorage.temporaryDirectory);
    for (const {path} of files.filter(({name}) => name.endsWith(BACKUP_EXTENSION))) {
      await fileStorage.deleteFile(path);
    }
  } catch (error) {
    console.warn('Deleting temporary backups failed', error);
  }
};

const writeTemporaryBackup = async (
  fileStorage: FileStorage,
  {name, content}: BackupFile,
): Promise<OutgoingFile> => {
  await deleteTemporaryBackups(fileStorage);
  const path = `${fileStorage.temporaryDirectory}/${name}`;
  await fileStorage.writeFile(path, content);
  return {path, mimeType: 'application/octet-stream'};
};

export type DeliveryMethod = 'save' | 'share';

/**
 * The caller deletes the temporary file later, because Android's share sheet returns before the
 * receiving app has read it. `shared` means only that the sheet has closed.
 */
export const deliverBackup = async (
  {fileSharing, fileStorage}: Services,
  file: BackupFile,
  method: DeliveryMethod,
): Promise<'saved' | 'shared' | 'cancelled'> => {
  const outgoingFile = await writeTemporaryBackup(fileStorage, file);
  if (method === 'save') {
    return (await fileSharing.saveFile(outgoingFile)) ? 'saved' : 'cancelled';
  }
  await fileSharing.shareFile(outgoingFile);
  return 'shared';
};
