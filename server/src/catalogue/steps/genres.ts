import type {CalendarDate} from '@tapedrop/contract';
import {range, sortBy, uniq} from 'es-toolkit';
import {catalogueDate, oldestDateWanted} from '../importDates';
import type {StepResult} from '../queue/runStep';
import {DEEPENING, step} from '../queue/stepKinds';
import {rejectionOf} from '../rules/albumFilter';
import type {ImportContext} from '../services/connectServices';
import {saveReleaseGroups} from '../store/releaseGroups';

/** Enough for a full deck from one genre, though Deezer lacks some. */
const AWAITED_ARTISTS = 50;
const PRIORITY_PER_SPAN = 100;
const QUARTERS = [
  ['01-01', '03-31'],
  ['04-01', '06-30'],
  ['07-01', '09-30'],
  ['10-01', '12-31'],
];

export async function importGenreNames({
  db,
  musicBrainz,
}: ImportContext): Promise<void> {
  await db.query(
    'insert into genre_names select unnest($1::text[]) on conflict do nothing',
    [await musicBrainz.genreNames()],
  );
}

/** No tag can be stored as a genre until the names are in. */
export async function ensureGenreNames(context: ImportContext): Promise<void> {
  const {rowCount} = await context.db.query('select from genre_names limit 1');
  if (!rowCount) {
    await importGenreNames(context);
  }
}

type Span = [from: CalendarDate, to: CalendarDate];

async function search(context: ImportContext, genre: string, span: Span) {
  await ensureGenreNames(context);
  const {groups, hasMore} = await context.musicBrainz.albumsTagged(
    genre,
    ...span,
  );
  await saveReleaseGroups(context.db, groups);
  // A search for "rock" also finds "indie rock", and albums with one stray vote.
  const truestFirst = sortBy(groups, [
    ({tags}) => (tags.includes(genre) ? tags.indexOf(genre) : Infinity),
    ({tags}) => -tags.length,
    'mbid',
  ]);
  const artistMbids = truestFirst
    .filter(group => rejectionOf({...group, recordType: 'album'}) === null)
    .flatMap(group => group.artistMbids.slice(0, 1));
  return {artistMbids: uniq(artistMbids), hasMore};
}

/** Newest first. Their dates are fixed, so that each day's search finds the same steps done. */
const spanSteps = (genre: string, spans: Span[], now: Date, priority: number) =>
  spans
    .filter(
      ([from, to]) => from <= catalogueDate(now) && to >= oldestDateWanted(now),
    )
    .reverse()
    .map((span, index) =>
      step(
        'genreSpan',
        [...span, genre].join('|'),
        priority + (index + 1) * PRIORITY_PER_SPAN,
      ),
    );

/** One search over the four years. If it overflows its page, each year is searched later. */
export async function searchGenre(
  context: ImportContext,
  genre: string,
): Promise<StepResult> {
  const now = context.now();
  const [from, to] = [oldestDateWanted(now), catalogueDate(now)];
  const {artistMbids, hasMore} = await search(context, genre, [from, to]);
  const years = range(parseInt(from, 10), parseInt(to, 10) + 1).map(
    (year): Span => [`${year}-01-01`, `${year}-12-31`],
  );
  return {
    followUps: [
      ...artistMbids.map((mbid, rank) =>
        step(
          'matchGenreHit',
          mbid,
          rank + (rank < AWAITED_ARTISTS ? 1 : DEEPENING),
        ),
      ),
      ...(hasMore ? spanSteps(genre, years, now, DEEPENING) : []),
    ],
  };
}

/** A year of a genre, or a quarter of a year that overflowed its page. */
export async function searchGenreSpan(
  context: ImportContext,
  subject: string,
): Promise<StepResult> {
  const [from = '', to = '', genre = ''] = subject.split('|');
  const {artistMbids, hasMore} = await search(context, genre, [from, to]);
  const year = from.slice(0, 4);
  const isWholeYear = from === `${year}-01-01` && to === `${year}-12-31`;
  const quarters = QUARTERS.map(([first, last]): Span => [
    `${year}-${first}`,
    `${year}-${last}`,
  ]);
  return {
    followUps: [
      ...artistMbids.map((mbid, rank) => step('matchGenreHit', mbid, rank)),
      ...(hasMore && isWholeYear
        ? spanSteps(genre, quarters, context.now(), 0)
        : []),
    ],
  };
}
