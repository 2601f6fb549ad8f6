import type {Profile} from '@tapedrop/contract';
import {useContext, useEffect, type Context} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {Week} from './fridayStore';
import type {ListenerStores} from './listener';
import type {Remote, RemoteStore} from './remoteStore';
import {AppStoresContext, ListenerStoresContext} from './StoresProvider';

function useStores<Stores>(context: Context<Stores | null>): Stores {
  const stores = useContext(context);
  if (!stores) {
    throw new Error('This store is not open on this screen');
  }
  return stores;
}

const hooksOf =
  <Stores>(context: Context<Stores | null>) =>
  <State>(pick: (stores: Stores) => StoreApi<State>) =>
    function useSlice<Slice>(select: (state: State) => Slice): Slice {
      return useStore(pick(useStores(context)), select);
    };

const appHook = hooksOf(AppStoresContext);
export const useConditions = appHook(app => app.conditions);
export const useSession = appHook(app => app.session);
export const useToast = appHook(app => app.toast);

// The rest are for signed-in screens only.
const listenerHook = hooksOf(ListenerStoresContext);
export const useDeck = listenerHook(own => own.deck);
export const useFollows = listenerHook(own => own.follows);
export const useFriday = listenerHook(own => own.friday);
export const useHandOff = listenerHook(own => own.handOff);
export const useLatch = listenerHook(own => own.latch);
export const useNotices = listenerHook(own => own.notices);
export const useOnboarding = listenerHook(own => own.onboarding);
export const usePreview = listenerHook(own => own.preview);
export const useProfile = listenerHook(own => own.profile);
export const useSearch = listenerHook(own => own.search);
export const useShelf = listenerHook(own => own.shelf);
export const useSwipes = listenerHook(own => own.swipes);
export const useSync = listenerHook(own => own.sync);

/** For screens that open only once the profile is known. */
export function useKnownProfile(): Profile {
  const profile = useProfile(state => state.profile);
  if (!profile) {
    throw new Error('The profile has not arrived yet');
  }
  return profile;
}

/** The store keeps its value fresh for as long as the caller is mounted. */
function useRemote<Value>(
  pick: (stores: ListenerStores) => RemoteStore<Value>,
): Remote<Value> {
  const store = pick(useStores(ListenerStoresContext));
  useEffect(() => store.getState().watch(), [store]);
  return useStore(store);
}

export const useAlbum = (id: string) => useRemote(own => own.albumOf(id));
export const useConnections = () => useRemote(own => own.connections);
export const useDrop = (week: Week) => useRemote(own => own.dropOf(week));
export const useGenres = () => useRemote(own => own.genres);
