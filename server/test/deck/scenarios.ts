import {range, uniq} from 'es-toolkit';
import fc from 'fast-check';
import {inTransaction} from '../../src/database/pool';
import {addAlbum, addArtist, connect} from '../support/rows';
import {startTestServer} from '../support/testServer';
import {change, deckOf, idsOf, NOW, swipe, undo} from './support';

const ARTIST_IDS = range(1, 61);
const DAY_MS = 86_400_000;
/** Fewer than the cap on a listener's genres, so every genre of a followed artist counts. */
const GENRES = [
  'rock',
  'pop',
  'jazz',
  'shoegaze',
  'slowcore',
  'idm',
  'emo',
  'house',
  'trap',
  'funk',
  'disco',
  'mpb',
];

const artistIdArbitrary = fc.constantFrom(...ARTIST_IDS);
const distanceArbitrary = fc.integer({min: 0, max: 100});
const genresArbitrary = fc.shuffledSubarray(GENRES, {maxLength: 3});
const picksArbitrary = fc.subarray(GENRES, {minLength: 1, maxLength: 3});

const artistArbitrary = fc.record({
  fans: fc.nat(1_000_000),
  genres: genresArbitrary,
  related_ids: fc.shuffledSubarray(ARTIST_IDS, {maxLength: 4}),
});

const albumArbitrary = fc.record({
  artistId: artistIdArbitrary,
  coArtistIds: fc.oneof(
    {arbitrary: fc.constant([]), weight: 5},
    {arbitrary: fc.tuple(artistIdArbitrary), weight: 1},
  ),
  genres: genresArbitrary,
  release_date: fc.constantFrom(
    '2023-01-06',
    '2023-01-07',
    '2023-04-01',
    '2025-06-06',
    '2026-11-20',
    '2027-02-05',
  ),
});

const connectionArbitrary = fc.record({
  sourceId: artistIdArbitrary,
  targetId: artistIdArbitrary,
  relation: fc.constantFrom('member', 'solo', 'side_project', 'collaborator'),
  source_is_member: fc.boolean(),
  ended: fc.boolean(),
  through_name: fc.constantFrom(null, 'Ada Marlow'),
});

const createActionArbitrary = (type, value) =>
  fc.record({type: fc.constant(type), value});

const actionArbitrary = fc.oneof(
  createActionArbitrary('keepCards', fc.integer({min: 1, max: 3})),
  createActionArbitrary('skipCards', fc.constantFrom(1, 4, 30)),
  createActionArbitrary('undoSwipes', fc.integer({min: 1, max: 3})),
  createActionArbitrary('setDistance', distanceArbitrary),
  createActionArbitrary('setGenres', picksArbitrary),
  createActionArbitrary('replaceFollow', artistIdArbitrary),
  createActionArbitrary('hideCard', fc.nat(3)),
  createActionArbitrary('advanceDays', fc.constantFrom(1, 100, 181)),
);

/** A catalogue, a listener and a sequence of actions. */
export const scenarioArbitrary = fc.record({
  artists: fc.tuple(...ARTIST_IDS.map(() => artistArbitrary)),
  albums: fc.array(albumArbitrary, {
    minLength: 20,
    maxLength: 140,
    size: 'max',
  }),
  connections: fc.array(connectionArbitrary, {minLength: 30, maxLength: 40}),
  follows: fc.shuffledSubarray(ARTIST_IDS, {minLength: 3, maxLength: 6}),
  genres: picksArbitrary,
  distance: distanceArbitrary,
  actions: fc.array(actionArbitrary, {minLength: 10, maxLength: 10}),
});

async function insertCatalogue(db, {artists, albums, connections}) {
  const artistRows = new Map();
  for (const id of ARTIST_IDS) {
    artistRows.set(id, await addArtist(db, {id, ...artists[id - 1]}));
  }
  for (const {artistId, coArtistIds, ...columns} of albums) {
    await addAlbum(db, artistRows.get(artistId), {
      credited_ids: uniq([artistId, ...coArtistIds]),
      ...columns,
    });
  }
  for (const {sourceId, targetId, ...columns} of connections) {
    await connect(
      db,
      artistRows.get(sourceId),
      artistRows.get(targetId),
      columns,
    );
  }
}

/** The reply to `GET /deck`, and the database's rows just after it. */
async function readSnapshot({db, context}, listener) {
  const deck = await deckOf(listener);
  // As JSON, because pg returns the elements of a bigint[] as strings.
  const readTable = async table =>
    (await db.query(`select to_json(${table}) as json from ${table}`)).rows.map(
      row => row.json,
    );
  const readById = async table =>
    new Map((await readTable(table)).map(row => [row.id, row]));
  return {
    deck,
    now: context.now(),
    distance: (await readTable('users'))[0].distance,
    artists: await readById('artists'),
    albums: await readById('albums'),
    connections: await readTable('connected_artists'),
    storedCards: await readTable('deck_cards'),
    followedIds: (await readTable('followed_artists')).map(
      row => row.artist_id,
    ),
    pickedGenres: (await readTable('genre_picks')).map(row => row.genre),
    shelvedIds: (await readTable('shelf_items')).map(row => row.album_id),
  };
}

/** Each action takes its generated value and the latest snapshot. */
function createActions(server, listener) {
  const swipeIds = [];
  const swipeTopCards = async (action, count, {deck}) => {
    swipeIds.push(
      ...(await swipe(listener, action, idsOf(deck).slice(0, count))),
    );
  };
  return {
    keepCards: (count, snapshot) => swipeTopCards('keep', count, snapshot),
    skipCards: (count, snapshot) => swipeTopCards('skip', count, snapshot),
    undoSwipes: count => undo(listener, swipeIds.splice(-count).reverse()),
    setDistance: distance => change(listener, {distance}),
    setGenres: genres => change(listener, {genres}),
    replaceFollow: (artistId, {followedIds}) =>
      followedIds.includes(artistId) ||
      change(listener, {
        follow: [String(artistId)],
        unfollow: [String(followedIds[0])],
      }),
    hideCard: (index, {deck}) =>
      server.db.query(
        "update albums set hidden_reason = 'live' where id = $1",
        [idsOf(deck)[index]],
      ),
    advanceDays: (dayCount, {now}) =>
      server.setNow(now.getTime() + dayCount * DAY_MS),
  };
}

/** Runs `scenario` on a new server. Returns a snapshot from the start and after each action. */
export async function runScenario(scenario) {
  const {follows, genres, distance} = scenario;
  const server = await startTestServer({now: NOW});
  try {
    await inTransaction(server.db, tx => insertCatalogue(tx, scenario));
    const listener = await server.addListener({follows, genres, distance});
    const actions = createActions(server, listener);
    const snapshots = [await readSnapshot(server, listener)];
    for (const {type, value} of scenario.actions) {
      await actions[type](value, snapshots.at(-1));
      snapshots.push(await readSnapshot(server, listener));
    }
    return snapshots;
  } finally {
    await server.stop();
  }
}
