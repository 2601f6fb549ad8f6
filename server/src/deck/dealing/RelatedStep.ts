import {maxBy, memoize, sumBy} from 'es-toolkit';
import type {ArtistSlot, ArtistTable} from '../index/ArtistTable';
import {PathWeights} from './PathWeights';

/** The rank at which a related artist has half the weight of the first. */
const HALF_WEIGHT_RANK = 10;
const NEXT_STEP_FACTOR = 0.1;
/** A next step starts from this many targets, those of the greatest weight, and any ties. */
const NEXT_STEP_ORIGIN_COUNT = 200;

interface WeightedArtist {
  artist: ArtistSlot;
  weight: number;
}

export const getRankFactor = (rank: number): number =>
  1 / (1 + rank / HALF_WEIGHT_RANK);

/** One step along Deezer's related artists: a path from each origin to each of its targets. */
export class RelatedStep {
  private readonly origins: (WeightedArtist & {targets: ArtistSlot[]})[];

  constructor(
    private readonly artists: ArtistTable,
    origins: WeightedArtist[],
  ) {
    this.origins = origins.map(({artist, weight}) => ({
      artist,
      weight,
      targets: artists.relatedTo(artist),
    }));
  }

  findStrongestOrigin(target: ArtistSlot): ArtistSlot | undefined {
    return maxBy(this.findPaths(target), path => path.weight)?.artist;
  }

  sumWeights(target: ArtistSlot): number {
    return sumBy(this.findPaths(target), path => path.weight);
  }

  addPathsTo(pathWeights: PathWeights): void {
    for (const {weight, targets} of this.origins) {
      targets.forEach((target, rank) =>
        pathWeights.addPath(target, weight * getRankFactor(rank)),
      );
    }
  }

  /** The step from this step's targets, except those that are also its origins. */
  createNextStep(): RelatedStep {
    const pathWeights = new PathWeights(this.artists.count);
    this.addPathsTo(pathWeights);
    const {totals} = pathWeights;
    for (const {artist} of this.origins) {
      totals[artist] = 0;
    }
    const targets = pathWeights.targets.filter(target => totals[target]! > 0);
    const ascending = new Float32Array(
      targets.map(target => totals[target]!),
    ).sort();
    const minWeight = ascending.at(-NEXT_STEP_ORIGIN_COUNT) ?? 0;
    return new RelatedStep(
      this.artists,
      targets
        .filter(artist => totals[artist]! >= minWeight)
        .map(artist => ({artist, weight: NEXT_STEP_FACTOR * totals[artist]!})),
    );
  }

  /** The origin and weight of each path to `target`. */
  private readonly findPaths = memoize((target: ArtistSlot): WeightedArtist[] =>
    this.origins
      .filter(({targets}) => targets.includes(target))
      .map(({artist, weight, targets}) => ({
        artist,
        weight: weight * getRankFactor(targets.indexOf(target)),
      })),
  );
}
