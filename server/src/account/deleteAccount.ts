import {signInBudgets} from '../auth/budgets';
import {forgetCode} from '../auth/codes';
import {signedInRow} from '../auth/sessions';
import type {ApiContext} from '../context';
import {inTransaction} from '../database/pool';

/** Rows that name the user go by cascade; sign-in knows them only by their address. */
export const deleteAccount = (
  {db, settings}: ApiContext,
  userId: string,
): Promise<void> =>
  inTransaction(db, async tx => {
    const {rows} = await tx.query<{email: string}>(
      'delete from users where id = $1 returning email',
      [userId],
    );
    const {email} = signedInRow(rows);
    await forgetCode(tx, settings, email);
    await signInBudgets(tx, settings).codesToAddress.forget(email);
  });
