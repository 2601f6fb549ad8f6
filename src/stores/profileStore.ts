import type {Profile, ProfileChange} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Preferences} from '../types/changes';
import {applyToProfile} from './applyChange';
import type {ListenerScope} from './listenerScope';
import {createMirror, type Freshness} from './mirror';

export interface ProfileState extends Freshness {
  profile: Profile | null;
  refresh(): Promise<void>;
  /** Shows at once, online or off, and reaches the server through the outbox. */
  prefer(preferences: Preferences): void;
  /** For changes that the server must check first. Rejects with a `Failure`. */
  save(change: ProfileChange): Promise<void>;
}

export async function openProfileStore(
  scope: ListenerScope,
): Promise<StoreApi<ProfileState>> {
  const {backend, outbox, ports} = scope;

  const store = createStore<ProfileState>(() => ({
    profile: null,
    refreshing: false,
    failure: null,
    refresh: () => mirror.refresh(),
    prefer: preferences =>
      outbox.add({id: ports.device.newUuid(), action: 'prefer', preferences}),
    save: async change => mirror.receive(await backend.changeProfile(change)),
  }));

  const mirror = createMirror<Profile>(scope, {
    slot: scope.storage.cache('profile'),
    fetch: backend.getProfile,
    apply: applyToProfile,
    onChange: (profile, freshness): void =>
      store.setState({profile, ...freshness}),
  });

  // Each zone is sent once, so a refused one, or a second phone abroad, starts no loop.
  let reportedZone: string | undefined;
  store.subscribe(({profile, refreshing, prefer}, before) => {
    if (!profile || refreshing || !before.refreshing) {
      return;
    }
    const timezone = ports.device.timezone();
    if (timezone !== profile.timezone && timezone !== reportedZone) {
      reportedZone = timezone;
      prefer({timezone});
    }
  });

  await mirror.loadCache();
  return store;
}
