import type {ArtistSlot} from '../index/ArtistTable';
import type {
  AlbumSlot,
  CatalogueIndex,
  IndexedAlbum,
} from '../index/CatalogueIndex';
import type {AlbumTest} from './eligibility';

/** Each artist's best candidate album, in descending order of taste, computed only as far as it is read. */
export class Ranking {
  private readonly albums: IndexedAlbum[] = [];
  private readonly artists = new Set<ArtistSlot>();
  /** The rest of the current bucket, next album last. */
  private pending: {slot: AlbumSlot; artist: ArtistSlot}[] = [];

  constructor(
    private readonly catalogue: CatalogueIndex,
    private readonly buckets: Iterator<AlbumSlot[]>,
    private readonly isCandidate: AlbumTest,
  ) {}

  /** The albums of the zero-based ranks from `from` up to but excluding `to`. */
  getAlbums(from: number, to: number): IndexedAlbum[] {
    this.extendTo(to);
    return this.albums.slice(from, to);
  }

  findAlbumFrom(from: number, isMatch: AlbumTest): IndexedAlbum | undefined {
    for (let rank = from; ; rank++) {
      this.extendTo(rank + 1);
      const album = this.albums[rank];
      if (!album || isMatch(album)) {
        return album;
      }
    }
  }

  private extendTo(length: number): void {
    while (
      this.albums.length < length &&
      (this.pending.length > 0 || this.loadNextBucket())
    ) {
      const {slot, artist} = this.pending.pop()!;
      if (this.artists.has(artist)) {
        continue;
      }
      const album = this.catalogue.albumAt(slot);
      if (this.isCandidate(album)) {
        this.albums.push(album);
        this.artists.add(artist);
      }
    }
  }

  /** Returns false if no bucket is left. Within a bucket, the artist with more fans ranks first. */
  private loadNextBucket(): boolean {
    const {catalogue} = this;
    const bucket = this.buckets.next();
    if (bucket.done) {
      return false;
    }
    this.pending = bucket.value
      .map(slot => {
        const artist = catalogue.artistOf(slot);
        return {slot, artist, fanCount: catalogue.artists.getFanCount(artist)};
      })
      .sort((a, b) => a.fanCount - b.fanCount || a.slot - b.slot);
    return true;
  }
}
