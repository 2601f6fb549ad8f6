import {z} from 'zod';
import {albumSchema} from './catalogue';
import {calendarDateSchema} from './ids';
import {reasonsSchema} from './reasons';

export const DROP_HISTORY_WEEKS = 12;

export const dropEntrySchema = z.object({
  album: albumSchema,
  /** The followed artist's name, when the album is by a connected artist. */
  via: z.string().nullable(),
  reasons: reasonsSchema,
});
export type DropEntry = z.infer<typeof dropEntrySchema>;

export const dropWeekSchema = z.object({
  weekOf: calendarDateSchema,
  albumCount: z.int(),
  /** Albums added since the listener last looked at this week. */
  unseenCount: z.int(),
  /** Those of the unseen albums that arrived after the drop was built. */
  lateCount: z.int(),
});
export type DropWeek = z.infer<typeof dropWeekSchema>;

export const dropSchema = z.object({
  weekOf: calendarDateSchema,
  entries: z.array(dropEntrySchema),
  building: z.boolean(),
  /** The history, newest first. */
  weeks: z.array(dropWeekSchema),
});
export type Drop = z.infer<typeof dropSchema>;

export const dropQuerySchema = z.object({week: calendarDateSchema.optional()});

/** `POST /drop/seen` */
export const dropSeenSchema = z.object({weekOf: calendarDateSchema});

export const dropNoticeSchema = z.object({
  notice: z
    .object({weekOf: calendarDateSchema, albumCount: z.int()})
    .nullable(),
});
export type DropNotice = z.infer<typeof dropNoticeSchema>;
