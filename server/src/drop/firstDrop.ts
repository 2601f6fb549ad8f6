import type {PoolClient} from 'pg';
import {buildListenerDrops} from './buildDrops';

/** Called under the listener's lock, once `users.onboarded_at` is set. */
export async function buildFirstDrop(
  tx: PoolClient,
  userId: string,
  now: Date,
): Promise<void> {
  await buildListenerDrops(tx, [userId], now);
}
