import {subHours} from 'date-fns/subHours';
import {sortBy, uniqBy} from 'es-toolkit';
import type {Queryable} from '../../database/pool';
import {
  after,
  kindOf,
  serviceOf,
  STEP_KINDS,
  taskOf,
  type Step,
  type StepKind,
} from './stepKinds';

/** A waiting step is queued again only if that moves it up by this much. */
const WORTHWHILE_GAIN = 25;

export interface Freshness {
  now: Date;
  /** For kinds that must be fresher than usual. */
  hours?: Partial<Record<StepKind, number>>;
}

function staleBefore(key: string, {now, hours}: Freshness): Date {
  const kind = kindOf(key);
  return subHours(now, hours?.[kind] ?? STEP_KINDS[kind].freshDays * 24);
}

const mostUrgentOfEach = (steps: Step[]) =>
  uniqBy(sortBy(steps, ['priority']), each => each.key);

export interface StepState {
  key: string;
  /** Null unless it is waiting or running. */
  priority: number | null;
  finishedAt: Date | null;
  followUps: Step[];
  failures: number;
}

/** Goes through steps and the follow-ups of those that are done, and gives the rest a level at a time. */
export async function* stepsNotDone(
  db: Queryable,
  steps: Step[],
  isDone: (state: StepState) => boolean,
): AsyncGenerator<(Step & {state?: StepState})[]> {
  const visited = new Set<string>();
  let level = mostUrgentOfEach(steps);
  while (level.length > 0) {
    const keys = level.map(each => each.key);
    keys.forEach(key => visited.add(key));
    const {rows} = await db.query<StepState>(
      `select key, priority, finished_at as "finishedAt", follow_ups as "followUps", failures
       from imports where key = any($1)`,
      [keys],
    );
    const states = new Map(rows.map(row => [row.key, row]));
    const found = level.map(each => ({...each, state: states.get(each.key)}));
    yield found.filter(({state}) => !state || !isDone(state));
    level = mostUrgentOfEach(
      found.flatMap(({state, priority}) =>
        state && isDone(state) ? after(priority, state.followUps) : [],
      ),
    ).filter(each => !visited.has(each.key));
  }
}

/** Gives a job to each of these steps that is neither fresh nor on its way. Locks in key order, so it cannot deadlock. */
export async function queueSteps(
  db: Queryable,
  steps: Step[],
  freshness: Freshness,
): Promise<void> {
  const wanted = mostUrgentOfEach(steps).map(({key, priority}) => ({
    key,
    priority,
    task: taskOf(serviceOf(key)),
    stale_before: staleBefore(key, freshness),
  }));
  await db.query({
    name: 'queueSteps',
    text: `with wanted as (
       select * from json_to_recordset($1)
         as given (key text, priority smallint, task text, stale_before timestamptz)
     ), queued as (
       insert into imports (key, priority)
       select key, priority from wanted
       where (
         select case when priority is null then finished_at >= stale_before
           else failures = 0 and priority < wanted.priority + ${WORTHWHILE_GAIN} end
         from imports where key = wanted.key
       ) is not true
       order by key
       on conflict (key) do update set priority = least(imports.priority, excluded.priority)
       returning key, priority
     )
     select graphile_worker.add_jobs(array_agg(
       (task, json_build_object('key', key), null, null, null, key, queued.priority, null)
         ::graphile_worker.job_spec)) is null
     from queued join wanted using (key)
     having count(*) > 0`,
    values: [JSON.stringify(wanted)],
  });
}

/** Queues whatever these steps, and all that they led to before, still need. Tells whether there was any. */
export async function requestSteps(
  db: Queryable,
  steps: Step[],
  freshness: Freshness,
): Promise<boolean> {
  const isFresh = ({key, priority, finishedAt}: StepState) =>
    priority === null &&
    finishedAt !== null &&
    finishedAt >= staleBefore(key, freshness);
  const levels: Step[][] = [];
  for await (const level of stepsNotDone(db, steps, isFresh)) {
    levels.push(level);
  }
  const needed = levels.flat();
  if (needed.length > 0) {
    await queueSteps(db, needed, freshness);
  }
  return needed.length > 0;
}
