-- Each artist's folded name from each of its words onward: "thecure", "cure".
create table artist_terms (
  artist_id bigint not null references artists on delete cascade,
  -- Byte order, so that a prefix is a range whatever the database's locale.
  term text collate "C" not null,
  is_whole_name boolean not null,
  -- A copy of artists.fans, so that the indexes can rank.
  fans integer not null,
  primary key (artist_id, term)
);
create index on artist_terms (term, fans desc, artist_id) where is_whole_name;
create index on artist_terms (term) include (fans, artist_id);
-- Too many terms share a short prefix to sort them for each key press.
create index on artist_terms (left(term, 1), fans desc, artist_id);
create index on artist_terms (left(term, 2), fans desc, artist_id);
create index on artist_terms (left(term, 3), fans desc, artist_id);

-- What Deezer answered lately. Neither the text nor who typed it is kept.
create table deezer_searches (
  query_hash bytea primary key,
  artist_ids bigint[] not null,
  asked_at timestamptz not null
);
create index on deezer_searches (asked_at);
