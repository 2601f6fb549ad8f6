import {screen} from '@testing-library/react-native';
import {trackOf} from '../../dev/memory/fixtures';
import {triggerEvent, openTab, startOnTab, tap} from '../support/gestures';
import {dropOf, dropped, shelved} from '../support/records';
import {restartApp} from '../support/renderApp';

const openFriday = data =>
  startOnTab('Friday', {drops: [dropOf([dropped(41), dropped(42)])], ...data});

test('the album shows at once, and its tracks when they arrive', async () => {
  const {server} = await openFriday();
  const answer = server.hold('getAlbum');
  await tap('Album 41');
  expect(screen.getByText('8 Jan 2027 · 5 tracks')).toBeOnTheScreen();
  expect(screen.queryByText('Track 1')).toBeNull();

  await triggerEvent(answer);
  expect(screen.getByLabelText('Play preview of Track 1')).toHaveTextContent(
    /3:21/,
  );
});

test('Keep shelves the album as from Friday, and Remove takes it off', async () => {
  const {server} = await openFriday();
  await tap('Album 41');
  await tap('Keep');
  expect(server.data.shelf).toMatchObject([
    {album: {title: 'Album 41'}, source: 'friday'},
  ]);

  await tap('Remove');
  expect(server.data.shelf).toEqual([]);
});

test('one track plays at a time, and leaving stops it', async () => {
  const {speaker} = (await openFriday()).phone;
  await tap('Album 41');
  await tap('Play preview of Track 1');
  await tap('Play preview of Track 3');
  expect(speaker.sounding).toBe(trackOf('141', 3).previewUrl);
  expect(screen.getAllByLabelText(/^Pause/)).toHaveLength(1);

  await tap('Pause preview of Track 3');
  expect(speaker.sounding).toBeNull();
  await tap('Play preview of Track 3');
  await tap('Back');
  expect(speaker.loaded).toBeNull();
});

test('a track with no preview says so, and cannot be played', async () => {
  await openFriday({tracks: {141: [{...trackOf('141', 1), previewUrl: null}]}});
  await tap('Album 41');
  expect(
    screen.getByRole('button', {name: 'No preview available'}),
  ).toBeDisabled();
});

test('offline, an album opened before has its tracks, and another gets them on reconnect', async () => {
  const world = await openFriday();
  await tap('Album 41');
  await triggerEvent(world.goOffline);
  await restartApp(world);
  await openTab('Friday');
  await tap('Album 41');
  await tap('Play preview of Track 1');
  expect(screen.getByText('Offline, preview unavailable')).toBeOnTheScreen();

  await tap('Back');
  await tap('Album 42');
  expect(screen.getByText(/Can't reach Tapedrop/)).toBeOnTheScreen();
  await tap('Why Album 42?');
  expect(screen.getByText('By Glass Harbour')).toBeOnTheScreen();
  await tap('Close');
  await triggerEvent(world.goOnline);
  expect(screen.getByText('Track 5')).toBeOnTheScreen();
});

test('"?" stops claiming that a removed album is on the shelf', async () => {
  await startOnTab('Shelf', {shelf: [shelved(41)]});
  await tap('Album 41');
  await tap('Why Album 41?');
  expect(screen.getByText('You kept it')).toBeOnTheScreen();

  await tap('Close');
  await tap('Remove');
  expect(screen.queryByLabelText('Why Album 41?')).toBeNull();
});
