import {JSONParser} from '@streamparser/json';

import {streamInputText} from './inputFile';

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
  for await (const chunk of streamInputText(filePath)) {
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
