import type {CalendarDate, Track} from '@tapedrop/contract';

export interface DeezerArtist {
  id: number;
  name: string;
  pictureUrl: string | null;
  /** Null where Deezer only mentions the artist, as in an album's credits. */
  fans: number | null;
}

/** A row of an artist's list of releases. */
export interface ListedAlbum {
  id: number;
  title: string;
  recordType: string;
  /** Null when it is missing or a placeholder. */
  releaseDate: CalendarDate | null;
}

export interface CopyTrack extends Track {
  rank: number;
  available: boolean;
}

/** One of the ids under which Deezer has a record: clean, explicit, regional or a plain repeat. */
export interface AlbumCopy extends ListedAlbum {
  /** Deezer may answer with the id of another country's copy. */
  answeredId: number;
  artist: DeezerArtist;
  /** Every main artist, `artist` first. */
  credited: DeezerArtist[];
  coverUrl: string | null;
  genres: string[];
  trackCount: number;
  availableTrackCount: number;
  tracks: CopyTrack[];
}

export interface MusicBrainzArtist {
  mbid: string;
  name: string;
  disambiguation: string | null;
  /** Most votes first. Not every tag is a genre. */
  tags: string[];
}

export interface ArtistLink {
  kind: 'membership' | 'alias' | 'offshoot' | 'collaboration' | 'support';
  /** The artist looked up is the member, or the person behind the alias. */
  forward: boolean;
  ended: boolean;
  mbid: string;
  name: string;
}

export interface ArtistProfile extends MusicBrainzArtist {
  links: ArtistLink[];
  deezerIds: number[];
  /** Some of their releases, albums first. */
  titles: string[];
}

export interface ReleaseGroup {
  mbid: string;
  title: string;
  /** In the order of the credit. */
  artistMbids: string[];
  /** As credited, in the same order. */
  artistNames: string[];
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  firstReleaseDate: string | null;
  secondaryTypes: string[];
  /** Most votes first. Not every tag is a genre. */
  tags: string[];
}
