import type {ArtistSlot} from '../index/ArtistTable';
import type {
  AlbumSlot,
  CatalogueIndex,
  IndexedAlbum,
} from '../index/CatalogueIndex';
import {TasteSorter} from './albumTaste';
import type {AlbumTest} from './eligibility';
import type {PathWeights} from './PathWeights';
import type {Taste} from './taste';

/** The best album of each of the top `limit` artists by taste, optionally within one `genre`. */
type Ranker = (limit: number, genre?: string) => IndexedAlbum[];

/** Breaks ties in taste: most fans first. */
const sortByFanCount = (catalogue: CatalogueIndex, albums: AlbumSlot[]) =>
  albums
    .map(slot => {
      const artist = catalogue.artistOf(slot);
      return {slot, artist, fanCount: catalogue.artists.getFanCount(artist)};
    })
    .sort((a, b) => b.fanCount - a.fanCount || b.slot - a.slot);

export function createRanker(
  taste: Taste,
  pathWeights: PathWeights,
  isCandidate: AlbumTest,
): Ranker {
  const {catalogue} = taste;
  const sorter = new TasteSorter(taste, pathWeights);
  return (limit, genre) => {
    const ranked: IndexedAlbum[] = [];
    const rankedArtists = new Set<ArtistSlot>();
    for (const bucket of sorter.iterateBuckets(genre)) {
      for (const {slot, artist} of sortByFanCount(catalogue, bucket)) {
        if (rankedArtists.has(artist)) {
          continue;
        }
        const album = catalogue.albumAt(slot);
        if (isCandidate(album)) {
          ranked.push(album);
          rankedArtists.add(artist);
        }
        if (ranked.length >= limit) {
          return ranked;
        }
      }
    }
    return ranked;
  };
}
