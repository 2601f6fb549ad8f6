create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null default now(),
  onboarded_at timestamptz,
  service text check (service in ('spotify', 'apple', 'youtube')),
  distance integer not null default 20 check (distance between 0 and 100),
  notify_friday boolean not null default true,
  analytics_consent boolean not null default false,
  push_token text,
  timezone text not null default 'UTC',
  -- Raised by every change that the listener makes, so the app can tell which snapshot is newer.
  revision bigint not null default 0
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now()
);
create index on sessions (user_id);

create table followed_artists (
  user_id uuid not null references users on delete cascade,
  artist_id bigint not null references artists,
  added_at timestamptz not null default now(),
  primary key (user_id, artist_id)
);
create index on followed_artists (artist_id);

create table genre_picks (
  user_id uuid not null references users on delete cascade,
  genre text not null,
  primary key (user_id, genre)
);

-- An address is stored as a keyed hash until its owner has proved it.
create table sign_in_codes (
  address_hash text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

-- The columns are those that rate-limiter-flexible expects.
create table sign_in_budgets (
  key varchar(255) primary key,
  points integer not null default 0,
  -- Milliseconds since 1970.
  expire bigint
);
