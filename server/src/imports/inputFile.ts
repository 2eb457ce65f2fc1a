import {createReadStream} from 'node:fs';
import {readFile, stat} from 'node:fs/promises';

const MAX_TEXT_BYTE_COUNT = 32 * 2 ** 20;
const MAX_STREAMED_BYTE_COUNT = 256 * 2 ** 20;

const assertFileSize = async (filePath: string, maxByteCount: number): Promise<void> => {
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

/** Reads a whole file as text. Throws when it is not UTF-8. */
export const readInputText = async (
  filePath: string,
  maxByteCount = MAX_TEXT_BYTE_COUNT,
): Promise<string> =>
  new TextDecoder('utf-8', {fatal: true}).decode(await readInputFile(filePath, maxByteCount));

/** Yields the text of a file that is too large to hold in memory. Throws when it is not UTF-8. */
export async function* streamInputText(filePath: string): AsyncGenerator<string> {
  await assertFileSize(filePath, MAX_STREAMED_BYTE_COUNT);
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of createReadStream(filePath)) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}
