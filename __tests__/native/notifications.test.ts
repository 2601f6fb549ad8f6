import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifications} from '../../src/native/notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1},
  EventType: {DISMISSED: 0, PRESS: 1},
  default: {
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

let notifications;

beforeEach(() => {
  Object.values(notifee).forEach(method => method.mockReset());
  notifications = createNotifications(new Map());
});

describe('permission', () => {
  function mockDevice(os, version, status) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
  }

  test.each([
    ['ios', '26.0', 'NOT_DETERMINED', 'undecided'],
    ['ios', '26.0', 'DENIED', 'denied'],
    ['ios', '26.0', 'AUTHORIZED', 'granted'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted'],
  ])('on %s %s, maps %s to %s', async (os, version, status, expected) => {
    mockDevice(os, version, status);

    expect(await notifications.getPermission()).toBe(expected);
  });

  test('is undecided on Android 13 before the first request', async () => {
    mockDevice('android', 33, 'DENIED');

    expect(await notifications.getPermission()).toBe('undecided');
  });

  test('is denied on Android 13 after a refused request', async () => {
    mockDevice('android', 33, 'DENIED');

    await notifications.requestPermission();

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('is denied when the Friday channel is blocked', async () => {
    mockDevice('android', 33, 'AUTHORIZED');
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.getPermission()).toBe('denied');
  });
});

describe('taps', () => {
  function emitEvent(subscribeMethod, type) {
    const [observer] = notifee[subscribeMethod].mock.lastCall;
    return observer({type});
  }

  async function registerHandler() {
    const handler = jest.fn();
    notifications.onOpen(handler);
    await jest.advanceTimersByTimeAsync(0);
    return handler;
  }

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap received through %s',
    async subscribeMethod => {
      const handler = await registerHandler();

      await emitEvent(subscribeMethod, EventType.PRESS);

      expect(handler).toHaveBeenCalledTimes(1);
    },
  );

  test('ignores a dismissal', async () => {
    const handler = await registerHandler();

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });

  test('reports a buffered tap to the first handler only', async () => {
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    expect(await registerHandler()).toHaveBeenCalledTimes(1);
    expect(await registerHandler()).not.toHaveBeenCalled();
  });

  test('reports the initial notification to the first handler only', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification: {}});

    expect(await registerHandler()).toHaveBeenCalledTimes(1);
    expect(await registerHandler()).not.toHaveBeenCalled();
  });
});
