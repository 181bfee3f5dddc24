import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from './operator-error';

const AUTH_SECRET_MIN_LENGTH = 32;
const MAX_PORT = 65_535;

/** Replaces zod's message for a value that is set. `parseConfig` reports a missing one. */
function describeFormat(message: string): { error: z.core.$ZodErrorMap<z.core.$ZodIssueBase> } {
  return { error: ({ input }) => (input === undefined ? undefined : message) };
}

function createPortSchema(minPort: number): z.ZodCoercedNumber {
  const format = describeFormat(`must be an integer from ${minPort} to ${MAX_PORT}`);
  return z.coerce.number(format).int().min(minPort).max(MAX_PORT);
}

export const httpUrlSchema = z.url({
  protocol: /^https?$/,
  ...describeFormat('must be a URL that starts with http:// or https://'),
});

/** Directories separated as in PATH. */
export const directoryListSchema = z
  .string()
  .transform((list) =>
    list
      .split(path.delimiter)
      .filter(Boolean)
      .map((directory) => path.resolve(directory)),
  )
  .pipe(z.tuple([z.string({ error: 'must name a directory' })], z.string()));

/** Variables that every command needs. */
export const storageConfigSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is required, such as postgres://user:password@localhost/vadrouille' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  STORAGE_DIR: z
    .string()
    .default('storage')
    .transform((directory) => path.resolve(directory)),
});

export const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ''));

/** Comma-separated URLs that serve the same data, in order of preference. */
export const mirrorUrlsSchema = z
  .string()
  .transform((list) => list.split(/, *(?=https?:)/))
  .pipe(z.array(baseUrlSchema));

/** Variables of the bulletins' download. */
export const bulletinConfigSchema = z.object({
  METEO_FRANCE_FILES_URL: baseUrlSchema.default('https://files.data.gouv.fr/meteofrance/data'),
  FIRE_DANGER_BASE_URL: baseUrlSchema.default(
    'https://meteofrance.s3.sbg.io.cloud.ovh.net/data/BULLETIN/MDF',
  ),
});
export type BulletinConfig = z.infer<typeof bulletinConfigSchema>;

/** Variables of the model runs' download. */
export const modelConfigSchema = z.object({
  IFS_BASE_URL: mirrorUrlsSchema.default([
    'https://data.ecmwf.int/forecasts',
    'https://storage.googleapis.com/ecmwf-open-data',
  ]),
  AROME_BASE_URL: baseUrlSchema.default('https://meteofrance-pnt.s3.rbx.io.cloud.ovh.net/pnt'),
});
export type ModelConfig = z.infer<typeof modelConfigSchema>;

/** Variables of the forecast command. */
export const forecastConfigSchema = storageConfigSchema.extend({
  ...bulletinConfigSchema.shape,
  ...modelConfigSchema.shape,
});

/** Variables of the HTTP listener. */
export const listenerConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createPortSchema(0).default(3000),
  PUBLIC_URL: httpUrlSchema.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'must be a comma-separated list of IP addresses or CIDR ranges',
        }),
      ),
    )
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export const serverConfigSchema = z.object({
  ...storageConfigSchema.shape,
  ...listenerConfigSchema.shape,
  AUTH_SECRET: z
    .string()
    .min(AUTH_SECRET_MIN_LENGTH, `must have at least ${AUTH_SECRET_MIN_LENGTH} characters`),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...describeFormat('must be an smtp:// or smtps:// URL, with its password percent-encoded'),
  }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  HOSTING_PROVIDER: z.string().optional(),
  SPONSORS_FILE: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, 'must be <team id>.<bundle identifier>')
    .optional(),
  ANDROID_PACKAGE: z.string().default('app.vadrouille'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(','))
    .pipe(
      z.array(
        z
          .string()
          .trim()
          .regex(
            /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
            'must be comma-separated SHA-256 fingerprints, such as AB:CD:…',
          ),
      ),
    )
    .optional(),
  RUN_JOBS: z.stringbool(describeFormat('must be true or false')).default(true),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: createPortSchema(1).optional(),
  BUGSNAG_API_KEY: z
    .string()
    .regex(/^[0-9a-f]{32}$/i, 'must be 32 hexadecimal digits')
    .optional(),
  BUGSNAG_NOTIFY_URL: baseUrlSchema.optional(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/**
 * Validates `environment` against `schema`, and reports every invalid variable in one error.
 * An empty variable counts as unset. Values are never echoed, since some are secrets.
 */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv = process.env,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(['Invalid environment variables:', ...lines].join('\n'));
}
