import {z} from 'zod';

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// address',
});

const wholeNumber = (least: number, most: number) =>
  z.coerce
    .number(`must be a whole number from ${least} to ${most}`)
    .int()
    .min(least)
    .max(most);

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// address',
  }),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

const workerSettingsSchema = databaseSettingsSchema.extend({
  /** Goes into the User-Agent, which MusicBrainz requires. */
  OPERATOR_CONTACT: z
    .string('must be an e-mail address or a URL, in ASCII')
    .regex(/^[ -~]{3,}$/),
  DEEZER_URL: webAddress.default('https://api.deezer.com'),
  DEEZER_INTERVAL_MS: wholeNumber(0, 60_000).default(125),
  MUSICBRAINZ_URL: webAddress.default('https://musicbrainz.org/ws/2'),
  MUSICBRAINZ_INTERVAL_MS: wholeNumber(0, 60_000).default(1100),
});

const settingsSchema = workerSettingsSchema.extend({
  HOST: z.string().optional(),
  PORT: wholeNumber(0, 65_535).default(3000),
  /** How many proxies stand in front, each adding to X-Forwarded-For. */
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).default(3000),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// address',
  }),
  MAIL_FROM: z.string('must hold an e-mail address').includes('@'),
  CODE_SECRET: z.string('must be at least 32 random characters').min(32),
});

export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;
export type WorkerSettings = z.infer<typeof workerSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

function read<T>(schema: z.ZodType<T>, environment: Environment): T {
  // A blank line in an env file means "not set", never port 0 or no pacing.
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `${name} ${given[name] === undefined ? 'is not set' : message}`;
  });
  throw new Error(faults.join('; '));
}

export const readSettings = (environment: Environment): Settings =>
  read(settingsSchema, environment);

/** For the worker, which neither listens nor sends mail. */
export const readWorkerSettings = (environment: Environment): WorkerSettings =>
  read(workerSettingsSchema, environment);

/** For the catalogue commands, which leave all requests to the worker. */
export const readDatabaseSettings = (
  environment: Environment,
): DatabaseSettings => read(databaseSettingsSchema, environment);
