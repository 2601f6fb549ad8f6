import type {Edit} from '@tapedrop/contract';
import {uniq} from 'es-toolkit';
import type {Queryable} from '../database/pool';
import type {EditBatch} from './editBatcher';
import type {Ledger, LedgerChanges} from './ledger';

// Parameters are JSON: with arrays, PostgreSQL would replan each call for their length.
// `lateral (... limit 1)` forces one index lookup per key, not a scan of the listener's rows.
const READ_LEDGERS = `
  select "userId", ledger.*
  from json_to_recordset($1) as ("userId" uuid, "editIds" uuid[], "albumIds" bigint[]),
  lateral (
    with named_albums as (
      select named.id::text as "requestedId", album.*
      from unnest("albumIds") named(id), lateral (
        select id, artist_id as "artistId" from albums
        where id = coalesce((select album_id from album_aliases where id = named.id), named.id)
        limit 1) album
    ), named_edits as (
      select edit.* from unnest("editIds") named(id), lateral (
        select * from edits where user_id = "userId" and id = named.id
        limit 1) edit
    ), affected as (
      select id from named_albums
      union select album_id from named_edits
    ), items as (
      select item.* from affected, lateral (
        select id, album_id as "albumId", source, added_at as "addedAt", listened_at as "listenedAt"
        from shelf_items where user_id = "userId" and album_id = affected.id
        limit 1) item
    ), latest_other_swipes as (
      select swipe.* from affected, lateral (
        select * from edits
        where user_id = "userId" and album_id = affected.id
          and action in ('keep', 'skip') and not undone and id <> all("editIds")
        order by revision desc limit 1) swipe
    ), other_item_holders as (
      select holder.* from items, lateral (
        select * from edits
        where user_id = "userId" and item_id = items.id and not undone and id <> all("editIds")
        limit 1) holder
    ), records as (
      select id, action, revision, made_at as "madeAt", refusal,
        album_id as "albumId", item_id as "itemId", undone
      from (table named_edits union all table latest_other_swipes
            union all table other_item_holders) found
    )
    select xmin as version, revision, shelf_size as "shelfSize",
      (select coalesce(json_agg(named_albums), '[]') from named_albums) as albums,
      (select coalesce(json_agg(records), '[]') from records) as records,
      (select coalesce(json_agg(items), '[]') from items) as items
    from users where id = "userId"
  ) ledger`;

// Every write is restricted to `writable`, so a listener's changes are written whole or not at all.
const WRITE_CHANGES = `
  with writable as (
    select ledger.*
    from json_to_recordset($1)
      as ledger("userId" uuid, version xid, revision bigint, "shelfSize" integer),
    lateral (
      select from users where id = "userId" and xmin = version
      for no key update skip locked) locked
  ), listeners as (
    update users set (revision, shelf_size) =
      (select revision, "shelfSize" from writable where "userId" = users.id)
    where id = any(array(select "userId" from writable))
  ), recorded as (
    insert into edits (user_id, id, action, revision, made_at, refusal, album_id, item_id, undone)
    select * from json_to_recordset($2) as (
      "userId" uuid, id uuid, action text, revision bigint, "madeAt" timestamptz,
      refusal text, "albumId" bigint, "itemId" uuid, undone boolean)
    where "userId" = any(array(select "userId" from writable))
    on conflict (user_id, id) do update set undone = excluded.undone
  ), cards as (
    insert into deck_cards as old (user_id, album_id, state, swiped_at, position)
    select "userId", "albumId", state, "swipedAt",
      case when state = 'queued'
        then (select least(min(position), 0) from deck_cards
              where user_id = "userId" and state = 'queued') - ordinality
        else 0 end
    from rows from (
      json_to_recordset($3) as ("userId" uuid, "albumId" bigint, state text, "swipedAt" timestamptz)
    ) with ordinality
    where "userId" = any(array(select "userId" from writable))
    on conflict (user_id, album_id) do update
    set state = excluded.state, swiped_at = excluded.swiped_at, position = excluded.position,
      score = case when excluded.state <> 'queued' then old.score end,
      reasons = case when excluded.state <> 'queued' then old.reasons end
  ), shelved as (
    insert into shelf_items as old (user_id, id, album_id, source, added_at, listened_at)
    select * from json_to_recordset($4) as (
      "userId" uuid, id uuid, "albumId" bigint, source text,
      "addedAt" timestamptz, "listenedAt" timestamptz)
    where "userId" = any(array(select "userId" from writable))
    on conflict (user_id, album_id) do update
    set id = excluded.id, source = excluded.source, added_at = excluded.added_at,
      listened_at = excluded.listened_at,
      sequence = case when old.id = excluded.id then old.sequence else excluded.sequence end
  ), unshelved as (
    delete from shelf_items
    using json_to_recordset($5) as ("userId" uuid, "albumId" bigint)
    where user_id = "userId" and album_id = "albumId"
      and "userId" = any(array(select "userId" from writable))
  )
  select "userId" from writable`;

const listEditIds = (edit: Edit) => [
  edit.id,
  ...('swipeId' in edit ? [edit.swipeId] : []),
  ...('itemId' in edit ? [edit.itemId] : []),
];

const listAlbumIds = (edit: Edit) => ('albumId' in edit ? [edit.albumId] : []);

/** Returns one ledger for each listener of `batch` whose account still exists. */
export async function readLedgers(
  db: Queryable,
  batch: EditBatch,
): Promise<Ledger[]> {
  const lookups = [...batch].map(([userId, edits]) => ({
    userId,
    editIds: uniq(edits.flatMap(listEditIds)),
    albumIds: uniq(edits.flatMap(listAlbumIds)),
  }));
  const {rows} = await db.query<Ledger>({
    name: 'read ledgers',
    text: READ_LEDGERS,
    values: [JSON.stringify(lookups)],
  });
  return rows;
}

/**
 * Returns the ids of the listeners whose changes were written. A listener is
 * skipped if their ledger's `version` is stale or another transaction holds their lock.
 */
export async function writeChanges(
  db: Queryable,
  changeSets: LedgerChanges[],
): Promise<Set<string>> {
  const serializeRows = (getRows: (changes: LedgerChanges) => object[]) =>
    JSON.stringify(
      changeSets.flatMap(changes =>
        getRows(changes).map(row => ({userId: changes.userId, ...row})),
      ),
    );
  const {rows} = await db.query<{userId: string}>({
    name: 'write ledger changes',
    text: WRITE_CHANGES,
    values: [
      serializeRows(({version, revision, shelfSize}) => [
        {version, revision, shelfSize},
      ]),
      serializeRows(changes => changes.records),
      serializeRows(changes => changes.cards),
      serializeRows(changes => changes.items),
      serializeRows(changes =>
        changes.unshelvedAlbumIds.map(albumId => ({albumId})),
      ),
    ],
  });
  return new Set(rows.map(row => row.userId));
}
