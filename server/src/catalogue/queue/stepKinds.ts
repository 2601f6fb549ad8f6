import type {ServiceName} from '../services/pace';

/** Each kind of import step: the service that it asks, and how long its result holds. */
export const STEP_KINDS = {
  artist: {service: 'Deezer', freshDays: 90},
  albums: {service: 'Deezer', freshDays: 14},
  album: {service: 'Deezer', freshDays: 180},
  recheck: {service: 'Deezer', freshDays: 7},
  related: {service: 'Deezer', freshDays: 30},
  neighbours: {service: 'Deezer', freshDays: 30},
  matchConnection: {service: 'Deezer', freshDays: 30},
  matchGenreHit: {service: 'Deezer', freshDays: 90},
  identify: {service: 'MusicBrainz', freshDays: 90},
  identifyByAlbums: {service: 'MusicBrainz', freshDays: 90},
  profile: {service: 'MusicBrainz', freshDays: 90},
  connections: {service: 'MusicBrainz', freshDays: 30},
  vet: {service: 'MusicBrainz', freshDays: 180},
  genre: {service: 'MusicBrainz', freshDays: 7},
  genreSpan: {service: 'MusicBrainz', freshDays: 14},
  genreNames: {service: 'MusicBrainz', freshDays: 30},
} satisfies Record<string, {service: ServiceName; freshDays: number}>;

export type StepKind = keyof typeof STEP_KINDS;

/** Lower priorities run first. What a listener waits for lies below these two. */
export const UPKEEP = 10_000;
export const DEEPENING = 20_000;
/** Puts a step back far enough for its batch to fill. */
export const BATCH_DELAY = 5;

export interface Step {
  /** The kind and its subject, such as `albums:27`. */
  key: string;
  /** In a follow-up, this counts from the step that led to it. */
  priority: number;
}

export const step = (
  kind: StepKind,
  subject: string | number,
  priority: number,
): Step => ({key: `${kind}:${subject}`, priority});

export const kindOf = (key: string) =>
  key.slice(0, key.indexOf(':')) as StepKind;

export const subjectOf = (key: string) => key.slice(key.indexOf(':') + 1);

export const serviceOf = (key: string) => STEP_KINDS[kindOf(key)].service;

export const taskOf = (service: ServiceName) => `importFrom${service}`;

const LAST_PRIORITY = 2 ** 15 - 1;

export const after = (priority: number, followUps: Step[]): Step[] =>
  followUps.map(followUp => ({
    key: followUp.key,
    priority: Math.min(priority + followUp.priority, LAST_PRIORITY),
  }));
