import type {PoolClient} from 'pg';
import {signedInRow} from './sessions';

export interface LockedListener {
  revision: number;
  distance: number;
  timezone: string;
}

/**
 * Makes one listener's writes take turns. It must be a statement of its own:
 * a statement that waits for a lock still reads the snapshot it began with.
 */
export async function lockListener(
  tx: PoolClient,
  userId: string,
): Promise<LockedListener> {
  const {rows} = await tx.query<LockedListener>({
    name: 'lock listener',
    text: 'select revision, distance, timezone from users where id = $1 for no key update',
    values: [userId],
  });
  return signedInRow(rows);
}
