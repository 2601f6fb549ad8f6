import type {Profile} from '@tapedrop/contract';
import {signedInRow} from '../auth/sessions';
import type {Queryable} from '../database/pool';

export async function readProfile(
  db: Queryable,
  userId: string,
): Promise<Profile> {
  const {rows} = await db.query<Profile>({
    name: 'read profile',
    text: `
      select id, email, to_json(created_at) as "createdAt", service, distance,
        notify_friday as "notifyFriday", analytics_consent as "analyticsConsent",
        push_token as "pushToken", timezone,
        array(select genre from genre_picks where user_id = $1 order by genre) as genres,
        (select coalesce(json_agg(artist), '[]')
         from (select artists.id::text, artists.name
               from followed_artists join artists on artists.id = artist_id
               where user_id = $1
               order by lower(artists.name), artists.id) artist) as artists,
        onboarded_at is not null as onboarded, revision
      from users where id = $1`,
    values: [userId],
  });
  return signedInRow(rows);
}
