import {range, uniq} from 'es-toolkit';
import {
  createConnection,
  createMemoryCatalogue,
  getIds,
} from './memoryCatalogue';

const GENRES = range(60).map(index => `genre ${index}`);
const getGenre = index => GENRES[index % GENRES.length];

let addArtist, addAlbum, addAlbums, dealDeck;
beforeEach(() => {
  ({addArtist, addAlbum, addAlbums, dealDeck} = createMemoryCatalogue());
});

/** 2,000 artists with one album each. Each is related to the three before it. */
function addLargeCatalogue() {
  const artists = [];
  for (const index of range(2000)) {
    const genres = uniq([getGenre(index), getGenre(7 * index + 1), 'rock']);
    const relatedIds = getIds(artists.slice(-3));
    artists.push(addArtist({genres, fans: index, relatedIds}));
    addAlbum(genres, artists.at(-1));
  }
  return artists;
}

function expectFullDeck(deck) {
  expect(deck).toHaveLength(30);
  expect(uniq(deck.map(card => card.artistId))).toHaveLength(30);
  expect(deck.filter(card => card.reasons.length === 0)).toEqual([]);
  expect(deck.filter(card => !Number.isFinite(card.score))).toEqual([]);
}

/** Skips whole decks until one is empty. Returns the album ids. */
function skipAllCards(follows, fields) {
  const skippedIds = [];
  let deck;
  do {
    deck = dealDeck(follows, {...fields, skippedIds});
    skippedIds.push(...getIds(deck));
  } while (deck.length > 0);
  return skippedIds;
}

describe.each([0, 50, 100])('at distance %i', distance => {
  test.each([
    [3, 1],
    [3, 20],
    [500, 1],
    [500, 20],
  ])('%i follows and %i genres get a full deck', (followCount, genreCount) => {
    const follows = addLargeCatalogue()
      .filter((_, index) => index % 4 === 3)
      .slice(0, followCount);
    const pickedGenres = GENRES.slice(0, genreCount);
    expectFullDeck(dealDeck(follows, {pickedGenres, distance}));
  });

  test('follows with no genres, connections or related artists get a full deck', () => {
    addLargeCatalogue();
    const follows = range(3).map(() => addArtist());
    expectFullDeck(dealDeck(follows, {pickedGenres: [GENRES[0]], distance}));
  });

  test('a listener who has swiped 2,000 cards gets a full deck of new ones', () => {
    const bestMatchIds = getIds(addAlbums(2000, ['dub']));
    addAlbums(100, ['dub', 'ska']);
    const keptIds = bestMatchIds.slice(0, 500);
    const deck = dealDeck([], {
      pickedGenres: ['dub'],
      distance,
      keptIds,
      shelvedIds: keptIds,
      skippedIds: bestMatchIds.slice(500),
    });
    expectFullDeck(deck.filter(card => !bestMatchIds.includes(card.id)));
  });

  test('the deck is empty only after every linked album was dealt once', () => {
    const secondStep = addAlbum([]);
    const firstStep = addAlbum(
      [],
      addArtist({relatedIds: [secondStep.artistId]}),
    );
    const connected = addAlbum([]);
    const followed = addArtist({
      genres: ['ska'],
      relatedIds: [firstStep.artistId],
    });
    const prolific = addArtist({genres: ['dub']});
    const linked = [
      secondStep,
      firstStep,
      connected,
      ...range(6).map(() => addAlbum([], prolific)),
      ...addAlbums(31, ['ska', 'soca']),
    ];
    addAlbums(10, ['polka']);

    const dealtIds = skipAllCards([followed], {
      pickedGenres: ['dub'],
      connections: [createConnection(followed, connected)],
      distance,
    });
    expect(dealtIds.toSorted()).toEqual(getIds(linked).toSorted());
  });
});

test("500 follows link only their artists' 15 commonest genres", () => {
  GENRES.forEach(genre => addAlbum([genre]));
  const follows = range(500).map(index =>
    addArtist({genres: [getGenre(index), GENRES[45 + (index % 15)]]}),
  );
  const dealtGenres = dealDeck(follows).flatMap(card => card.genres);
  expect(dealtGenres.toSorted()).toEqual(GENRES.slice(45));
});

test('a followed artist with no genres takes those of their albums', () => {
  const followed = addArtist();
  addAlbum(['dub'], followed);
  const album = addAlbum(['dub']);
  expect(getIds(dealDeck([followed]))).toEqual([album.id]);
});
