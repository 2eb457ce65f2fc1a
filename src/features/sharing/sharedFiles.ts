import type {FileStorage} from '../../shared/dependencies/fileServices';
import type {Services} from '../core/services/services';
import {deleteDirectoryFiles} from '../core/storage/deleteDirectoryFiles';

export type SharedFile = {name: string; mimeType: string; content: Uint8Array};

/**
 * On Android the share call returns as soon as an app is chosen, before that app has read the
 * file. The file therefore stays until `deleteSharedFiles`, unless sharing fails.
 */
export const shareTemporaryFile = async (
  {fileStorage, fileSharing}: Services,
  {name, mimeType, content}: SharedFile,
): Promise<void> => {
  const path = `${fileStorage.temporaryDirectory}/${name}`;
  try {
    await fileStorage.writeFile(path, content);
    await fileSharing.shareFile({path, mimeType});
  } catch (error) {
    await fileStorage.deleteFile(path);
    throw error;
  }
};

/** Never rejects: the user can do nothing about a failure, and the next call tries again. */
export const deleteSharedFiles = async (fileStorage: FileStorage): Promise<void> => {
  try {
    await deleteDirectoryFiles(fileStorage, fileStorage.temporaryDirectory);
  } catch (error) {
    console.warn('Deleting the shared files failed', error);
  }
};
