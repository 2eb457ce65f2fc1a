import type {
  FileInfo,
  FileStorage,
  PhotoRequest,
  PhotoResult,
} from '../../shared/dependencies/fileServices';
import {createRecordId} from '../../shared/identifiers/recordId';
import {MEGABYTE} from '../../shared/numbers/byteCount';
import type {Services} from '../core/services/services';

// Photos stay near 150 KB, since Android stops backing up an app whose data exceeds 25 MB.
const PHOTO_OPTIONS = {maxDimension: 1024, quality: 0.6} as const;

/** The picker returns the original file when it fails to downscale. */
const MAX_PHOTO_BYTE_COUNT = 3 * MEGABYTE;

export const getPhotoPath = (fileStorage: FileStorage, photoUri: string): string =>
  `${fileStorage.photoDirectory}/${photoUri}`;

/** A picked photo is a temporary file until `storePhoto` takes it. */
export const pickMedicationPhoto = async (
  {photoPicker, fileStorage}: Services,
  source: PhotoRequest['source'],
): Promise<PhotoResult | {kind: 'tooLarge'}> => {
  const result = await photoPicker.pickPhoto({source, ...PHOTO_OPTIONS});
  if (result.kind === 'picked' && result.file.byteCount > MAX_PHOTO_BYTE_COUNT) {
    await fileStorage.deleteFile(result.file.path);
    return {kind: 'tooLarge'};
  }
  return result;
};

/** Moves `file` to the photo directory, and back if `saveRecord` fails, so a retry finds it. */
export const storePhoto = async (
  fileStorage: FileStorage,
  file: FileInfo,
  saveRecord: (photoUri: string) => Promise<void>,
): Promise<void> => {
  const extension = /\.[a-z]+$/i.exec(file.path)?.[0].toLowerCase() ?? '.jpg';
  const photoUri = createRecordId() + extension;
  const photoPath = getPhotoPath(fileStorage, photoUri);
  await fileStorage.moveFile(file.path, photoPath);
  try {
    await saveRecord(photoUri);
  } catch (error) {
    await fileStorage.moveFile(photoPath, file.path);
    throw error;
  }
};

/**
 * Call it after a commit that removes medications or replaces a photo. It never rejects: the
 * action has succeeded by then, and the next call deletes any file that remains.
 */
export const deleteUnreferencedPhotos = async ({
  database,
  fileStorage,
}: Services): Promise<void> => {
  try {
    const files = await fileStorage.listFiles(fileStorage.photoDirectory);
    const rows = await database.selectRows<{photoUri: string}>(
      'SELECT photo_uri AS photoUri FROM medications WHERE photo_uri IS NOT NULL',
    );
    const referencedNames = new Set(rows.map(row => row.photoUri));
    for (const file of files.filter(({name}) => !referencedNames.has(name))) {
      await fileStorage.deleteFile(file.path);
    }
  } catch (error) {
    console.warn('Deleting unreferenced photos failed', error);
  }
};
