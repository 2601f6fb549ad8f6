import type {ArtistSlot} from '../index/ArtistTable';

/** Accumulates the weights of paths by their target artist. */
export class PathWeights {
  /** By artist slot. */
  readonly totals: Float32Array;
  /** The artists whose total is above 0. */
  readonly targets: ArtistSlot[] = [];

  constructor(artistCount: number) {
    this.totals = new Float32Array(artistCount);
  }

  addPath(target: ArtistSlot, weight: number): void {
    if (this.totals[target] === 0) {
      this.targets.push(target);
    }
    this.totals[target]! += weight;
  }
}
