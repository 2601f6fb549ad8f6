import {DECK_SIZE} from '@tapedrop/contract';
import type {ArtistSlot} from '../index/ArtistTable';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import type {Paths} from './paths';

const MAX_CONNECTED_CARDS = 10;

/** The albums selected for a deck so far, with the counts that the variety rules need. */
export class Selection {
  readonly albums: IndexedAlbum[] = [];
  private readonly artists = new Set<ArtistSlot>();
  private readonly genreCounts = new Map<string, number>();
  private connectedCount = 0;

  constructor(private readonly paths: Paths) {}

  countMissingCards(): number {
    return DECK_SIZE - this.albums.length;
  }

  countGenre(genre: string): number {
    return this.genreCounts.get(genre) ?? 0;
  }

  hasArtistOf(album: IndexedAlbum): boolean {
    return album.credited.some(artist => this.artists.has(artist));
  }

  exceedsConnectedLimit(album: IndexedAlbum): boolean {
    return (
      this.connectedCount >= MAX_CONNECTED_CARDS &&
      this.paths.connections.has(album.artist)
    );
  }

  addAlbum(album: IndexedAlbum): void {
    this.albums.push(album);
    for (const artist of album.credited) {
      this.artists.add(artist);
    }
    for (const genre of album.genres) {
      this.genreCounts.set(genre, this.countGenre(genre) + 1);
    }
    if (this.paths.connections.has(album.artist)) {
      this.connectedCount++;
    }
  }
}
