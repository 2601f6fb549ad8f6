import type {Profile, ProfileChange} from '@tapedrop/contract';
import type {PoolClient} from 'pg';
import {lockListener} from '../auth/lockListener';
import {requestTasteImports} from '../catalogue/importRequests';
import type {Context} from '../context';
import {inTransaction} from '../database/pool';
import {discardQueuedCards} from '../deck/queuedCards';
import {buildFirstDrop} from '../drop/firstDrop';
import {Refusal} from '../http/Refusal';
import {planChange, type ChangePlan} from './planChange';
import {readProfile} from './profile';

async function savePreferences(
  tx: PoolClient,
  userId: string,
  {preferences, completesOnboarding}: ChangePlan,
  now: Date,
) {
  await tx.query(
    `update users
     set service = $2, distance = $3, timezone = $4, notify_friday = $5,
       analytics_consent = $6, push_token = $7,
       onboarded_at = coalesce(onboarded_at, $8), revision = revision + 1
     where id = $1`,
    [
      userId,
      preferences.service,
      preferences.distance,
      preferences.timezone,
      preferences.notifyFriday,
      preferences.analyticsConsent,
      preferences.pushToken,
      completesOnboarding ? now : null,
    ],
  );
}

async function removeFromTaste(
  tx: PoolClient,
  userId: string,
  {follows, genres}: ChangePlan,
) {
  if (follows.removed.length + genres.removed.length === 0) {
    return;
  }
  await tx.query(
    `with unfollowed as (
       delete from followed_artists where user_id = $1 and artist_id = any($2)
     )
     delete from genre_picks where user_id = $1 and genre = any($3)`,
    [userId, follows.removed, genres.removed],
  );
}

async function addToTaste(
  tx: PoolClient,
  userId: string,
  {follows, genres}: ChangePlan,
  now: Date,
) {
  if (follows.added.length + genres.added.length === 0) {
    return;
  }
  const {rows} = await tx.query<{id: number}>(
    `with picked as (
       insert into genre_picks (user_id, genre) select $1, unnest($3::text[])
     )
     insert into followed_artists (user_id, artist_id, added_at)
     select $1, id, $4 from artists where id = any($2)
     returning artist_id as id`,
    [userId, follows.added, genres.added, now],
  );
  const known = new Set(rows.map(row => row.id));
  const artistIds = follows.added.map(Number);
  const unknown = artistIds.find(id => !known.has(id));
  if (unknown) {
    throw new Refusal('unknown_artist', `There is no artist ${unknown}`);
  }
  await requestTasteImports(tx, userId, {artistIds, genres: genres.added}, now);
}

export const changeProfile = (
  context: Context,
  userId: string,
  change: ProfileChange,
): Promise<Profile> =>
  inTransaction(context.db, async tx => {
    await lockListener(tx, userId);
    const before = await readProfile(tx, userId);
    const plan = planChange(before, change);
    if (!plan.changesAnything) {
      return before;
    }
    const now = context.now();
    await savePreferences(tx, userId, plan, now);
    await removeFromTaste(tx, userId, plan);
    await addToTaste(tx, userId, plan, now);
    if (plan.changesDeck) {
      await discardQueuedCards(tx, userId);
    }
    if (plan.completesOnboarding) {
      await buildFirstDrop(tx, userId, now);
    }
    return readProfile(tx, userId);
  });
