import {screen} from '@testing-library/react-native';
import {ARTISTS} from '../../dev/memory/fixtures';
import {NEW_PROFILE} from '../../dev/memory/memoryData';
import {fill, triggerEvent, tap} from '../support/gestures';
import {renderApp} from '../support/renderApp';
import {createWorld} from '../support/world';

let server;
const search = (text, pauseMs) => fill('Add an artist', text, pauseMs);

beforeEach(async () => {
  const profile = {...NEW_PROFILE, service: 'spotify', genres: ['jazz']};
  ({server} = await renderApp(createWorld({profile})));
});

test('quick typing makes one search, and spaces alone make none', async () => {
  await search('  ');
  await search('g', 50);
  await search('gl', 50);
  await search('gla ');

  expect(server.requestsTo('searchArtists')).toEqual([['gla']]);
  expect(screen.getByText('Glass Harbour')).toBeOnTheScreen();
});

test('a late reply to an earlier search is ignored', async () => {
  let answer;
  jest
    .spyOn(server.calls, 'searchArtists')
    .mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  await search('glass');
  await search('velvet');
  await triggerEvent(() => answer({artists: [ARTISTS[0]]}));

  expect(screen.getByText('Velvet Static')).toBeOnTheScreen();
  expect(screen.queryByText('Glass Harbour')).toBeNull();
});

test('a search that finds nobody or fails says what to do next', async () => {
  await search('zzz');
  expect(screen.getByText('No artist called “zzz”')).toBeOnTheScreen();

  server.fail('searchArtists', 'unreachable');
  await search('ada');
  server.mend();
  await tap('Try again');
  expect(await screen.findByText('Ada Marlow')).toBeOnTheScreen();
});

test('case 18: namesakes can be told apart, and only the chosen one is followed', async () => {
  for (const name of ['Glass Harbour', 'Ada Marlow']) {
    await search(name);
    await tap(name);
  }
  const vega = {...ARTISTS[0], name: 'Vega'};
  server.calls.searchArtists = async () => ({
    artists: [
      {
        ...vega,
        id: '71',
        disambiguation: 'Berlin producer',
        genres: ['techno'],
      },
      {...vega, id: '72', genres: [], fans: 45604},
    ],
  });
  await search('vega');
  expect(screen.getByRole('button', {name: /Berlin/})).toHaveTextContent(
    /Berlin producer.*techno.*1,000 fans/,
  );
  await tap('Vega, 45,604 fans');
  await tap('Done');

  expect(server.requestsTo('changeProfile')[0][0].follow).toEqual([
    '72',
    '4',
    '1',
  ]);
});
