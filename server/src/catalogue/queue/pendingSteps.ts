import type {Queryable} from '../../database/pool';
import {servicesDown} from '../services/pace';
import {stepsNotDone, type StepState} from './requestSteps';
import {serviceOf, type Step} from './stepKinds';

/** After this many, the next attempt is 20 s away or more. */
const FAILURES_WORTH_WAITING_OUT = 3;

const isOver = (state: StepState) => state.priority === null;

/** Those of these steps and their follow-ups that have yet to run. One is held up if it keeps failing or its service is down. */
export async function* pendingSteps(
  db: Queryable,
  steps: Step[],
): AsyncGenerator<Step & {heldUp: boolean}> {
  const down = await servicesDown(db);
  for await (const level of stepsNotDone(db, steps, isOver)) {
    for (const {key, state} of level) {
      if (state && state.priority !== null) {
        const heldUp =
          state.failures >= FAILURES_WORTH_WAITING_OUT ||
          down.includes(serviceOf(key));
        yield {key, priority: state.priority, heldUp};
      }
    }
  }
}
