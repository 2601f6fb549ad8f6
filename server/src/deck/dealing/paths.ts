import type {Connection, Relation} from '@tapedrop/contract';
import type {ArtistSlot, ArtistTable} from '../index/ArtistTable';
import type {ConnectionRecord} from './listener';

// The path from an artist to their first related artist weighs 1.
const CONNECTION_WEIGHTS: Record<Relation, number> = {
  member: 5,
  solo: 5,
  side_project: 4,
  collaborator: 3,
};
const ENDED_FACTOR = 0.6;
/** The rank at which a related artist weighs one half. */
const HALF_WEIGHT_RANK = 10;
const SECOND_STEP_FACTOR = 0.1;
const SHELF_FACTOR = 1.5;
/** Second steps are taken from this many artists, the most strongly related. */
const MAX_STEPPING_STONES = 200;

const connectionWeight = ({relation, ended}: Connection) =>
  CONNECTION_WEIGHTS[relation] * (ended ? ENDED_FACTOR : 1);

/** Paths of one kind, by the artist at whom they end. */
class Arrivals<Origin> extends Map<
  ArtistSlot,
  {total: number; strongest: number; origin: Origin}
> {
  add(artist: ArtistSlot, weight: number, origin: Origin): void {
    const arrival = this.get(artist);
    if (!arrival) {
      this.set(artist, {total: weight, strongest: weight, origin});
      return;
    }
    arrival.total += weight;
    if (weight > arrival.strongest) {
      arrival.strongest = weight;
      arrival.origin = origin;
    }
  }

  /** Where the strongest path to this artist starts. */
  originOf(artist: ArtistSlot): Origin | undefined {
    return this.get(artist)?.origin;
  }
}

/** One step along Deezer's related artists. */
function stepFrom(
  artists: ArtistTable,
  origins: Iterable<ArtistSlot>,
  weightOf: (origin: ArtistSlot) => number,
): Arrivals<ArtistSlot> {
  const arrivals = new Arrivals<ArtistSlot>();
  for (const origin of origins) {
    const weight = weightOf(origin);
    artists.relatedTo(origin).forEach((artist, rank) => {
      arrivals.add(artist, weight / (1 + rank / HALF_WEIGHT_RANK), origin);
    });
  }
  return arrivals;
}

/** Every path that leads from a listener's artists to others. */
export class Paths {
  readonly connected = new Arrivals<ConnectionRecord>();
  readonly related: Arrivals<ArtistSlot>;
  /** These start at a related artist. */
  readonly relatedTwice: Arrivals<ArtistSlot>;
  /** To the shelf's artists themselves, and to their related artists. */
  readonly fromShelf: Arrivals<ArtistSlot>;
  private readonly totals: Float32Array;

  constructor(
    artists: ArtistTable,
    followed: Set<ArtistSlot>,
    connections: ConnectionRecord[],
    shelved: Set<ArtistSlot>,
  ) {
    for (const link of connections) {
      this.connected.add(
        artists.slotOf(link.artistId),
        connectionWeight(link),
        link,
      );
    }
    this.related = stepFrom(artists, followed, () => 1);

    const stones = [...this.related]
      .filter(([artist]) => !followed.has(artist))
      .sort((a, b) => b[1].total - a[1].total)
      .slice(0, MAX_STEPPING_STONES);
    this.relatedTwice = stepFrom(
      artists,
      stones.map(([stone]) => stone),
      stone => SECOND_STEP_FACTOR * this.related.get(stone)!.total,
    );

    this.fromShelf = stepFrom(artists, shelved, () => SHELF_FACTOR);
    shelved.forEach(artist => this.fromShelf.add(artist, SHELF_FACTOR, artist));

    this.totals = new Float32Array(artists.count);
    for (const kind of [...this.fromFollowed, this.fromShelf]) {
      kind.forEach(({total}, artist) => (this.totals[artist]! += total));
    }
  }

  private get fromFollowed() {
    return [this.connected, this.related, this.relatedTwice];
  }

  /** The weight of all paths from followed artists to this one. */
  to(artist: ArtistSlot): number {
    return this.fromFollowed.reduce(
      (sum, kind) => sum + (kind.get(artist)?.total ?? 0),
      0,
    );
  }

  /** The same, with the paths from the shelf. */
  withShelf(artist: ArtistSlot): number {
    return this.totals[artist] ?? 0;
  }
}
