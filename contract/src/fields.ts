import {z} from 'zod';

const MAX_ECHOED_LENGTH = 40;
export const MAX_QUERY_LENGTH = 100;

const describeValue = (value: unknown): string => {
  const text = String(value ?? 'nothing');
  return text.length > MAX_ECHOED_LENGTH ? `${text.length} characters` : text;
};

/** Builds a zod error option whose message names the parameter, the rule and the value. */
export const createParameterError = (
  name: string,
  rule: string,
): {error: (issue: {input?: unknown}) => string} => ({
  error: issue => `${name} must be ${rule}, received ${describeValue(issue.input)}`,
});

export const createNumberParameter = (
  name: string,
  minimum: number,
  maximum: number,
): z.ZodType<number, string> => {
  const error = createParameterError(name, `between ${minimum} and ${maximum}`);
  return z
    .string(error)
    .regex(/^-?\d{1,9}(\.\d{1,20})?$/, error)
    .refine(text => Number(text) >= minimum && Number(text) <= maximum, error)
    .transform(Number);
};

export const createTextParameter = (name: string): z.ZodString => {
  const error = createParameterError(name, `1 to ${MAX_QUERY_LENGTH} printable characters`);
  return z
    .string(error)
    .trim()
    .min(1, error)
    .max(MAX_QUERY_LENGTH, error)
    .refine(text => !text.includes('\0'), error);
};

export const instantSchema = z.iso.datetime({offset: true});

export const idParameterSchema = z.object({id: createTextParameter('id')});
