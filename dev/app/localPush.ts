import {wordFridayNotice} from '../../src/services/fridayNotice';
import type {Notifications, PushGateway} from '../../src/types/ports';

export interface LocalPush extends PushGateway {
  /** Shows the Friday notification now, whether or not one is due. */
  pushFriday(albumCount: number): Promise<void>;
}

/** A push gateway with no vendor behind it. */
export const createLocalPush = (display: Notifications): LocalPush => ({
  requestPermission: async () =>
    (await display.requestPermission()) === 'granted',
  getToken: async () => 'local-push-token',
  onOpen: display.onOpen,
  pushFriday: albumCount => display.show(wordFridayNotice(albumCount)),
});
