import {z} from 'zod';

export const refusalCodeSchema = z.enum([
  'invalid_request',
  'too_large',
  'unauthorized',
  'not_found',
  'rate_limited',
  'wrong_code',
  'mail_unavailable',
  'too_few_artists',
  'too_many_artists',
  'unknown_artist',
  'unknown_genre',
  'unavailable',
  'internal',
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

/** The body of every 4xx and 5xx reply. The app words `error` itself. */
export const refusalSchema = z.object({
  error: refusalCodeSchema,
  message: z.string(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
