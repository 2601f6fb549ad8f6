import type {
  NotificationPermission,
  Notifications,
} from '../../src/types/ports';
import {createSignal} from '../memory/signal';

/** Draws a notification as a banner in the page. Open the preview with `?notifications=denied` to refuse permission. */
export function createBrowserNotifications(): Notifications {
  const taps = createSignal();
  const banner = document.createElement('button');
  banner.className = 'notification';
  banner.onclick = () => {
    banner.remove();
    taps.emit();
  };

  const getPermission = async (): Promise<NotificationPermission> =>
    new URLSearchParams(location.search).get('notifications') === 'denied'
      ? 'denied'
      : 'granted';

  return {
    getPermission,
    requestPermission: getPermission,
    openSystemSettings: async () => location.assign(location.pathname),
    async show({title, body}) {
      banner.textContent = `${title}\n${body}`;
      document.body.append(banner);
    },
    onOpen: taps.watch,
  };
}
