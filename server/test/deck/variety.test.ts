import {difference, range, windowed} from 'es-toolkit';
import {
  createConnection,
  createMemoryCatalogue,
  getIds,
} from './memoryCatalogue';

let addArtist, addAlbum, addAlbums, dealDeck;
beforeEach(() => {
  ({addArtist, addAlbum, addAlbums, dealDeck} = createMemoryCatalogue());
});

const countGenre = (deck, genre) =>
  deck.filter(card => card.genres.includes(genre)).length;

describe('an artist with six eligible albums', () => {
  const pickedGenres = ['dub'];
  let artist, albums;
  beforeEach(() => {
    artist = addArtist();
    albums = range(6).map(() => addAlbum(['dub'], artist));
  });
  const isByArtist = card => card.artistId === artist.id;

  test('case 1: at most one is in the deck', () => {
    addAlbums(10, ['dub', 'ska']);
    expect(dealDeck([], {pickedGenres}).filter(isByArtist)).toHaveLength(1);
  });

  test('case 1: after a skip the others are left out of a full deck', () => {
    addAlbums(30, ['dub', 'ska']);
    const deck = dealDeck([], {pickedGenres, skippedIds: [albums[0].id]});
    expect(deck).toHaveLength(30);
    expect(deck.filter(isByArtist)).toEqual([]);
  });

  test('case 1: after a skip another is the last card of a short deck', () => {
    addAlbums(10, ['dub', 'ska']);
    const deck = dealDeck([], {pickedGenres, skippedIds: [albums[0].id]});
    expect(deck.findIndex(isByArtist)).toBe(10);
  });
});

test('an artist is not dealt both alone and as a co-artist', () => {
  const solo = addAlbum(['dub']);
  const partner = addArtist();
  addAlbum(['dub'], partner, {creditedIds: [partner.id, solo.artistId]});
  expect(dealDeck([], {pickedGenres: ['dub']})).toHaveLength(1);
});

describe('a listener who follows two metal bands and one jazz pianist', () => {
  function dealMixedDeck(distance) {
    const metal = ['doom metal', 'sludge metal', 'metal'];
    addAlbums(2500, metal);
    addAlbums(100, ['jazz', 'hard bop']);
    const follows = [metal, metal, ['jazz']].map(genres => addArtist({genres}));
    return dealDeck(follows, {pickedGenres: ['metal'], distance});
  }

  test('case 2: both sides get cards at distance 0', () => {
    const deck = dealMixedDeck(0);
    expect(countGenre(deck, 'metal')).toBe(25);
    expect(countGenre(deck, 'jazz')).toBe(5);
  });

  test('both sides get cards at distance 100', () => {
    const deck = dealMixedDeck(100);
    expect(countGenre(deck, 'metal')).toBeGreaterThan(0);
    expect(countGenre(deck, 'jazz')).toBeGreaterThan(0);
  });
});

test('the favourite genre fills at most half of a deck at distance 100', () => {
  const genres = ['shoegaze', 'slowcore', 'idm', 'krautrock'];
  range(200).forEach(() => genres.forEach(genre => addAlbum([genre])));
  const follows = genres.map(genre => addArtist({genres: [genre]}));
  const deck = dealDeck(follows, {pickedGenres: ['shoegaze'], distance: 100});
  expect(countGenre(deck, 'shoegaze')).toBeLessThanOrEqual(15);
});

test('albums that list the shared genre first are drawn before those that list it last', () => {
  addAlbums(20, ['ska', 'soca', 'dub']);
  const listedFirst = addAlbums(20, ['dub', 'ska', 'soca']);
  addAlbums(20, ['ska', 'soca', 'dub']);
  addAlbums(60, ['ska', 'soca', 'zouk', 'dub']);
  const deck = dealDeck([], {pickedGenres: ['dub']});
  expect(getIds(deck)).toEqual(expect.arrayContaining(getIds(listedFirst)));
});

describe('a followed artist with 40 connected artists', () => {
  function dealWithConnections() {
    const followed = addArtist({genres: ['dub']});
    const connections = addAlbums(40, ['dub']).map(album =>
      createConnection(followed, album),
    );
    return dealDeck([followed], {connections});
  }
  const isConnected = card => card.reasons[0].kind === 'connection';

  test('they get 10 cards when other albums can fill the deck', () => {
    addAlbums(40, ['dub']);
    expect(dealWithConnections().filter(isConnected)).toHaveLength(10);
  });

  test('they fill the deck when no other album is linked', () => {
    expect(dealWithConnections().filter(isConnected)).toHaveLength(30);
  });
});

test('every step of 5 in distance replaces cards', () => {
  range(2000).forEach(fans => addAlbum(['dub'], addArtist({fans})));
  const decks = range(0, 101, 5).map(distance =>
    getIds(dealDeck([], {pickedGenres: ['dub'], distance})),
  );
  for (const [nearer, farther] of windowed(decks, 2)) {
    expect(difference(farther, nearer).length).toBeGreaterThanOrEqual(3);
  }
});
