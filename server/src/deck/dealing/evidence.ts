import {MAX_DISTANCE} from '@tapedrop/contract';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import {computeAffinities, getGenreStrength, weighGenres} from './genres';
import {PathWeights} from './PathWeights';
import type {Selection} from './Selection';
import {createSkipFactorFunction} from './skipFeedback';
import type {Taste} from './taste';

/** The path weight that a genre fit of 1 is worth. */
const FIT_PATH_WEIGHT = 0.04;
/** Applies in full at distance 0, and not at all at distance 100. */
const FIT_BOOST = 0.45;
// Fame counts for an album at distance 0, and against it at distance 100.
const NEAR_FAME_BOOST = 3;
const FAR_FAME_BOOST = -0.5;
/** At distance 100, n selected cards of a genre divide its affinity by 1 + n × this. */
const REPETITION_PENALTY = 0.25;

export type EvidenceFunction = (album: IndexedAlbum) => number;

/**
 * Evidence estimates how likely the listener is to keep an album, on an
 * arbitrary scale. An album's evidence never rises as `selection` grows.
 */
export function createEvidenceFunction(
  taste: Taste,
  linkWeights: PathWeights,
  selection: Selection,
): EvidenceFunction {
  const {catalogue, listener, follows, recentShelf, paths} = taste;
  const distance = listener.distance / MAX_DISTANCE;
  const fitBoost = (1 - distance) * FIT_BOOST;
  const fameBoost =
    (1 - distance) * NEAR_FAME_BOOST + distance * FAR_FAME_BOOST;
  const affinities = computeAffinities(
    catalogue,
    weighGenres(listener.pickedGenres, [
      ...follows.values(),
      ...recentShelf.map(album => album.genres),
    ]),
  );
  // No reason describes a second step from the shelf, so it is evidence but not a link.
  const extraWeights = new PathWeights(catalogue.artists.count);
  paths.shelfStep.createNextStep().addPathsTo(extraWeights);
  const computeSkipFactor = createSkipFactorFunction(taste);

  function computeGenreFit(genre: string, index: number): number {
    const repetition =
      REPETITION_PENALTY * distance * selection.countGenre(genre);
    return (
      ((affinities.get(genre) ?? 0) * getGenreStrength(index)) /
      (1 + repetition)
    );
  }

  return album => {
    const {artist, genres} = album;
    const fit = genres.reduce(
      (sum, genre, index) => sum + computeGenreFit(genre, index),
      0,
    );
    const boost = fitBoost * fit + fameBoost * catalogue.artists.fameOf(artist);
    const pathWeight =
      linkWeights.totals[artist]! + extraWeights.totals[artist]!;
    return (
      (pathWeight + FIT_PATH_WEIGHT * fit) *
      Math.exp(boost) *
      computeSkipFactor(album)
    );
  };
}
