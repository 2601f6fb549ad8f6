import {signInBudgets} from '../auth/budgets';
import {forgetCode} from '../auth/codes';
import {signedInRow} from '../auth/sessions';
import type {ApiContext} from '../context';
import {inTransaction} from '../database/pool';

/** Deletes the sign-in rows keyed by the user's address, then the user, which cascades to all other tables. */
export const deleteAccount = (
  {db, settings}: ApiContext,
  userId: string,
): Promise<void> =>
  inTransaction(db, async tx => {
    const {rows} = await tx.query<{email: string}>(
      'select email from users where id = $1',
      [userId],
    );
    const {email} = signedInRow(rows);
    // Same lock order as signIn (code row, then user row), or the two deadlock.
    await forgetCode(tx, settings, email);
    await signInBudgets(tx, settings).codesToAddress.forget(email);
    await tx.query('delete from users where id = $1', [userId]);
  });
