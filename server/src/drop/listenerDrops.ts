import {
  DROP_HISTORY_WEEKS,
  type CalendarDate,
  type Drop,
  type DropNotice,
  type DropWeek,
} from '@tapedrop/contract';
import type {Listener} from '../auth/sessions';
import {dateIn} from '../calendar';
import {toAlbum} from '../catalogue/albumRows';
import {isBuilding} from '../catalogue/importRequests';
import type {Context} from '../context';
import {Refusal} from '../http/Refusal';
import {compareEntries, toEntry} from './dropEntries';
import {latestDueFriday} from './dropPeriods';
import {ensureDueDrops, rebuildDrops} from './refreshDrops';
import {
  listVisibleAlbums,
  readLinkedAlbums,
  type VisibleAlbum,
} from './visibleAlbums';

function summarizeWeek(weekOf: CalendarDate, albums: VisibleAlbum[]): DropWeek {
  const unseenAlbums = albums.filter(album => !album.isSeen);
  return {
    weekOf,
    albumCount: albums.length,
    unseenCount: unseenAlbums.length,
    lateCount: unseenAlbums.filter(album => album.isLate).length,
  };
}

/** Returns the drop of `week`, by default the latest. It is empty until onboarding is complete. */
export async function readDrop(
  context: Context,
  listener: Listener,
  {week, rebuild = false}: {week?: CalendarDate; rebuild?: boolean},
): Promise<Drop> {
  const {db, now} = context;
  const building = await isBuilding(db, listener.id);
  let drops = await ensureDueDrops(context, listener);
  const latestWeek =
    drops[0]?.weekOf ?? latestDueFriday(listener.timezone, now());
  const weekOf = week ?? latestWeek;

  const isRequestedWeekStale = rebuild || (building && weekOf === latestWeek);
  const staleWeeks = drops
    .filter(
      drop =>
        !drop.isSettled || (isRequestedWeekStale && drop.weekOf === weekOf),
    )
    .map(drop => drop.weekOf);
  if (staleWeeks.length > 0) {
    drops = await rebuildDrops(context, listener, staleWeeks, building);
  }

  const requestedDrop = drops.find(drop => drop.weekOf === weekOf);
  if (week && !requestedDrop) {
    throw new Refusal(
      'not_found',
      `week ${week} is not the Friday of one of your last ${DROP_HISTORY_WEEKS} drops`,
    );
  }
  const albumsById = await readLinkedAlbums(db, listener.id, drops);
  const albums = requestedDrop
    ? listVisibleAlbums(requestedDrop, albumsById)
    : [];
  const today = dateIn(listener.timezone, now());
  return {
    weekOf,
    entries: albums
      .map(({album, links}) => toEntry(toAlbum(album, today), links))
      .sort(compareEntries),
    building,
    weeks: drops.map(drop =>
      summarizeWeek(drop.weekOf, listVisibleAlbums(drop, albumsById)),
    ),
  };
}

async function isNotifyFridayEnabled({db}: Context, listener: Listener) {
  const {rowCount} = await db.query(
    'select from users where id = $1 and notify_friday',
    [listener.id],
  );
  return rowCount === 1;
}

/** Only the latest drop has a notice, and its `albumCount` excludes late albums. */
export async function readNotice(
  context: Context,
  listener: Listener,
): Promise<DropNotice> {
  const [drop] = await ensureDueDrops(context, listener);
  const isUnseenWeeklyDrop = drop && !drop.isFirst && drop.seenCount === null;
  if (
    !isUnseenWeeklyDrop ||
    !(await isNotifyFridayEnabled(context, listener))
  ) {
    return {notice: null};
  }
  const albumsById = await readLinkedAlbums(context.db, listener.id, [drop]);
  const albums = listVisibleAlbums(drop, albumsById);
  const albumCount = albums.filter(album => !album.isLate).length;
  return {notice: albumCount > 0 ? {weekOf: drop.weekOf, albumCount} : null};
}

export async function markDropSeen(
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
