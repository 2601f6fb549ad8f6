import {screen} from '@testing-library/react-native';
import {streamingLinks} from '../../src/services/streamingLinks';
import {startOnTab, tap} from '../support/gestures';
import {shelved} from '../support/records';

test("case 24: all three services' links search for every word", () => {
  const album = {artistName: 'Salt & Ash', title: '20/20 #1?'};
  const links = ['spotify', 'apple', 'youtube'].flatMap(service =>
    streamingLinks(service, album, {os: 'ios', region: 'GB'}),
  );
  expect(links).toEqual([
    'spotify:search:Salt%20%26%20Ash%2020%2020%20%231%3F',
    'https://open.spotify.com/search/Salt%20%26%20Ash%2020%2020%20%231%3F',
    'music://music.apple.com/gb/search?term=Salt%20%26%20Ash%2020%2F20%20%231%3F',
    'https://music.apple.com/gb/search?term=Salt%20%26%20Ash%2020%2F20%20%231%3F',
    'https://music.youtube.com/search?q=Salt%20%26%20Ash%2020%2F20%20%231%3F',
  ]);
});

test('Apple Music on Android has only the web link, in the US store by default', () => {
  const album = {artistName: '雨 + Ash', title: '100%'};
  expect(streamingLinks('apple', album, {os: 'android', region: null})).toEqual(
    ['https://music.apple.com/us/search?term=%E9%9B%A8%20%2B%20Ash%20100%25'],
  );
});

test("opening tries the service's app, then its web search, then says that nothing would", async () => {
  const {phone} = await startOnTab('Shelf', {shelf: [shelved(41)]});
  await tap('Album 41');
  for (const schemes of [['spotify:', 'https:'], ['https:'], []]) {
    phone.schemes = schemes;
    await tap('Open in Spotify');
  }

  expect(phone.opened).toEqual([
    'spotify:search:Artist%2041%20Album%2041',
    'https://open.spotify.com/search/Artist%2041%20Album%2041',
  ]);
  expect(screen.getByText(/would open that link/)).toBeOnTheScreen();
});
