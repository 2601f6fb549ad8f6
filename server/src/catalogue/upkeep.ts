import {chunk} from 'es-toolkit';
import type {Context} from '../context';
import {catalogueDate} from './importDates';
import {stepsOfFollow} from './importRequests';
import {requestSteps, type Freshness} from './queue/requestSteps';
import {step, UPKEEP, type Step} from './queue/stepKinds';

const STEPS_AT_ONCE = 500;
// Behind what keeps ask for, and ahead of work that has no deadline.
const RECHECK = UPKEEP + 500;
const SWEEP = UPKEEP + 1000;
export const REFRESH = UPKEEP + 5000;

/** How long a new album may still gain tracks, or an entry on MusicBrainz. */
const SETTLING_DAYS = 28;

async function request(
  {db, now}: Pick<Context, 'db' | 'now'>,
  steps: Step[],
  hours?: Freshness['hours'],
) {
  for (const some of chunk(steps, STEPS_AT_ONCE)) {
    await requestSteps(db, some, {now: now(), hours});
  }
}

/** Looks for new albums by every followed and connected artist, the most followed first. */
export async function sweepArtists(context: Context): Promise<void> {
  const {rows} = await context.db.query<{id: number}>(
    `with followed as (
       select artist_id, count(*) as followers from followed_artists group by artist_id
     )
     select artist_id as id from (
       select * from followed
       union all
       select artist_id, 0 from connected_artists
       where artist_id is not null and source_id in (select artist_id from followed)
     ) tracked
     group by artist_id order by sum(followers) desc`,
  );
  const steps = rows.map(({id}) => step('albums', id, SWEEP));
  await request(context, steps, {albums: 0});
}

/** Reads pre-releases again, and asks again about new albums that MusicBrainz did not know. */
export async function recheckNewAlbums(context: Context): Promise<void> {
  const {rows} = await context.db.query<{id: number; kind: 'recheck' | 'vet'}>(
    // A pre-release may carry a placeholder date in the past.
    `select id, 'recheck' as kind from albums
     where available_track_count < track_count
       and greatest(release_date, first_seen_at::date) > $1::date - $2::integer
     union all
     select id, 'vet' from albums
     where mb_release_group_id is null and hidden_reason is null
       and release_date > $1::date - $2::integer`,
    [catalogueDate(context.now()), SETTLING_DAYS],
  );
  const steps = rows.map(({id, kind}) => step(kind, id, RECHECK));
  await request(context, steps, {recheck: 0, vet: 60});
}

/** Redoes whatever has gone stale, or was given up on, behind anyone's follows and genres. */
export async function refreshTastes(context: Context): Promise<void> {
  const {rows: follows} = await context.db.query<{id: number}>(
    'select distinct artist_id as id from followed_artists',
  );
  const {rows: picks} = await context.db.query<{genre: string}>(
    'select distinct genre from genre_picks',
  );
  await request(context, [
    step('genreNames', 'all', REFRESH),
    ...picks.map(({genre}) => step('genre', genre, REFRESH)),
    ...follows.flatMap(({id}) => stepsOfFollow(id, REFRESH)),
  ]);
}
