import { availableParallelism } from 'node:os';
import path from 'node:path';
import { formatValidationError, httpUrlSchema } from '@nightdome/contracts';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const MIN_SECRET_KEY_LENGTH = 32;
const PROXY_PRESETS = ['loopback', 'linklocal', 'uniquelocal'];

const directorySchema = z.string().transform((directory) => path.resolve(directory));
const integerSchema = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number);
const positiveIntegerSchema = integerSchema.pipe(z.number().min(1));
const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

/** A CIDR range; a single address becomes the range that contains only it. */
const networkSchema = z
  .string()
  .transform((text) => (text.includes('/') ? text : `${text}/${text.includes(':') ? 128 : 32}`))
  .refine(
    (text) => ipaddr.IPv4.isValidCIDRFourPartDecimal(text) || ipaddr.IPv6.isValidCIDR(text),
    'Expected a CIDR range such as 192.168.1.0/24',
  );

/** Each key is read from the environment variable of the same name in upper snake case. */
const configSchema = z.object({
  port: integerSchema.pipe(z.number().max(65_535)),
  host: z.string(),
  dataDirectory: directorySchema,
  publicUrl: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  mailFrom: z.string().includes('@'),
  secretKey: z.string().min(MIN_SECRET_KEY_LENGTH),
  allowedPrivateNetworks: listSchema.pipe(z.array(networkSchema)).default([]),
  orbitalElementsDirectory: directorySchema.optional(),
  trustProxy: z
    .union(
      [
        integerSchema,
        z.stringbool().transform(Number),
        listSchema.pipe(z.array(z.union([z.enum(PROXY_PRESETS), networkSchema]))),
      ],
      'Expected the number of proxies, or their addresses',
    )
    .default(0),
  imageRetentionNights: positiveIntegerSchema.default(7),
  pollIntervalS: positiveIntegerSchema.default(15),
  maxCamerasPerUser: positiveIntegerSchema.default(250),
  signInLimitPerClient: positiveIntegerSchema.default(60),
  minFreeDiskMb: integerSchema.default(1024),
  workerCount: positiveIntegerSchema.default(availableParallelism()),
  workerCacheMb: positiveIntegerSchema.default(32),
  ffmpegPath: z.string().default('ffmpeg'),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerConfig = z.infer<typeof configSchema>;
export type StorageConfig = Pick<ServerConfig, 'dataDirectory' | 'minFreeDiskMb'>;

function getVariableName(key: PropertyKey): string {
  return String(key).replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Validates `environment`. The error names each missing or invalid variable, never its value. */
function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.keys(schema.shape).map((key) => [
    key,
    environment[getVariableName(key)]?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(values), {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => ({
    ...issue,
    path: [getVariableName(issue.path[0])],
  }));
  throw new Error(`Invalid configuration. ${formatValidationError(new z.ZodError(issues))}`);
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(configSchema, environment);
}

/** The settings of operator commands, which need no secret. */
export function parseStorageConfig(environment: NodeJS.ProcessEnv): StorageConfig {
  return parseEnvironment(
    configSchema.pick({ dataDirectory: true, minFreeDiskMb: true }),
    environment,
  );
}
