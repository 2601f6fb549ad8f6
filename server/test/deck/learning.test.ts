import {createMemoryCatalogue, getIds} from './memoryCatalogue';

const pickedGenres = ['dub'];

let addArtist, addAlbum, addAlbums, dealDeck;
beforeEach(() => {
  ({addArtist, addAlbum, addAlbums, dealDeck} = createMemoryCatalogue());
});

test("a shelved album brings its artist's related artists into the deck", () => {
  const related = addAlbum(['dub']);
  addAlbums(200, ['dub']);
  const shelved = addAlbum(
    ['dub'],
    addArtist({relatedIds: [related.artistId]}),
  );

  expect(getIds(dealDeck([], {pickedGenres}))).not.toContain(related.id);
  expect(dealDeck([], {pickedGenres, shelvedIds: [shelved.id]})[0].id).toBe(
    related.id,
  );
});

test.each(['ska', 'soca'])(
  'a shelved %s album favours that genre among equal matches',
  genre => {
    addAlbums(30, ['dub', 'ska']);
    addAlbums(30, ['dub', 'soca']);
    addAlbums(60, ['dub', 'zouk', 'mento']);
    const deck = dealDeck([], {
      pickedGenres,
      shelvedIds: [addAlbum([genre]).id],
    });
    expect(deck.filter(card => card.genres.includes(genre))).toHaveLength(30);
  },
);

test('a kept album that was removed from the shelf has no effect', () => {
  const related = addAlbum(['dub']);
  addAlbums(200, ['dub']);
  const kept = addAlbum(['ska'], addArtist({relatedIds: [related.artistId]}));
  expect(dealDeck([], {pickedGenres, keptIds: [kept.id]})).toEqual(
    dealDeck([], {pickedGenres}),
  );
});
