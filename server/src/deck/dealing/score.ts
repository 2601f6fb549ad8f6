import {MAX_DISTANCE} from '@tapedrop/contract';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {computeTaste} from './albumTaste';
import type {Taste} from './taste';

/** The penalty for the artist with the most fans. */
const POPULARITY_PENALTY = -0.3;

/** Step 4: the score that is stored with a card and orders a deal. */
export function computeScore(taste: Taste, album: IndexedAlbum): number {
  const distance = taste.listener.distance / MAX_DISTANCE;
  const sharedCount = taste.findSharedGenres(album).length;
  const albumTaste = computeTaste(
    sharedCount,
    taste.genres.size + album.genres.length - sharedCount,
    taste.paths.sumFollowWeights(album.artist),
  );
  const fame = taste.catalogue.artists.fameOf(album.artist);
  const novelty = 1 - albumTaste + POPULARITY_PENALTY * fame;
  return (1 - distance) * albumTaste + distance * novelty;
}
