import type {CalendarDate} from '@tapedrop/contract';
import {groupBy, orderBy, sortBy} from 'es-toolkit';
import {oldestDateWanted} from '../importDates';
import type {StepResult} from '../queue/runStep';
import {BATCH_DELAY, step, type Step} from '../queue/stepKinds';
import {isOneAct, rejectionOf} from '../rules/albumFilter';
import {earliest, recordsAmong, titleKey} from '../rules/sameRecord';
import type {ImportContext} from '../services/connectServices';
import {copyIdsOf, saveRecord, withdrawAlbum} from '../store/albums';
import {withOldDates} from '../store/oldAlbums';
import type {AlbumCopy, ListedAlbum} from '../types';

const MAX_COPIES = 6;
/** A deck takes one album per artist, so other artists come before an artist's second. */
const PRIORITY_PER_ALBUM = 20;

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

/** Reads an artist's list of releases, and leads to each that may be a recent album. */
export async function listAlbums(
  {db, deezer, now}: ImportContext,
  artistId: number,
): Promise<StepResult> {
  const since = oldestDateWanted(now());
  const releases = await deezer.albumsOf(artistId);
  const albums = releases.filter(release => rejectionOf(release) === null);
  const listed = await withOldDates(db, albums, since);
  const {rows: goneOrBack} = await db.query<{id: number}>(
    `select id from albums join deezer_albums on album_id = id
     where artist_id = $1 and (hidden_reason is null or withdrawn)
       and withdrawn = (copy_id = any($2))`,
    [artistId, listed.map(album => album.id)],
  );
  return {
    followUps: [
      ...recentTitles(listed, since).map((copies, index) =>
        step('album', nameCopies(copies), index * PRIORITY_PER_ALBUM),
      ),
      ...goneOrBack.map(({id}) => step('recheck', id, PRIORITY_PER_ALBUM)),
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
      step('artist', record.artist.id, 2 * PRIORITY_PER_ALBUM),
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
