import {setTimeout as sleep} from 'node:timers/promises';
import type {Queryable} from '../../database/pool';
import {ServiceUnavailable, type Failure} from './ServiceUnavailable';

export type ServiceName = 'Deezer' | 'MusicBrainz';

/**
 * How many intervals ahead each kind of caller may book a turn. Whoever may
 * book further ahead takes a turn before the others can ask for it.
 */
const BOOKING_HORIZON = {waitingListener: 16, newListener: 0.5, background: 0};
export type Urgency = keyof typeof BOOKING_HORIZON;

/** Five seconds at Deezer's pace, which is the window of its quota. */
const PAUSE_INTERVALS = 40;
/** MusicBrainz refuses every other request on a normal day, so a short run means nothing. */
const FAILURES_WHEN_DOWN = 20;
/** Twenty time-outs would take minutes. */
const FAILURES_PER_TIMEOUT = 5;

export const REQUEST_TIMEOUT_MS = 10_000;

export interface Pace {
  service: ServiceName;
  intervalMs: number;
  /** Counts the interval from each reply, so no delay on the way can bring two requests together. */
  oneAtATime: boolean;
}

/** Resolves when the caller may send one request. Every process shares the same turns. */
export async function awaitTurn(
  db: Queryable,
  {service, intervalMs, oneAtATime}: Pace,
  urgency: Urgency,
  signal: AbortSignal,
): Promise<void> {
  const horizonMs = BOOKING_HORIZON[urgency] * intervalMs;
  const turnMs = intervalMs + (oneAtATime ? REQUEST_TIMEOUT_MS : 0);
  let booked = intervalMs === 0;
  while (!booked) {
    const {rows} = await db.query<{waitMs: number}>(
      `with turn as (
         select greatest(0, 1000 * date_part('epoch', next_request_at - clock_timestamp())) as wait_ms
         from outside_services where name = $1 for update
       ), booking as (
         update outside_services
         set next_request_at = clock_timestamp() + (wait_ms + $3) * interval '1 ms'
         from turn where name = $1 and wait_ms <= $2
       )
       select wait_ms as "waitMs" from turn`,
      [service, horizonMs, turnMs],
    );
    const waitMs = rows[0]?.waitMs ?? 0;
    booked = waitMs <= horizonMs;
    if (!booked && urgency === 'waitingListener') {
      throw new ServiceUnavailable(`${service} has no turn free soon`);
    }
    await sleep(
      Math.ceil(booked ? waitMs : Math.min(waitMs - horizonMs, intervalMs)),
      undefined,
      {signal},
    );
  }
}

export type Outcome = 'answered' | 'abandoned' | Failure;

/** Records how a request went. A service that is down, or says that we are over its quota, gets a pause. */
export async function endTurn(
  db: Queryable,
  {service, intervalMs, oneAtATime}: Pace,
  outcome: Outcome,
): Promise<void> {
  if (oneAtATime && intervalMs > 0) {
    await db.query(
      `update outside_services
       set next_request_at = clock_timestamp() + $2 * interval '1 ms' where name = $1`,
      [service, intervalMs],
    );
  }
  if (outcome === 'answered') {
    await db.query(
      'update outside_services set failures_in_a_row = 0 where name = $1 and failures_in_a_row > 0',
      [service],
    );
  } else if (outcome !== 'abandoned') {
    await db.query(
      `update outside_services
       set failures_in_a_row = failures_in_a_row + $5, failed_at = clock_timestamp(),
           next_request_at = case when $2 or failures_in_a_row >= $3
             then greatest(next_request_at, clock_timestamp() + $4 * interval '1 ms')
             else next_request_at end
       where name = $1`,
      [
        service,
        outcome === 'overQuota',
        FAILURES_WHEN_DOWN,
        PAUSE_INTERVALS * intervalMs,
        outcome === 'timedOut' ? FAILURES_PER_TIMEOUT : 1,
      ],
    );
  }
}

/** A service that no one has tried lately may well be back. */
export async function servicesDown(db: Queryable): Promise<ServiceName[]> {
  const {rows} = await db.query<{name: ServiceName}>(
    `select name from outside_services
     where failures_in_a_row >= $1 and failed_at > now() - interval '2 minutes' order by name`,
    [FAILURES_WHEN_DOWN],
  );
  return rows.map(row => row.name);
}
