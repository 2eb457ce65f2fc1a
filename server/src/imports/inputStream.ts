import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';

import {JSONParser} from '@streamparser/json';

/** The size limit of a file that is parsed in chunks. */
const MAX_STREAMED_FILE_MB = 256;
/** The size limit of a file that is parsed as one string. */
const MAX_BUFFERED_FILE_MB = 32;

/** Yields the file's text. Throws when the file is not UTF-8 or exceeds `maxSizeMb`. */
export async function* streamText(
  filePath: string,
  maxSizeMb = MAX_STREAMED_FILE_MB,
): AsyncGenerator<string> {
  const sizeMb = Math.ceil((await stat(filePath)).size / 2 ** 20);
  if (sizeMb > maxSizeMb) {
    throw new Error(`${filePath} must be at most ${maxSizeMb} MB, received ${sizeMb} MB`);
  }
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of createReadStream(filePath)) {
    yield decoder.decode(chunk, {stream: true});
  }
  yield decoder.decode();
}

export const readText = async (filePath: string): Promise<string> => {
  let text = '';
  for await (const chunk of streamText(filePath, MAX_BUFFERED_FILE_MB)) {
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
