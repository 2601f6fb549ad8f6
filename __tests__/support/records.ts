import {randomUUID} from 'node:crypto';
import {albumOf, ARTISTS} from '../../dev/memory/fixtures';
import {newShelfItem} from '../../src/stores/shelfStore';

/** "Album 41" and so on: the numbers up to 30 are in the deck. */
export const shelved = (number, album) =>
  newShelfItem(randomUUID(), albumOf(number, album), 'deck');

export const dropped = (number, album) => ({
  album: albumOf(number, {releaseDate: '2027-01-08', ...album}),
  via: null,
  reasons: [{kind: 'followed', artist: ARTISTS[0]}],
});

export const dropOf = (entries, rest) => ({
  weekOf: '2027-01-08',
  entries,
  ...rest,
});
