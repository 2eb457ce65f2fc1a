import path from 'node:path';

import type {ImportContext} from '../../imports/importer';
import {readInputFile} from '../../imports/inputFile';
import {InvalidImageError, MAX_IMAGE_BYTE_COUNT, saveImage} from '../../media/mediaRepository';
import {InvalidCellError} from './productCells';

const savePhoto = async ({client, filePath}: ImportContext, fileName: string): Promise<string> => {
  const directory = path.resolve(path.dirname(filePath));
  const photoPath = path.resolve(directory, fileName.replaceAll('\\', '/'));
  // A supplier's file must not publish images from elsewhere on the operator's machine.
  if (path.relative(directory, photoPath).split(path.sep)[0] === '..') {
    throw new InvalidCellError('photoFiles', "inside the CSV file's directory", fileName);
  }
  const createPhotoError = ({message}: Error): InvalidCellError =>
    new InvalidCellError('photoFiles', 'readable images', `${fileName} (${message})`);

  const content = await readInputFile(photoPath, MAX_IMAGE_BYTE_COUNT).catch((error: Error) => {
    throw createPhotoError(error);
  });
  return saveImage(client, content).catch((error: Error) => {
    throw error instanceof InvalidImageError ? createPhotoError(error) : error;
  });
};

/** Stores image files, named relative to the CSV file, and returns their API paths. */
export const savePhotos = async (
  context: ImportContext,
  fileNames: string[],
): Promise<string[]> => {
  const photoUrls: string[] = [];
  for (const fileName of fileNames) {
    photoUrls.push(await savePhoto(context, fileName));
  }
  return photoUrls;
};
