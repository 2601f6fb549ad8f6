import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import i18n from '../i18n';
import type {
  KeyValueStorage,
  NotificationPermission,
  Notifications,
} from '../types/ports';

const CHANNEL_ID = 'friday';
const HAS_REQUESTED_PERMISSION_KEY =
  'device/hasRequestedNotificationPermission';
const RUNTIME_PERMISSION_MIN_API_LEVEL = 33;

/** Subscribes to notifee immediately, and buffers a tap until a handler is registered. */
function watchTaps(): Notifications['onOpen'] {
  const handlers = new Set<() => void>();
  let hasPendingTap = false;
  let isInitialNotificationConsumed = false;

  function reportTap() {
    hasPendingTap = handlers.size === 0;
    handlers.forEach(handler => handler());
  }

  async function handleEvent({type}: Event) {
    if (type === EventType.PRESS) {
      reportTap();
    }
  }

  /** Android returns the same initial notification for the lifetime of the activity. */
  async function consumeInitialNotification() {
    if (isInitialNotificationConsumed) {
      return null;
    }
    isInitialNotificationConsumed = true;
    return notifee.getInitialNotification();
  }

  async function reportPendingTap() {
    const initialNotification = await consumeInitialNotification();
    if (initialNotification || hasPendingTap) {
      reportTap();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return handler => {
    handlers.add(handler);
    void reportPendingTap();
    return () => handlers.delete(handler);
  };
}

export function createNotifications(storage: KeyValueStorage): Notifications {
  /** Android reports DENIED both before the first permission request and after a refusal. */
  const isAndroidPermissionUnrequested = async () =>
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_MIN_API_LEVEL &&
    !(await storage.get(HAS_REQUESTED_PERMISSION_KEY));

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undecided';
      case AuthorizationStatus.DENIED:
        return (await isAndroidPermissionUnrequested())
          ? 'undecided'
          : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL_ID))
          ? 'denied'
          : 'granted';
    }
  }

  return {
    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      await storage.set(HAS_REQUESTED_PERMISSION_KEY, 'true');
      return getPermission();
    },

    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    async show(notice) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('system.fridayChannel'),
        sound: 'default',
      });
      await notifee.displayNotification({
        ...notice,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default', launchActivity: 'default'},
        },
        ios: {sound: 'default'},
      });
    },

    onOpen: watchTaps(),
  };
}
