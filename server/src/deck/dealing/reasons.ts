import {MAX_REASONS, type Reason} from '@tapedrop/contract';
import type {ArtistSlot} from '../index/ArtistTable';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {isBroad, rarityOf} from './genres';
import type {Taste} from './taste';

const ARTISTS_PER_GENRE = 2;

function followed({catalogue, follows}: Taste, album: IndexedAlbum): Reason[] {
  return album.credited
    .filter(artist => follows.has(artist))
    .map(artist => ({
      kind: 'followed',
      artist: catalogue.artists.identify(artist),
    }));
}

function connected(
  {catalogue: {artists}, paths}: Taste,
  artist: ArtistSlot,
): Reason[] {
  const link = paths.connected.originOf(artist);
  if (!link) {
    return [];
  }
  const {followedId, relation, followedIsMember, ended, through} = link;
  const origin = artists.identify(artists.slotOf(followedId));
  return [
    {
      kind: 'connection',
      artist: origin,
      relation,
      followedIsMember,
      ended,
      through,
    },
  ];
}

function related(
  {catalogue: {artists}, paths}: Taste,
  artist: ArtistSlot,
  through?: ArtistSlot,
): Reason[] {
  const origin = paths.related.originOf(through ?? artist);
  if (origin === undefined) {
    return [];
  }
  return [
    {
      kind: 'related',
      artist: artists.identify(origin),
      through: through === undefined ? null : artists.identify(through),
    },
  ];
}

function shelf(taste: Taste, {id, artist}: IndexedAlbum): Reason[] {
  const sameArtist = taste.shelfArtists.has(artist);
  const origin = sameArtist ? artist : taste.paths.fromShelf.originOf(artist);
  // An album on the shelf is no reason for itself.
  if (origin === undefined || taste.listener.shelvedIds.includes(id)) {
    return [];
  }
  return [
    {
      kind: 'shelf',
      artist: taste.catalogue.artists.identify(origin),
      sameArtist,
    },
  ];
}

/** Specific before broad, then picked before inferred, then rare before common. */
function tellingGenres(taste: Taste, album: IndexedAlbum): string[] {
  const {catalogue, listener} = taste;
  const isPicked = (genre: string) => listener.pickedGenres.includes(genre);
  return taste
    .sharedGenres(album)
    .sort(
      (a, b) =>
        Number(isBroad(a)) - Number(isBroad(b)) ||
        Number(isPicked(b)) - Number(isPicked(a)) ||
        rarityOf(catalogue, b) - rarityOf(catalogue, a),
    );
}

function sharesGenre({catalogue, follows}: Taste, genre: string): Reason {
  const artists = [];
  for (const [artist, sound] of follows) {
    if (sound.includes(genre)) {
      artists.push(catalogue.artists.identify(artist));
    }
    if (artists.length === ARTISTS_PER_GENRE) {
      break;
    }
  }
  return {kind: 'genre', genre, artists};
}

/** The genres of every pick, followed artist and shelved album. */
function knownGenres({catalogue, listener, follows}: Taste): Set<string> {
  const known = new Set(listener.pickedGenres);
  const shelved = catalogue
    .findAlbums(listener.shelvedIds)
    .map(album => catalogue.genresOf(album));
  for (const genres of [...follows.values(), ...shelved]) {
    genres.forEach(genre => known.add(genre));
  }
  return known;
}

function linksTo(taste: Taste, album: IndexedAlbum): Reason[] {
  const {artist} = album;
  const direct = [...connected(taste, artist), ...related(taste, artist)];
  const indirect =
    direct.length > 0
      ? []
      : related(taste, artist, taste.paths.relatedTwice.originOf(artist));
  const genres = tellingGenres(taste, album)
    .slice(0, 2)
    .map(genre => sharesGenre(taste, genre));
  return [
    ...direct,
    ...shelf(taste, album),
    ...genres.slice(0, 1),
    ...indirect,
    ...genres.slice(1),
  ];
}

/** Step 5: the facts that link an album to the listener, strongest first. None if it has no link. */
export function reasonsFor(taste: Taste): (album: IndexedAlbum) => Reason[] {
  const known = knownGenres(taste);
  return album => {
    const byFollowed = followed(taste, album);
    if (byFollowed.length > 0) {
      return byFollowed.slice(0, MAX_REASONS);
    }
    const reasons = linksTo(taste, album);
    const genre = album.genres.find(each => !known.has(each) && !isBroad(each));
    if (genre && reasons.length > 0) {
      reasons.push({kind: 'newGenre', genre});
    }
    return reasons.slice(0, MAX_REASONS);
  };
}
