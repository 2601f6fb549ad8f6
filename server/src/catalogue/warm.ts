import {setTimeout as sleep} from 'node:timers/promises';
import type {Queryable} from '../database/pool';
import {isAnyWorkerAlive} from '../worker/heartbeat';
import {ONBOARDING_GENRES} from './genres';
import {pendingSteps} from './queue/pendingSteps';
import {requestSteps} from './queue/requestSteps';
import {step} from './queue/stepKinds';
import {REFRESH} from './upkeep';

const POLL_MS = 1000;

/** Has the workers search every onboarding genre, and follows them until those albums are in. The total grows as steps lead to more. */
export async function warmGenres(
  db: Queryable,
  now: Date,
  onProgress: (done: number, total: number) => void,
): Promise<void> {
  const searches = ONBOARDING_GENRES.map(genre =>
    step('genre', genre, REFRESH),
  );
  await requestSteps(db, searches, {now});
  const seen = new Set(searches.map(search => search.key));
  for (;;) {
    const pending = [];
    for await (const each of pendingSteps(db, searches)) {
      seen.add(each.key);
      pending.push(each);
    }
    onProgress(seen.size - pending.length, seen.size);
    if (pending.length === 0) {
      return;
    }
    if (!(await isAnyWorkerAlive(db))) {
      throw new Error(
        'The searches are queued, but no worker is running. Start one: npm run worker -w server',
      );
    }
    if (pending.every(each => each.heldUp)) {
      throw new Error(
        `${pending.length} steps are held up, and will be retried. See why: npm run catalogue:status`,
      );
    }
    await sleep(POLL_MS);
  }
}
