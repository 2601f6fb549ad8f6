import {randomUUID} from 'node:crypto';
import type {Session} from '@tapedrop/contract';
import type {Backend} from '../../src/types/backend';
import type {NotificationPermission, Ports} from '../../src/types/ports';
import {createMemoryPlayer} from './memoryPlayer';
import {createSignal} from './signal';

/** Every port in memory, with the phone's state open to tests. It outlives a restart of the app. */
export function createMemoryPhone(backend: Backend) {
  const {player, speaker} = createMemoryPlayer();
  const connectivity = createSignal<boolean>();
  const lifecycle = createSignal<boolean>();
  const notificationTaps = createSignal();

  const state = {
    session: null as Session | null,
    stored: new Map<string, string>(),
    online: true,
    timezone: 'UTC',
    hapticTicks: 0,
    permission: 'undecided' as NotificationPermission,
    /** What the listener answers when asked for permission. */
    permissionAnswer: 'granted' as NotificationPermission,
    notifications: [] as {id: string; title: string; body: string}[],
    launchedByNotification: false,
    backgroundTaskScheduled: false,
    /** The link schemes that some installed app handles. */
    schemes: ['https:'],
    opened: [] as string[],
  };

  const ports: Ports = {
    backend,
    player,
    lifecycle,
    keychain: {
      load: async () => state.session,
      async save(session) {
        state.session = session;
      },
      async clear() {
        state.session = null;
      },
    },
    storage: {
      get: async key => state.stored.get(key) ?? null,
      async set(key, value) {
        state.stored.set(key, value);
      },
      remove: async keys => keys.forEach(key => state.stored.delete(key)),
      keys: async () => [...state.stored.keys()],
    },
    connectivity: {
      watch(listener) {
        listener(state.online);
        return connectivity.watch(listener);
      },
    },
    haptics: {tick: () => state.hapticTicks++},
    notifications: {
      getPermission: async () => state.permission,
      requestPermission: async () =>
        (state.permission = state.permissionAnswer),
      async openSystemSettings() {
        state.opened.push('system settings');
      },
      async show(notice) {
        state.notifications.push(notice);
      },
      onOpen(handler) {
        if (state.launchedByNotification) {
          state.launchedByNotification = false;
          handler();
        }
        return notificationTaps.watch(handler);
      },
    },
    backgroundTask: {
      async schedule() {
        state.backgroundTaskScheduled = true;
      },
      async cancel() {
        state.backgroundTaskScheduled = false;
      },
    },
    links: {
      async open(url) {
        if (!state.schemes.some(scheme => url.startsWith(scheme))) {
          throw new Error(`No app handles ${url}`);
        }
        state.opened.push(url);
      },
    },
    device: {
      newUuid: randomUUID,
      timezone: () => state.timezone,
      region: () => 'GB',
    },
  };

  return Object.assign(state, {
    ports,
    speaker,
    setInForeground: lifecycle.emit,
    tapNotification: notificationTaps.emit,
    setOnline(online: boolean) {
      state.online = online;
      connectivity.emit(online);
    },
  });
}
