import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {ARTISTS} from '../../dev/memory/fixtures';
import {showDueFridayNotice} from '../../src/services/fridayNotice';
import {
  triggerEvent,
  leaveAndReturn,
  openTab,
  startOnTab,
  tap,
} from '../support/gestures';
import {dropOf, dropped, shelved} from '../support/records';
import {pass, restartApp} from '../support/renderApp';

const PRE_RELEASE = {
  releaseDate: '2027-02-05',
  trackCount: 11,
  availableTrackCount: 4,
  isPreRelease: true,
};

const openFriday = (...drops) => startOnTab('Friday', {drops});
const card = name => screen.getByRole('button', {name});

test('acceptance check 3: connected artists', async () => {
  const memberReason = {
    kind: 'connection',
    artist: ARTISTS[0],
    relation: 'member',
    followedIsMember: false,
    ended: false,
    through: null,
  };
  const soloEntry = dropped(41, {artistName: 'Ada Marlow'});
  await openFriday(
    dropOf([
      {...soloEntry, via: 'Glass Harbour', reasons: [memberReason]},
      dropped(42),
    ]),
  );

  expect(card('Album 41')).toHaveTextContent(
    /Ada Marlow.*8 Jan.*via Glass Harbour/,
  );
  expect(card('Album 42')).not.toHaveTextContent(/via/);
  await tap('Why Album 41?');
  expect(screen.getByText('Member of a band you follow')).toBeOnTheScreen();
});

test('acceptance check 4: pre-release label', async () => {
  await openFriday(dropOf([dropped(41, PRE_RELEASE), dropped(42)]));
  expect(card('Album 41')).toHaveTextContent(/5 Feb.*Pre-release/);
  expect(card('Album 42')).not.toHaveTextContent(/Pre-release/);

  await tap('Album 41');
  expect(screen.getByText('Pre-release')).toBeOnTheScreen();
  expect(screen.getByText(/4 of 11 tracks/)).toBeOnTheScreen();
});

test('acceptance check 11: empty drop', async () => {
  const {phone} = await openFriday(dropOf([]));
  await showDueFridayNotice(phone.ports);

  expect(phone.permission).toBe('granted');
  expect(phone.notifications).toEqual([]);
  expect(
    screen.getByText('No new albums from your artists this Friday'),
  ).toBeOnTheScreen();
  await tap('Go to the Deck');
  expect(screen.getByRole('button', {name: 'Skip'})).toBeOnTheScreen();
});

test('pulling rebuilds the drop, as does the refresh button', async () => {
  const {server} = await openFriday(dropOf([]));
  server.data.drops = [dropOf([dropped(41)])];
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await pass();
  expect(screen.getByText('8 Jan · 1 new album')).toBeOnTheScreen();

  server.fail('rebuildDrop', 'timeout');
  await tap('Refresh');
  expect(server.requestsTo('rebuildDrop')).toHaveLength(2);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(card('Album 41')).toBeOnTheScreen();
});

test('earlier drops open by the arrows and from the list', async () => {
  await openFriday(
    dropOf([dropped(41)]),
    dropOf([dropped(42)], {weekOf: '2027-01-01'}),
    dropOf([dropped(43), dropped(44)], {weekOf: '2026-12-25'}),
  );
  expect(screen.getByLabelText('Later drop')).toBeDisabled();
  await tap('8 Jan · 1 new album');
  await tap('25 Dec 2026', 'radio');
  expect(screen.getByText('25 Dec · 2 new albums')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earlier drop')).toBeDisabled();

  await tap('Later drop');
  expect(card('Album 42')).toBeOnTheScreen();
  expect(screen.queryByText('Album 43')).toBeNull();
});

test('albums appear by themselves while imports run, and the asking then stops', async () => {
  const {server} = await startOnTab('Friday', {building: true});
  expect(screen.getByText('Checking your artists')).toBeOnTheScreen();

  Object.assign(server.data, {building: false, drops: [dropOf([dropped(41)])]});
  await pass(3000);
  expect(card('Album 41')).toBeOnTheScreen();
  const asked = server.requestsTo('getDrop').length;
  await pass(10_000);
  expect(server.requestsTo('getDrop')).toHaveLength(asked);
});

test('the cached drop shows offline, and with a spinner while the server is slow', async () => {
  const world = await openFriday(dropOf([dropped(41)]));
  await triggerEvent(world.goOffline);
  await restartApp(world);
  await openTab('Friday');
  expect(card('Album 41')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  world.server.data.drops = [dropOf([dropped(42)])];
  const answer = world.server.hold('getDrop');
  await triggerEvent(world.goOnline);
  expect(card('Album 41')).toBeOnTheScreen();
  expect(screen.getByLabelText('Updating')).toBeOnTheScreen();

  await triggerEvent(answer);
  expect(card('Album 42')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Updating')).toBeNull();
});

describe('case 20: the tab points to a late album until it has been seen', () => {
  const LINE = '1 late album added to 8 Jan';
  const late = dropOf([dropped(41), dropped(42)], {
    unseenCount: 1,
    lateCount: 1,
  });

  test('in the latest drop', async () => {
    await openFriday(late);
    expect(screen.getByText(LINE)).toBeOnTheScreen();
    await openTab('Deck');
    await openTab('Friday');
    expect(screen.queryByText(LINE)).toBeNull();
  });

  test('in an earlier drop', async () => {
    await openFriday(dropOf([], {weekOf: '2027-01-15'}), late);
    await tap(LINE);
    expect(card('Album 42')).toBeOnTheScreen();
    await tap('Later drop');
    expect(screen.queryByText(LINE)).toBeNull();
  });
});

test('case 21: the badge goes once the album is out, on the shelf too', async () => {
  const {server, phone} = await startOnTab('Shelf', {
    shelf: [shelved(41, PRE_RELEASE)],
    drops: [dropOf([dropped(41, PRE_RELEASE)])],
  });
  expect(screen.getByText('Pre-release')).toBeOnTheScreen();

  const out = {...PRE_RELEASE, availableTrackCount: 11, isPreRelease: false};
  server.data.shelf = [shelved(41, out)];
  server.data.drops = [dropOf([dropped(41, out)], {weekOf: '2027-02-05'})];
  await leaveAndReturn(phone);
  for (const tab of ['Shelf', 'Friday']) {
    await openTab(tab);
    expect(card('Album 41')).not.toHaveTextContent(/Pre-release/);
  }
});
