import {searchResultSchema} from '@tapedrop/contract';
import fc from 'fast-check';
import {makeSearchable} from '../../src/search/makeSearchable';
import {matchArtists} from '../../src/search/matchArtists';
import {addArtist} from '../support/rows';
import {startTestServer} from '../support/testServer';

const TYPED = {
  Björk: ['bjork', 'BJÖRK', 'bjo\u0308rk', 'ｂｊｏｒｋ', 'bj'],
  'The Cure': ['cure', 'the cure', 'the   c'],
  'AC/DC': ['AC/DC', 'acdc', 'ac dc', 'ac-dc'],
  '!!!': ['!!!', '！！！', '!'],
  'Sigur Rós': ['sigur ros', 'ros', 'sigurros'],
  Röyksopp: ['royksopp', 'røyksopp'],
  MØ: ['mo'],
  'Die Weiße Rose': ['weisse', 'WEIẞE'],
  'Ætherial Œuvre': ['aetherial oeuvre'],
  'Stare Dobre Małżeństwo': ['malzenstwo'],
  'Barış Manço': ['baris manco'],
  'Simon & Garfunkel': ['simon and g', 'simon&garfunkel', 'simon garfunkel'],
  'Belle and Sebastian': ['belle & sebastian', 'belle an'],
  'Florence + the Machine': ['florence and the', 'florence+the machine'],
  'Guns N’ Roses': ["guns n' roses", 'guns n roses'],
  "Jane's Addiction": ['janes add', 'jane’s'],
  "L'Impératrice": ['limperatrice', 'imperatrice', "l'im"],
  'A$AP Rocky': ['asap rocky', 'a$ap'],
  'P!nk': ['pink', 'p!nk'],
  'R.E.M.': ['rem', 'r.e.m'],
  Кино: ['кино'],
  宇多田ヒカル: ['宇多田', '宇多田　ヒカル', 'ヒカル', 'ﾋｶﾙ', 'ひかる'],
  バンド: ['バンド', 'ﾊﾞﾝﾄﾞ', 'ハ\u3099ン'],
  ハンド: ['ハンド'],
  방탄소년단: ['방탄'],
  '%_%': ['%_'],
};

let server;

async function addSearchable(name, fans = 0) {
  const artist = await addArtist(server.db, {name, fans});
  await makeSearchable(server.db, [artist.id]);
  return artist;
}

const namesFor = async (query, suggestedIds = []) =>
  searchResultSchema
    .parse({artists: await matchArtists(server.db, query, suggestedIds)})
    .artists.map(artist => artist.name);

beforeAll(async () => {
  server = await startTestServer();
  for (const name of Object.keys(TYPED)) {
    await addSearchable(name);
  }
});
afterAll(() => server.stop());

test.each(
  Object.entries(TYPED).flatMap(([name, queries]) =>
    queries.map(query => [query, name]),
  ),
)('"%s" finds %s', async (query, name) => {
  expect(await namesFor(query)).toContain(name);
});

test.each([
  ['The Bjork', 'Björk'],
  ['cure, the', 'The Cure'],
])('"%s" finds %s despite the added or moved article', async (query, name) => {
  expect(await namesFor(query)).toEqual([name]);
});

test('a voicing mark makes another kana', async () => {
  expect(await namesFor('ハ')).toEqual(['ハンド']);
  expect(await namesFor('ﾊﾞ')).toEqual(['バンド']);
});

test.each([
  ['%', ['%_%']],
  ['_', []],
  ['bj_rk', []],
  ['b%k', []],
  ['\\', []],
  ['\0', []],
  ["'; select 1 --", []],
])('%j is text, not a pattern', async (query, names) => {
  expect(await namesFor(query)).toEqual(names);
});

test('exact names come first, then prefixes by fans, then suggestions', async () => {
  await addSearchable('Lowlife', 50);
  await addSearchable('Low', 5);
  await addSearchable('The Low', 7);
  await addSearchable('Slowdive', 9000);
  const allTime = await addSearchable('All Time Low', 900);
  const lau = await addSearchable('Lau', 9999);

  expect(await namesFor('low', [lau.id, allTime.id])).toEqual([
    'The Low',
    'Low',
    'All Time Low',
    'Lowlife',
    'Lau',
  ]);
});

test('a crowded prefix of any length gives the 20 best known, once each', async () => {
  const names = Array.from({length: 25}, (_, i) => `Zebra Zebras ${i}`);
  for (const [i, name] of names.entries()) {
    await addSearchable(name, i);
  }
  for (const query of ['z', 'ze', 'zeb', 'zebr']) {
    expect(await namesFor(query)).toEqual(names.toReversed().slice(0, 20));
  }
});

test('search follows a change of name or fans', async () => {
  const first = await addSearchable('Quartz Owl', 2);
  const second = await addSearchable('Quartz Fox', 1);
  await server.db.query(
    "update artists set name = 'Quartz Hare', fans = 3 where id = $1",
    [second.id],
  );
  await makeSearchable(server.db, [first.id, second.id]);

  expect(await namesFor('quartz')).toEqual(['Quartz Hare', 'Quartz Owl']);
  expect(await namesFor('fox')).toEqual([]);
});

test('any name, however long or odd, finds itself', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({unit: 'grapheme', maxLength: 300, size: 'max'}),
      async text => {
        const {name} = await addSearchable(`x${text}`);
        expect(await namesFor(name)).toContain(name);
      },
    ),
    {seed: 5, numRuns: 60},
  ));
