import {formatISO} from 'date-fns/formatISO';
import type {Pool} from 'pg';

export interface DevClock {
  now(): Date;
  /** In this machine's zone, which is the browser's. */
  today(): string;
  /** The day on which this database was first opened. */
  firstDay: string;
  jumpTo(instant: Date): Promise<void>;
}

const dayOf = (instant: Date) => formatISO(instant, {representation: 'date'});

/** A clock that can jump ahead. It is kept with the data, so time never runs back for them. */
export async function openClock(db: Pool): Promise<DevClock> {
  await db.query(
    'create table if not exists dev_clock (first_day date, ahead_ms bigint)',
  );
  await db.query(
    'insert into dev_clock select $1, 0 where not exists (table dev_clock)',
    [dayOf(new Date())],
  );
  const {rows} = await db.query<{firstDay: string; aheadMs: number}>(
    'select first_day as "firstDay", ahead_ms as "aheadMs" from dev_clock',
  );
  const saved = rows[0]!;
  const now = () => new Date(Date.now() + saved.aheadMs);

  return {
    now,
    today: () => dayOf(now()),
    firstDay: saved.firstDay,
    async jumpTo(instant) {
      saved.aheadMs = Math.max(saved.aheadMs, instant.getTime() - Date.now());
      await db.query('update dev_clock set ahead_ms = $1', [saved.aheadMs]);
    },
  };
}
