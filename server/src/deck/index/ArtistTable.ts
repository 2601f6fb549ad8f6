import type {Artist} from '@tapedrop/contract';
import {Column, ListColumn, Slots} from './columns';

export type ArtistSlot = number;

export interface ArtistRecord {
  id: number;
  name: string;
  fans: number;
  /** Strongest first. */
  genres: string[];
  /** Best first. */
  relatedIds: number[];
}

export class ArtistTable {
  private readonly ids = new Slots<number>();
  private readonly names: string[] = [];
  private readonly fans = new Column();
  private readonly genres = new ListColumn();
  private readonly related = new ListColumn();
  private mostFans = 0;

  constructor(private readonly genreNames: Slots<string>) {}

  get count(): number {
    return this.ids.count;
  }

  /** An artist who is mentioned before their own record arrives starts blank. */
  slotOf(id: number): ArtistSlot {
    const artist = this.ids.claim(id);
    this.names[artist] ??= '';
    return artist;
  }

  putRecord({id, name, fans, genres, relatedIds}: ArtistRecord): ArtistSlot {
    const artist = this.slotOf(id);
    this.names[artist] = name;
    this.setFans(artist, fans);
    this.genres.set(
      artist,
      [...new Set(genres)].map(genre => this.genreNames.claim(genre)),
    );
    this.related.set(
      artist,
      [...new Set(relatedIds)].map(relatedId => this.slotOf(relatedId)),
    );
    return artist;
  }

  identify(artist: ArtistSlot): Artist {
    return {id: String(this.ids.keyAt(artist)), name: this.names[artist]!};
  }

  genresOf(artist: ArtistSlot): string[] {
    return this.genres.get(artist).map(genre => this.genreNames.keyAt(genre));
  }

  relatedTo(artist: ArtistSlot): ArtistSlot[] {
    return this.related.get(artist);
  }

  getFanCount(artist: ArtistSlot): number {
    return this.fans.get(artist);
  }

  /** Fans on a log scale: 0 for none, 1 for the most in the catalogue. */
  fameOf(artist: ArtistSlot): number {
    return Math.log1p(this.fans.get(artist)) / Math.log1p(this.mostFans || 1);
  }

  private setFans(artist: ArtistSlot, fans: number): void {
    const leaderFell =
      fans < this.mostFans && this.fans.get(artist) === this.mostFans;
    this.fans.set(artist, fans);
    this.mostFans = leaderFell
      ? this.fans.max()
      : Math.max(this.mostFans, fans);
  }
}
