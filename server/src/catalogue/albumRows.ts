import type {Album, CalendarDate} from '@tapedrop/contract';
import {isPreRelease} from './preRelease';

export type AlbumRow = Omit<Album, 'isPreRelease'>;

/** An `AlbumRow`, for any query that has `albums` in scope. */
export const ALBUM_JSON = `json_build_object(
  'id', albums.id::text,
  'mbReleaseGroupId', albums.mb_release_group_id,
  'title', albums.title,
  'artistName', albums.artist_name,
  'artistDeezerId', albums.artist_id,
  'coverUrl', albums.cover_url,
  'releaseDate', albums.release_date,
  'trackCount', albums.track_count,
  'availableTrackCount', albums.available_track_count,
  'recordType', albums.record_type,
  'genres', albums.genres)`;

/** A `Track`, for any query that has `tracks` in scope. */
export const TRACK_JSON = `json_build_object(
  'position', tracks.position,
  'title', tracks.title,
  'durationSec', tracks.duration_sec,
  'previewUrl', tracks.preview_url,
  'previewExpiresAt', tracks.preview_expires_at)`;

/** The label depends on the listener's own date, so it is never stored. */
export const toAlbum = (row: AlbumRow, today: CalendarDate): Album => ({
  ...row,
  isPreRelease: isPreRelease(row, today),
});
