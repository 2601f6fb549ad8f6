import type {Edit} from '@tapedrop/contract';
import type {PoolClient} from 'pg';
import {signedInRow} from '../auth/sessions';
import type {Ledger, LedgerChanges} from './ledger';

// Lists travel as JSON. Given arrays, PostgreSQL would plan each call afresh for their length.
const READ_LEDGER = `
  with asked as (
    select asked.id as "askedAs", album.*
    from json_array_elements_text($3) asked(id), lateral (
      select id, artist_id as "artistId" from albums
      where id = coalesce(
        (select album_id from album_aliases where id = asked.id::bigint), asked.id::bigint)
      limit 1) album
  ), named as (
    select array(select json_array_elements_text($2)::uuid) as ids
  ), named_edits as (
    select * from edits where user_id = $1 and id = any((select ids from named)::uuid[])
  ), touched as (
    select array(
      select id from asked
      union all select album_id from named_edits
      union all select album_id from shelf_items
        where user_id = $1 and id = any((select ids from named)::uuid[])) as ids
  )
  select revision, shelf_size as "shelfSize",
    (select coalesce(json_agg(asked), '[]') from asked) as albums,
    (select coalesce(json_agg(record), '[]') from (
      select id, action, revision, made_at as "madeAt", refusal,
        album_id as "albumId", item_id as "itemId", undone
      from (select * from named_edits where album_id is null
            union all
            select * from edits
            where user_id = $1 and album_id = any((select ids from touched)::bigint[])) found
    ) record) as records,
    (select coalesce(json_agg(item), '[]') from (
      select id, album_id as "albumId", source, added_at as "addedAt", listened_at as "listenedAt"
      from shelf_items
      where user_id = $1 and album_id = any((select ids from touched)::bigint[])
    ) item) as items
  from users where id = $1`;

const WRITE_CHANGES = `
  with recorded as (
    insert into edits (user_id, id, action, revision, made_at, refusal, album_id, item_id, undone)
    select $1, * from json_to_recordset($4) as (
      id uuid, action text, revision bigint, "madeAt" timestamptz, refusal text,
      "albumId" bigint, "itemId" uuid, undone boolean)
    on conflict (user_id, id) do update set undone = excluded.undone
  ), cards as (
    insert into deck_cards as old (user_id, album_id, state, swiped_at, position)
    select $1, "albumId", state, "swipedAt",
      case when state = 'queued'
        then (select least(min(position), 0) from deck_cards
              where user_id = $1 and state = 'queued') - ordinality
        else 0 end
    from rows from (
      json_to_recordset($5) as ("albumId" bigint, state text, "swipedAt" timestamptz)
    ) with ordinality
    on conflict (user_id, album_id) do update
    set state = excluded.state, swiped_at = excluded.swiped_at, position = excluded.position,
      score = case when excluded.state <> 'queued' then old.score end,
      reasons = case when excluded.state <> 'queued' then old.reasons end
  ), shelved as (
    insert into shelf_items as old (user_id, id, album_id, source, added_at, listened_at)
    select $1, * from json_to_recordset($6) as (
      id uuid, "albumId" bigint, source text, "addedAt" timestamptz, "listenedAt" timestamptz)
    on conflict (user_id, album_id) do update
    set id = excluded.id, source = excluded.source, added_at = excluded.added_at,
      listened_at = excluded.listened_at,
      sequence = case when old.id = excluded.id then old.sequence else excluded.sequence end
  ), unshelved as (
    delete from shelf_items
    where user_id = $1 and album_id = any(array(select json_array_elements_text($7)::bigint))
  )
  update users set revision = $2, shelf_size = $3 where id = $1`;

const idsNamedBy = (edit: Edit) => [
  edit.id,
  ...('swipeId' in edit ? [edit.swipeId] : []),
  ...('itemId' in edit ? [edit.itemId] : []),
];

export async function readLedger(
  tx: PoolClient,
  userId: string,
  edits: Edit[],
): Promise<Ledger> {
  const albumIds = edits.flatMap(edit =>
    'albumId' in edit ? edit.albumId : [],
  );
  const {rows} = await tx.query<Ledger>({
    name: 'read ledger',
    text: READ_LEDGER,
    values: [
      userId,
      JSON.stringify(edits.flatMap(idsNamedBy)),
      JSON.stringify([...new Set(albumIds)]),
    ],
  });
  return signedInRow(rows);
}

export async function writeChanges(
  tx: PoolClient,
  userId: string,
  changes: LedgerChanges,
): Promise<void> {
  await tx.query({
    name: 'write ledger changes',
    text: WRITE_CHANGES,
    values: [
      userId,
      changes.revision,
      changes.shelfSize,
      JSON.stringify(changes.records),
      JSON.stringify(changes.cards),
      JSON.stringify(changes.items),
      JSON.stringify(changes.unshelvedAlbumIds),
    ],
  });
}
