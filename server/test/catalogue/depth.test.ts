import {range} from 'es-toolkit';
import {requestRelatedImports} from '../../src/catalogue/importRequests';
import {createAlbum, startImportFixture} from './importFixture';

/** Follows artist 1, where each artist's only related artist is the next. */
async function importRelatedChain(options) {
  const catalogue = [1, 2, 3, 4, 5].map(id => ({
    id,
    name: `Artist ${id}`,
    fans: id,
    genres: ['slowcore'],
    similar: [id + 1],
    albums: [createAlbum(`Opus ${id}`)],
  }));
  const fixture = await startImportFixture(catalogue, options);
  await fixture.importTaste([1]);
  return fixture;
}

async function importAfterKeep(fixture, artistId) {
  await requestRelatedImports(fixture.db, [artistId], fixture.context.now());
  await fixture.drainQueue();
}

test('a follow imports two levels of related artists', async () => {
  const fixture = await importRelatedChain();
  expect(await fixture.readEligibleTitles()).toEqual([
    'Opus 1',
    'Opus 2',
    'Opus 3',
  ]);
});

test('a keep imports one level of related artists', async () => {
  const fixture = await importRelatedChain();
  await importAfterKeep(fixture, 3);
  expect((await fixture.readEligibleTitles()).slice(3)).toEqual(['Opus 4']);
});

test('a second keep of the same artist sends no request', async () => {
  const fixture = await importRelatedChain();
  await importAfterKeep(fixture, 3);
  const requestCount = fixture.countRequests();
  await importAfterKeep(fixture, 3);
  expect(fixture.countRequests()).toBe(requestCount);
});

test.each(['mergedArtists', 'noDeezerLinks'])(
  'related artists get their genres under the fault %s',
  async fault => {
    const fixture = await importRelatedChain({faults: [fault]});
    expect(await fixture.queryRows('select genres from artists')).toEqual(
      Array(3).fill({genres: ['slowcore']}),
    );
  },
);

test('an artist found by genre gets a fan count', async () => {
  const albums = [createAlbum('Haze', {genres: ['shoegaze']})];
  const fixture = await startImportFixture([
    {id: 1, name: 'Vega', fans: 7, albums},
  ]);
  await fixture.importTaste([], ['shoegaze']);
  expect(await fixture.queryRows('select fans from artists')).toEqual([
    {fans: 7},
  ]);
});

test('a genre with more albums than one search page is imported completely', async () => {
  const catalogue = range(1000, 1105).map(id => ({
    id,
    name: `Artist ${id}`,
    albums: [
      createAlbum(`Opus ${id}`, {
        genres: ['shoegaze'],
        releaseDate: `2025-0${1 + (id % 9)}-15`,
      }),
    ],
  }));
  const fixture = await startImportFixture(catalogue, {
    faults: ['shuffledPages'],
  });
  await fixture.importTaste([], ['shoegaze']);
  expect(await fixture.readEligibleTitles()).toHaveLength(105);
});
