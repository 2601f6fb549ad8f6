import {z} from 'zod';

/** Deezer's id of an artist or an album. */
export const catalogueIdSchema = z
  .string()
  .regex(/^[1-9]\d{0,14}$/, 'is not a catalogue id');

export const uuidSchema = z.guid('is not a UUID').toLowerCase();

/** `YYYY-MM-DD`. Never turned into an instant, which would shift it by zone. */
export const calendarDateSchema = z.iso
  .date('is not a date like 2027-01-08')
  .refine(date => !date.startsWith('0000'), 'has the year 0, which never was');
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export const instantSchema = z.iso.datetime({offset: true});

export const artistSchema = z.object({id: catalogueIdSchema, name: z.string()});
export type Artist = z.infer<typeof artistSchema>;
