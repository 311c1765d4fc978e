import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Parses environment variables, treating an empty one as unset. The error names variables, never their values. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')), {
    error: (issue) => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${problems.join('. ')}.`);
}

/** Returns null if none of the variables is set. A partial set of them is a startup error. */
export function parseOptionalEnvironment<TSchema extends z.ZodObject>(
  schema: TSchema,
  environment: Environment,
): z.infer<TSchema> | null {
  const isConfigured = Object.keys(schema.shape).some((variable) => environment[variable]);
  return isConfigured ? (parseEnvironment(schema, environment) as z.infer<TSchema>) : null;
}

/** Accepts a PEM key whose line breaks are real or written as `\n`, as in a service account file. */
export function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<string> {
  return z
    .string()
    .transform((text) => text.replaceAll('\\n', '\n'))
    .refine((pem) => {
      try {
        return createPrivateKey(pem).asymmetricKeyType === keyType;
      } catch {
        return false;
      }
    }, `Expected an ${keyType.toUpperCase()} private key in PEM format`);
}

export const portSchema = z.coerce.number().int().min(0).max(65_535);

const addressListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or a CIDR range')));

const serverConfigSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected postgres://user:password@host:port/database'),
    JWT_SECRET: z.string().min(32),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.default(9464),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
    TRUSTED_PROXIES: addressListSchema.default([]),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    /** The peers whose X-Forwarded-For header identifies the client. */
    trustedProxies: variables.TRUSTED_PROXIES,
  }));
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export function readServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}
