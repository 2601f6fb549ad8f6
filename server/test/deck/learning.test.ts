import {range} from 'es-toolkit';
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

test.each([0, 1])(
  'artists related to a skipped artist lose to equal matches (group %i skipped)',
  skippedIndex => {
    const groups = range(2).map(() => {
      const origin = addAlbum(['dub']);
      const albums = range(30).map(() =>
        addAlbum(['dub'], addArtist({relatedIds: [origin.artistId]})),
      );
      return {origin, albums};
    });
    addAlbums(60, ['dub', 'zouk']);
    const [skippedGroup] = groups.splice(skippedIndex, 1);
    const [otherGroup] = groups;

    const deck = dealDeck([], {
      pickedGenres,
      skippedIds: [skippedGroup.origin.id],
      keptIds: [otherGroup.origin.id],
    });

    expect(new Set(getIds(deck))).toEqual(new Set(getIds(otherGroup.albums)));
  },
);

test.each([
  ['ska', 'soca'],
  ['soca', 'ska'],
])(
  'a low keep rate for %s favours %s among equal matches',
  (skippedGenre, expectedGenre) => {
    addAlbums(30, ['dub', 'ska']);
    addAlbums(30, ['dub', 'soca']);
    addAlbums(60, ['dub', 'zouk', 'mento']);

    const deck = dealDeck([], {
      pickedGenres,
      shelvedIds: [addAlbum(['dub']).id],
      skippedIds: getIds(addAlbums(3, [skippedGenre])),
    });

    const matches = deck.filter(card => card.genres.includes(expectedGenre));
    expect(matches).toHaveLength(30);
  },
);
