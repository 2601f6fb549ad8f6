import {z} from 'zod';
import {artistSchema} from './ids';

export const MAX_QUERY_LENGTH = 200;

export const searchQuerySchema = z.object({
  q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
});

/** The fields after the name tell namesakes apart. */
export const artistMatchSchema = artistSchema.extend({
  pictureUrl: z.string().nullable(),
  disambiguation: z.string().nullable(),
  genres: z.array(z.string()),
  fans: z.int(),
});
export type ArtistMatch = z.infer<typeof artistMatchSchema>;

export const searchResultSchema = z.object({
  artists: z.array(artistMatchSchema),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
