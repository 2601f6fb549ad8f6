-- Artists and albums are keyed by their Deezer ids.
create table artists (
  id bigint primary key,
  name text not null,
  mbid uuid,
  disambiguation text,
  picture_url text,
  fans integer not null default 0,
  -- Lower-case MusicBrainz names, strongest first.
  genres text[] not null default '{}',
  -- Deezer's related artists, best first.
  related_ids bigint[] not null default '{}'
);

create table connected_artists (
  source_id bigint not null references artists,
  mbid uuid not null,
  name text not null,
  -- Null when Deezer does not know them.
  artist_id bigint references artists,
  relation text not null
    check (relation in ('member', 'solo', 'side_project', 'collaborator')),
  source_is_member boolean not null default false,
  ended boolean not null default false,
  through_name text,
  fetched_at timestamptz not null default now(),
  primary key (source_id, mbid)
);
create index on connected_artists (artist_id);
create index on connected_artists (mbid);

-- One row per record, however many ids Deezer gives it. Rows are hidden, never deleted.
create table albums (
  id bigint primary key,
  mb_release_group_id uuid,
  title text not null,
  artist_id bigint not null references artists,
  artist_name text not null,
  -- Every main artist, artist_id included.
  credited_ids bigint[] not null,
  cover_url text,
  release_date date not null,
  track_count integer not null,
  available_track_count integer not null,
  record_type text not null default 'album',
  genres text[] not null default '{}',
  -- Why the album filter rejects it; null while it may be dealt and dropped.
  hidden_reason text,
  first_seen_at timestamptz not null default now(),
  pre_release_seen_at timestamptz,
  -- The last change of release_date or hidden_reason.
  eligibility_changed_at timestamptz
);
create index on albums (artist_id);
create index on albums (release_date);

-- The ids of an album's clean, explicit and regional copies.
create table album_aliases (
  id bigint primary key,
  album_id bigint not null references albums
);
create index on album_aliases (album_id);

create table tracks (
  album_id bigint not null references albums,
  position integer not null,
  title text not null,
  duration_sec integer not null,
  -- Deezer's popularity: higher is better.
  rank integer not null default 0,
  preview_url text,
  preview_expires_at timestamptz,
  primary key (album_id, position)
);
