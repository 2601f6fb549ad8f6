import type {PoolClient} from 'pg';

/** Called under the listener's lock when distance, follows or genres change. */
export async function discardQueuedCards(
  tx: PoolClient,
  userId: string,
): Promise<void> {
  await tx.query(
    "delete from deck_cards where user_id = $1 and state = 'queued'",
    [userId],
  );
}
