create table drops (
  user_id uuid not null references users on delete cascade,
  -- The Friday that it is filed under.
  week_of date not null,
  -- The release dates that it covers.
  first_day date not null,
  last_day date not null,
  -- It also holds the pre-releases first seen in this span. Instants, since a
  -- change of zone would make dates overlap or leave a gap.
  announced_from timestamptz not null,
  announced_until timestamptz not null,
  built_at timestamptz not null,
  is_first boolean not null,
  -- True once it has been filled while none of the listener's imports were running.
  is_settled boolean not null default false,
  -- Only ever appended to, so a count marks which albums came late or are unseen.
  album_ids bigint[] not null,
  on_time_count integer not null,
  -- Null until the listener has looked at it.
  seen_count integer,
  primary key (user_id, week_of)
);

create index on albums (pre_release_seen_at) where pre_release_seen_at is not null;
