import type {Session} from '@tapedrop/contract';
import type {ApiContext} from '../context';
import {inTransaction} from '../database/pool';
import {Refusal} from '../http/Refusal';
import {redeemCode} from './codes';
import {openSession, signedInRow} from './sessions';

/** Trades a code for a session. An address's first sign-in makes its account. */
export async function signIn(
  context: ApiContext,
  email: string,
  code: string,
): Promise<Session> {
  const session = await inTransaction(context.db, async tx => {
    // Throwing here would roll the counted try back.
    if (!(await redeemCode(tx, context, email, code))) {
      return undefined;
    }
    const {rows} = await tx.query<{id: string}>(
      `insert into users (email, created_at) values ($1, $2)
       on conflict (email) do update set email = $1 returning id`,
      [email, context.now()],
    );
    const userId = signedInRow(rows).id;
    return {token: await openSession(tx, userId), userId};
  });
  if (!session) {
    throw new Refusal('wrong_code', 'That code is wrong or no longer valid');
  }
  return session;
}
