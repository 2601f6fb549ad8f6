import {screen} from '@testing-library/react-native';
import {ONBOARDED_PROFILE} from '../../dev/memory/memoryData';
import {fill, openTab, startOnTab, tap} from '../support/gestures';
import {shelved} from '../support/records';

async function openSetting(name, data) {
  const world = await startOnTab('Settings', data);
  await tap(name);
  return world;
}

test('acceptance check 10: service switch', async () => {
  const shelf = [shelved(41), shelved(42), shelved(43)];
  const {server, phone} = await openSetting('Listening service', {shelf});
  await tap('YouTube Music', 'radio');
  await tap('Back');
  expect(server.requestsTo('changeProfile')).toEqual([[{service: 'youtube'}]]);

  await openTab('Shelf');
  expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(3);
  await tap('Options for Album 42');
  await tap('Open in YouTube Music');
  expect(phone.opened).toEqual([
    'https://music.youtube.com/search?q=Artist%2042%20Album%2042',
  ]);
});

describe('genres', () => {
  test('need one pick, and a failed save loses none', async () => {
    const {server} = await openSetting('Genres');
    await tap('shoegaze', 'checkbox');
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();

    await tap('jazz', 'checkbox');
    server.fail('changeProfile', 'unavailable');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/briefly unavailable/);

    server.mend();
    await tap('Save');
    expect(screen.getByLabelText('Genres, jazz')).toBeOnTheScreen();
  });

  test('are not dropped unsaved without a question', async () => {
    await openSetting('Genres');
    await tap('jazz', 'checkbox');
    await tap('Back');
    await tap('Cancel');
    expect(screen.getByRole('checkbox', {name: 'jazz'})).toBeChecked();

    await tap('Back');
    await tap('Discard changes');
    expect(screen.getByLabelText('Genres, shoegaze')).toBeOnTheScreen();
  });
});

describe('artists', () => {
  test('cannot go below 3, until another is added', async () => {
    const {server} = await openSetting('Artists');
    await tap('Remove Glass Harbour');
    expect(screen.getByText(/^Follow at least 3 artists/)).toBeOnTheScreen();
    expect(server.data.profile).toEqual(ONBOARDED_PROFILE);

    await fill('Add an artist', 'north');
    await tap('North Parade');
    expect(screen.getByText('Following 4')).toBeOnTheScreen();
    await tap('Remove Glass Harbour');
    expect(screen.queryByText('Glass Harbour')).toBeNull();
    expect(server.data.profile.artists.map(({id}) => id)).toEqual([
      '2',
      '3',
      '5',
    ]);
  });

  test('a refused follow says why, and keeps the search', async () => {
    const {server} = await openSetting('Artists');
    server.fail('changeProfile', 'too_many_artists');
    await fill('Add an artist', 'north');
    await tap('North Parade');

    expect(screen.getByText(/up to 500 artists/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an artist')).toHaveDisplayValue('north');
  });

  test('have their connected artists under them, read-only', async () => {
    const member = {relation: 'member', followedIsMember: false, ended: false};
    const connected = [
      {...member, name: 'Ada Marlow'},
      {...member, name: 'Orla Finch'},
      {...member, name: 'Sam Reed', ended: true},
      {...member, name: 'Wooden Ink', relation: 'side_project'},
    ];
    await openSetting('Artists', {connections: {1: connected}});

    for (const line of [
      'Members: Ada Marlow, Orla Finch',
      'Former members: Sam Reed',
      'Side projects: Wooden Ink',
    ]) {
      expect(screen.getByText(line)).toBeOnTheScreen();
    }
    expect(screen.getAllByLabelText(/^Remove/)).toHaveLength(3);
  });
});
