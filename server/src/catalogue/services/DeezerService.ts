import type {z} from 'zod';
import {isOneAct} from '../rules/albumFilter';
import type {AlbumCopy, DeezerArtist, ListedAlbum} from '../types';
import {
  albumHitReply,
  albumReply,
  artistReply,
  listedAlbumReply,
  pageOf,
  readReply,
  trackReply,
} from './deezerReplies';
import type {Transport} from './transport';

const PAGE_SIZE = '100';
/** A composer has thousands of releases. Deezer lists albums before EPs and singles. */
const MAX_LIST_LENGTH = 1000;

const artistPage = pageOf(artistReply);
const albumHitPage = pageOf(albumHitReply);
const listedAlbumPage = pageOf(listedAlbumReply);
const trackPage = pageOf(trackReply);

export class DeezerService {
  constructor(private readonly transport: Transport) {}

  async searchArtists(q: string): Promise<DeezerArtist[]> {
    const page = await this.get('/search/artist', artistPage, {q});
    return page?.rows.filter(isOneAct) ?? [];
  }

  async relatedArtists(artistId: number): Promise<DeezerArtist[]> {
    const related = await this.getAllPages(
      `/artist/${artistId}/related`,
      artistPage,
    );
    return related.filter(isOneAct);
  }

  artist(artistId: number): Promise<DeezerArtist | null> {
    return this.get(`/artist/${artistId}`, artistReply);
  }

  /** The hits are loose, and searching by field finds nothing, so callers compare the names. */
  async searchAlbums(
    artistName: string,
    title: string,
  ): Promise<{title: string; artist: DeezerArtist}[]> {
    const q = `${artistName} ${title}`;
    return (await this.get('/search/album', albumHitPage, {q}))?.rows ?? [];
  }

  /** Every release of any type, in no useful order. */
  albumsOf(artistId: number): Promise<ListedAlbum[]> {
    return this.getAllPages(`/artist/${artistId}/albums`, listedAlbumPage);
  }

  tracksOf(albumId: number) {
    return this.getAllPages(`/album/${albumId}/tracks`, trackPage);
  }

  async album(id: number): Promise<AlbumCopy | null> {
    const album = await this.get(`/album/${id}`, albumReply);
    if (!album) {
      return null;
    }
    // An album embeds 25 tracks at most.
    const listed =
      album.tracks.length < album.trackCount ? await this.tracksOf(id) : [];
    const tracks = listed.length > album.tracks.length ? listed : album.tracks;
    return {
      ...album,
      id,
      answeredId: album.id,
      trackCount: Math.max(album.trackCount, tracks.length),
      availableTrackCount: tracks.filter(track => track.available).length,
      tracks: tracks.map((track, index) => ({...track, position: index + 1})),
    };
  }

  private get<T>(
    path: string,
    schema: z.ZodType<T>,
    query?: Record<string, string>,
  ): Promise<T | null> {
    return this.transport(path, new URLSearchParams(query), reply =>
      readReply(schema, reply),
    );
  }

  private async getAllPages<T>(
    path: string,
    schema: ReturnType<typeof pageOf<T>>,
    index = 0,
  ): Promise<T[]> {
    const query = {limit: PAGE_SIZE, index: String(index)};
    const {rows = [], nextIndex} = (await this.get(path, schema, query)) ?? {};
    return nextIndex && nextIndex > index && nextIndex < MAX_LIST_LENGTH
      ? [...rows, ...(await this.getAllPages(path, schema, nextIndex))]
      : rows;
  }
}
