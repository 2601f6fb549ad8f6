import type {AlbumSlot} from '../index/CatalogueIndex';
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

function findIndexes(values: Uint8Array, value: number): number[] {
  const indexes = [];
  for (
    let index = values.indexOf(value);
    index !== -1;
    index = values.indexOf(value, index + 1)
  ) {
    indexes.push(index);
  }
  return indexes;
}

/** A lazy bucket sort of the linked albums by taste. It never visits most of a large catalogue. */
export class TasteSorter {
  private readonly shared: {counts: Uint8Array; maxCount: number};

  constructor(
    private readonly taste: Taste,
    private readonly pathWeights: PathWeights,
  ) {
    this.shared = countSharedGenres(taste);
  }

  /** Yields the albums of each level above 0, highest first, optionally within one `genre`. A bucket may repeat an album. */
  *iterateBuckets(genre?: string): Generator<AlbumSlot[]> {
    const {catalogue, genres} = this.taste;
    const subset = genre === undefined ? undefined : catalogue.albumsIn(genre);
    const buckets = new Array<AlbumSlot[] | undefined>(LEVEL_COUNT + 1);
    this.insertAlbums(buckets, this.findAlbumsWithPath(subset));

    let level = LEVEL_COUNT;
    for (let count = this.shared.maxCount; count >= 0; count--) {
      // An album that is not inserted yet has no path and at most `count` shared genres.
      const maxPendingLevel = toLevel(computeTaste(count, genres.size, 0));
      for (; level > maxPendingLevel; level--) {
        const bucket = buckets[level];
        if (bucket) {
          yield bucket;
        }
      }
      if (count > 0) {
        this.insertAlbums(buckets, this.findAlbumsSharing(count, subset));
      }
    }
  }

  private findAlbumsWithPath(subset?: readonly AlbumSlot[]): AlbumSlot[] {
    const {catalogue} = this.taste;
    const {totals, targets} = this.pathWeights;
    const {artists} = catalogue.getAlbumColumns();
    return subset
      ? subset.filter(album => totals[artists[album]!]! > 0)
      : catalogue.collectAlbumsBy(targets);
  }

  private findAlbumsSharing(
    count: number,
    subset?: readonly AlbumSlot[],
  ): AlbumSlot[] {
    const {counts} = this.shared;
    return subset
      ? subset.filter(album => counts[album] === count)
      : findIndexes(counts, count);
  }

  private insertAlbums(
    buckets: (AlbumSlot[] | undefined)[],
    albums: AlbumSlot[],
  ): void {
    const {artists, genreCounts} = this.taste.catalogue.getAlbumColumns();
    const listenerGenreCount = this.taste.genres.size;
    const {counts} = this.shared;
    const {totals} = this.pathWeights;
    for (const album of albums) {
      const sharedCount = counts[album]!;
      const unionCount = listenerGenreCount + genreCounts[album]! - sharedCount;
      const level = toLevel(
        computeTaste(sharedCount, unionCount, totals[artists[album]!]!),
      );
      (buckets[level] ??= []).push(album);
    }
  }
}
