import * as z from 'zod';

function createIntegerSchema(min: number, max: number, defaultValue: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int({ error })
    .min(min, { error })
    .max(max, { error })
    .default(defaultValue);
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is not set; expected postgres://user:password@host:5432/database' })
    .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres:// or postgresql://' }),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535, 3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10, 0),
  // 200 phones behind one address can each send a full queue of 50 pings within a minute.
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 100_000_000, 10_000),
});

export interface Configuration {
  databaseUrl: string;
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
  trustedProxyCount: number;
  rateLimitPerMinute: number;
}

/** Throws an error that names each invalid variable. */
export function readConfiguration(environment: Record<string, string | undefined>): Configuration {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
  };
}
