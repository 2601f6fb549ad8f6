import type {Queryable} from '../../database/pool';
import type {ImportContext} from '../services/connectServices';
import type {ArtistProfile} from '../types';

export interface StoredProfile {
  mbid: string;
  profile: ArtistProfile | null;
  fetchedAt: Date;
}

export async function readProfiles(
  db: Queryable,
  mbids: string[],
): Promise<StoredProfile[]> {
  const {rows} = await db.query<StoredProfile>(
    'select mbid, profile, fetched_at as "fetchedAt" from musicbrainz_profiles where mbid = any($1)',
    [mbids],
  );
  return rows;
}

/** Looks an artist up, and keeps the answer for every band that they link. */
export async function refreshProfile(
  {db, musicBrainz, now}: ImportContext,
  mbid: string,
): Promise<ArtistProfile | null> {
  const profile = await musicBrainz.profile(mbid);
  await db.query(
    `insert into musicbrainz_profiles (mbid, profile, fetched_at)
     select distinct unnest($1::uuid[]), $2::jsonb, $3::timestamptz order by 1
     on conflict (mbid) do update set profile = $2, fetched_at = $3`,
    [[mbid, profile?.mbid ?? mbid], profile, now()],
  );
  return profile;
}
