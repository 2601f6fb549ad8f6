import {sumBy} from 'es-toolkit';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {BandPool} from './BandPool';
import type {AlbumTest} from './eligibility';
import {createEvidenceFunction} from './evidence';
import {computeGenreQuotas, type GenreQuota} from './quotas';
import {createRanker} from './ranking';
import {computeBands, FARTHEST_RANK} from './reach';
import type {Selection} from './Selection';
import type {Taste} from './taste';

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
  const rankAlbums = createRanker(taste, pathWeights, isCandidate);
  const computeEvidence = createEvidenceFunction(taste, pathWeights, selection);
  const createPools = (ranked: IndexedAlbum[]) =>
    computeBands(taste.listener.distance, ranked.length).map(
      band => new BandPool(ranked, band, computeEvidence),
    );
  const quotas = computeGenreQuotas(taste);
  const getShortfall = ({genre, minCardCount}: GenreQuota) =>
    Math.max(0, minCardCount - selection.countGenre(genre));

  const pools = createPools(rankAlbums(FARTHEST_RANK));
  drawRoundRobin(
    pools,
    selection,
    () => selection.countMissingCards() > sumBy(quotas, getShortfall),
  );
  for (const quota of quotas) {
    if (getShortfall(quota) > 0) {
      const ranked = rankAlbums(FARTHEST_RANK * quota.share, quota.genre);
      drawRoundRobin(
        createPools(ranked),
        selection,
        () => getShortfall(quota) > 0,
      );
    }
  }
  // A genre with too few albums leaves part of its quota to the others.
  drawRoundRobin(pools, selection);
  return selection.albums.slice(initialCount);
}
