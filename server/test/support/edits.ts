import {randomUUID} from 'node:crypto';
import {shelfSchema, verdictSchema} from '@tapedrop/contract';

const edit = (action, fields) => ({id: randomUUID(), action, ...fields});

export const keep = album => edit('keep', {albumId: String(album.id)});
export const skip = album => edit('skip', {albumId: String(album.id)});
export const undo = swipe => edit('undo', {swipeId: swipe.id});
export const add = (album, source = 'detail') =>
  edit('add', {albumId: String(album.id), source});
export const listened = (item, value = true) =>
  edit('listened', {itemId: item.id, listened: value});
export const remove = item => edit('remove', {itemId: item.id});

const verdictOf = async request =>
  verdictSchema.parse((await request.expect(200)).body);

/** A listener's edit routes, with each reply checked against the contract. */
export const phoneOf = listener => ({
  ...listener,
  swipe: (...swipes) =>
    verdictOf(listener.http.post('/deck/swipes').send({swipes})),
  editShelf: (...edits) =>
    verdictOf(listener.http.post('/shelf').send({edits})),
  unshelve: (...edits) =>
    verdictOf(listener.http.delete('/shelf').send({edits})),
  shelf: async () =>
    shelfSchema.parse((await listener.http.get('/shelf').expect(200)).body),
});
