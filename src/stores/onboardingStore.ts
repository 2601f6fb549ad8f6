import {MAX_FOLLOWS, type Artist} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {reasonOf} from '../services/Failure';
import type {ListenerScope} from './listenerScope';
import type {ProfileState} from './profileStore';

/** Picks that the server does not have yet. They outlast going back, and a restart. */
interface Picks {
  /** Null until the listener touches a genre. */
  genres: string[] | null;
  /** Newest first. */
  artists: Artist[];
}

export interface OnboardingState extends Picks {
  pickGenres(genres: string[]): void;
  /** Gives whether there was room. */
  pickArtist(artist: Artist): boolean;
  dropArtist(artist: Artist): void;
  /** Rejects with a `Failure`. */
  finish(): Promise<void>;
}

export async function openOnboardingStore(
  {ports, storage, say}: ListenerScope,
  profile: StoreApi<ProfileState>,
): Promise<StoreApi<OnboardingState>> {
  const slot = storage.cache<Picks>('onboarding');
  const saved = await slot.load();
  const {save} = profile.getState();

  const store = createStore<OnboardingState>((set, get) => ({
    genres: null,
    artists: [],
    ...saved,

    pickGenres: genres => set({genres}),

    pickArtist({id, name}) {
      const others = get().artists.filter(artist => artist.id !== id);
      if (others.length >= MAX_FOLLOWS) {
        say('too_many_artists');
        return false;
      }
      set({artists: [{id, name}, ...others]});
      return true;
    },

    dropArtist: ({id}) =>
      set({artists: get().artists.filter(artist => artist.id !== id)}),

    async finish() {
      const follow = get().artists.map(artist => artist.id);
      try {
        await save({follow, timezone: ports.device.timezone()});
      } catch (error) {
        if (reasonOf(error) !== 'invalid_request') {
          throw error;
        }
        // A zone that the server does not know must not keep anyone out.
        await save({follow});
      }
    },
  }));

  store.subscribe(({genres, artists}) => slot.save({genres, artists}));
  return store;
}
