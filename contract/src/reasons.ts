import {z} from 'zod';
import {artistSchema} from './ids';

export const MAX_REASONS = 3;

export const relationSchema = z.enum([
  'member',
  'solo',
  'side_project',
  'collaborator',
]);
export type Relation = z.infer<typeof relationSchema>;

/** How an artist is tied to a followed one. */
export const connectionSchema = z.object({
  relation: relationSchema,
  /** For `member`: the followed artist is the person, and this is their band. */
  followedIsMember: z.boolean(),
  /** The membership is over. */
  ended: z.boolean(),
  /** For `side_project`: the member whom the two acts share. */
  through: z.string().nullable(),
});
export type Connection = z.infer<typeof connectionSchema>;

/** A fact that ties an album to one listener. The app words it. */
export const reasonSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('followed'), artist: artistSchema}),
  connectionSchema.extend({
    kind: z.literal('connection'),
    artist: artistSchema,
  }),
  // Deezer relates the album's artist to a followed one, directly or `through` a third.
  z.object({
    kind: z.literal('related'),
    artist: artistSchema,
    through: artistSchema.nullable(),
  }),
  // The album is by, or related to, an artist on the listener's shelf.
  z.object({
    kind: z.literal('shelf'),
    artist: artistSchema,
    sameArtist: z.boolean(),
  }),
  // `artists` are followed artists of that genre; none when it is only a pick.
  z.object({
    kind: z.literal('genre'),
    genre: z.string(),
    artists: z.array(artistSchema).max(2),
  }),
  z.object({kind: z.literal('newGenre'), genre: z.string()}),
  z.object({kind: z.literal('kept')}),
  // An undo brought the card back after its last link was removed.
  z.object({kind: z.literal('restored')}),
]);
export type Reason = z.infer<typeof reasonSchema>;

export const reasonsSchema = z.array(reasonSchema).min(1).max(MAX_REASONS);
