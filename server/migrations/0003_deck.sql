create table deck_cards (
  user_id uuid not null references users on delete cascade,
  album_id bigint not null references albums,
  state text not null default 'queued'
    check (state in ('queued', 'kept', 'skipped')),
  -- The lowest queued position is the top card. Only an undo gives a negative one.
  position bigint not null default 0,
  -- Null after an undo, until the next read of the deck explains the card afresh.
  score double precision,
  reasons jsonb,
  swiped_at timestamptz,
  primary key (user_id, album_id)
);
create index on deck_cards (user_id, position) where state = 'queued';

-- A listener with no row here is due a new deal.
create table decks (
  user_id uuid primary key references users on delete cascade,
  -- Last read while imports were running, so it is dealt again once they end.
  provisional boolean not null
);

-- The dealing index asks for the rows of the transactions that it has not seen.
-- A time or a sequence number would miss a transaction that commits late.
alter table artists add column changed_in xid8 not null default pg_current_xact_id();
alter table albums add column changed_in xid8 not null default pg_current_xact_id();
create index on artists (changed_in);
create index on albums (changed_in);

create function note_change() returns trigger language plpgsql as $$
begin
  new.changed_in := pg_current_xact_id();
  return new;
end $$;

create trigger note_change before update on artists for each row
  when ((old.name, old.fans, old.genres, old.related_ids)
    is distinct from (new.name, new.fans, new.genres, new.related_ids))
  execute function note_change();

create trigger note_change before update on albums for each row
  when ((old.artist_id, old.credited_ids, old.release_date, old.genres, old.hidden_reason)
    is distinct from (new.artist_id, new.credited_ids, new.release_date, new.genres, new.hidden_reason))
  execute function note_change();
