import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export interface AppSettings {
  /** The origin of the web app, used in mailed and shared links. Has no trailing slash. */
  publicUrl: string;
  /** The HMAC key for e-mail addresses and codes. Changing it disconnects every account from its address. */
  secret: string;
  operatorName: string;
  operatorContact: string;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** The exported web app. When omitted, the server serves the API only. */
  webDirectory?: string;
}

const requiredString = z.string('is required').trim().min(1, 'is required');
const portSchema = z.coerce.number('must be a port number').int().min(0).max(65535);
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function createUrlSchema(protocol: RegExp, example: string) {
  return requiredString.pipe(z.url({ protocol, error: `must be a URL such as ${example}` }));
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/cheerline'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  APP_SECRET: requiredString.pipe(
    z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://cheerline.example').transform(
    (url) => new URL(url).origin,
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://user:password@host:587'),
  MAIL_FROM: requiredString,
  MEDIA_DIRECTORY: requiredString,
  OPERATOR_NAME: requiredString,
  OPERATOR_CONTACT: requiredString,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (entries) => entries.every((entry) => proxyAddressSchema.safeParse(entry).success),
      'must list IP addresses or CIDR ranges',
    ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error').default('info'),
});

/** Throws a one-line error that names every invalid variable. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
