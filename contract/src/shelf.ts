import {z} from 'zod';
import {albumSchema} from './catalogue';
import {instantSchema, uuidSchema} from './ids';

export const MAX_SHELF_ITEMS = 10_000;

export const shelfSourceSchema = z.enum(['deck', 'friday', 'detail']);
export type ShelfSource = z.infer<typeof shelfSourceSchema>;

export const shelfItemSchema = z.object({
  /** The id of the edit that made the item. */
  id: uuidSchema,
  album: albumSchema,
  source: shelfSourceSchema,
  addedAt: instantSchema,
  listened: z.boolean(),
  listenedAt: instantSchema.nullable(),
});
export type ShelfItem = z.infer<typeof shelfItemSchema>;

export const shelfSchema = z.object({
  /** Newest first. */
  items: z.array(shelfItemSchema),
  revision: z.int(),
});
export type Shelf = z.infer<typeof shelfSchema>;
