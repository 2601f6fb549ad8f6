import {z} from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().min(3),
  CODE_SECRET: z.string().min(32),
  /** An address or URL for the User-Agent, which MusicBrainz requires. */
  OPERATOR_CONTACT: z.string().min(3),
  DEEZER_URL: z.url().default('https://api.deezer.com'),
  DEEZER_INTERVAL_MS: z.coerce.number().min(0).default(125),
  MUSICBRAINZ_URL: z.url().default('https://musicbrainz.org/ws/2'),
  MUSICBRAINZ_INTERVAL_MS: z.coerce.number().min(0).default(1100),
});

export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (
  environment: Record<string, string | undefined>,
): Settings => settingsSchema.parse(environment);
