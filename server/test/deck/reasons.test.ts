import {createConnection, createMemoryCatalogue} from './memoryCatalogue';

let addArtist, addAlbum, dealDeck;
beforeEach(() => {
  ({addArtist, addAlbum, dealDeck} = createMemoryCatalogue());
});

test('a specific genre precedes a broad one, even a picked one', () => {
  addAlbum(['rock', 'shoegaze']);
  const followed = addArtist({genres: ['rock', 'shoegaze']});
  const [card] = dealDeck([followed], {pickedGenres: ['rock']});
  expect(card.reasons).toMatchObject([{genre: 'shoegaze'}, {genre: 'rock'}]);
});

test('a connection precedes a related artist, which precedes a genre', () => {
  const album = addAlbum(['art rock']);
  const followed = addArtist({
    name: 'Glass Harbour',
    genres: ['art rock'],
    relatedIds: [album.artistId],
  });
  const [card] = dealDeck([followed], {
    connections: [createConnection(followed, album)],
  });
  expect(card.reasons).toMatchObject([
    {kind: 'connection', artist: {name: 'Glass Harbour'}},
    {kind: 'related', artist: {name: 'Glass Harbour'}},
    {kind: 'genre', genre: 'art rock'},
  ]);
});

test('a path of two steps precedes a broad genre', () => {
  const album = addAlbum(['rock']);
  const through = addArtist({relatedIds: [album.artistId]});
  const followed = addArtist({genres: ['rock'], relatedIds: [through.id]});
  expect(dealDeck([followed])[0].reasons).toMatchObject([
    {
      kind: 'related',
      artist: {name: followed.name},
      through: {name: through.name},
    },
    {kind: 'genre', genre: 'rock'},
  ]);
});

test('a genre reason names the two followed artists who list the genre earliest', () => {
  addAlbum(['dub']);
  const follows = [
    addArtist({name: 'Third', genres: ['ska', 'soca', 'dub']}),
    addArtist({name: 'Second', genres: ['ska', 'dub']}),
    addArtist({name: 'First', genres: ['dub']}),
  ];
  expect(dealDeck(follows)[0].reasons).toMatchObject([
    {genre: 'dub', artists: [{name: 'First'}, {name: 'Second'}]},
  ]);
});

test('a new genre follows the linking reason', () => {
  addAlbum(['rock', 'slowcore', 'shoegaze']);
  expect(dealDeck([], {pickedGenres: ['shoegaze']})[0].reasons).toEqual([
    {kind: 'genre', genre: 'shoegaze', artists: []},
    {kind: 'newGenre', genre: 'slowcore'},
  ]);
});
