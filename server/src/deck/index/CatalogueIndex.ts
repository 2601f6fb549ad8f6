import type {CalendarDate} from '@tapedrop/contract';
import {ArtistTable, type ArtistRecord, type ArtistSlot} from './ArtistTable';
import {Column, ListColumn, Slots} from './columns';

export type AlbumSlot = number;

export interface AlbumRecord {
  id: number;
  artistId: number;
  creditedIds: number[];
  releaseDate: CalendarDate;
  genres: string[];
  /** Rejected by the album filter. */
  hidden: boolean;
}

/** An album as dealing sees it. */
export interface IndexedAlbum {
  id: number;
  artist: ArtistSlot;
  credited: ArtistSlot[];
  releaseDate: CalendarDate;
  /** Its own, or its artist's if it has none. */
  genres: string[];
  hidden: boolean;
}

/** The facts about every artist and album that dealing needs, in memory. */
export class CatalogueIndex {
  private readonly genreNames = new Slots<string>();
  private readonly dates = new Slots<CalendarDate>();
  readonly artists = new ArtistTable(this.genreNames);

  private readonly ids = new Slots<number>();
  private readonly artist = new Column();
  private readonly credited = new ListColumn();
  private readonly releaseDate = new Column();
  private readonly hidden = new Column();
  private readonly genres = new ListColumn();
  private readonly inheritsGenres = new Column();
  private readonly byArtist = new ListColumn();
  private readonly byGenre: AlbumSlot[][] = [];

  get albumCount(): number {
    return this.ids.count;
  }

  putArtist(record: ArtistRecord): void {
    const artist = this.artists.putRecord(record);
    for (const album of this.albumsBy(artist)) {
      if (this.inheritsGenres.get(album)) {
        this.fileUnderGenres(album, this.artists.genresOf(artist));
      }
    }
  }

  putAlbum(record: AlbumRecord): void {
    const {artist, credited, genres} = this.resolve(record);
    const album = this.ids.claim(record.id);
    this.credited.set(album, credited);
    this.releaseDate.set(album, this.dates.claim(record.releaseDate));
    this.hidden.set(album, Number(record.hidden));
    this.inheritsGenres.set(album, Number(record.genres.length === 0));
    this.fileUnderArtist(album, artist);
    this.fileUnderGenres(album, genres);
  }

  /** Any album in the index's terms, whether or not the index holds it. */
  resolve({artistId, creditedIds, ...record}: AlbumRecord): IndexedAlbum {
    const artist = this.artists.slotOf(artistId);
    return {
      ...record,
      artist,
      credited: creditedIds.map(id => this.artists.slotOf(id)),
      genres:
        record.genres.length > 0
          ? [...new Set(record.genres)]
          : this.artists.genresOf(artist),
    };
  }

  /** Those of the albums that the index holds. */
  findAlbums(ids: number[]): AlbumSlot[] {
    return ids.map(id => this.ids.find(id)).filter(slot => slot !== undefined);
  }

  albumAt(album: AlbumSlot): IndexedAlbum {
    return {
      id: this.ids.keyAt(album),
      artist: this.artistOf(album),
      credited: this.credited.get(album),
      releaseDate: this.dates.keyAt(this.releaseDate.get(album)),
      genres: this.genresOf(album),
      hidden: Boolean(this.hidden.get(album)),
    };
  }

  artistOf(album: AlbumSlot): ArtistSlot {
    return this.artist.get(album);
  }

  genresOf(album: AlbumSlot): string[] {
    return this.genres.get(album).map(genre => this.genreNames.keyAt(genre));
  }

  getGenreCount(album: AlbumSlot): number {
    return this.genres.getLength(album);
  }

  albumsBy(artist: ArtistSlot): AlbumSlot[] {
    return this.byArtist.get(artist);
  }

  forEachAlbumBy(
    artists: ArtistSlot[],
    visitAlbum: (artist: ArtistSlot, album: AlbumSlot) => void,
  ): void {
    this.byArtist.forEachItem(artists, visitAlbum);
  }

  albumsIn(genre: string): readonly AlbumSlot[] {
    return this.byGenre[this.genreNames.claim(genre)] ?? [];
  }

  private fileUnderArtist(album: AlbumSlot, artist: ArtistSlot): void {
    if (this.albumsBy(artist).includes(album)) {
      return;
    }
    const former = this.artistOf(album);
    this.byArtist.set(
      former,
      this.albumsBy(former).filter(other => other !== album),
    );
    this.byArtist.set(artist, [...this.albumsBy(artist), album]);
    this.artist.set(album, artist);
  }

  private fileUnderGenres(album: AlbumSlot, names: string[]): void {
    const before = this.genres.get(album);
    const after = names.map(name => this.genreNames.claim(name));
    for (const lost of before.filter(genre => !after.includes(genre))) {
      const albums = this.byGenre[lost]!;
      albums.splice(albums.indexOf(album), 1);
    }
    for (const gained of after.filter(genre => !before.includes(genre))) {
      (this.byGenre[gained] ??= []).push(album);
    }
    this.genres.set(album, after);
  }
}
