import {z} from 'zod';
import {albumSchema, trackSchema} from './catalogue';
import {reasonsSchema} from './reasons';

export const DECK_SIZE = 30;
export const REFILL_BELOW = 5;

export const cardSchema = z.object({
  album: albumSchema,
  score: z.number(),
  reasons: reasonsSchema,
  /** The album's best-ranked track that has a preview. */
  previewTrack: trackSchema.nullable(),
});
export type Card = z.infer<typeof cardSchema>;

export const deckSchema = z.object({
  /** Top card first. */
  cards: z.array(cardSchema),
  building: z.boolean(),
  /** The distance that these cards were dealt at. */
  distance: z.int(),
  revision: z.int(),
});
export type Deck = z.infer<typeof deckSchema>;
