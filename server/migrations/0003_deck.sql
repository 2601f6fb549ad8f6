create table deck_cards (
  user_id uuid not null references users on delete cascade,
  album_id bigint not null references albums,
  state text not null default 'queued'
    check (state in ('queued', 'kept', 'skipped')),
  -- The lowest queued position is the top card.
  position bigint not null default 0,
  -- Null after an undo, until the next read of the deck explains the card afresh.
  score double precision,
  reasons jsonb,
  swiped_at timestamptz,
  primary key (user_id, album_id)
);
create index on deck_cards (user_id, position) where state = 'queued';
