import {randomUUID} from 'node:crypto';
import {deckSchema} from '@tapedrop/contract';
import {addAlbum, addArtist} from '../support/rows';

export const NOW = '2027-01-07T12:00:00Z';
export const RECENT = '2026-03-01';

export async function times(count, make) {
  const made = [];
  for (let i = 0; i < count; i++) {
    made.push(await make(i));
  }
  return made;
}

/** An album by an artist of its own. */
export const addDebut = async (db, genres, columns = {}) =>
  addAlbum(db, await addArtist(db), {genres, release_date: RECENT, ...columns});

/** A listener whose three artists share a genre that no other test uses, and albums of that genre. */
export async function addScene(server, albumCount, columns = {}) {
  const genre = `genre ${randomUUID()}`;
  const follows = await times(3, () => addArtist(server.db, {genres: [genre]}));
  const albums = await times(albumCount, () => addDebut(server.db, [genre]));
  const listener = await server.addListener({
    follows: follows.map(artist => artist.id),
    genres: [genre],
    ...columns,
  });
  return {genre, follows, albums, listener};
}

export const deckOf = async listener =>
  deckSchema.parse((await listener.http.get('/deck').expect(200)).body);

export const idsOf = deck => deck.cards.map(card => Number(card.album.id));

export const dealtIds = async listener => idsOf(await deckOf(listener));

async function send(listener, edits) {
  const swipes = edits.map(edit => ({id: randomUUID(), ...edit}));
  const reply = await listener.http.post('/deck/swipes').send({swipes});
  expect(reply.body.refused).toEqual([]);
  return swipes.map(edit => edit.id);
}

/** Gives the ids of the swipes. */
export const swipe = (listener, action, albumIds) =>
  send(
    listener,
    albumIds.map(id => ({action, albumId: String(id)})),
  );

export const undo = (listener, swipeIds) =>
  send(
    listener,
    swipeIds.map(swipeId => ({action: 'undo', swipeId})),
  );

export const change = (listener, fields) =>
  listener.http.put('/me').send(fields).expect(200);
