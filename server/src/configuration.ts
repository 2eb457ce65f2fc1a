import {createNumberParameter} from '@apobell/contract/fields';
import {z} from 'zod';

const environmentSchema = z.object({
  // The message omits the value, which may contain a password.
  DATABASE_URL: z
    .string('DATABASE_URL is required, for example postgres://user@localhost/apobell')
    .regex(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres:// or postgresql://'),
  PORT: createNumberParameter('PORT', 0, 65535).default(3000),
  HOST: z.string().min(1, 'HOST must not be empty').default('127.0.0.1'),
});

export type Configuration = {databaseUrl: string; port: number; host: string};

export const parseConfiguration = (
  environment: Record<string, string | undefined>,
): Configuration => {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(result.error.issues[0].message);
  }
  return {databaseUrl: result.data.DATABASE_URL, port: result.data.PORT, host: result.data.HOST};
};
