import type {CalendarDate} from '@tapedrop/contract';
import {millisecondsInDay} from 'date-fns/constants';
import {minBy} from 'es-toolkit';
import {isPreRelease} from '../preRelease';
import type {ReleaseGroup} from '../types';
import {rejectionOf} from './albumFilter';
import {isSameName} from './sameRecord';

type KnownGroup = Omit<ReleaseGroup, 'title' | 'tags'> & {genres: string[]};

/** The Deezer and MusicBrainz data from which an album's date, genres and eligibility are derived. */
export interface AlbumSourceData {
  title: string;
  recordType: string;
  releaseDate: CalendarDate;
  trackCount: number;
  availableTrackCount: number;
  durationSec: number | null;
  genres: string[];
  seenComplete: boolean;
  seenAsPreRelease: boolean;
  withdrawn: boolean;
  artist: {name: string; mbid: string | null; genres: string[]};
  /** MusicBrainz's albums of this title, by anyone. */
  groups: KnownGroup[];
  /** The dates of the artist's other records of this title. */
  namesakeDates: CalendarDate[];
}

const LONGEST_POSTPONEMENT_MS = 365 * millisecondsInDay;
const UNDATED_GAP = Number.MAX_SAFE_INTEGER;

const gapBetween = ({firstReleaseDate}: KnownGroup, date: CalendarDate) =>
  firstReleaseDate
    ? Math.abs(Date.parse(firstReleaseDate) - Date.parse(date))
    : UNDATED_GAP;

function groupsByArtist({artist, title, groups}: AlbumSourceData) {
  const credited = groups.filter(group =>
    group.artistMbids.some(mbid => mbid === artist.mbid),
  );
  // Two artists of one name rarely share a title, unless it is that name.
  const nameProvesNothing = artist.mbid && isSameName(title, artist.name);
  return credited.length > 0 || nameProvesNothing
    ? credited
    : groups.filter(group =>
        group.artistNames.some(name => isSameName(name, artist.name)),
      );
}

function releaseGroupOf(album: AlbumSourceData): KnownGroup | undefined {
  const {releaseDate, namesakeDates} = album;
  const fitsNamesakeBetter = (group: KnownGroup) =>
    namesakeDates.some(
      date => gapBetween(group, date) < gapBetween(group, releaseDate),
    );
  return minBy(
    groupsByArtist(album).filter(group => !fitsNamesakeBetter(group)),
    group => gapBetween(group, releaseDate),
  );
}

/** The earlier of the two services' dates, unless `group` may hold the announced date of a postponed album. */
function resolveReleaseDate(album: AlbumSourceData, group?: KnownGroup) {
  const groupDate = group?.firstReleaseDate;
  if (!groupDate || groupDate >= album.releaseDate.slice(0, groupDate.length)) {
    return album.releaseDate;
  }
  const mayBePostponed =
    (album.seenAsPreRelease || !album.seenComplete) &&
    gapBetween(group, album.releaseDate) < LONGEST_POSTPONEMENT_MS;
  return mayBePostponed ? album.releaseDate : `${groupDate}-01-01`.slice(0, 10);
}

function genresOf(album: AlbumSourceData, group?: KnownGroup) {
  if (group?.genres.length) {
    return group.genres;
  }
  // With none of its own an album takes its artist's, which are finer than Deezer's.
  return album.artist.genres.length > 0 ? [] : album.genres;
}

/** Depends only on the evidence, so the order in which that arrived does not matter. */
export function verdictOn(album: AlbumSourceData, today: CalendarDate) {
  const group = releaseGroupOf(album);
  const releaseDate = resolveReleaseDate(album, group);
  const facts = {
    ...album,
    secondaryTypes: group?.secondaryTypes,
    isPreRelease: isPreRelease({...album, releaseDate}, today),
  };
  return {
    releaseGroupMbid: group?.mbid ?? null,
    releaseDate,
    genres: genresOf(album, group),
    isPreRelease: facts.isPreRelease,
    hiddenReason: album.withdrawn ? 'withdrawn' : rejectionOf(facts),
  };
}
