import {MAX_EDITS_PER_REQUEST, type Edit} from '@tapedrop/contract';

/** The edits of one or more requests, by user id, in order of arrival. */
export type EditBatch = Map<string, Edit[]>;

interface PendingBatch<Result> {
  batch: EditBatch;
  editCount: number;
  result: Promise<Result>;
}

/**
 * Group commit. Runs `processBatch` on one batch at a time; requests that
 * arrive meanwhile share the next batch and its result. An idle batcher adds no delay.
 */
export function createEditBatcher<Result>(
  processBatch: (batch: EditBatch) => Promise<Result>,
): (userId: string, edits: Edit[]) => Promise<Result> {
  const queue: PendingBatch<Result>[] = [];
  let lastResult: Promise<Result> | undefined;

  function enqueueBatch(): PendingBatch<Result> {
    const batch: EditBatch = new Map();
    lastResult = Promise.allSettled([lastResult]).then(() => {
      queue.shift();
      return processBatch(batch);
    });
    const pending = {batch, editCount: 0, result: lastResult};
    queue.push(pending);
    return pending;
  }

  return (userId, edits) => {
    const last = queue.at(-1);
    const pending =
      last && last.editCount + edits.length <= MAX_EDITS_PER_REQUEST
        ? last
        : enqueueBatch();
    pending.batch.set(userId, [...(pending.batch.get(userId) ?? []), ...edits]);
    pending.editCount += edits.length;
    return pending.result;
  };
}
