import {
  DECK_SIZE,
  MIN_FOLLOWS,
  type AlbumDetail,
  type Card,
  type Connections,
  type Drop,
  type DropNotice,
  type Profile,
  type ShelfItem,
} from '@tapedrop/contract';
import {ARTISTS, cardsOf} from './fixtures';

/** All that the in-memory backend knows. Tests set it and read it directly. */
export interface MemoryData {
  profile: Profile;
  cards: Card[];
  building: boolean;
  shelf: ShelfItem[];
  /** Newest first. */
  drops: (Pick<Drop, 'weekOf' | 'entries'> & {
    unseenCount?: number;
    lateCount?: number;
  })[];
  notice: DropNotice['notice'];
  connections: Connections['connections'];
  /** By album id. An album with no entry has a preview on every track. */
  tracks: Record<string, AlbumDetail['tracks']>;
}

export const NEW_PROFILE: Profile = {
  id: '5f0c1b52-6a3e-4c58-9d55-0d1f6f1c7a01',
  email: 'ada@example.com',
  createdAt: '2027-01-04T09:00:00Z',
  service: null,
  distance: 20,
  notifyFriday: true,
  analyticsConsent: false,
  pushToken: null,
  timezone: 'UTC',
  genres: [],
  artists: [],
  onboarded: false,
  revision: 0,
};

export const ONBOARDED_PROFILE: Profile = {
  ...NEW_PROFILE,
  service: 'spotify',
  genres: ['shoegaze'],
  artists: ARTISTS.slice(0, MIN_FOLLOWS),
  onboarded: true,
};

export const defaultData = (): MemoryData => ({
  profile: ONBOARDED_PROFILE,
  cards: cardsOf(DECK_SIZE),
  building: false,
  shelf: [],
  drops: [{weekOf: '2027-01-01', entries: []}],
  notice: null,
  connections: {},
  tracks: {},
});
