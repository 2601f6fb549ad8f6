create table shelf_items (
  user_id uuid not null references users on delete cascade,
  -- The id of the edit that made the item.
  id uuid not null,
  album_id bigint not null references albums,
  source text not null check (source in ('deck', 'friday', 'detail')),
  added_at timestamptz not null default now(),
  -- Orders the items of one request, which share their added_at.
  sequence bigint generated always as identity,
  listened_at timestamptz,
  primary key (user_id, id),
  unique (user_id, album_id)
);
