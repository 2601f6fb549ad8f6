import type {ArtistSlot} from '../index/ArtistTable';
import type {CatalogueIndex, IndexedAlbum} from '../index/CatalogueIndex';
import {soundOf, weighGenres} from './genres';
import type {ListenerRecord} from './listener';
import {connectionWeight, secondStep, stepFrom, type Arrivals} from './paths';

const GENRE_SHARE = 0.6;
const RELATION_SHARE = 0.4;
/** The weight of paths at which relation is one half. */
const HALF_RELATION = 1;
/** The latest shelved albums say where a taste is heading. */
const SHELF_MEMORY = 100;

/** Step 1: how one listener is tied to the catalogue. */
export class Taste {
  /** Each followed artist's genres. */
  readonly follows = new Map<ArtistSlot, string[]>();
  readonly genres: Map<string, number>;
  readonly related: Arrivals;
  readonly relatedTwice: Arrivals;
  readonly shelfArtists: Set<ArtistSlot>;
  readonly relatedToShelf: Arrivals;
  private readonly paths: Float32Array;
  private knownGenres?: Set<string>;

  constructor(
    readonly catalogue: CatalogueIndex,
    readonly listener: ListenerRecord,
  ) {
    const {artists} = catalogue;
    const isFollowed = (artist: ArtistSlot) => this.follows.has(artist);
    for (const artist of listener.followedIds.map(id => artists.slotOf(id))) {
      this.follows.set(artist, soundOf(catalogue, artist));
    }
    this.genres = weighGenres(listener.pickedGenres, [
      ...this.follows.values(),
    ]);
    this.related = stepFrom(artists, this.follows.keys());
    this.relatedTwice = secondStep(artists, this.related, isFollowed);
    this.shelfArtists = new Set(
      catalogue
        .findAlbums(listener.shelvedIds.slice(0, SHELF_MEMORY))
        .map(album => catalogue.artistOf(album))
        .filter(artist => !isFollowed(artist)),
    );
    this.relatedToShelf = stepFrom(artists, this.shelfArtists);

    this.paths = new Float32Array(artists.count);
    for (const arrivals of [this.related, this.relatedTwice]) {
      arrivals.forEach(({weight}, artist) => (this.paths[artist]! += weight));
    }
    for (const connection of listener.connections) {
      this.paths[artists.slotOf(connection.artistId)]! +=
        connectionWeight(connection);
    }
  }

  /** The weight of every path from a followed artist to this one. */
  pathsTo(artist: ArtistSlot): number {
    return this.paths[artist] ?? 0;
  }

  /** Whether a pick, a followed artist or a shelved album has this genre. */
  knows(genre: string): boolean {
    const {catalogue, listener, follows} = this;
    this.knownGenres ??= new Set([
      ...listener.pickedGenres,
      ...[...follows.values()].flat(),
      ...catalogue
        .findAlbums(listener.shelvedIds)
        .flatMap(album => catalogue.genresOf(album)),
    ]);
    return this.knownGenres.has(genre);
  }

  sharedGenres(album: IndexedAlbum): string[] {
    return album.genres.filter(genre => this.genres.has(genre));
  }

  /** An album's taste, from 0 (no link) towards 1. */
  of(album: IndexedAlbum): number {
    const shared = this.sharedGenres(album).length;
    return this.fromCounts(album.artist, album.genres.length, shared);
  }

  fromCounts(artist: ArtistSlot, genreCount: number, shared: number): number {
    const jaccard = shared / (this.genres.size + genreCount - shared || 1);
    const paths = this.pathsTo(artist);
    const relation = paths / (paths + HALF_RELATION);
    return GENRE_SHARE * jaccard + RELATION_SHARE * relation;
  }
}
