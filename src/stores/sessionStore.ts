import type {Session} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {takeTurns} from '../services/takeTurns';
import {openListener, type Listener} from './listener';
import type {AppScope} from './listenerScope';

export interface SessionState {
  /** False until the keychain and the caches have been read. */
  restored: boolean;
  listener: Listener | null;
  restore(): Promise<void>;
  /** Stops all work and leaves the phone's data as it is. */
  suspend(): Promise<void>;
  signOut(): Promise<void>;
  // These three reject with a `Failure`.
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSessionStore(app: AppScope): StoreApi<SessionState> {
  const {backend, keychain, backgroundTask} = app.ports;
  // A sign-in must not read storage that the last sign-out is still clearing.
  const inTurn = takeTurns();
  const reportStorageFailure = () => app.say('storage_failed');

  return createStore<SessionState>((set, get) => {
    async function open(session: Session) {
      const listener: Listener = await openListener(app, session, () => {
        if (get().listener === listener) {
          app.say('unauthorized');
          void end(listener);
        }
      });
      set({listener});
      void listener.stores.sync.getState().sync();
    }

    async function end(listener: Listener) {
      if (get().listener !== listener) {
        return;
      }
      void listener.stop();
      set({listener: null});
      backgroundTask.cancel().catch(() => {});
      await inTurn(() =>
        Promise.all([
          keychain.clear(),
          listener.storage.eraseAllButUnsentEdits(),
        ]),
      ).catch(reportStorageFailure);
    }

    return {
      restored: false,
      listener: null,

      async restore() {
        await inTurn(async () => {
          const session = await keychain.load();
          if (session) {
            await open(session);
          }
        }).catch(reportStorageFailure);
        set({restored: true});
      },

      suspend: () => inTurn(async () => get().listener?.stop()),

      requestCode: backend.requestCode,

      async verifyCode(email, code) {
        const session = await backend.verifyCode(email, code);
        await inTurn(async () => {
          await keychain.save(session).catch(reportStorageFailure);
          await open(session);
        });
      },

      async signOut() {
        const {listener} = get();
        if (listener) {
          // Offline the token cannot be revoked, but the only copy of it is erased.
          listener.backend.signOut().catch(() => {});
          await end(listener);
        }
      },

      async deleteAccount() {
        const {listener} = get();
        if (listener) {
          await listener.backend.deleteAccount();
          await end(listener);
          await listener.storage.erase().catch(reportStorageFailure);
        }
      },
    };
  });
}
