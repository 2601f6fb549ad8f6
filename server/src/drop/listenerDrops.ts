import {
  DROP_HISTORY_WEEKS,
  type CalendarDate,
  type Drop,
  type DropNotice,
} from '@tapedrop/contract';
import type {Listener} from '../auth/sessions';
import {dateIn} from '../calendar';
import {isBuilding} from '../catalogue/importRequests';
import type {Context} from '../context';
import {Refusal} from '../http/Refusal';
import {latestDueFriday} from './dropPeriods';
import {countForNotice, readEntries, readWeeks} from './readDrops';
import {catchUp, refill} from './refreshDrops';

/** That week's drop, or the latest. Before onboarding ends, an empty one. */
export async function dropOf(
  context: Context,
  listener: Listener,
  {week, rebuild = false}: {week?: CalendarDate; rebuild?: boolean},
): Promise<Drop> {
  const {db} = context;
  const now = context.now();
  const drops = await catchUp(db, listener, now);
  const latest = drops[0]?.weekOf ?? latestDueFriday(listener.timezone, now);
  const weekOf = week ?? latest;
  if (weekOf !== latest && !drops.some(drop => drop.weekOf === weekOf)) {
    throw new Refusal(
      'not_found',
      `${weekOf} is not the Friday of one of your last ${DROP_HISTORY_WEEKS} drops`,
    );
  }

  const building = await isBuilding(db, listener.id);
  const staleWeeks = drops
    .filter(drop => !drop.isSettled || (rebuild && drop.weekOf === weekOf))
    .map(drop => drop.weekOf);
  if (staleWeeks.length > 0) {
    await refill(db, listener.id, staleWeeks, building);
  }

  const [entries, weeks] = await Promise.all([
    readEntries(db, listener.id, weekOf, dateIn(listener.timezone, now)),
    readWeeks(db, listener.id),
  ]);
  return {weekOf, entries, building, weeks};
}

/** Only the latest drop is announced, however many Fridays were missed. */
export async function noticeOf(
  context: Context,
  listener: Listener,
): Promise<DropNotice> {
  const [latest] = await catchUp(context.db, listener, context.now());
  if (!latest) {
    return {notice: null};
  }
  const {weekOf} = latest;
  const albumCount = await countForNotice(context.db, listener.id, weekOf);
  return {notice: albumCount > 0 ? {weekOf, albumCount} : null};
}

export async function markSeen(
  {db}: Context,
  listener: Listener,
  weekOf: CalendarDate,
): Promise<void> {
  await db.query(
    `update drops set seen_count = cardinality(album_ids)
     where user_id = $1 and week_of = $2`,
    [listener.id, weekOf],
  );
}
