import {readSchemaVersion} from '../../shared/database/schema';
import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import type {FileStorage} from '../../shared/dependencies/fileServices';
import type {Services} from '../core/services/services';
import {deleteUnreferencedPhotos} from '../medications/medicationPhotos';
import type {SharedFile} from '../sharing/sharedFiles';
import {encryptPayload} from './backupCipher';
import {assertBackupSize, encodeEnvelope} from './backupEnvelope';
import {type BackupPhoto, encodePayload} from './backupPayload';
import {listProfileSummaries} from './backupSummary';
import {exportTables} from './tableExport';

const readPhotos = async (fileStorage: FileStorage): Promise<BackupPhoto[]> => {
  const files = await fileStorage.listFiles(fileStorage.photoDirectory);
  assertBackupSize(files.reduce((sum, file) => sum + file.byteCount, 0));
  const photos: BackupPhoto[] = [];
  for (const {name, path} of files) {
    photos.push({name, content: await fileStorage.readFile(path)});
  }
  return photos;
};

export const createBackup = async (services: Services, password: string): Promise<SharedFile> => {
  const {clock, database, encryption, fileStorage} = services;
  await deleteUnreferencedPhotos(services);
  // The transaction keeps a notification action from writing between two reads.
  const snapshot = await database.runTransaction(async transaction => ({
    schemaVersion: await readSchemaVersion(transaction),
    payload: encodePayload({
      createdAt: clock.getCurrentTime().toISOString(),
      photos: await readPhotos(fileStorage),
      profiles: await listProfileSummaries(transaction),
      tables: await exportTables(transaction),
    }),
  }));
  return {
    name: `Apobell-${getCurrentLocalDateTime(clock).date}.apobell`,
    mimeType: 'application/octet-stream',
    content: encodeEnvelope(await encryptPayload(encryption, snapshot, password)),
  };
};
