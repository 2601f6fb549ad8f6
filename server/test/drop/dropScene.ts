import {dropNoticeSchema, dropSchema} from '@tapedrop/contract';
import {buildDueDrops} from '../../src/drop/buildDrops';
import {addAlbum, addArtist} from '../support/rows';
import {startTestServer} from '../support/testServer';

/** Listeners join on this Monday, so their first weekly drop is that of 8 January. */
export const JOINED = '2027-01-04T12:00Z';
export const FRIDAY = '2027-01-08';
export const FRIDAY_MORNING = '2027-01-08T06:00Z';

export const titlesOf = drop => drop.entries.map(entry => entry.album.title);

/** A listener's calls on the Friday tab, each checked against the contract. */
export function fridayTabOf(listener) {
  const {http} = listener;
  const read = async (schema, call) =>
    schema.parse((await call.expect(200)).body);
  return {
    ...listener,
    drop: week => read(dropSchema, http.get('/drop').query({week})),
    rebuild: week =>
      read(dropSchema, http.post('/drop/rebuild').send(week && {week})),
    see: weekOf => http.post('/drop/seen').send({weekOf}).expect(204),
    notice: async () =>
      (await read(dropNoticeSchema, http.get('/drop/notice'))).notice,
    change: fields => http.put('/me').send(fields).expect(200),
  };
}

/** A server whose listeners are cleared, and whose clock is set back, before each test. */
export function setUpDropScene() {
  const scene = {
    artist: name => addArtist(scene.db, name && {name}),

    /** An album that reaches the catalogue now. */
    release: (artist, title, columns = {}) =>
      addAlbum(scene.db, artist, {
        title,
        release_date: FRIDAY,
        first_seen_at: scene.context.now(),
        ...columns,
      }),

    announce: (artist, title, columns = {}) =>
      scene.release(artist, title, {
        release_date: '2027-02-05',
        track_count: 11,
        available_track_count: 4,
        pre_release_seen_at: scene.context.now(),
        ...columns,
      }),

    async followerOf(artists, columns = {}) {
      const follows = artists.map(artist => artist.id);
      return fridayTabOf(await scene.addListener({follows, ...columns}));
    },

    /** Moves the clock and does what the worker does then. */
    buildAt(instant) {
      scene.setNow(instant);
      return buildDueDrops(scene.db, scene.context.now());
    },
  };

  beforeAll(async () => Object.assign(scene, await startTestServer()));
  beforeEach(async () => {
    scene.setNow(JOINED);
    await scene.db.query('delete from users');
  });
  afterAll(() => scene.stop());
  return scene;
}
