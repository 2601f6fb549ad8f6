import {sumBy} from 'es-toolkit';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {getRankFactor} from './RelatedStep';
import type {Taste} from './taste';

const RECENT_SKIP_COUNT = 100;
/** Applies in full when an artist's first related artist was skipped. */
const SKIPPED_RELATED_PENALTY = 0.15;
/** Added to a genre's swipe count, so that one or two swipes have little effect. */
const PRIOR_SWIPE_COUNT = 4;

/** By genre, the smoothed difference between its keep rate and the overall keep rate. */
function computeKeepRateOffsets(kept: IndexedAlbum[], skipped: IndexedAlbum[]) {
  const swiped = [...kept, ...skipped];
  const overallKeepRate = kept.length / swiped.length;
  const keepCounts = countGenres(kept);
  const offsets = new Map<string, number>();
  for (const [genre, swipeCount] of countGenres(swiped)) {
    const excessKeepCount =
      (keepCounts.get(genre) ?? 0) - overallKeepRate * swipeCount;
    offsets.set(genre, excessKeepCount / (swipeCount + PRIOR_SWIPE_COUNT));
  }
  return offsets;
}

function countGenres(albums: IndexedAlbum[]) {
  const counts = new Map<string, number>();
  for (const genre of albums.flatMap(album => album.genres)) {
    counts.set(genre, (counts.get(genre) ?? 0) + 1);
  }
  return counts;
}

/** Returns a multiplier for evidence, which is lower for an album that resembles the listener's recent skips. */
export function createSkipFactorFunction({
  catalogue,
  listener,
  recentShelf,
}: Taste): (album: IndexedAlbum) => number {
  const skipped = catalogue
    .findAlbums(listener.skippedIds.slice(0, RECENT_SKIP_COUNT))
    .map(slot => catalogue.albumAt(slot));
  if (skipped.length === 0) {
    return () => 1;
  }
  const skippedArtists = new Set(skipped.map(album => album.artist));
  const keepRateOffsets = computeKeepRateOffsets(recentShelf, skipped);

  return ({artist, genres}) => {
    const genreOffset = sumBy(genres, genre => keepRateOffsets.get(genre) ?? 0);
    const skippedWeight = sumBy(
      catalogue.artists.relatedTo(artist),
      (related, rank) =>
        skippedArtists.has(related) ? getRankFactor(rank) : 0,
    );
    return (
      Math.exp(genreOffset) / (1 + SKIPPED_RELATED_PENALTY * skippedWeight)
    );
  };
}
