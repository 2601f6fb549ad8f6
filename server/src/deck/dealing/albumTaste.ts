import type {AlbumSlot} from '../index/CatalogueIndex';
import {BucketQueue} from './BucketQueue';
import type {PathWeights} from './PathWeights';
import type {Taste} from './taste';

const GENRE_SHARE = 0.6;
const RELATION_SHARE = 0.4;
/** The path weight at which relation is 0.5. */
const HALF_RELATION_WEIGHT = 2;
/** Taste is quantised to this many levels for sorting. */
const LEVEL_COUNT = 4096;

/** An album's taste, in [0, 1). The counts are of the listener's and the album's genres. */
export function computeTaste(
  sharedCount: number,
  unionCount: number,
  pathWeight: number,
): number {
  const jaccard = sharedCount / Math.max(1, unionCount);
  const relation = pathWeight / (pathWeight + HALF_RELATION_WEIGHT);
  return GENRE_SHARE * jaccard + RELATION_SHARE * relation;
}

/** Only a taste of 0, which has no link to the listener, gives level 0. */
const toLevel = (taste: number) => Math.ceil(LEVEL_COUNT * taste);

/** The number of genres that each album shares with the listener, by album slot. */
function countSharedGenres({catalogue, genres}: Taste) {
  const counts = new Uint8Array(catalogue.albumCount);
  let maxCount = 0;
  for (const genre of genres.keys()) {
    const albums = catalogue.albumsIn(genre);
    for (let index = 0; index < albums.length; index++) {
      maxCount = Math.max(maxCount, ++counts[albums[index]!]!);
    }
  }
  return {counts, maxCount};
}

/** A lazy bucket sort of the linked albums by taste. It never visits most of a large catalogue. */
export class TasteSorter {
  private readonly shared: {counts: Uint8Array; maxCount: number};
  /** By album slot; 0 for an album with no path. */
  private readonly levels: Uint16Array;
  private readonly albumsWithPath: AlbumSlot[] = [];

  constructor(
    private readonly taste: Taste,
    {targets, totals}: PathWeights,
  ) {
    this.shared = countSharedGenres(taste);
    this.levels = new Uint16Array(taste.catalogue.albumCount);
    taste.catalogue.forEachAlbumBy(targets, (artist, album) => {
      this.levels[album] = this.computeLevel(album, totals[artist]!);
      this.albumsWithPath.push(album);
    });
  }

  /** Yields the albums of each level above 0, highest first, optionally within one `genre`. */
  *iterateBuckets(genre?: string): Generator<AlbumSlot[]> {
    const {catalogue, genres} = this.taste;
    const subset = genre === undefined ? undefined : catalogue.albumsIn(genre);
    const queue = new BucketQueue(LEVEL_COUNT);
    this.enqueueWithPath(queue, subset ?? this.albumsWithPath);
    for (let count = this.shared.maxCount; count > 0; count--) {
      // An album that is not enqueued yet has no path and at most `count` shared genres.
      yield* queue.drainAbove(toLevel(computeTaste(count, genres.size, 0)));
      this.enqueueWithoutPath(queue, this.findAlbumsSharing(count, subset));
    }
    yield* queue.drainAbove(0);
  }

  private enqueueWithPath(
    queue: BucketQueue,
    albums: readonly AlbumSlot[],
  ): void {
    for (let index = 0; index < albums.length; index++) {
      const level = this.levels[albums[index]!]!;
      if (level > 0) {
        queue.addItem(albums[index]!, level);
      }
    }
  }

  private enqueueWithoutPath(queue: BucketQueue, albums: AlbumSlot[]): void {
    for (const album of albums) {
      if (this.levels[album] === 0) {
        queue.addItem(album, this.computeLevel(album, 0));
      }
    }
  }

  /** The albums with exactly `count` shared genres, among `subset` or among all. */
  private findAlbumsSharing(
    count: number,
    subset?: readonly AlbumSlot[],
  ): AlbumSlot[] {
    const {counts} = this.shared;
    const albums = [];
    if (subset) {
      for (let index = 0; index < subset.length; index++) {
        if (counts[subset[index]!] === count) {
          albums.push(subset[index]!);
        }
      }
    } else {
      for (
        let album = counts.indexOf(count);
        album !== -1;
        album = counts.indexOf(count, album + 1)
      ) {
        albums.push(album);
      }
    }
    return albums;
  }

  private computeLevel(album: AlbumSlot, pathWeight: number): number {
    const {catalogue, genres} = this.taste;
    const sharedCount = this.shared.counts[album]!;
    // With no shared genre the count does not matter, and reading it is a cache miss.
    const albumGenreCount =
      sharedCount > 0 ? catalogue.getGenreCount(album) : 0;
    const unionCount = genres.size + albumGenreCount - sharedCount;
    return toLevel(computeTaste(sharedCount, unionCount, pathWeight));
  }
}
