import type {StoreApi} from 'zustand/vanilla';
import type {AccountStorage} from '../services/AccountStorage';
import type {Outbox} from '../services/Outbox';
import type {ListenerBackend} from '../types/backend';
import type {Ports} from '../types/ports';
import type {Conditions} from './conditionsStore';
import type {Message} from './toastStore';

/** What outlives any one sign-in. */
export interface AppScope {
  ports: Ports;
  conditions: StoreApi<Conditions>;
  say(message: Message): void;
}

/** What a signed-in listener's stores are built from. It ends with their session. */
export interface ListenerScope extends AppScope {
  backend: ListenerBackend;
  storage: AccountStorage;
  outbox: Outbox;
  /** Runs after the outbox has been sent: at start, on reconnect and on return to the foreground. */
  onSync(refresh: () => Promise<void>): void;
  onClose(cleanUp: () => void): void;
}
