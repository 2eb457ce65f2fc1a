import {isUtf8} from 'node:buffer';
import {readFileSync, realpathSync, statSync} from 'node:fs';
import path from 'node:path';

import type {ImportContext} from '../../imports/importer';
import {InvalidImageError, saveImage} from '../../media/mediaRepository';
import {memoiseByText} from '../../memoise';
import {createDocumentSaver, type DocumentSaver} from '../productDocuments';
import {InvalidCellError} from './productCells';

const MAX_FILE_BYTE_COUNT = 5_000_000;

/** Stores the content that a CSV file holds or names. Each named file is read once. */
export type ProductFileWriter = {
  /** Returns the photo's API path. */
  savePhotoFile: (fileName: string) => Promise<string>;
  /** These return the document's hash, or null when it is empty. */
  saveLeafletFile: (fileName: string) => Promise<string | null>;
  saveInsertFile: (fileName: string) => Promise<string | null>;
  saveDocumentText: DocumentSaver;
};

// Synchronous, because the thread pool's latency would dominate with thousands of small files.
const readNamedFile = (directory: string, column: string, fileName: string): Buffer => {
  try {
    const contentPath = realpathSync.native(
      path.resolve(directory, fileName.replaceAll('\\', '/')),
    );
    // A supplier's file must not publish content from elsewhere on the operator's machine.
    if (path.relative(directory, contentPath).split(path.sep)[0] === '..') {
      throw new Error("it is outside the CSV file's directory");
    }
    if (statSync(contentPath).size > MAX_FILE_BYTE_COUNT) {
      throw new Error(`it has over ${MAX_FILE_BYTE_COUNT} bytes`);
    }
    return readFileSync(contentPath);
  } catch (error) {
    throw new InvalidCellError(column, 'readable', `${fileName} (${(error as Error).message})`);
  }
};

export const createProductFileWriter = async ({
  client,
  filePath,
}: ImportContext): Promise<ProductFileWriter> => {
  const directory = realpathSync.native(path.dirname(filePath));
  const saveDocument = await createDocumentSaver(client);

  const savePhotoFile = async (fileName: string): Promise<string> => {
    const content = readNamedFile(directory, 'photoFiles', fileName);
    return saveImage(client, content).catch((error: Error) => {
      throw error instanceof InvalidImageError
        ? new InvalidCellError('photoFiles', 'images', `${fileName} (${error.message})`)
        : error;
    });
  };

  const saveDocumentFile = async (column: string, fileName: string): Promise<string | null> => {
    if (!/\.x?html?$/i.test(fileName)) {
      throw new InvalidCellError(column, 'an .html file', fileName);
    }
    const content = readNamedFile(directory, column, fileName);
    if (!isUtf8(content) || content.includes(0)) {
      throw new InvalidCellError(column, 'UTF-8 text', fileName);
    }
    return saveDocument(content);
  };

  return {
    savePhotoFile: memoiseByText(savePhotoFile),
    saveLeafletFile: memoiseByText(fileName => saveDocumentFile('leafletFile', fileName)),
    saveInsertFile: memoiseByText(fileName => saveDocumentFile('insertFile', fileName)),
    saveDocumentText: saveDocument,
  };
};
