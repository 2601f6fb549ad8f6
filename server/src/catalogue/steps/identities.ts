import {sortBy, uniq, uniqBy} from 'es-toolkit';
import type {Queryable} from '../../database/pool';
import {isSameName, plainTitle, titleKey} from '../rules/sameRecord';
import type {ImportContext} from '../services/connectServices';
import type {ListedAlbum, ReleaseGroup} from '../types';

const TITLES_TO_COMPARE = 10;

/** A Deezer artist, and who they are on MusicBrainz. */
export interface Identity {
  id: number;
  name: string;
  mbid: string | null;
}

type Credit = Pick<ReleaseGroup, 'title' | 'artistMbids' | 'artistNames'>;

const mbidCredited = (name: string, {artistMbids, artistNames}: Credit) =>
  artistMbids[artistNames.findIndex(each => isSameName(each, name))] ?? null;

/** By MusicBrainz's own links to Deezer, or else by what earlier steps found. */
export async function identitiesByLinks(
  {db, musicBrainz}: ImportContext,
  artistIds: number[],
): Promise<Identity[]> {
  const links = await musicBrainz.artistsLinkedTo(artistIds);
  const {rows} = await db.query<Identity>(
    `select id, name,
       coalesce(mbid::text, (select min(mbid::text) from artist_matches where artist_id = id)) as mbid
     from artists where id = any($1) order by id`,
    [artistIds],
  );
  return rows.map(row => {
    // A singer and their band may both link to one page.
    const linked = links.find(link => link.deezerId === row.id)?.artists ?? [];
    const [best] = sortBy(linked, [
      artist => !isSameName(artist.name, row.name),
      'mbid',
    ]);
    return {...row, mbid: best?.mbid ?? row.mbid};
  });
}

/** Those of these artists who have no MBID yet, but are credited on a vetted album. */
export async function identitiesByAlbums(
  db: Queryable,
  artistIds: number[],
): Promise<Identity[]> {
  const {rows} = await db.query<Credit & {id: number; name: string}>(
    `select artists.id, name, albums.title, artist_mbids as "artistMbids", artist_names as "artistNames"
     from artists
     join albums on albums.artist_id = artists.id
     join release_groups on release_groups.mbid = mb_release_group_id
     where artists.id = any($1) and artists.mbid is null order by albums.id`,
    [artistIds],
  );
  const identities = rows
    .filter(row => !isSameName(row.title, row.name))
    .map(row => ({...row, mbid: mbidCredited(row.name, row)}));
  return uniqBy(identities, identity => identity.id);
}

/** For a followed artist with no link: the one of that name who made one of their records, of any age. */
export async function mbidByTitles(
  {deezer, musicBrainz}: ImportContext,
  {id, name}: Identity,
): Promise<string | null> {
  const listed = await deezer.albumsOf(id);
  const groups = await musicBrainz.searchAlbumsByName(
    uniq(listed.map(album => plainTitle(album.title)))
      .slice(0, TITLES_TO_COMPARE)
      .map(title => ({artistName: name, title})),
  );
  // A namesake may have a self-titled album too, but hardly of the same year.
  const isSameRecord = (group: ReleaseGroup, album: ListedAlbum) =>
    titleKey(group.title) === titleKey(album.title) &&
    (!isSameName(group.title, name) ||
      group.firstReleaseDate?.slice(0, 4) === album.releaseDate?.slice(0, 4));
  const mbids = groups
    .filter(group => listed.some(album => isSameRecord(group, album)))
    .flatMap(group => mbidCredited(name, group) ?? []);
  return mbids[0] ?? null;
}
