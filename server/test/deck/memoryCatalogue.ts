import {range} from 'es-toolkit';
import {dealCards} from '../../src/deck/dealing/deal';
import {CatalogueIndex} from '../../src/deck/index/CatalogueIndex';
import {NOW, RECENT} from './support';

/** A dealing index that tests fill directly, with no database. */
export function createMemoryCatalogue() {
  const index = new CatalogueIndex();
  const albumsById = new Map();
  let lastId = 0;

  function addArtist(fields = {}) {
    const id = ++lastId;
    const artist = {
      id,
      name: `Artist ${id}`,
      fans: 0,
      genres: [],
      relatedIds: [],
      ...fields,
    };
    index.putArtist(artist);
    return artist;
  }

  function addAlbum(genres, artist = addArtist(), fields = {}) {
    const album = {
      id: ++lastId,
      artistId: artist.id,
      creditedIds: [artist.id],
      releaseDate: RECENT,
      genres,
      hidden: false,
      ...fields,
    };
    index.putAlbum(album);
    albumsById.set(album.id, album);
    return album;
  }

  return {
    index,
    addArtist,
    addAlbum,

    /** Adds `count` albums, each by a new artist. */
    addAlbums: (count, genres) => range(count).map(() => addAlbum(genres)),

    /** A new deck, at distance 0 unless `fields` says otherwise. Each card also has its album's fields. */
    dealDeck: (follows, fields = {}) =>
      dealCards(index, {
        today: NOW.slice(0, 10),
        distance: 0,
        followedIds: getIds(follows),
        pickedGenres: [],
        connections: [],
        shelvedIds: [],
        keptIds: [],
        skippedIds: [],
        ...fields,
      }).map(card => ({...albumsById.get(card.albumId), ...card})),
  };
}

export const getIds = records => records.map(record => record.id);

export const createConnection = (followed, album, fields = {}) => ({
  followedId: followed.id,
  artistId: album.artistId,
  relation: 'member',
  followedIsMember: false,
  ended: false,
  through: null,
  ...fields,
});
