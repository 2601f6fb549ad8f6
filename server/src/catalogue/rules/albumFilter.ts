import {foldName} from '../foldName';

const VARIOUS_ARTISTS_ID = 5080;

/** Various Artists, whose name Deezer translates, makes compilations that are typed as albums. */
export const isOneAct = (artist: {id: number}): boolean =>
  artist.id !== VARIOUS_ARTISTS_ID;

const MIN_TRACKS = 5;
const MIN_DURATION_SEC = 25 * 60;

const EXCLUDED_TYPES = ['compilation', 'live', 'remix'];

const EXCLUDED_WORD =
  /(?<![\p{L}\p{N}])(deluxe|re ?master(s|ed)?|expanded|anniversary|live|re ?mix(es|ed)?|christmas|holidays?|singles?|(ao|en) vivo)(?![\p{L}\p{N}])/u;

const EDITION_MARK = String.raw`(?!the )\S+ edition|edition (limitee|speciale|collector)|edicion especial|bonus (tracks?|version|tracks? version)|re ?issued?`;
const MARK_AT_END = new RegExp(String.raw` (${EDITION_MARK})( \d{4})?$`);
const MARK_ANYWHERE = new RegExp(`(^| )(${EDITION_MARK})( |$)`);
/** Ordinary words that mark an edition only as a whole subtitle or bracketed part. */
const STANDALONE_MARK =
  /^((the )?(extended|instrumentals?)( versions?| mixes)?|complete|directors cut|redux|reloaded)$/;
const BRACKETED = /[([（【][^)\]）】]*/g;
const SUBTITLE_SEPARATOR = /: | [-–—] /;

function hasEditionMark(title: string) {
  const mainTitle = title.replace(BRACKETED, '');
  const bracketedParts = (title.match(BRACKETED) ?? []).map(foldName);
  const subtitles = mainTitle.split(SUBTITLE_SEPARATOR).slice(1).map(foldName);
  return (
    MARK_AT_END.test(foldName(mainTitle)) ||
    bracketedParts.some(part => MARK_ANYWHERE.test(part)) ||
    [...bracketedParts, ...subtitles].some(part => STANDALONE_MARK.test(part))
  );
}

/** A fact that is not known yet counts in the album's favour. */
interface AlbumFacts {
  title: string;
  recordType: string;
  secondaryTypes?: string[];
  trackCount?: number;
  durationSec?: number | null;
  isPreRelease?: boolean;
}

/** Why this is not a new studio album, or null if it is one. */
export function rejectionOf(album: AlbumFacts): string | null {
  if (album.recordType !== 'album') {
    return 'record type';
  }
  if (
    album.secondaryTypes?.some(type =>
      EXCLUDED_TYPES.includes(type.toLowerCase()),
    )
  ) {
    return 'secondary type';
  }
  if (EXCLUDED_WORD.test(foldName(album.title))) {
    return 'title word';
  }
  if (hasEditionMark(album.title)) {
    return 'edition mark';
  }
  const isShort =
    (album.trackCount ?? Infinity) < MIN_TRACKS ||
    (album.durationSec ?? Infinity) < MIN_DURATION_SEC;
  return isShort && !album.isPreRelease ? 'too short' : null;
}
