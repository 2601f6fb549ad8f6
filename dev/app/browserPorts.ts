import {createBackendService} from '../../src/services/BackendService';
import {showDueFridayNotice} from '../../src/services/fridayNotice';
import type {Ports} from '../../src/types/ports';
import {createBrowserBackgroundTask} from './browserBackgroundTask';
import {createBrowserNotifications} from './browserNotifications';
import {createBrowserPlayer} from './browserPlayer';
import {createLocalPush} from './localPush';

const SESSION_KEY = 'keychain';

function listenTo(
  target: EventTarget,
  types: string[],
  listener: (event: Event) => void,
) {
  types.forEach(type => target.addEventListener(type, listener));
  return () =>
    types.forEach(type => target.removeEventListener(type, listener));
}

export function createBrowserPorts(apiUrl: string): Ports {
  const push = createLocalPush(createBrowserNotifications());
  // Type pushFriday(3) in the browser's console.
  Object.assign(window, {pushFriday: push.pushFriday});

  const ports: Ports = {
    backend: createBackendService(apiUrl),
    player: createBrowserPlayer(),
    notifications: createBrowserNotifications(),
    keychain: {
      load: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
      save: async session =>
        localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
      clear: async () => localStorage.removeItem(SESSION_KEY),
    },
    storage: {
      get: async key => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async keys => keys.forEach(key => localStorage.removeItem(key)),
      keys: async () => Object.keys(localStorage),
    },
    // Only changes count: navigator.onLine is false with no network, although localhost answers.
    connectivity: {
      watch: listener =>
        listenTo(window, ['online', 'offline'], event =>
          listener(event.type === 'online'),
        ),
    },
    lifecycle: {
      watch: listener =>
        listenTo(document, ['visibilitychange'], () =>
          listener(!document.hidden),
        ),
    },
    haptics: {tick: () => navigator.vibrate?.(10)},
    backgroundTask: createBrowserBackgroundTask(() =>
      showDueFridayNotice(ports),
    ),
    links: {
      async open(url) {
        if (!url.startsWith('https:')) {
          throw new Error('A browser has no streaming apps');
        }
        window.open(url, '_blank', 'noopener');
      },
    },
    device: {
      newUuid: () => crypto.randomUUID(),
      timezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      region: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null,
    },
    push,
    analytics: {track: event => console.info('analytics', event)},
  };
  return ports;
}
