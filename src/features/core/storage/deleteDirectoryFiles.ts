import type {FileStorage} from '../../../shared/dependencies/fileServices';

export const deleteDirectoryFiles = async (
  fileStorage: FileStorage,
  directory: string,
): Promise<void> => {
  const files = await fileStorage.listFiles(directory);
  await Promise.all(files.map(({path}) => fileStorage.deleteFile(path)));
};
