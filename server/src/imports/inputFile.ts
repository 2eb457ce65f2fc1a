import {readFile, stat} from 'node:fs/promises';

export const assertFileSize = async (filePath: string, maxByteCount: number): Promise<void> => {
  const {size} = await stat(filePath);
  if (size > maxByteCount) {
    throw new Error(`${filePath} must be at most ${maxByteCount} bytes, received ${size}`);
  }
};

/** Reads a whole file. A file larger than `maxByteCount` is refused before it is read. */
export const readInputFile = async (filePath: string, maxByteCount: number): Promise<Buffer> => {
  await assertFileSize(filePath, maxByteCount);
  return readFile(filePath);
};
