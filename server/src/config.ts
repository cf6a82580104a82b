import { z } from "zod";

const ENCRYPTION_KEY_BYTE_COUNT = 32;

export class ConfigError extends Error {}

export type Environment = Record<string, string | undefined>;

export const httpUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ""));

/** Throws `ConfigError` with the name of each missing or invalid variable. Empty values count as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "is not set" : undefined),
  });
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new ConfigError(`Invalid configuration. ${messages.join("; ")}`);
}

/** For an integration: null when none of its variables is set. A partial configuration throws. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  return Object.keys(schema.shape).some((name) => environment[name])
    ? parseEnvironment(schema, environment)
    : null;
}

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const fingerprintListSchema = z
  .string()
  .transform((list) => list.toUpperCase().split(/\s*,\s*/))
  .pipe(
    z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, "must be a SHA-256 fingerprint")),
  );

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    PUBLIC_URL: httpUrlSchema,
    ENCRYPTION_KEY: z
      .base64()
      .transform((key) => Buffer.from(key, "base64"))
      .refine((key) => key.length === ENCRYPTION_KEY_BYTE_COUNT, "must be 32 bytes in base64"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3001),
    PROCESS_ROLE: z.enum(["all", "api", "worker"]).default("all"),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).default(1),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    APP_ID: z.string().default("br.com.prumo.app"),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[\dA-Z]{10}$/, "must be 10 capitals or digits")
      .optional(),
    ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    isHttps: variables.PUBLIC_URL.startsWith("https:"),
    encryptionKey: variables.ENCRYPTION_KEY,
    port: variables.PORT,
    processRole: variables.PROCESS_ROLE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    logLevel: variables.LOG_LEVEL,
    iosAppId: variables.APPLE_TEAM_ID && `${variables.APPLE_TEAM_ID}.${variables.APP_ID}`,
    androidApp: variables.ANDROID_CERT_FINGERPRINTS && {
      packageName: variables.APP_ID,
      fingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    },
  }));

export type Config = z.output<typeof configSchema>;

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
