import {strFromU8} from 'fflate';

import {getFileName} from '../../src/native/files/filePaths';
import type {Dependencies} from '../../src/shared/dependencies/dependencies';
import type {FileInfo, FileStorage, OutgoingFile} from '../../src/shared/dependencies/fileServices';
import type {Device, NamedFile} from './device';

const TEMPORARY_DIRECTORY = '/caches';
const SYSTEM_CACHE_DIRECTORY = '/systemCaches';

export type FileServiceOptions = {
  readFont: FileStorage['readFont'];
  /** Defaults to the device's `pickedFile`. */
  chooseFile?: () => Promise<NamedFile | null>;
};

const createFileStorage = (
  {getState, updateState}: Device,
  readFont: FileStorage['readFont'],
): FileStorage => {
  const fileStorage: FileStorage = {
    photoDirectory: '/documents/photos',
    temporaryDirectory: TEMPORARY_DIRECTORY,
    readFont,
    readFile: async path =>
      getState().files[path] ?? Promise.reject(new Error(`No file at path ${path}`)),
    writeFile: async (path, content) =>
      updateState({files: {...getState().files, [path]: content}}),
    moveFile: async (sourcePath, targetPath) => {
      await fileStorage.writeFile(targetPath, await fileStorage.readFile(sourcePath));
      await fileStorage.deleteFile(sourcePath);
    },
    deleteFile: async path => {
      const {[path]: deletedFile, ...files} = getState().files;
      updateState({files});
    },
    listFiles: async directory =>
      Object.entries(getState().files)
        .map(([path, content]) => ({path, name: getFileName(path), byteCount: content.length}))
        .filter(file => file.path === `${directory}/${file.name}`),
    clearSystemCaches: async () => {
      for (const {path} of await fileStorage.listFiles(SYSTEM_CACHE_DIRECTORY)) {
        await fileStorage.deleteFile(path);
      }
    },
    getImageUri: path =>
      `data:image/jpeg;base64,${btoa(strFromU8(getState().files[path] ?? new Uint8Array(), true))}`,
  };
  return fileStorage;
};

export const createFileServices = (
  device: Device,
  {readFont, chooseFile = async () => device.getState().pickedFile}: FileServiceOptions,
): Pick<Dependencies, 'fileStorage' | 'photoPicker' | 'documentPicker' | 'fileSharing'> => {
  const fileStorage = createFileStorage(device, readFont);

  const copyPickedFile = async (
    {name, content}: NamedFile,
    directory = TEMPORARY_DIRECTORY,
  ): Promise<{kind: 'picked'; file: FileInfo}> => {
    const path = `${directory}/${name}`;
    await fileStorage.writeFile(path, content);
    return {kind: 'picked', file: {path, name, byteCount: content.length}};
  };

  const recordSharedFile = (name: string, content: Uint8Array): void =>
    device.updateState({sharedFiles: [...device.getState().sharedFiles, {name, content}]});

  const shareFile = async ({path}: OutgoingFile): Promise<void> =>
    recordSharedFile(getFileName(path), await fileStorage.readFile(path));

  return {
    fileStorage,
    photoPicker: {
      pickPhoto: async ({source}) => {
        if (source === 'camera' && !device.getState().isCameraAllowed) {
          return {kind: 'denied'};
        }
        const file = await chooseFile();
        return file ? copyPickedFile(file, SYSTEM_CACHE_DIRECTORY) : {kind: 'cancelled'};
      },
    },
    documentPicker: {
      pickDocument: async maxByteCount => {
        const file = await chooseFile();
        if (!file) {
          return {kind: 'cancelled'};
        }
        return file.content.length > maxByteCount ? {kind: 'tooLarge'} : copyPickedFile(file);
      },
    },
    fileSharing: {
      shareMessage: async ({subject, body}) =>
        recordSharedFile(`${subject}.txt`, new TextEncoder().encode(body)),
      shareFile,
      saveFile: file => shareFile(file).then(() => true),
    },
  };
};
