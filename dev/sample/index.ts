import {addDays} from 'date-fns/addDays';
import {addWeeks} from 'date-fns/addWeeks';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {previousFriday} from 'date-fns/previousFriday';
import {diceOf} from '../dice';
import type {CatalogueArtist} from '../outside/catalogue';
import {planListings} from './albums';
import {inventArtists, type SampleArtist} from './artists';
import {inventTitle} from './names';

/** More than the deck's four years, so that some albums are too old. */
const PAST_WEEKS = 260;

function freshTitle({id, albums}: SampleArtist): string {
  const dice = diceOf(`title ${id} ${albums.length}`);
  const isUsed = (title: string) => albums.some(a => a.title.startsWith(title));
  let title = inventTitle(dice);
  while (isUsed(title)) {
    title = inventTitle(dice);
  }
  return title;
}

/**
 * An invented catalogue as it stands `today` (`YYYY-MM-DD`). For one `firstDay`,
 * a later `today` only adds each Friday's albums and completes pre-releases.
 */
export function generateSample(
  today: string,
  firstDay = today,
): CatalogueArtist[] {
  const firstFriday = previousFriday(addDays(parseISO(firstDay), 1));
  const fridayOf = (week: number) =>
    formatISO(addWeeks(firstFriday, week), {representation: 'date'});
  const artists = inventArtists();
  const listingsOf = planListings(artists);

  for (let week = -PAST_WEEKS; fridayOf(week) <= today; week++) {
    for (const listing of listingsOf(week)) {
      const {artist, weeksAhead = 0, suffix = '', ...album} = listing;
      const releaseDate = fridayOf(week + weeksAhead);
      artist.albums.push({
        title: freshTitle(artist) + suffix,
        releaseDate,
        genres: artist.genres,
        ...album,
        ...(releaseDate <= today && {availableTrackCount: undefined}),
      });
    }
  }
  return artists;
}
