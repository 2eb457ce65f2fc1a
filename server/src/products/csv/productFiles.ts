import {realpath} from 'node:fs/promises';
import path from 'node:path';

import type {ImportContext} from '../../imports/importer';
import {readInputFile, readInputText} from '../../imports/inputFile';
import {memoiseByText} from '../../imports/memoise';
import {InvalidImageError, MAX_IMAGE_BYTE_COUNT, saveImage} from '../../media/mediaRepository';
import {saveDocument} from '../productDocuments';
import {InvalidCellError} from './productCells';

const MAX_DOCUMENT_BYTE_COUNT = 5_000_000;

/** Stores the content that a CSV file holds or names. Each named file is read once. */
export type ProductFileWriter = {
  /** Returns the photo's API path. */
  savePhotoFile: (fileName: string) => Promise<string>;
  /** These return the document's hash, or null when it is empty. */
  saveLeafletFile: (fileName: string) => Promise<string | null>;
  saveInsertFile: (fileName: string) => Promise<string | null>;
  saveDocumentText: (html: string) => Promise<string | null>;
};

export const createProductFileWriter = async ({
  client,
  filePath,
}: ImportContext): Promise<ProductFileWriter> => {
  const directory = await realpath(path.dirname(filePath));

  const readNamedFile = async <Content>(
    column: string,
    fileName: string,
    readContent: (contentPath: string) => Promise<Content>,
  ): Promise<Content> => {
    try {
      const contentPath = await realpath(path.resolve(directory, fileName.replaceAll('\\', '/')));
      // A supplier's file must not publish content from elsewhere on the operator's machine.
      if (path.relative(directory, contentPath).split(path.sep)[0] === '..') {
        throw new Error('it is outside that directory');
      }
      return await readContent(contentPath);
    } catch (error) {
      throw new InvalidCellError(
        column,
        "readable and inside the CSV file's directory",
        `${fileName} (${(error as Error).message})`,
      );
    }
  };

  const savePhotoFile = async (fileName: string): Promise<string> => {
    const content = await readNamedFile('photoFiles', fileName, contentPath =>
      readInputFile(contentPath, MAX_IMAGE_BYTE_COUNT),
    );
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
    const html = await readNamedFile(column, fileName, contentPath =>
      readInputText(contentPath, MAX_DOCUMENT_BYTE_COUNT),
    );
    if (html.includes('\0')) {
      throw new InvalidCellError(column, 'printable text', `${fileName} with a NUL byte`);
    }
    return saveDocument(client, html);
  };

  return {
    savePhotoFile: memoiseByText(savePhotoFile),
    saveLeafletFile: memoiseByText(fileName => saveDocumentFile('leafletFile', fileName)),
    saveInsertFile: memoiseByText(fileName => saveDocumentFile('insertFile', fileName)),
    saveDocumentText: html => saveDocument(client, html),
  };
};
