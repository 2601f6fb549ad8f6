import type {ArtistSlot} from '../index/ArtistTable';
import type {CatalogueIndex, IndexedAlbum} from '../index/CatalogueIndex';
import {soundOf, weighGenres} from './genres';
import type {ListenerRecord} from './listener';
import {Paths} from './paths';

const RECENT_SHELF_SIZE = 30;

/** Step 1: how one listener is tied to the catalogue. */
export class Taste {
  /** Each followed artist's genres. */
  readonly follows = new Map<ArtistSlot, string[]>();
  /** Each of the listener's genres, with its weight. */
  readonly genres: Map<string, number>;
  /** The newest shelved albums. Dealing learns from these only. */
  readonly recentShelf: IndexedAlbum[];
  /** The artists of `recentShelf` who are not followed. */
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
    this.recentShelf = catalogue
      .findAlbums(listener.shelvedIds.slice(0, RECENT_SHELF_SIZE))
      .map(album => catalogue.albumAt(album));
    this.shelfArtists = new Set(
      this.recentShelf
        .map(album => album.artist)
        .filter(artist => !followed.has(artist)),
    );
    this.paths = new Paths(
      artists,
      followed,
      listener.connections,
      this.shelfArtists,
    );
  }

  findSharedGenres(album: IndexedAlbum): string[] {
    return album.genres.filter(genre => this.genres.has(genre));
  }
}
