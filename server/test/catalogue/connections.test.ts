import {connectionsOf} from '../../src/catalogue/rules/connections';
import {refreshTastes} from '../../src/catalogue/upkeep';
import {
  createAlbum,
  createMemberLinks,
  startImportFixture,
} from './importFixture';

const createCatalogue = () =>
  [
    {id: 1, name: 'Glass Harbour'},
    {
      id: 2,
      name: 'Ada Marlow',
      links: [...createMemberLinks(1, 3), {type: 'is person', to: 4}],
    },
    {id: 3, name: 'The Grin'},
    {id: 4, name: 'Marlowe FM'},
    {
      id: 5,
      name: 'Bo Lind',
      links: [{type: 'member of band', to: 1, ended: true}],
    },
    {id: 6, name: 'Harbour Two', links: [{type: 'subgroup', to: 1}]},
    {
      id: 7,
      name: 'Cy Okoro',
      links: [{type: 'supporting musician', to: 1}, ...createMemberLinks(8)],
    },
    {id: 8, name: 'Okoro Trio'},
    {id: 9, name: 'Brass Harbour', links: [{type: 'tribute', to: 1}]},
  ].map(artist => ({...artist, albums: [createAlbum(`Opus ${artist.id}`)]}));

/** Returns rows of [artist_id, relation, through_name, ended, source_is_member]. */
const readConnections = async fixture =>
  (
    await fixture.queryRows(
      `select artist_id, relation, through_name, ended, source_is_member
       from connected_artists order by artist_id`,
    )
  ).map(Object.values);

test.each([
  [[]],
  [['mergedArtists', 'repeatedMembers', 'strayRelations', 'twoDeezerLinks']],
  [['noDeezerLinks', 'musicBrainzBusy', 'deezerBusy', 'deezerHtml']],
])(
  'a band’s connections and their albums are found, with faults %j',
  async faults => {
    const fixture = await startImportFixture(createCatalogue(), {faults});
    await fixture.importTaste([1]);
    expect(await readConnections(fixture)).toEqual([
      [2, 'member', null, false, false],
      [3, 'side_project', 'Ada Marlow', false, false],
      [4, 'solo', 'Ada Marlow', false, false],
      [5, 'member', null, true, false],
      [6, 'side_project', null, false, false],
      [7, 'collaborator', null, false, false],
    ]);
    expect(await fixture.readEligibleTitles()).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map(id => `Opus ${id}`),
    );
  },
);

test('a person is connected to their bands and aliases, not to other members', async () => {
  const fixture = await startImportFixture(createCatalogue());
  await fixture.importTaste([2]);
  expect(await readConnections(fixture)).toEqual([
    [1, 'member', null, false, true],
    [3, 'member', null, false, true],
    [4, 'solo', null, false, false],
  ]);
});

test('a member with no Deezer link is not matched to a more popular artist of the same name', async () => {
  const namesake = {
    id: 10,
    name: 'Bo Lind',
    fans: 9000,
    albums: [createAlbum('Hits')],
  };
  const fixture = await startImportFixture([namesake, ...createCatalogue()], {
    faults: ['noDeezerLinks'],
  });
  await fixture.importTaste([1]);
  expect(
    await fixture.queryRows(
      "select artist_id from connected_artists where name = 'Bo Lind'",
    ),
  ).toEqual([{artist_id: 5}]);
});

test('connections are refreshed after 30 days and no sooner', async () => {
  const catalogue = createCatalogue();
  const fixture = await startImportFixture(catalogue);
  await fixture.importTaste([1]);
  const readConnectedIds = async () =>
    (await readConnections(fixture)).map(([id]) => id);
  catalogue[1].links = createMemberLinks(1, 8);

  await fixture.runJobOn('2027-02-05', refreshTastes);
  await fixture.importTaste([1]);
  expect(await readConnectedIds()).toEqual([2, 3, 4, 5, 6, 7]);

  await fixture.runJobOn('2027-02-07', refreshTastes);
  expect(await readConnectedIds()).toEqual([2, 5, 6, 7, 8]);
});

test('direct connections are limited to 30, current members first', () => {
  const links = Array.from({length: 200}, (_, index) => ({
    kind: 'membership',
    forward: false,
    ended: index < 190,
    mbid: `player ${index}`,
    name: `Player ${index}`,
  }));
  const connections = connectionsOf({mbid: 'orchestra', links}, new Map());
  expect(connections).toHaveLength(30);
  expect(connections.filter(connection => !connection.ended)).toHaveLength(10);
});
