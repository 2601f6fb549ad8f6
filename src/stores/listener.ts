import type {Session} from '@tapedrop/contract';
import {openAccountStorage} from '../services/AccountStorage';
import {openOutbox} from '../services/Outbox';
import {openDeckStore} from './deckStore';
import {createLatchStore} from './latchStore';
import type {AppScope, ListenerScope} from './listenerScope';
import {createPreviewStore} from './previewStore';
import {openProfileStore} from './profileStore';
import {openShelfStore} from './shelfStore';
import {openSwipeStore} from './swipeStore';
import {createSyncStore} from './syncStore';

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

  const [profile, shelf] = await Promise.all([
    openProfileStore(scope),
    openShelfStore(scope),
  ]);
  const deck = await openDeckStore(scope, profile);
  const preview = createPreviewStore(scope);
  const stores = {
    profile,
    shelf,
    deck,
    preview,
    swipes: await openSwipeStore(scope, deck, profile),
    latch: createLatchStore(scope, deck, preview),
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
    },
  };
}

export type Listener = Awaited<ReturnType<typeof openListener>>;
export type ListenerStores = Listener['stores'];
