import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {showDueFridayNotice} from '../../src/services/fridayNotice';
import {triggerEvent, openTab, startOnTab, tap} from '../support/gestures';
import {pass} from '../support/renderApp';

const welcome = () => screen.queryByText('Sign in with e-mail');

async function swipe(count) {
  await openTab('Deck');
  for (let swiped = 0; swiped < count; swiped++) {
    await tap(swiped % 2 ? 'Skip' : 'Keep');
    await pass(500);
  }
  await openTab('Settings');
}

test('acceptance check 12: analytics off', async () => {
  const {server} = await startOnTab('Deck');
  await swipe(5);
  expect(server.edits).toHaveLength(5);
  expect(server.analyticsEvents).toEqual([]);
});

test('five swipes give five events with consent, and none once it is turned off', async () => {
  const world = await startOnTab('Settings');
  const {server} = world;
  expect(
    screen.getByRole('switch', {name: 'Share usage analytics'}),
  ).not.toBeChecked();
  await tap('Share usage analytics', 'switch');
  await swipe(5);
  expect(server.analyticsEvents).toHaveLength(5);

  // Withdrawing consent does not wait for the server.
  await triggerEvent(world.goOffline);
  await tap('Share usage analytics', 'switch');
  await swipe(5);
  await triggerEvent(world.goOnline);
  expect(server.edits).toHaveLength(10);
  expect(server.analyticsEvents).toHaveLength(5);
});

test('signing out returns to Welcome and ends the session', async () => {
  const {server, phone} = await startOnTab('Settings');
  await tap('Sign out');

  expect(welcome()).toBeOnTheScreen();
  expect(server.requestsTo('signOut')).toHaveLength(1);
  expect(phone.backgroundTaskScheduled).toBe(false);
});

test('signing out with unsent edits asks first', async () => {
  const world = await startOnTab('Settings');
  await triggerEvent(world.goOffline);
  await swipe(2);
  await tap('Sign out');
  expect(screen.getByText(/^2 changes haven't reached/)).toBeOnTheScreen();
  expect(world.phone.session).not.toBeNull();

  await tap('Sign out now');
  expect(welcome()).toBeOnTheScreen();
});

test('deleting the account asks first, then leaves nothing on the phone', async () => {
  const notice = {weekOf: '2027-01-08', albumCount: 2};
  const {server, phone} = await startOnTab('Friday', {notice});
  await showDueFridayNotice(phone.ports);
  server.fail('sendSwipes', 'unavailable');
  await swipe(1);
  await tap('Delete account');
  expect(server.requestsTo('deleteAccount')).toEqual([]);

  await tap('Delete my account');
  await pass(60_000);
  expect(server.requestsTo('deleteAccount')).toHaveLength(1);
  expect(welcome()).toBeOnTheScreen();
  expect([...phone.stored.keys()]).toEqual([]);
  expect(phone).toMatchObject({session: null, backgroundTaskScheduled: false});
});

test('deleting the account clears the cover cache', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await startOnTab('Settings');
  await tap('Delete account');
  await tap('Delete my account');
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('a deletion that fails says so, and keeps the listener signed in', async () => {
  const {server, phone} = await startOnTab('Settings');
  server.fail('deleteAccount', 'unreachable');
  await tap('Delete account');
  await tap('Delete my account');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Tapedrop/);
  expect(phone.session).not.toBeNull();
});
