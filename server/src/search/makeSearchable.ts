import type {Queryable} from '../database/pool';
import {termsOf} from './searchTerms';

/** Call after saving artists: search then goes by their stored name and fans. */
export async function makeSearchable(
  db: Queryable,
  artistIds: number[],
): Promise<void> {
  const {rows} = await db.query<{id: number; name: string; fans: number}>(
    'select id, name, fans from artists where id = any($1) order by id',
    [artistIds],
  );
  const terms = rows.flatMap(({id, name, fans}) =>
    termsOf(name).map(term => ({id, fans, ...term})),
  );
  await db.query(
    `with terms as (
       select * from json_to_recordset($2)
         as given (id bigint, text text, "isWholeName" boolean, fans integer)
     ), outdated as (
       delete from artist_terms
       where artist_id = any($1)
         and (artist_id, term) not in (select id, text from terms)
     )
     insert into artist_terms (artist_id, term, is_whole_name, fans)
     select * from terms
     on conflict (artist_id, term) do update
       set is_whole_name = excluded.is_whole_name, fans = excluded.fans
       where artist_terms is distinct from excluded`,
    [artistIds, JSON.stringify(terms)],
  );
}
