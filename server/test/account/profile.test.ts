import {connectionsSchema, profileSchema} from '@tapedrop/contract';
import {keep, phoneOf} from '../support/edits';
import {addArtist, connect} from '../support/rows';
import {startServerWithScene} from '../support/scene';

let server, artists, taste, ids, listener;

beforeAll(async () => {
  ({server, artists, taste} = await startServerWithScene());
  ids = artists.map(artist => String(artist.id));
});
afterAll(() => server.stop());

const put = change => listener.http.put('/me').send(change);
const save = async change =>
  profileSchema.parse((await put(change).expect(200)).body);
const read = async path => (await listener.http.get(path).expect(200)).body;

describe('a new listener', () => {
  beforeEach(async () => {
    listener = await server.addListener();
  });

  test('is onboarded by the step that completes service, genres and artists', async () => {
    expect((await save({service: 'apple'})).onboarded).toBe(false);
    expect((await save({genres: ['shoegaze']})).onboarded).toBe(false);
    const done = {follow: ids.slice(0, 3), timezone: 'Europe/Berlin'};
    const profile = await save(done);

    expect(profile).toMatchObject({
      onboarded: true,
      revision: 3,
      timezone: 'Europe/Berlin',
      artists: artists.slice(0, 3).map(({name}) => ({name})),
    });
    expect((await read('/deck')).building).toBe(true);
    expect((await read('/drop')).weeks).toHaveLength(1);
    expect(await save(done)).toEqual(profile);
  });

  test('acceptance check 1: onboarding minimum', async () => {
    const before = await save({service: 'spotify', genres: ['shoegaze']});
    const reply = await put({follow: [ids[0], ids[1], ids[1]]}).expect(400);

    expect(reply.body).toEqual({
      error: 'too_few_artists',
      message: 'Follow at least 3 artists',
    });
    expect(await read('/me')).toEqual({...before, onboarded: false});
  });
});

describe('an onboarded listener', () => {
  beforeEach(async () => {
    listener = await server.addListener(taste);
  });

  const queuedCount = async () =>
    (
      await server.db.query(
        "select from deck_cards where user_id = $1 and state = 'queued'",
        [listener.id],
      )
    ).rowCount;

  test('acceptance check 10: service switch', async () => {
    const phone = phoneOf(listener);
    const {cards} = await read('/deck');
    await phone.swipe(...cards.slice(0, 3).map(card => keep(card.album)));
    const [before, shelf] = [await read('/me'), await phone.shelf()];

    expect(await save({service: 'youtube'})).toEqual({
      ...before,
      service: 'youtube',
      revision: before.revision + 1,
    });
    expect(shelf.items).toHaveLength(3);
    expect((await phone.shelf()).items).toEqual(shelf.items);
    expect((await read('/deck')).cards).toEqual(cards.slice(3));
  });

  test('changes only the fields that are sent', async () => {
    const toggles = {notifyFriday: false, analyticsConsent: true};
    await save({...toggles, pushToken: 'abc'});

    expect(await save({distance: 0})).toMatchObject({pushToken: 'abc'});
    expect(await save({pushToken: null})).toMatchObject({
      ...toggles,
      distance: 0,
      pushToken: null,
    });
  });

  test('may type a genre in any case and spacing', async () => {
    const {genres} = await save({genres: [' JAZZ ', 'jazz', 'Shoegaze']});

    expect(genres).toEqual(['jazz', 'shoegaze']);
  });

  test('loses the queued cards only when their taste really changes', async () => {
    await read('/deck');
    await save({
      service: 'apple',
      distance: 20,
      genres: ['Shoegaze'],
      follow: [ids[0]],
      unfollow: [ids[9]],
    });
    expect(await queuedCount()).toBe(30);

    for (const change of [
      {distance: 21},
      {genres: ['shoegaze', 'jazz']},
      {follow: [ids[3]]},
      {unfollow: [ids[0]]},
    ]) {
      await read('/deck');
      await save(change);
      expect(await queuedCount()).toBe(0);
    }
  });

  test('keeps everything when any part of a change is refused', async () => {
    const before = await read('/me');
    for (const [change, error, cause] of [
      [{unfollow: [ids[0]]}, 'too_few_artists', '3'],
      [{follow: [ids[3], '404']}, 'unknown_artist', '404'],
      [{follow: [ids[3]], unfollow: [ids[3]]}, 'invalid_request', ids[3]],
      [{genres: ['jazz', 'yodelcore']}, 'unknown_genre', 'yodelcore'],
      [{genres: []}, 'invalid_request', 'genres'],
      [{distance: 101}, 'invalid_request', 'distance'],
      [{timezone: '+05:30'}, 'invalid_request', 'timezone'],
      [{email: 'new@example.com'}, 'invalid_request', 'email'],
    ]) {
      const reply = await put({service: 'apple', ...change}).expect(400);
      expect(reply.body).toEqual({
        error,
        message: expect.stringContaining(cause),
      });
    }

    expect(await read('/me')).toEqual(before);
  });

  test('cannot go below three artists from two phones at once', async () => {
    await save({follow: [ids[3]]});
    const replies = await Promise.all(
      [ids[0], ids[1]].map(id => put({unfollow: [id]})),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
  });

  test('follows at most 500 artists, counted after the change', async () => {
    const {rows} = await server.db.query(
      "insert into artists (id, name) select n, 'Act' from generate_series(1001, 1497) n returning id::text",
    );
    await save({follow: rows.map(row => row.id)});

    expect((await put({follow: [ids[3]]})).body.error).toBe('too_many_artists');
    const swapped = await save({follow: [ids[3]], unfollow: [ids[0]]});
    expect(swapped.artists).toHaveLength(500);
  });

  test('sees the connections of the artists they follow, and of no others', async () => {
    const sideProject = await addArtist(server.db, {name: 'Low Tide'});
    const {mbid} = await connect(server.db, artists[0], sideProject, {
      relation: 'side_project',
      through_name: 'Ida Marsh',
    });
    await connect(server.db, artists[9], sideProject);
    const {connections} = connectionsSchema.parse(
      await read('/me/connections'),
    );

    expect(connections).toEqual({
      [ids[0]]: [
        {
          mbid,
          name: 'Low Tide',
          relation: 'side_project',
          followedIsMember: false,
          ended: false,
          through: 'Ida Marsh',
        },
      ],
      [ids[1]]: [],
      [ids[2]]: [],
    });
  });
});
