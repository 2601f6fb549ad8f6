import {sumBy} from 'es-toolkit';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {TasteSorter} from './albumTaste';
import {BandPool} from './BandPool';
import type {AlbumTest} from './eligibility';
import {createEvidenceFunction} from './evidence';
import {computeGenreQuotas, type GenreQuota} from './quotas';
import {Ranking} from './Ranking';
import {computeBands, FARTHEST_RANK} from './reach';
import type {Selection} from './Selection';
import type {Taste} from './taste';

/** A genre with this many albums per rank is assumed to fill a ranking, which saves counting it. */
const ALBUMS_PER_RANK = 5;

/** Adds an album from each pool in turn, while `shouldContinue` holds and any album is left. */
function drawRoundRobin(
  pools: BandPool[],
  selection: Selection,
  shouldContinue = () => true,
): void {
  const isByNewArtist: AlbumTest = album => !selection.hasArtistOf(album);
  const isPreferred: AlbumTest = album =>
    isByNewArtist(album) && !selection.exceedsConnectedLimit(album);
  while (selection.countMissingCards() > 0 && shouldContinue()) {
    const pool = pools[selection.albums.length % pools.length]!;
    const album =
      pool.findBestAlbum(isPreferred) ?? pool.findBestAlbum(isByNewArtist);
    if (!album) {
      return;
    }
    selection.addAlbum(album);
  }
}

/** Step 3: fills `selection` with albums that pass `isCandidate`, and returns those added. */
export function drawAlbums(
  taste: Taste,
  isCandidate: AlbumTest,
  selection: Selection,
): IndexedAlbum[] {
  const initialCount = selection.albums.length;
  const pathWeights = taste.paths.sumAllWeights();
  const sorter = new TasteSorter(taste, pathWeights);
  const computeEvidence = createEvidenceFunction(taste, pathWeights, selection);

  /** The three bands over the top `maxLength` ranks, of one `genre` or of all. */
  function createPools(maxLength: number, genre?: string): BandPool[] {
    const ranking = new Ranking(
      taste.catalogue,
      sorter.iterateBuckets(genre),
      isCandidate,
    );
    const isLong = [...taste.genres.keys()]
      .filter(name => genre === undefined || name === genre)
      .some(
        name =>
          taste.catalogue.albumsIn(name).length >= ALBUMS_PER_RANK * maxLength,
      );
    const length = isLong ? maxLength : ranking.getAlbums(0, maxLength).length;
    return computeBands(taste.listener.distance, length).map(
      band => new BandPool(ranking, band, computeEvidence),
    );
  }

  const quotas = computeGenreQuotas(taste);
  const getShortfall = ({genre, minCardCount}: GenreQuota) =>
    Math.max(0, minCardCount - selection.countGenre(genre));

  const pools = createPools(FARTHEST_RANK);
  drawRoundRobin(
    pools,
    selection,
    () => selection.countMissingCards() > sumBy(quotas, getShortfall),
  );
  for (const quota of quotas) {
    if (getShortfall(quota) > 0) {
      drawRoundRobin(
        createPools(FARTHEST_RANK * quota.share, quota.genre),
        selection,
        () => getShortfall(quota) > 0,
      );
    }
  }
  // A genre with too few albums leaves part of its quota to the others.
  drawRoundRobin(pools, selection);
  return selection.albums.slice(initialCount);
}
