import type {Connection, Relation} from '@tapedrop/contract';
import {maxBy, sumBy} from 'es-toolkit';
import type {ArtistSlot, ArtistTable} from '../index/ArtistTable';
import type {ConnectionRecord} from './listener';
import {PathWeights} from './PathWeights';
import {RelatedStep} from './RelatedStep';

// All weights are relative to the path from a followed artist to their first related artist.
const CONNECTION_WEIGHTS: Record<Relation, number> = {
  member: 5,
  solo: 5,
  side_project: 4,
  collaborator: 3,
};
const ENDED_FACTOR = 0.6;
const SHELF_WEIGHT = 1.5;

const getConnectionWeight = ({relation, ended}: Connection) =>
  CONNECTION_WEIGHTS[relation] * (ended ? ENDED_FACTOR : 1);

/** The weighted paths from a listener's followed and shelved artists to other artists. */
export class Paths {
  /** By the connected artist. */
  readonly connections = new Map<ArtistSlot, ConnectionRecord[]>();
  readonly firstStep: RelatedStep;
  readonly secondStep: RelatedStep;
  readonly shelfStep: RelatedStep;

  constructor(
    private readonly artists: ArtistTable,
    followed: Set<ArtistSlot>,
    connections: ConnectionRecord[],
    private readonly shelved: Set<ArtistSlot>,
  ) {
    for (const connection of connections) {
      const artist = artists.slotOf(connection.artistId);
      this.connections.set(artist, [
        ...this.getConnections(artist),
        connection,
      ]);
    }
    const createStep = (origins: Set<ArtistSlot>, weight: number) =>
      new RelatedStep(
        artists,
        [...origins].map(artist => ({artist, weight})),
      );
    this.firstStep = createStep(followed, 1);
    this.secondStep = this.firstStep.createNextStep();
    this.shelfStep = createStep(shelved, SHELF_WEIGHT);
  }

  findStrongestConnection(artist: ArtistSlot): ConnectionRecord | undefined {
    return maxBy(this.getConnections(artist), getConnectionWeight);
  }

  /** The total weight of the paths from followed artists to `artist`. */
  sumFollowWeights(artist: ArtistSlot): number {
    return (
      sumBy(this.getConnections(artist), getConnectionWeight) +
      this.firstStep.sumWeights(artist) +
      this.secondStep.sumWeights(artist)
    );
  }

  /** The total weight of all paths to each artist, those from the shelf included. */
  sumAllWeights(): PathWeights {
    const pathWeights = new PathWeights(this.artists.count);
    for (const [artist, connections] of this.connections) {
      pathWeights.addPath(artist, sumBy(connections, getConnectionWeight));
    }
    for (const artist of this.shelved) {
      pathWeights.addPath(artist, SHELF_WEIGHT);
    }
    for (const step of [this.firstStep, this.secondStep, this.shelfStep]) {
      step.addPathsTo(pathWeights);
    }
    return pathWeights;
  }

  private getConnections(artist: ArtistSlot): ConnectionRecord[] {
    return this.connections.get(artist) ?? [];
  }
}
