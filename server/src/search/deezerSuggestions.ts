import {createHash} from 'node:crypto';
import {subHours} from 'date-fns/subHours';
import {findArtistsOnDeezer} from '../catalogue/findArtistsOnDeezer';
import type {Context} from '../context';

const DEADLINE_MS = 1500;
const REMEMBERED_HOURS = 24;

// Not folded further: Deezer may know "sigur ros" and not "sigurros".
const tidy = (query: string) =>
  query
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cc}]+/gu, ' ');

/**
 * Stores Deezer's results for `rawQuery` in `artists` and returns their ids.
 * Returns [] and caches nothing if Deezer fails, times out or `consumeQuota` rejects.
 */
export async function getDeezerSuggestions(
  context: Context,
  rawQuery: string,
  consumeQuota: () => Promise<unknown>,
): Promise<number[]> {
  const {db, log} = context;
  const query = tidy(rawQuery);
  const hash = createHash('sha256').update(query).digest();
  const now = context.now();
  const expiryCutoff = subHours(now, REMEMBERED_HOURS);

  const {rows} = await db.query<{artist_ids: string[]}>(
    'select artist_ids from deezer_searches where query_hash = $1 and asked_at >= $2',
    [hash, expiryCutoff],
  );
  if (rows[0]) {
    return rows[0].artist_ids.map(Number);
  }

  let artistIds;
  try {
    await consumeQuota();
    const deadline = AbortSignal.timeout(DEADLINE_MS);
    artistIds = await findArtistsOnDeezer(context, query, deadline);
  } catch {
    // The error may quote the query, which stays out of the log.
    log.warn('Deezer artist search failed; using the catalogue only');
    return [];
  }
  await db.query('delete from deezer_searches where asked_at < $1', [
    expiryCutoff,
  ]);
  await db.query(
    `insert into deezer_searches (query_hash, artist_ids, asked_at)
     values ($1, $2, $3) on conflict do nothing`,
    [hash, artistIds, now],
  );
  return artistIds;
}
