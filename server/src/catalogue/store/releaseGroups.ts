import {uniqBy} from 'es-toolkit';
import type {Queryable} from '../../database/pool';
import {titleKey} from '../rules/sameRecord';
import type {ReleaseGroup} from '../types';

export async function saveReleaseGroups(
  db: Queryable,
  groups: ReleaseGroup[],
): Promise<void> {
  const rows = uniqBy(groups, group => group.mbid).map(group => ({
    ...group,
    titleKey: titleKey(group.title),
  }));
  await db.query(
    `insert into release_groups
     select mbid, title, "titleKey", "artistMbids", "artistNames", "firstReleaseDate",
       "secondaryTypes", genres_among(tags)
     from json_to_recordset($1) as given (mbid uuid, title text, "titleKey" text, "artistMbids" uuid[],
       "artistNames" text[], "firstReleaseDate" text, "secondaryTypes" text[], tags text[])
     order by mbid
     on conflict (mbid) do update
       set title = excluded.title, title_key = excluded.title_key,
         artist_mbids = excluded.artist_mbids, artist_names = excluded.artist_names,
         first_release_date = excluded.first_release_date,
         secondary_types = excluded.secondary_types, genres = excluded.genres
       where release_groups is distinct from excluded`,
    [JSON.stringify(rows)],
  );
}
