import {createReadStream} from 'node:fs';

import {JSONParser} from '@streamparser/json';

import {assertFileSize} from './inputFile';

/** The size limit of a file that is parsed in chunks. */
const MAX_STREAMED_BYTE_COUNT = 256 * 2 ** 20;
/** The size limit of a file that is parsed as one string. */
const MAX_BUFFERED_BYTE_COUNT = 32 * 2 ** 20;

/** Yields the file's text. Throws when the file is not UTF-8 or exceeds `maxByteCount`. */
export async function* streamText(
  filePath: string,
  maxByteCount = MAX_STREAMED_BYTE_COUNT,
): AsyncGenerator<string> {
  await assertFileSize(filePath, maxByteCount);
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of createReadStream(filePath)) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

export const readText = async (filePath: string): Promise<string> => {
  let text = '';
  for await (const chunk of streamText(filePath, MAX_BUFFERED_BYTE_COUNT)) {
    text += chunk;
  }
  return text;
};

/** `key` is the value's property name or array index. */
type JsonMember = {key?: string | number; value: unknown};

/** Yields the values at the JSONPath expressions `paths` without holding the document in memory. */
export async function* streamJsonMembers(
  filePath: string,
  paths: string[],
): AsyncGenerator<JsonMember> {
  const members: JsonMember[] = [];
  let syntaxError: Error | undefined;
  const parser = new JSONParser({paths, keepStack: false});
  parser.onValue = ({key, value}) => members.push({key, value});
  parser.onError = error => (syntaxError ??= error);
  for await (const chunk of streamText(filePath)) {
    parser.write(chunk);
    if (syntaxError) {
      throw new Error(`${filePath} is not valid JSON: ${syntaxError.message}`);
    }
    yield* members.splice(0);
  }
  if (!parser.isEnded) {
    throw new Error(`${filePath} is empty or truncated: the JSON document does not end`);
  }
}
