import type {Context} from 'hono';

export const sendJsonText = (context: Context, jsonText: string): Response =>
  context.body(jsonText, 200, {'Content-Type': 'application/json'});
