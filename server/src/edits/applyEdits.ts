import type {Edit} from '@tapedrop/contract';
import {lockListener} from '../auth/lockListener';
import {requestRelatedImports} from '../catalogue/importRequests';
import type {Context} from '../context';
import {inTransaction, type Queryable} from '../database/pool';
import {createEditBatcher, type EditBatch} from './editBatcher';
import {judgeEdits, type EditResult} from './judgeEdits';
import {readLedgers, writeChanges} from './ledgerStore';

/** Applies one listener's edits atomically, and resolves once they are committed. */
export type ApplyEdits = (userId: string, edits: Edit[]) => Promise<EditResult>;

/** Returns the results of the listeners whose changes were written. */
async function applyBatch(
  db: Queryable,
  batch: EditBatch,
  now: Date,
): Promise<EditResult[]> {
  const ledgers = await readLedgers(db, batch);
  const results = ledgers.map(ledger =>
    judgeEdits(ledger, batch.get(ledger.userId)!, now),
  );
  const changeSets = results.map(result => result.changes);

  // Idempotent, and before the write because a replay would not request them again.
  const artistIds = changeSets.flatMap(changes => changes.shelvedArtistIds);
  if (artistIds.length > 0) {
    await requestRelatedImports(db, artistIds, now);
  }
  const writtenIds = await writeChanges(db, changeSets);
  return results.filter(({changes}) => writtenIds.has(changes.userId));
}

/** The first attempt is optimistic and shares a batch. After a conflict, the request runs alone under the listener's lock. */
export function createEditApplier({db, now}: Context): ApplyEdits {
  const addToBatch = createEditBatcher(batch => applyBatch(db, batch, now()));

  const applyUnderLock: ApplyEdits = (userId, edits) =>
    inTransaction(db, async tx => {
      await lockListener(tx, userId);
      const [result] = await applyBatch(tx, new Map([[userId, edits]]), now());
      return result!;
    });

  return async (userId, edits) => {
    const results = await addToBatch(userId, edits);
    return (
      results.find(({changes}) => changes.userId === userId) ??
      applyUnderLock(userId, edits)
    );
  };
}
