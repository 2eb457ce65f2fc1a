import {z} from 'zod';

/** Parses JSON text. Pipe it into the schema of the value. */
export const JSON_TEXT_SCHEMA = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({code: 'custom', message: 'text must be valid JSON'});
    return z.NEVER;
  }
});
