import {readFile, stat} from 'node:fs/promises';

/** Reads a whole file. A file larger than `maxByteCount` is refused before it is read. */
export const readInputFile = async (filePath: string, maxByteCount: number): Promise<Buffer> => {
  const {size} = await stat(filePath);
  if (size > maxByteCount) {
    throw new Error(`${filePath} must be at most ${maxByteCount} bytes, received ${size}`);
  }
  return readFile(filePath);
};
