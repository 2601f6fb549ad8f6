import {z} from 'zod';
import {RELATION_TYPES, type RelationType} from './musicBrainz/relationTypes';

// Album and track ids are built from these, and must stay safe integers.
export const MAX_ARTIST_ID = 500_000_000;
const MAX_ALBUMS = 990;
const MAX_TRACKS = 999;

const idSchema = z.int().min(1).max(MAX_ARTIST_ID);
const textSchema = z.string().trim().min(1);
const genresSchema = z.array(textSchema.toLowerCase());

const albumSchema = z.object({
  title: textSchema,
  /** Null and `0000-00-00` are Deezer's own ways to give no date. */
  releaseDate: z
    .union([z.iso.date('is not a YYYY-MM-DD date'), z.literal('0000-00-00')])
    .nullish(),
  genres: genresSchema.optional(),
  trackCount: z.int().min(1).max(MAX_TRACKS).optional(),
  availableTrackCount: z.int().min(0).optional(),
  recordType: textSchema.toLowerCase().optional(),
  secondaryTypes: z.array(textSchema).optional(),
  firstReleaseDate: z
    .string()
    .regex(/^\d{4}(-\d\d){0,2}$/, 'is not YYYY, YYYY-MM or YYYY-MM-DD')
    .optional(),
  /** The other main artists. */
  coArtists: z.array(idSchema).optional(),
  /** The positions that have a preview; by default, every available one. */
  previewTracks: z.array(z.int()).optional(),
  trackSeconds: z.int().min(1).optional(),
});

/** One line of a catalogue file. */
export const catalogueArtistSchema = z.object({
  id: idSchema,
  name: textSchema,
  disambiguation: textSchema.optional(),
  genres: genresSchema.optional(),
  fans: z.int().min(0).optional(),
  /** Deezer's related artists, best first. */
  similar: z.array(idSchema).optional(),
  /** MusicBrainz relations that run forward from this artist. */
  links: z
    .array(
      z.object({
        type: z.enum(Object.keys(RELATION_TYPES) as RelationType[]),
        to: idSchema,
        ended: z.boolean().optional(),
      }),
    )
    .optional(),
  albums: z.array(albumSchema).max(MAX_ALBUMS).optional(),
});

export type CatalogueAlbum = z.infer<typeof albumSchema>;
export type CatalogueArtist = z.infer<typeof catalogueArtistSchema>;
export type Catalogue = readonly CatalogueArtist[];
