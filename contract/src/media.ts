import {z} from 'zod';

import {createParameterError} from './fields';

export const mediaParameterSchema = z.object({
  hash: z.string().regex(/^[0-9a-f]{64}$/, createParameterError('hash', '64 hexadecimal digits')),
});
