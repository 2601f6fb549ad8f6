import type {ArtistSlot} from '../index/ArtistTable';
import type {CatalogueIndex, IndexedAlbum} from '../index/CatalogueIndex';
import {soundOf, weighGenres} from './genres';
import type {ListenerRecord} from './listener';
import {Paths} from './paths';

const GENRE_SHARE = 0.6;
const RELATION_SHARE = 0.4;
/** The weight of paths at which relation is one half. */
const HALF_RELATION = 2;
/** The latest shelved albums say where a taste is heading. */
const SHELF_MEMORY = 30;

/** Step 1: how one listener is tied to the catalogue. */
export class Taste {
  /** Each followed artist's genres. */
  readonly follows = new Map<ArtistSlot, string[]>();
  /** Each of the listener's genres, with its weight. */
  readonly genres: Map<string, number>;
  /** The unfollowed artists whose albums were shelved lately. */
  readonly shelfArtists: Set<ArtistSlot>;
  readonly paths: Paths;

  constructor(
    readonly catalogue: CatalogueIndex,
    readonly listener: ListenerRecord,
  ) {
    const {artists} = catalogue;
    const followed = new Set(
      listener.followedIds.map(id => artists.slotOf(id)),
    );
    followed.forEach(artist =>
      this.follows.set(artist, soundOf(catalogue, artist)),
    );
    this.genres = weighGenres(listener.pickedGenres, [
      ...this.follows.values(),
    ]);
    this.shelfArtists = new Set(
      catalogue
        .findAlbums(listener.shelvedIds.slice(0, SHELF_MEMORY))
        .map(album => catalogue.artistOf(album))
        .filter(artist => !followed.has(artist)),
    );
    this.paths = new Paths(
      artists,
      followed,
      listener.connections,
      this.shelfArtists,
    );
  }

  sharedGenres(album: IndexedAlbum): string[] {
    return album.genres.filter(genre => this.genres.has(genre));
  }

  reaches(album: IndexedAlbum): boolean {
    return (
      this.sharedGenres(album).length > 0 ||
      this.paths.withShelf(album.artist) > 0
    );
  }

  /** An album's taste, from 0 towards 1. */
  of(album: IndexedAlbum): number {
    const shared = this.sharedGenres(album).length;
    return this.from(shared, album.genres.length, this.paths.to(album.artist));
  }

  /** The taste of an album that shares some of its genres, and has paths of this weight. */
  from(shared: number, genreCount: number, paths: number): number {
    const jaccard = shared / (this.genres.size + genreCount - shared || 1);
    const relation = paths / (paths + HALF_RELATION);
    return GENRE_SHARE * jaccard + RELATION_SHARE * relation;
  }
}
