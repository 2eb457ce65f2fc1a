import type {Context} from 'hono';

declare module 'hono' {
  interface ContextVariableMap {
    responseText: string | undefined;
  }
}

/** Sends serialised JSON and hands it to `encodeResponses`, which then reads no body stream. */
export const sendJsonText = (context: Context, jsonText: string): Response => {
  context.set('responseText', jsonText);
  return context.body(jsonText, 200, {'Content-Type': 'application/json'});
};
