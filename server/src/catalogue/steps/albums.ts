import type {CalendarDate} from '@tapedrop/contract';
import {groupBy, orderBy, sortBy} from 'es-toolkit';
import type {Queryable} from '../../database/pool';
import {oldestDateWanted} from '../importDates';
import type {StepResult} from '../queue/runStep';
import {BATCH_DELAY, DEEPENING, step, type Step} from '../queue/stepKinds';
import {isOneAct, rejectionOf} from '../rules/albumFilter';
import {earliest, recordsAmong, titleKey} from '../rules/sameRecord';
import type {ImportContext} from '../services/connectServices';
import {copyIdsOf, saveRecord, withdrawAlbum} from '../store/albums';
import {withOldDates} from '../store/oldAlbums';
import type {AlbumCopy, ListedAlbum} from '../types';

const MAX_COPIES = 6;
/** Per artist. A composer or a label account has hundreds of recent titles, at one request each. */
const MAX_TITLES = 25;
/** Per artist. `building` does not wait for older titles. */
const AWAITED_TITLES = 5;
/** A deck takes one album per artist, so other artists come before an artist's second. */
const PRIORITY_PER_ALBUM = 40;

type CopyListing = Pick<ListedAlbum, 'id' | 'releaseDate'>;

// An `album` step is named after its copies and their listed dates, as in
// `101@2026-05-08,102@2026-05-08`, so a new copy or a moved date is a new step.
const nameCopies = (copies: CopyListing[]) =>
  copies.map(copy => `${copy.id}@${copy.releaseDate ?? ''}`).join(',');

const copiesNamed = (subject: string): CopyListing[] =>
  subject.split(',').map(copy => {
    const [id, releaseDate] = copy.split('@');
    return {id: Number(id), releaseDate: releaseDate || null};
  });

const dateOf = (copy?: CopyListing) => copy?.releaseDate ?? '';

/** Titles with a recent copy, newest first. The oldest copy stays in, since it may date the record. */
function recentTitles(listed: ListedAlbum[], since: CalendarDate) {
  const oldestFirst = sortBy(listed, [dateOf, 'id']);
  const titles = Object.values(
    groupBy(oldestFirst, copy => titleKey(copy.title)),
  )
    .filter(copies => dateOf(copies.at(-1)) >= since)
    .map(copies => copies.toSpliced(1, copies.length - MAX_COPIES));
  return orderBy(titles, [copies => dateOf(copies.at(-1))], ['desc']);
}

/** The artist's stored albums that have left `listedAlbums`, or returned to it, since they were last read. */
async function findOutdatedAlbums(
  db: Queryable,
  artistId: number,
  listedAlbums: ListedAlbum[],
) {
  const {rows} = await db.query<
    Omit<ListedAlbum, 'releaseDate'> & {withdrawn: boolean; isListed: boolean}
  >(
    `select id, title, record_type as "recordType", withdrawn, copy_id = any($2) as "isListed"
     from albums join deezer_albums on album_id = id where artist_id = $1`,
    [artistId, listedAlbums.map(album => album.id)],
  );
  return rows.filter(album => {
    const wasListed = !album.withdrawn && rejectionOf(album) === null;
    return wasListed !== album.isListed;
  });
}

/** Reads the releases of `artistId`, and returns an `album` step for each recent title that passes the filter. */
export async function listAlbums(
  {db, deezer, now}: ImportContext,
  artistId: number,
): Promise<StepResult> {
  const minDate = oldestDateWanted(now());
  const releases = await deezer.albumsOf(artistId);
  const albums = releases.filter(release => rejectionOf(release) === null);
  const listedAlbums = await withOldDates(db, albums, minDate);
  const albumSteps = recentTitles(listedAlbums, minDate)
    .slice(0, MAX_TITLES)
    .map((copies, index) =>
      step(
        'album',
        nameCopies(copies),
        index * PRIORITY_PER_ALBUM + (index < AWAITED_TITLES ? 0 : DEEPENING),
      ),
    );
  const outdatedAlbums = await findOutdatedAlbums(db, artistId, listedAlbums);
  return {
    followUps: [
      ...albumSteps,
      ...outdatedAlbums.map(({id}) => step('recheck', id, PRIORITY_PER_ALBUM)),
    ],
  };
}

async function readCopies({deezer}: ImportContext, listings: CopyListing[]) {
  const copies: AlbumCopy[] = [];
  for (const listing of listings) {
    const copy = await deezer.album(listing.id);
    if (copy && isOneAct(copy.artist)) {
      const releaseDate = earliest([copy.releaseDate, listing.releaseDate]);
      copies.push({...copy, releaseDate});
    }
  }
  return copies;
}

export async function importAlbum(
  context: ImportContext,
  subject: string,
): Promise<StepResult> {
  const copies = await readCopies(context, copiesNamed(subject));
  const followUps: Step[] = [];
  for (const record of recordsAmong(copies)) {
    followUps.push(
      step('vet', await saveRecord(context, record), BATCH_DELAY),
      step('identify', record.artist.id, 3 * BATCH_DELAY),
      step('artist', record.artist.id, PRIORITY_PER_ALBUM),
    );
  }
  return {followUps};
}

/** Reads a stored album again: its tracks may have unlocked, or Deezer may have dropped it. */
export async function recheckAlbum(
  context: ImportContext,
  albumId: number,
): Promise<void> {
  const ids = await copyIdsOf(context.db, albumId);
  const listings = ids.map(id => ({id, releaseDate: null}));
  const copies = await readCopies(context, listings);
  if (copies.length === 0) {
    await withdrawAlbum(context, albumId);
  }
  for (const record of recordsAmong(copies)) {
    await saveRecord(context, record);
  }
}
