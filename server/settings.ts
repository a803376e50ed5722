import { resolve } from 'node:path';
import * as z from 'zod/mini';

import { enforce } from '../src/spelling/fields';

export type Settings = {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
};

function wholeNumber(name: string, least: number, most: number, usual: number): z.ZodMiniType<number> {
  const message = `${name} must be a whole number from ${least} to ${most}`;
  const digits = z.pipe(z.string().check(z.regex(/^\d+$/, message)), z.transform(Number));
  return z._default(z.pipe(digits, z.int(message).check(z.gte(least, message), z.lte(most, message))), usual);
}

const environmentSchema = z.object({
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: wholeNumber('PORT', 0, 65_535, 3000),
  DATA_DIR: z._default(z.string(), 'data'),
  DATABASE_URL: z.optional(
    z.string().check(z.regex(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://')),
  ),
});

/** Reads the settings, or throws an error that names the faulty one. An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const values = enforce(environmentSchema, given);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
  };
}
