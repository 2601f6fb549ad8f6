import {settle, startStores} from '../support/startStores';
import {createWorld} from '../support/world';

// Written out in full, with no shared fixtures: phones hold exactly this, whatever the code becomes.
const album = {
  id: '101',
  mbReleaseGroupId: null,
  title: 'Album 1',
  artistName: 'Artist 1',
  artistDeezerId: 501,
  coverUrl: null,
  releaseDate: '2025-05-09',
  trackCount: 5,
  availableTrackCount: 5,
  recordType: 'album',
  genres: [],
  isPreRelease: false,
};
const item = {
  album,
  source: 'deck',
  addedAt: '2027-01-07T20:00:00.000Z',
  listened: false,
  listenedAt: null,
};
const card = {
  album,
  score: 1,
  reasons: [{kind: 'genre', genre: 'shoegaze', artists: []}],
  previewTrack: null,
};

const FORMAT_1 = {
  'cache/shelf': {value: {items: [], revision: 0}, chunkIds: []},
  'cache/deck': {cards: [card], building: false, distance: 20, revision: 0},
  outbox: {
    value: {
      items: [
        {
          id: 'a',
          action: 'keep',
          albumId: '101',
          local: {item: {...item, id: 'a'}},
        },
      ],
    },
    chunkIds: [7],
  },
  'outbox/7': [
    {id: 'b', action: 'remove', itemId: 'a', local: {albumId: '101'}},
    {id: 'c', action: 'undo', swipeId: 'a', local: {card}},
    {id: 'd', action: 'skip', albumId: '101', local: null},
    {
      id: 'e',
      action: 'add',
      albumId: '101',
      source: 'friday',
      local: {item: {...item, id: 'e'}},
    },
    {
      id: 'f',
      action: 'listened',
      itemId: 'e',
      listened: true,
      local: {albumId: '101', listenedAt: item.addedAt},
    },
    {id: 'g', action: 'prefer', preferences: {distance: 55}},
  ],
};

test('what a phone stored in format 1 opens whole and is sent', async () => {
  const world = createWorld();
  for (const [name, value] of Object.entries(FORMAT_1)) {
    world.phone.stored.set(
      `v1/${world.phone.session.userId}/${name}`,
      JSON.stringify(value),
    );
  }
  world.goOffline();

  const {app, server} = await startStores(world);
  expect(app.shelf.items).toMatchObject([{id: 'e', album, listened: true}]);
  expect(app.deck).toMatchObject({cards: [], dealtAt: 20});

  world.goOnline();
  await settle();
  expect(server.edits.map(edit => edit.id).join('')).toBe('abcdef');
  expect(server.data.profile.distance).toBe(55);
});
