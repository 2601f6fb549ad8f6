import type {JobHelpers} from 'graphile-worker';
import type {Context} from '../../context';
import type {Queryable} from '../../database/pool';
import {connectServices, type ImportContext} from '../services/connectServices';
import {ServiceUnavailable} from '../services/ServiceUnavailable';
import {requestSteps} from './requestSteps';
import {
  after,
  kindOf,
  subjectOf,
  UPKEEP,
  type Step,
  type StepKind,
} from './stepKinds';

/** graphile-worker spreads this many over about 16 hours. The daily upkeep then starts afresh. */
const MAX_ATTEMPTS = 12;

export interface StepResult {
  followUps: Step[];
  /** The step has more to do, and lets others have a turn first. */
  unfinished?: boolean;
}

export type StepRunner =
  | ((context: ImportContext, subject: string) => Promise<StepResult | void>)
  | {
      /** This many waiting steps of the kind share their requests. */
      batchSize: number;
      run(context: ImportContext, ids: number[]): Promise<StepResult | void>;
    };

async function priorityOf(db: Queryable, key: string) {
  const {rows} = await db.query<{priority: number | null}>(
    'select priority from imports where key = $1',
    [key],
  );
  return rows[0]?.priority ?? null;
}

async function runWithOthers(
  context: ImportContext,
  runner: StepRunner,
  key: string,
): Promise<Partial<StepResult> & {keys: string[]}> {
  if (typeof runner === 'function') {
    return {keys: [key], ...(await runner(context, subjectOf(key)))};
  }
  const runBatch = async (keys: string[]) => ({
    keys,
    ...(await runner.run(context, keys.map(subjectOf).map(Number))),
  });
  const {rows: others} = await context.db.query<{key: string}>(
    `select key from imports
     where split_part(key, ':', 1) = $1 and priority is not null and key <> $2
     order by priority limit $3`,
    [kindOf(key), key, runner.batchSize - 1],
  );
  try {
    return await runBatch([key, ...others.map(other => other.key)]);
  } catch (error) {
    if (error instanceof ServiceUnavailable || others.length === 0) {
      throw error;
    }
    // The fault may lie with another record of the batch.
    return runBatch([key]);
  }
}

/** The job of one step. Steps are idempotent, and one is marked done only after its follow-ups are queued, so a kill loses nothing. */
export async function runStep(
  context: Context,
  runners: Record<StepKind, StepRunner>,
  key: string,
  {job, abortSignal: signal, addJob}: JobHelpers,
): Promise<void> {
  const {db} = context;
  const queuedAt = await priorityOf(db, key);
  if (queuedAt === null) {
    return;
  }
  const urgency = queuedAt < UPKEEP ? 'newListener' : 'background';
  async function continueAt(priority: number) {
    await db.query('update imports set priority = $2 where key = $1', [
      key,
      priority,
    ]);
    await addJob(job.task_identifier, {key}, {jobKey: key, priority});
  }
  try {
    const {
      keys,
      followUps = [],
      unfinished,
    } = await runWithOthers(
      connectServices(context, {urgency, signal}),
      runners[kindOf(key)],
      key,
    );
    // A listener may have come to wait for it meanwhile.
    const priority = (await priorityOf(db, key)) ?? queuedAt;
    await requestSteps(db, after(priority, followUps), {now: context.now()});
    if (unfinished) {
      return await continueAt(priority + 1);
    }
    const awaited = followUps.filter(followUp => followUp.priority < UPKEEP);
    await db.query(
      `update imports set priority = null, failures = 0, finished_at = $2, follow_ups = $3
       where key in (select key from imports where key = any($1) order by key for update)`,
      [keys, context.now(), JSON.stringify(awaited)],
    );
  } catch (error) {
    if (signal.aborted) {
      return continueAt(queuedAt);
    }
    const givesUp = job.attempts >= MAX_ATTEMPTS;
    await db.query(
      `update imports
       set failures = failures + 1, failed_at = $2, failure = $3,
         priority = case when not $4 then priority end
       where key = $1`,
      [key, context.now(), String(error), givesUp],
    );
    if (!givesUp) {
      throw error;
    }
  }
}
