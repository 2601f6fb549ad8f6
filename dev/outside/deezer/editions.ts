import type {CatalogueAlbum} from '../catalogue';
import {dateFaultOf, type Fault} from '../faults';
import {
  deezerAlbumId,
  toAct,
  toRelease,
  VARIOUS_ARTISTS_ID,
  type Act,
  type Release,
} from '../library';
import type {World} from '../world';

// Added to an album's id to make the id of a copy.
const EXPLICIT = 1;
const REGIONAL = 2;

const VARIOUS_ARTISTS: Act = {
  ...toAct({id: 1, name: 'Verschiedene Interpreten', fans: 600_000}),
  id: VARIOUS_ARTISTS_ID,
};

const WITHDRAWN = 'Withdrawn';

export const isExplicit = (release: Release): boolean =>
  release.id % 2 === EXPLICIT;

const todayOf = (world: World) => world.now().toISOString().slice(0, 10);

/** Rows that faults add to an artist's list. None belongs in a deck. */
function straysOf(world: World, act: Act): Release[] {
  const releaseDate = todayOf(world);
  const strays: [Fault, Act, CatalogueAlbum][] = [
    ['variousArtists', VARIOUS_ARTISTS, {title: 'Label Sampler', releaseDate}],
    ['badRecords', act, {title: 'Undated', releaseDate: null}],
    ['badRecords', act, {title: 'Year Zero', releaseDate: '0000-00-00'}],
    ['badRecords', act, {title: 'Placeholder', releaseDate: '1900-01-01'}],
    ['badRecords', act, {title: WITHDRAWN, releaseDate}],
  ];
  return strays.flatMap(([fault, credited, album], index) =>
    world.faults.has(fault)
      ? toRelease(album, deezerAlbumId(act.id, 999 - index), [credited])
      : [],
  );
}

function withDeezerDate(world: World, release: Release): Release {
  const today = todayOf(world);
  const isRedated =
    dateFaultOf(world.faults, release.id) === 'redatedAlbums' &&
    (release.releaseDate ?? today) < today;
  return isRedated ? {...release, releaseDate: today} : release;
}

/** The rows under which Deezer lists one record. */
export function editionsOf(world: World, release: Release): Release[] {
  const clean = withDeezerDate(world, release);
  return world.faults.has('twins')
    ? [{...clean, id: clean.id + EXPLICIT}, clean]
    : [clean];
}

/** Grouped by type, and in no order of date. */
export const discographyOf = (world: World, act: Act): Release[] =>
  [
    ...straysOf(world, act),
    ...act.releases.flatMap(release => editionsOf(world, release)),
  ].sort(
    (a, b) =>
      a.recordType.localeCompare(b.recordType) ||
      a.title.localeCompare(b.title),
  );

export function findEdition(world: World, id: number): Release | undefined {
  const original = world.library.releases.get(id - (id % 10));
  if (!original) {
    const act = world.library.acts.get(Math.floor(id / 10_000));
    const stray = act && straysOf(world, act).find(row => row.id === id);
    return stray?.title === WITHDRAWN ? undefined : stray;
  }
  const isSwapped = world.faults.has('swappedIds') && id % 10 < REGIONAL;
  return {
    ...withDeezerDate(world, original),
    id: isSwapped ? id + REGIONAL : id,
  };
}

export const findAct = (world: World, id: number): Act | undefined =>
  id === VARIOUS_ARTISTS_ID ? VARIOUS_ARTISTS : world.library.acts.get(id);

export const relatedTo = (world: World, act: Act): Act[] =>
  [
    ...act.similar,
    ...(world.faults.has('variousArtists') ? [VARIOUS_ARTISTS] : []),
  ].slice(0, 20);
