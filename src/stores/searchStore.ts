import {searchQuerySchema, type ArtistMatch} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {reasonOf} from '../services/Failure';
import type {ListenerScope} from './listenerScope';
import type {Freshness} from './mirror';

const TYPING_PAUSE_MS = 250;

interface Search extends Freshness {
  /** As typed. */
  text: string;
  /** Those of the last search stay until the next one answers. */
  matches: ArtistMatch[] | null;
}

export interface SearchState extends Search {
  type(text: string): void;
  refresh(): void;
  /** Clears that text, unless the listener has typed on since. */
  end(text: string): void;
}

const NO_MATCHES = {matches: null, refreshing: false, failure: null};

export const isSearching = ({text}: Search): boolean => text.trim() !== '';

export function createSearchStore({
  backend,
}: ListenerScope): StoreApi<SearchState> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastSearch = 0;

  return createStore<SearchState>((set, get) => {
    async function ask(query: string, search: number) {
      const outcome = await backend.searchArtists(query).then(
        ({artists}) => ({matches: artists}),
        error => ({failure: reasonOf(error)}),
      );
      if (search === lastSearch) {
        set({...NO_MATCHES, ...outcome});
      }
    }

    function type(text: string) {
      const search = ++lastSearch;
      const query = searchQuerySchema.safeParse({q: text}).data?.q;
      clearTimeout(timer);
      if (query) {
        timer = setTimeout(() => ask(query, search), TYPING_PAUSE_MS);
      }
      set(query ? {text, refreshing: true} : {text, ...NO_MATCHES});
    }

    return {
      text: '',
      ...NO_MATCHES,
      type,
      refresh: () => type(get().text),
      end(text) {
        if (text === get().text) {
          type('');
        }
      },
    };
  });
}
