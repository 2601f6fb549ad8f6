import {DROP_HISTORY_WEEKS, type Session} from '@tapedrop/contract';
import {openAccountStorage} from '../services/AccountStorage';
import {openOutbox} from '../services/Outbox';
import {openDeckStore} from './deckStore';
import {createFollowStore} from './followStore';
import {openFridayStore, type Week} from './fridayStore';
import {createHandOffStore} from './handOffStore';
import {createLatchStore} from './latchStore';
import type {AppScope, ListenerScope} from './listenerScope';
import {createNoticeStore} from './noticeStore';
import {openOnboardingStore} from './onboardingStore';
import {createPreviewStore} from './previewStore';
import {openProfileStore} from './profileStore';
import {createRemoteStore, openRemoteStores} from './remoteStore';
import {createSearchStore} from './searchStore';
import {openShelfStore} from './shelfStore';
import {openSwipeStore} from './swipeStore';
import {createSyncStore} from './syncStore';

const ALBUM_CACHE = {name: 'albums', capacity: 30};
const DROP_CACHE = {name: 'drops', capacity: DROP_HISTORY_WEEKS};

/** Builds one session's stores from what the phone has cached. No state is shared between accounts. */
export async function openListener(
  app: AppScope,
  session: Session,
  onUnauthorized: () => void,
) {
  const backend = app.ports.backend.signedInWith(session.token, onUnauthorized);
  const storage = openAccountStorage(app.ports.storage, session.userId);
  const outbox = await openOutbox(backend, storage.outbox);
  const refreshers: (() => Promise<void>)[] = [];
  const cleanUps = [outbox.close];
  const scope: ListenerScope = {
    ...app,
    backend,
    storage,
    outbox,
    onSync: refresh => refreshers.push(refresh),
    onClose: cleanUp => cleanUps.push(cleanUp),
  };

  const [profile, shelf, albumOf, dropOf] = await Promise.all([
    openProfileStore(scope),
    openShelfStore(scope),
    openRemoteStores(scope, ALBUM_CACHE, backend.getAlbum),
    openRemoteStores(scope, DROP_CACHE, (week: Week) =>
      backend.getDrop(week ?? undefined),
    ),
  ]);
  const deck = await openDeckStore(scope, profile);
  const preview = createPreviewStore(scope);
  const connections = createRemoteStore(scope, backend.getConnections);
  const stores = {
    profile,
    shelf,
    deck,
    preview,
    swipes: await openSwipeStore(scope, deck, profile),
    latch: createLatchStore(scope, deck, preview),
    connections,
    albumOf,
    dropOf,
    friday: await openFridayStore(scope, dropOf),
    notices: createNoticeStore(scope, profile),
    onboarding: await openOnboardingStore(scope, profile),
    follows: createFollowStore(scope, profile, connections),
    search: createSearchStore(scope),
    genres: createRemoteStore(scope, backend.getGenres),
    handOff: createHandOffStore(scope),
    sync: createSyncStore(scope, () =>
      Promise.all(refreshers.map(refresh => refresh())),
    ),
  };

  return {
    stores,
    backend,
    storage,
    stop() {
      refreshers.length = 0;
      cleanUps.forEach(cleanUp => cleanUp());
      return storage.close();
    },
  };
}

export type Listener = Awaited<ReturnType<typeof openListener>>;
export type ListenerStores = Listener['stores'];
