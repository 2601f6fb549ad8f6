import {useContext, type Context} from 'react';
import {useStore, type StoreApi} from 'zustand';
import {AppStoresContext, ListenerStoresContext} from './StoresProvider';

const hookFor = <Stores, State>(
  context: Context<Stores | null>,
  pick: (stores: Stores) => StoreApi<State>,
) =>
  function useSlice<Slice>(select: (state: State) => Slice): Slice {
    const stores = useContext(context);
    if (!stores) {
      throw new Error('This store is not open on this screen');
    }
    return useStore(pick(stores), select);
  };

export const useConditions = hookFor(AppStoresContext, app => app.conditions);
export const useSession = hookFor(AppStoresContext, app => app.session);
export const useToast = hookFor(AppStoresContext, app => app.toast);

// For signed-in screens only.
export const useDeck = hookFor(ListenerStoresContext, own => own.deck);
export const useLatch = hookFor(ListenerStoresContext, own => own.latch);
export const usePreview = hookFor(ListenerStoresContext, own => own.preview);
export const useProfile = hookFor(ListenerStoresContext, own => own.profile);
export const useShelf = hookFor(ListenerStoresContext, own => own.shelf);
export const useSwipes = hookFor(ListenerStoresContext, own => own.swipes);
export const useSync = hookFor(ListenerStoresContext, own => own.sync);
