import type {ZodError} from 'zod';

export const EXTRA_CELLS_REASON = 'the row has more cells than the header';

/** Names the first invalid field of a record, as the reason for skipping it. */
export const describeSchemaError = ({issues: [issue]}: ZodError): string =>
  `${issue.path.join('.') || 'record'}: ${issue.message}`;
