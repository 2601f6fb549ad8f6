import type {Album, ArtistMatch, Card, Track} from '@tapedrop/contract';

const artistNamed = (name: string, index: number): ArtistMatch => ({
  id: String(index + 1),
  name,
  pictureUrl: null,
  disambiguation: null,
  genres: ['shoegaze'],
  fans: 1000 * (index + 1),
});

export const ARTISTS = [
  'Glass Harbour',
  'Velvet Static',
  'The Quiet Hours',
  'Ada Marlow',
  'North Parade',
].map(artistNamed);

export const GENRES = ['shoegaze', 'dream pop', 'slowcore', 'jazz', 'techno'];

export const trackOf = (albumId: string, position: number): Track => ({
  position,
  title: `Track ${position}`,
  durationSec: 200 + position,
  previewUrl: `https://clips.test/${albumId}/${position}.mp3`,
  previewExpiresAt: null,
});

/** "Album 1" by "Artist 1" has the id 101, and so on. */
export const albumOf = (number: number, overrides?: Partial<Album>): Album => ({
  id: String(100 + number),
  mbReleaseGroupId: null,
  title: `Album ${number}`,
  artistName: `Artist ${number}`,
  artistDeezerId: 500 + number,
  coverUrl: `https://covers.test/${100 + number}.jpg`,
  releaseDate: '2025-05-09',
  trackCount: 5,
  availableTrackCount: 5,
  recordType: 'album',
  genres: ['shoegaze'],
  isPreRelease: false,
  ...overrides,
});

export function cardOf(number: number, overrides?: Partial<Card>): Card {
  const album = albumOf(number);
  return {
    album,
    score: 1 / number,
    reasons: [{kind: 'genre', genre: 'shoegaze', artists: []}],
    previewTrack: trackOf(album.id, 1),
    ...overrides,
  };
}

export const cardsOf = (count: number): Card[] =>
  Array.from({length: count}, (_, index) => cardOf(index + 1));
