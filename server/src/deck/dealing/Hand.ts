import {DECK_SIZE} from '@tapedrop/contract';
import type {ArtistSlot} from '../index/ArtistTable';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import type {Taste} from './taste';

const MAX_CONNECTED_CARDS = 10;

/** The albums of a deck while it is being drawn. */
export class Hand {
  readonly albums: IndexedAlbum[] = [];
  private readonly artists = new Set<ArtistSlot>();
  private readonly connected: Set<ArtistSlot>;

  constructor({catalogue, listener}: Taste) {
    this.connected = new Set(
      listener.connections.map(({artistId}) =>
        catalogue.artists.slotOf(artistId),
      ),
    );
  }

  get room(): number {
    return DECK_SIZE - this.albums.length;
  }

  countOf(genre: string): number {
    return this.albums.filter(album => album.genres.includes(genre)).length;
  }

  hasArtistOf(album: IndexedAlbum): boolean {
    return album.credited.some(artist => this.artists.has(artist));
  }

  add(album: IndexedAlbum): void {
    this.albums.push(album);
    album.credited.forEach(artist => this.artists.add(artist));
  }

  /** Takes the first album by a new artist. Past their limit, connected artists come last. */
  takeFirst(albums: IndexedAlbum[]): void {
    const isNew = (album: IndexedAlbum) => !this.hasArtistOf(album);
    const isConnected = (album: IndexedAlbum) =>
      this.connected.has(album.artist);
    const crowded =
      this.albums.filter(isConnected).length >= MAX_CONNECTED_CARDS;
    const taken =
      albums.find(album => isNew(album) && !(crowded && isConnected(album))) ??
      albums.find(isNew);
    if (taken) {
      this.add(taken);
    }
  }
}
