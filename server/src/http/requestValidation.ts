import type {Context} from 'hono';
import type {z} from 'zod';

export class InvalidParameterError extends Error {}

const parseParameters = <Output>(schema: z.ZodType<Output>, parameters: unknown): Output => {
  const result = schema.safeParse(parameters);
  if (!result.success) {
    throw new InvalidParameterError(result.error.issues[0].message);
  }
  return result.data;
};

/** Returns the validated query parameters. A violation of `schema` becomes a 400 response. */
export const parseQuery = <Output>(context: Context, schema: z.ZodType<Output>): Output =>
  parseParameters(schema, context.req.query());

/** Returns the validated path parameters. A violation of `schema` becomes a 400 response. */
export const parsePath = <Output>(context: Context, schema: z.ZodType<Output>): Output =>
  parseParameters(schema, context.req.param());
