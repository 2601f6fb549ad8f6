import {screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {triggerEvent, openTab, startOnTab, tap} from '../support/gestures';
import {shelved} from '../support/records';
import {pass, restartApp} from '../support/renderApp';

const openShelf = (numbers = [41, 42, 43]) =>
  startOnTab('Shelf', {shelf: numbers.map(number => shelved(number))});

const titles = () =>
  screen.queryAllByText(/^Album \d+$/).map(title => title.props.children);

async function choose(title, option) {
  await tap(`Options for ${title}`);
  await tap(option);
}

test('an empty shelf leads to the Deck', async () => {
  await openShelf([]);
  expect(
    screen.getByText(
      'Your shelf is empty. Keep albums from the Deck or the Friday drop.',
    ),
  ).toBeOnTheScreen();
  await tap('Go to the Deck');
  expect(screen.getByRole('button', {name: 'Skip'})).toBeOnTheScreen();
});

test('the filters follow what is marked as listened', async () => {
  await openShelf();
  await choose('Album 42', 'Mark as listened');
  await tap('Not yet listened', 'radio');
  expect(titles()).toEqual(['Album 41', 'Album 43']);
  await tap('Listened', 'radio');
  expect(titles()).toEqual(['Album 42']);

  await choose('Album 42', 'Mark as not yet listened');
  await tap('Show all');
  expect(titles()).toEqual(['Album 41', 'Album 42', 'Album 43']);
});

test('edits made offline show at once, outlast a restart and sync later', async () => {
  const world = await openShelf();
  await triggerEvent(world.goOffline);
  await choose('Album 41', 'Remove from shelf');
  await choose('Album 43', 'Mark as listened');
  await restartApp(world);
  await openTab('Shelf');
  expect(titles()).toEqual(['Album 42', 'Album 43']);
  expect(
    screen.getByLabelText('Album 43 by Artist 43, Listened'),
  ).toBeOnTheScreen();

  await triggerEvent(world.goOnline);
  expect(world.server.data.shelf.map(item => item.listened)).toEqual([
    false,
    true,
  ]);
});

test('the menu closes on "Open in", so it cannot cover the error message', async () => {
  const {phone} = await openShelf();
  phone.schemes = [];
  await choose('Album 41', 'Open in Spotify');
  expect(screen.getByText(/would open that link/)).toBeOnTheScreen();
  expect(screen.queryByText('On your shelf')).toBeNull();
});

test('swipes leave the grid alone until it is in view again', async () => {
  await openShelf([41]);
  await openTab('Deck');
  const {props} = screen.UNSAFE_getByType(FlatList);
  for (const key of ['Keep', 'Skip', 'Keep']) {
    await tap(key);
    await pass(500);
  }
  expect(screen.UNSAFE_getByType(FlatList).props).toBe(props);

  await openTab('Shelf');
  expect(titles()).toEqual(['Album 3', 'Album 1', 'Album 41']);
});

test('a shelf of 2,000 opens by drawing one screenful', async () => {
  await openShelf(Array.from({length: 2000}, (_, index) => 41 + index));
  expect(titles()).toHaveLength(8);
});
