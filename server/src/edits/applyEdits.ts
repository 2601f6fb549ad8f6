import type {Edit, EditRefusal} from '@tapedrop/contract';
import {lockListener} from '../auth/lockListener';
import {requestRelatedImports} from '../catalogue/importRequests';
import type {Context} from '../context';
import {inTransaction} from '../database/pool';
import {judgeEdits} from './judgeEdits';
import {readLedger, writeChanges} from './ledgerStore';

/** One read and one write, however many edits there are. */
export const applyEdits = (
  {db, now}: Context,
  userId: string,
  edits: Edit[],
): Promise<{revision: number; refusals: Map<string, EditRefusal>}> =>
  inTransaction(db, async tx => {
    // Sent together and run in order, so the read starts once the lock is held.
    const [, ledger] = await Promise.all([
      lockListener(tx, userId),
      readLedger(tx, userId, edits),
    ]);
    const {changes, refusals} = judgeEdits(ledger, edits, now());
    if (changes.records.length > 0) {
      await writeChanges(tx, userId, changes);
    }
    if (changes.shelvedArtistIds.length > 0) {
      await requestRelatedImports(tx, changes.shelvedArtistIds, now());
    }
    return {revision: changes.revision, refusals};
  });
