import type {ArtistMatch} from '@tapedrop/contract';
import type {Queryable} from '../database/pool';
import {prefixOf} from './searchTerms';

const MAX_MATCHES = 20;
/** Prefixes up to this long have an index that is already in order of fans. */
const RANKED_PREFIX_LENGTH = 3;
/** "the pixies" matches Pixies, and "cure, the" matches The Cure. */
const ARTICLE = /^the\s+|\s+the$/i;

/** Each variant of `sql` is a separate prepared statement, because planning costs more than execution. */
function getPrefixCondition(prefix: string) {
  const {length} = [...prefix];
  return length <= RANKED_PREFIX_LENGTH
    ? {variant: `length${length}`, sql: `left(term, ${length}) = $1`}
    : {variant: 'range', sql: "term >= $1 and term < $1 || U&'\\+10FFFF'"};
}

/**
 * Returns exact matches of `query`, then word-prefix matches, each ordered by
 * fans, then `suggestedIds` in the given order.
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
  const selectTopByFans = (condition: string) =>
    `(select distinct fans, artist_id from artist_terms where ${condition}
      order by fans desc, artist_id limit ${MAX_MATCHES})`;
  const prefixCondition = getPrefixCondition(prefix);
  const {rows} = await db.query<ArtistMatch>({
    name: `matchArtists:${prefixCondition.variant}`,
    text: `with found (artist_id, tier, sort_key) as (
       select artist_id, 1, -fans
       from ${selectTopByFans('term = $1 and is_whole_name')} exact
       union all
       select artist_id, 2, -fans
       from ${selectTopByFans(prefixCondition.sql)} prefixed
       union all
       select artist_id, 2, -fans
       from ${selectTopByFans('term = $3 and is_whole_name')} without_article
       union all
       -- The subquery hides the array's length, which would prevent a generic plan.
       select id, 3, sort_key
       from unnest((select $2::bigint[])) with ordinality as suggested (id, sort_key)
     ), top_matches as (
       select * from (select distinct on (artist_id) * from found order by artist_id, tier) best
       order by tier, sort_key, artist_id limit ${MAX_MATCHES}
     )
     select id::text, name, picture_url as "pictureUrl", disambiguation, genres, fans
     from top_matches join artists on artists.id = artist_id
     order by tier, sort_key, artist_id`,
    values: [prefix, suggestedIds, prefixOf(query.replace(ARTICLE, ''))],
  });
  return rows;
}
