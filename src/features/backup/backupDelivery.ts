import type {Services} from '../core/services/services';
import {type SharedFile, shareTemporaryFile} from '../sharing/sharedFiles';

export type DeliveryMethod = 'save' | 'share';

export type DeliveryResult = 'saved' | 'shared' | 'cancelled';

const saveTemporaryFile = async (
  {fileSharing, fileStorage}: Services,
  {name, mimeType, content}: SharedFile,
): Promise<boolean> => {
  const path = `${fileStorage.temporaryDirectory}/${name}`;
  await fileStorage.writeFile(path, content);
  return fileSharing.saveFile({path, mimeType});
};

/** Leaves the file to `useSharedFileCleanup`. `shared` means only that the sheet has closed. */
export const deliverBackup = async (
  services: Services,
  file: SharedFile,
  method: DeliveryMethod,
): Promise<DeliveryResult> => {
  if (method === 'save') {
    return (await saveTemporaryFile(services, file)) ? 'saved' : 'cancelled';
  }
  await shareTemporaryFile(services, file);
  return 'shared';
};
