import {z} from 'zod';
import {artistSchema, catalogueIdSchema, instantSchema} from './ids';
import {connectionSchema} from './reasons';

export const MIN_FOLLOWS = 3;
export const MAX_FOLLOWS = 500;
export const MIN_GENRES = 1;
export const MAX_GENRES = 20;
export const MAX_DISTANCE = 100;

export const listeningServiceSchema = z.enum(['spotify', 'apple', 'youtube']);
export type ListeningService = z.infer<typeof listeningServiceSchema>;

const distanceSchema = z.int().min(0).max(MAX_DISTANCE);

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: instantSchema,
  service: listeningServiceSchema.nullable(),
  distance: distanceSchema,
  notifyFriday: z.boolean(),
  analyticsConsent: z.boolean(),
  pushToken: z.string().nullable(),
  timezone: z.string(),
  genres: z.array(z.string()),
  artists: z.array(artistSchema),
  /** True once a service, a genre and enough artists are saved. */
  onboarded: z.boolean(),
  revision: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangeSchema = z
  .strictObject({
    service: listeningServiceSchema,
    genres: z.array(z.string().max(100)).min(MIN_GENRES).max(MAX_GENRES),
    distance: distanceSchema,
    timezone: z.string().trim().max(64),
    notifyFriday: z.boolean(),
    analyticsConsent: z.boolean(),
    pushToken: z
      .string()
      .regex(/^[!-~]{1,4096}$/, 'is not a push token')
      .nullable(),
    follow: z.array(catalogueIdSchema).max(MAX_FOLLOWS),
    unfollow: z.array(catalogueIdSchema).max(MAX_FOLLOWS),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

const connectedArtistSchema = connectionSchema.extend({
  mbid: z.string(),
  name: z.string(),
});
export type ConnectedArtist = z.infer<typeof connectedArtistSchema>;

/** `GET /me/connections`: keyed by the followed artist's id. */
export const connectionsSchema = z.object({
  connections: z.record(catalogueIdSchema, z.array(connectedArtistSchema)),
  building: z.boolean(),
});
export type Connections = z.infer<typeof connectionsSchema>;
