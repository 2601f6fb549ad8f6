import {screen} from '@testing-library/react-native';
import {createLocalPush} from '../../dev/app/localPush';
import {showDueFridayNotice} from '../../src/services/fridayNotice';
import {
  triggerEvent,
  leaveAndReturn,
  openTab,
  startOnTab,
  tap,
} from '../support/gestures';
import {dropOf, dropped} from '../support/records';
import {pass, renderApp, restartApp} from '../support/renderApp';
import {createWorld} from '../support/world';

const notice = {weekOf: '2027-01-08', albumCount: 2};
const drops = [
  dropOf([dropped(41), dropped(42)], {unseenCount: 2}),
  dropOf([dropped(43)], {weekOf: '2027-01-01'}),
];

describe('the background check', () => {
  let server, phone;
  beforeEach(() => {
    ({server, phone} = createWorld({notice}));
    phone.permission = 'granted';
  });

  test('shows one notice a week, with no screen open', async () => {
    await showDueFridayNotice(phone.ports);
    await showDueFridayNotice(phone.ports);
    server.data.notice = {weekOf: '2027-01-15', albumCount: 1};
    await showDueFridayNotice(phone.ports);

    expect(phone.notifications.map(({body}) => body)).toEqual([
      '2 new albums are in',
      '1 new album is in',
    ]);
  });

  test('keeps the notice until there is permission and a connection', async () => {
    phone.permission = 'denied';
    await showDueFridayNotice(phone.ports);
    phone.permission = 'granted';
    server.fail('everything', 'unreachable');
    await expect(showDueFridayNotice(phone.ports)).rejects.toThrow(
      'unreachable',
    );
    expect(phone.notifications).toEqual([]);

    server.mend();
    await showDueFridayNotice(phone.ports);
    expect(phone.notifications).toHaveLength(1);
  });

  test('shows and stores nothing for a listener who signs out meanwhile', async () => {
    const answer = server.hold('getDropNotice');
    const check = showDueFridayNotice(phone.ports);
    await pass();
    phone.session = null;
    answer();
    await check;

    expect(phone.notifications).toEqual([]);
    expect(phone.stored.size).toBe(0);
  });
});

describe('a tap', () => {
  test('opens the new drop from wherever the app was left', async () => {
    const {server, phone} = await startOnTab('Friday', {drops});
    await tap('Earlier drop');
    await openTab('Settings');
    await tap('Artists');
    server.data.drops = [
      dropOf([dropped(44)], {weekOf: '2027-01-15'}),
      ...drops,
    ];
    await triggerEvent(phone.tapNotification);

    expect(screen.getByText('15 Jan · 1 new album')).toBeOnTheScreen();
  });

  test('closes a sheet that would cover Friday', async () => {
    const {phone} = await startOnTab('Deck', {drops});
    await tap('Why Album 1?');
    await triggerEvent(phone.tapNotification);
    expect(
      screen.queryByText('Why this tape?', {includeHiddenElements: true}),
    ).toBeNull();
  });

  test('opens Friday from a cold start', async () => {
    const world = createWorld({drops});
    world.phone.launchedByNotification = true;
    await renderApp(world);
    expect(screen.getByText('8 Jan · 2 new albums')).toBeOnTheScreen();
  });

  test('opens Friday each time through a push gateway, whose token is saved', async () => {
    const world = createWorld({drops});
    const vendor = createWorld().phone;
    world.phone.ports.push = createLocalPush(vendor.ports.notifications);
    await renderApp(world);
    expect(world.server.data.profile.pushToken).toBe('local-push-token');

    for (const tab of ['Shelf', 'Deck']) {
      await openTab(tab);
      await triggerEvent(vendor.tapNotification);
      expect(screen.getByText('Album 41')).toBeOnTheScreen();
    }
  });
});

describe('with permission denied', () => {
  const badge = () => screen.queryByLabelText('Friday, 2 new albums');
  let world;
  beforeEach(async () => {
    world = createWorld({drops});
    world.phone.permissionAnswer = 'denied';
    await renderApp(world);
  });

  test('the tab has a badge until the drop is seen, offline too', async () => {
    expect(badge()).toBeOnTheScreen();
    await triggerEvent(world.goOffline);
    await openTab('Friday');
    expect(badge()).toBeNull();

    await restartApp(world);
    expect(badge()).toBeNull();
    await triggerEvent(world.goOnline);
    expect(badge()).toBeNull();
    expect((await world.server.calls.getDrop()).weeks[0].unseenCount).toBe(0);
  });

  test('Settings says so, until the listener comes back having allowed it', async () => {
    const LINE = 'Notifications are off in system settings';
    await openTab('Settings');
    await tap(LINE);
    expect(world.phone.opened).toEqual(['system settings']);

    world.phone.permission = 'granted';
    await leaveAndReturn(world.phone);
    expect(screen.queryByText(LINE)).toBeNull();
    expect(badge()).toBeNull();
  });
});

test('the toggle cancels and schedules the background task', async () => {
  const {server, phone} = await startOnTab('Settings');
  for (const isOn of [false, true]) {
    await tap('Friday notification', 'switch');
    expect(phone.backgroundTaskScheduled).toBe(isOn);
    expect(server.data.profile.notifyFriday).toBe(isOn);
  }
});
