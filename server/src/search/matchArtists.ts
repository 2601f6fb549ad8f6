import type {ArtistMatch} from '@tapedrop/contract';
import type {Queryable} from '../database/pool';
import {prefixOf} from './searchTerms';

const MAX_MATCHES = 20;
/** Prefixes up to this long have an index that is already in order of fans. */
const RANKED_PREFIX_LENGTH = 3;

function startsWithSql(prefix: string): string {
  const {length} = [...prefix];
  return length <= RANKED_PREFIX_LENGTH
    ? `left(term, ${length}) = $1`
    : "term >= $1 and term < $1 || U&'\\+10FFFF'";
}

/**
 * Exact names, then names with a word that starts with the query, each by
 * fans; then `suggestedIds` in their order, however they are spelled.
 */
export async function matchArtists(
  db: Queryable,
  query: string,
  suggestedIds: number[],
): Promise<ArtistMatch[]> {
  const prefix = prefixOf(query);
  if (!prefix) {
    return [];
  }
  const bestKnownWhere = (condition: string) =>
    `(select distinct fans, artist_id from artist_terms where ${condition}
      order by fans desc, artist_id limit ${MAX_MATCHES})`;
  const {rows} = await db.query<ArtistMatch>(
    `with found (artist_id, tier, place) as (
       select artist_id, 1, -fans
       from ${bestKnownWhere('term = $1 and is_whole_name')} exact
       union all
       select artist_id, 2, -fans
       from ${bestKnownWhere(startsWithSql(prefix))} started
       union all
       select id, 3, place
       from unnest($2::bigint[]) with ordinality as suggested (id, place)
     )
     select id::text, name, picture_url as "pictureUrl", disambiguation, genres, fans
     from (select distinct on (artist_id) * from found order by artist_id, tier) best
     join artists on artists.id = artist_id
     order by tier, place, artist_id
     limit ${MAX_MATCHES}`,
    [prefix, suggestedIds],
  );
  return rows;
}
