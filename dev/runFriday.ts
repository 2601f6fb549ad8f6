import {addMinutes} from 'date-fns/addMinutes';
import {daysInWeek} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';
import {shiftDate} from '../server/src/calendar';
import {
  recheckNewAlbums,
  REFRESH,
  sweepArtists,
} from '../server/src/catalogue/upkeep';
import type {Context} from '../server/src/context';
import {buildDueDrops} from '../server/src/drop/buildDrops';
import {latestDueFriday} from '../server/src/drop/dropPeriods';
import {untilImported} from './untilImported';

/** As in production, a sweep that is stuck does not hold the drop back. */
const SWEEP_PATIENCE_MS = 60_000;

/** Moves on to the next Friday, until its drop is due for every listener, and builds it. */
export async function runFriday(
  context: Context,
  jumpTo: (instant: Date) => Promise<void>,
): Promise<void> {
  const {db, now} = context;
  const {rows} = await db.query<{timezone: string}>(
    'select timezone from users union select $1',
    [Intl.DateTimeFormat().resolvedOptions().timeZone],
  );
  const fridaysDueAt = (instant: Date) =>
    rows.map(({timezone}) => latestDueFriday(timezone, instant)).sort();
  const friday = shiftDate(fridaysDueAt(now()).at(-1)!, daysInWeek);

  // Midnight first: once a drop is due, any read builds it, and what the sweep finds would be late.
  let instant = parseISO(friday);
  await jumpTo(instant);
  await sweepArtists(context);
  await recheckNewAlbums(context);
  await untilImported(db, {aheadOf: REFRESH, patienceMs: SWEEP_PATIENCE_MS});

  while (fridaysDueAt(instant).some(due => due < friday)) {
    instant = addMinutes(instant, 15);
  }
  await jumpTo(instant);
  await buildDueDrops(db, now());
}
