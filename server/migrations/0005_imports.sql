-- One row per import step, such as 'albums:27', shared by every listener.
create table imports (
  key text primary key,
  -- That of its job, lowest first. Null when the step is not waiting to run.
  priority smallint,
  finished_at timestamptz,
  -- The steps that its last run led to, so that a later listener can wait on them too.
  follow_ups jsonb not null default '[]',
  failures integer not null default 0,
  failed_at timestamptz,
  failure text
);
create index on imports (split_part(key, ':', 1), priority)
  where priority is not null;

-- The first steps of a change of taste, until they and their follow-ups are done.
create table awaited_imports (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  steps jsonb not null
);
create index on awaited_imports (user_id);

create table outside_services (
  name text primary key,
  next_request_at timestamptz not null default now(),
  failures_in_a_row integer not null default 0,
  failed_at timestamptz
);
insert into outside_services (name) values ('Deezer'), ('MusicBrainz');

create table worker_heartbeats (
  pool_id text primary key,
  beat_at timestamptz not null
);

-- What Deezer says of an album. With release_groups, it decides the album's date, genres and verdict.
create table deezer_albums (
  album_id bigint primary key references albums,
  -- The copy whose tracks are stored.
  copy_id bigint not null,
  title_key text not null,
  release_date date not null,
  seen_complete boolean not null,
  -- Null while any track's duration is unknown.
  duration_sec integer,
  genres text[] not null,
  withdrawn boolean not null default false
);

-- Albums that were listed as too old to import, so that a later date does not make them new.
create table old_albums (
  id bigint primary key,
  release_date date not null
);

create table release_groups (
  mbid uuid primary key,
  title text not null,
  title_key text not null,
  artist_mbids uuid[] not null,
  artist_names text[] not null,
  -- YYYY, YYYY-MM or YYYY-MM-DD.
  first_release_date text,
  secondary_types text[] not null,
  genres text[] not null
);
create index on release_groups using hash (title_key);
create index on release_groups ((artist_mbids[1]));

-- Artist lookups. A merged MBID holds the profile of its survivor.
create table musicbrainz_profiles (
  mbid uuid primary key,
  -- Null when MusicBrainz no longer has the artist.
  profile jsonb,
  fetched_at timestamptz not null
);

-- MusicBrainz artists that were found on Deezer.
create table artist_matches (
  mbid uuid primary key,
  artist_id bigint not null references artists
);
create index on artist_matches (artist_id);

-- The MusicBrainz tags that are genres.
create table genre_names (name text primary key);

-- The strongest genres of a list of tags. Past the first few, votes are mostly stray.
create function genres_among(tags text[]) returns text[]
language sql stable
return array(
  select tag from unnest(tags) with ordinality as given (tag, place)
  where tag in (select name from genre_names)
  order by place limit 6
);
