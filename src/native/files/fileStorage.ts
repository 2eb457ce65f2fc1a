import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  readDir,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';

import type {FileStorage} from '../../shared/dependencies/fileServices';
import NativeSystemServices from '../specs/NativeSystemServices';
import {getParentDirectory, toFileUri} from './filePaths';

export const fileStorage: FileStorage = {
  // Android's backup rules name this directory.
  photoDirectory: `${DocumentDirectoryPath}/photos`,
  // On Android, react-native-share can only share files below the cache directory.
  temporaryDirectory: `${CachesDirectoryPath}/temporary`,
  readFile: async path => toByteArray(await readFile(path, 'base64')),
  writeFile: async (path, content) => {
    await mkdir(getParentDirectory(path));
    await writeFile(path, fromByteArray(content), 'base64');
  },
  moveFile: async (sourcePath, targetPath) => {
    await mkdir(getParentDirectory(targetPath));
    await moveFile(sourcePath, targetPath);
  },
  deleteFile: async path => {
    if (await exists(path)) {
      await unlink(path);
    }
  },
  listFiles: async directory => {
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({path, name, size}) => ({path, name, byteCount: size}));
  },
  clearSystemCaches: () => NativeSystemServices.clearCaches(),
  getImageUri: toFileUri,
  readFont: async fontFamily =>
    toByteArray(
      Platform.OS === 'android'
        ? await readFileAssets(`fonts/${fontFamily}.ttf`, 'base64')
        : await readFile(`${MainBundlePath}/${fontFamily}.ttf`, 'base64'),
    ),
};
