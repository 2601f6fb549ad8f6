import {MAX_REASONS, type Reason} from '@tapedrop/contract';
import {memoize, partition} from 'es-toolkit';
import type {ArtistSlot} from '../index/ArtistTable';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {computeAffinities, getGenreStrength, isBroad} from './genres';
import type {Taste} from './taste';

const MAX_GENRE_REASONS = 2;
const MAX_ARTISTS_PER_GENRE = 2;

function findFollowedReasons(
  {catalogue, follows}: Taste,
  album: IndexedAlbum,
): Reason[] {
  return album.credited
    .filter(artist => follows.has(artist))
    .map(artist => ({
      kind: 'followed',
      artist: catalogue.artists.identify(artist),
    }));
}

function findConnectionReason(
  {catalogue: {artists}, paths}: Taste,
  album: IndexedAlbum,
): Reason | undefined {
  const connection = paths.findStrongestConnection(album.artist);
  if (!connection) {
    return undefined;
  }
  const {followedId, relation, followedIsMember, ended, through} = connection;
  const artist = artists.identify(artists.slotOf(followedId));
  return {
    kind: 'connection',
    artist,
    relation,
    followedIsMember,
    ended,
    through,
  };
}

function findRelatedReason(
  {catalogue: {artists}, paths}: Taste,
  album: IndexedAlbum,
): Reason | undefined {
  const origin = paths.firstStep.findStrongestOrigin(album.artist);
  return origin === undefined
    ? undefined
    : {kind: 'related', artist: artists.identify(origin), through: null};
}

function findSecondStepReason(
  {catalogue: {artists}, paths}: Taste,
  album: IndexedAlbum,
): Reason | undefined {
  const through = paths.secondStep.findStrongestOrigin(album.artist);
  if (through === undefined) {
    return undefined;
  }
  return {
    kind: 'related',
    artist: artists.identify(paths.firstStep.findStrongestOrigin(through)!),
    through: artists.identify(through),
  };
}

function findShelfReason(
  {catalogue: {artists}, listener, paths, shelfArtists}: Taste,
  album: IndexedAlbum,
): Reason | undefined {
  const sameArtist = shelfArtists.has(album.artist);
  const origin = sameArtist
    ? album.artist
    : paths.shelfStep.findStrongestOrigin(album.artist);
  // An album on the shelf is not a reason for itself.
  if (origin === undefined || listener.shelvedIds.includes(album.id)) {
    return undefined;
  }
  return {kind: 'shelf', artist: artists.identify(origin), sameArtist};
}

/** Names the followed artists who list `genre` earliest. */
function createGenreReason({catalogue, follows}: Taste, genre: string): Reason {
  const matches: {artist: ArtistSlot; index: number}[] = [];
  follows.forEach((genres, artist) => {
    const index = genres.indexOf(genre);
    if (index !== -1) {
      matches.push({artist, index});
    }
  });
  const artists = matches
    .sort((a, b) => a.index - b.index)
    .slice(0, MAX_ARTISTS_PER_GENRE)
    .map(({artist}) => catalogue.artists.identify(artist));
  return {kind: 'genre', genre, artists};
}

/** The genres of every pick, followed artist and shelved album. */
function collectKnownGenres({
  catalogue,
  listener,
  follows,
}: Taste): Set<string> {
  const knownGenres = new Set(listener.pickedGenres);
  const shelfGenres = catalogue
    .findAlbums(listener.shelvedIds)
    .map(album => catalogue.genresOf(album));
  for (const genres of [...follows.values(), ...shelfGenres]) {
    genres.forEach(genre => knownGenres.add(genre));
  }
  return knownGenres;
}

/** Step 5: finds the facts that link an album to the listener, strongest first. An unlinked album has none. */
export function createReasonFinder(
  taste: Taste,
): (album: IndexedAlbum) => Reason[] {
  const knownGenres = collectKnownGenres(taste);
  const affinities = computeAffinities(taste.catalogue, taste.genres);
  const getGenreReason = memoize((genre: string) =>
    createGenreReason(taste, genre),
  );

  function findLinkReasons(album: IndexedAlbum): Reason[] {
    const getFit = (genre: string) =>
      affinities.get(genre)! * getGenreStrength(album.genres.indexOf(genre));
    const genres = taste
      .findSharedGenres(album)
      .sort(
        (a, b) =>
          Number(isBroad(a)) - Number(isBroad(b)) || getFit(b) - getFit(a),
      )
      .slice(0, MAX_GENRE_REASONS);
    const [broadGenres, specificGenres] = partition(genres, isBroad);
    const connection = findConnectionReason(taste, album);
    const related = findRelatedReason(taste, album);
    return [
      connection,
      related,
      findShelfReason(taste, album),
      ...specificGenres.map(getGenreReason),
      connection || related ? undefined : findSecondStepReason(taste, album),
      ...broadGenres.map(getGenreReason),
    ].filter(reason => reason !== undefined);
  }

  return album => {
    const followedReasons = findFollowedReasons(taste, album);
    if (followedReasons.length > 0) {
      return followedReasons.slice(0, MAX_REASONS);
    }
    const reasons = findLinkReasons(album);
    const newGenre = album.genres.find(
      genre => !knownGenres.has(genre) && !isBroad(genre),
    );
    if (newGenre && reasons.length > 0) {
      reasons.push({kind: 'newGenre', genre: newGenre});
    }
    return reasons.slice(0, MAX_REASONS);
  };
}
