import type {Reason} from '@tapedrop/contract';
import type {PoolClient} from 'pg';
import type {Queryable} from '../database/pool';
import type {DealtCard, Queue, QueuedCard} from './dealing/deal';

/**
 * Called under the listener's lock when distance, follows or genres change.
 * A card that was undone since the last read stays: the undo may have been
 * made after the change and only arrived before it.
 */
export async function discardQueuedCards(
  tx: PoolClient,
  userId: string,
): Promise<void> {
  await tx.query(
    `with due as (delete from decks where user_id = $1)
     delete from deck_cards where user_id = $1 and state = 'queued'
       and not (position < 0 and reasons is null)`,
    [userId],
  );
}

export interface StoredDeck {
  cards: QueuedCard[];
  /** Null when a new deal is due. */
  provisional: boolean | null;
}

export async function readDeck(
  tx: PoolClient,
  userId: string,
): Promise<StoredDeck> {
  const {rows} = await tx.query<StoredDeck>({
    name: 'read deck',
    text: `select (select provisional from decks where user_id = $1),
      to_json(array(
        select json_build_object('albumId', album_id, 'undone', position < 0)
        from deck_cards where user_id = $1 and state = 'queued' order by position
      )) as cards`,
    values: [userId],
  });
  return rows[0]!;
}

/** What a deal starts from. Once imports end, that is the undone cards and the one on show. */
export function queueOf(
  {cards, provisional}: StoredDeck,
  building: boolean,
): Queue {
  const importsEnded = provisional && !building;
  return {
    cards: importsEnded
      ? cards.filter((card, place) => card.undone || place === 0)
      : cards,
    topUp: building || provisional !== false,
  };
}

/** Makes these the queued cards. Rows that have not changed are not written. */
export async function saveDeck(
  tx: PoolClient,
  userId: string,
  cards: DealtCard[],
  provisional: boolean,
): Promise<void> {
  await tx.query({
    name: 'save deck',
    text: `with dealt as (
      select * from rows from (
        json_to_recordset($2) as ("albumId" bigint, score float8, reasons jsonb)
      ) with ordinality
    ), queued as (
      select * from deck_cards where user_id = $1 and state = 'queued'
    ), dropped as (
      delete from deck_cards where user_id = $1 and state = 'queued'
        and album_id not in (select "albumId" from dealt)
    ), noted as (
      insert into decks (user_id, provisional) values ($1, $3)
      on conflict (user_id) do update set provisional = $3 where decks.provisional <> $3
    )
    insert into deck_cards (user_id, album_id, score, reasons, position)
    select $1, "albumId", dealt.score, dealt.reasons,
      coalesce(position, ordinality + (select greatest(max(position), 0) from queued))
    from dealt left join queued on album_id = "albumId"
    where (dealt.score, dealt.reasons) is distinct from (queued.score, queued.reasons)
    on conflict (user_id, album_id) do update
    set state = 'queued', swiped_at = null,
      score = excluded.score, reasons = excluded.reasons, position = excluded.position`,
    values: [userId, JSON.stringify(cards), provisional],
  });
}

/** A queued card's stored reasons, unless one cites the shelf, which may have changed since. */
export async function findStoredReasons(
  db: Queryable,
  userId: string,
  albumId: number,
): Promise<Reason[] | undefined> {
  const {rows} = await db.query<{reasons: Reason[]}>({
    name: 'find stored reasons',
    text: `select reasons from deck_cards
      where user_id = $1 and album_id = $2 and state = 'queued'
        and not reasons @> '[{"kind": "shelf"}]'`,
    values: [userId, albumId],
  });
  return rows[0]?.reasons;
}
