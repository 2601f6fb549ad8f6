import {MAX_REASONS, type Reason} from '@tapedrop/contract';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {isBroad} from './genres';
import {connectionWeight} from './paths';
import type {Taste} from './taste';

const ARTISTS_PER_GENRE = 2;

type Finder = (taste: Taste, album: IndexedAlbum) => Reason | undefined;

const followed: Finder = ({catalogue, follows}, {credited}) => {
  const artist = credited.find(each => follows.has(each));
  return artist === undefined
    ? undefined
    : {kind: 'followed', artist: catalogue.artists.identify(artist)};
};

const connected: Finder = ({catalogue: {artists}, listener}, album) => {
  const id = Number(artists.identify(album.artist).id);
  const [strongest] = listener.connections
    .filter(({artistId}) => artistId === id)
    .sort((a, b) => connectionWeight(b) - connectionWeight(a));
  return (
    strongest && {
      kind: 'connection',
      artist: artists.identify(artists.slotOf(strongest.followedId)),
      relation: strongest.relation,
      followedIsMember: strongest.followedIsMember,
      ended: strongest.ended,
      through: strongest.through,
    }
  );
};

const related: Finder = (taste, {artist}) => {
  const path = taste.related.get(artist);
  return (
    path && {
      kind: 'related',
      artist: taste.catalogue.artists.identify(path.from),
      through: null,
    }
  );
};

const relatedThrough: Finder = (taste, {artist}) => {
  const {artists} = taste.catalogue;
  const path = taste.relatedTwice.get(artist);
  return (
    path && {
      kind: 'related',
      artist: artists.identify(taste.related.get(path.from)!.from),
      through: artists.identify(path.from),
    }
  );
};

const shelf: Finder = (taste, {artist}) => {
  const sameArtist = taste.shelfArtists.has(artist);
  const shelved = sameArtist ? artist : taste.relatedToShelf.get(artist)?.from;
  return shelved === undefined
    ? undefined
    : {
        kind: 'shelf',
        artist: taste.catalogue.artists.identify(shelved),
        sameArtist,
      };
};

const newGenre: Finder = (taste, {genres}) => {
  const genre = genres.find(each => !isBroad(each) && !taste.knows(each));
  return genre === undefined ? undefined : {kind: 'newGenre', genre};
};

/** Specific before broad, then picked before inferred, then rare before common. */
function sharedGenres(taste: Taste, album: IndexedAlbum) {
  const {catalogue, listener} = taste;
  const picked = (genre: string) =>
    Number(listener.pickedGenres.includes(genre));
  return taste
    .sharedGenres(album)
    .sort(
      (a, b) =>
        Number(isBroad(a)) - Number(isBroad(b)) ||
        picked(b) - picked(a) ||
        catalogue.albumsIn(a).length - catalogue.albumsIn(b).length,
    );
}

function genreReason({catalogue, follows}: Taste, genre: string): Reason {
  const artists = [];
  for (const [artist, sound] of follows) {
    if (artists.length < ARTISTS_PER_GENRE && sound.includes(genre)) {
      artists.push(catalogue.artists.identify(artist));
    }
  }
  return {kind: 'genre', genre, artists};
}

/** Step 5: the facts that link an album to the listener, strongest first. None if it has no link. */
export function reasonsFor(taste: Taste, album: IndexedAlbum): Reason[] {
  const byFollowed = followed(taste, album);
  if (byFollowed) {
    return [byFollowed];
  }
  const direct = [connected(taste, album), related(taste, album)];
  // An album on the shelf is no reason for itself.
  const isShelved = taste.listener.shelvedIds.includes(album.id);
  const [bestGenre, nextGenre] = sharedGenres(taste, album)
    .slice(0, 2)
    .map(genre => genreReason(taste, genre));
  const links = [
    ...direct,
    isShelved ? undefined : shelf(taste, album),
    bestGenre,
    direct.some(Boolean) ? undefined : relatedThrough(taste, album),
    nextGenre,
  ].filter(reason => reason !== undefined);
  const novelty = links.length > 0 && newGenre(taste, album);
  return (novelty ? [...links, novelty] : links).slice(0, MAX_REASONS);
}
