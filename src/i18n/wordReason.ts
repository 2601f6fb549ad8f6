import type {Connection, Reason} from '@tapedrop/contract';
import type {TFunction} from 'i18next';
import type why from './en/why';

type Phrase = keyof typeof why.reasons;
type Names = Record<string, string | null | undefined>;

function connectionPhrase({
  relation,
  followedIsMember,
  ended,
  through,
}: Connection): Phrase {
  switch (relation) {
    case 'member':
      if (followedIsMember) {
        return ended ? 'formerBand' : 'band';
      }
      return ended ? 'formerMember' : 'member';
    case 'solo':
      return through ? 'memberSolo' : 'alias';
    case 'side_project':
      if (through) {
        return ended ? 'formerSharedMember' : 'sharedMember';
      }
      return 'offshoot';
    case 'collaborator':
      return 'collaborator';
  }
}

function phraseOf(reason: Reason): [Phrase, Names] {
  switch (reason.kind) {
    case 'followed':
      return ['followed', {artist: reason.artist.name}];
    case 'connection':
      return [
        connectionPhrase(reason),
        {artist: reason.artist.name, through: reason.through},
      ];
    case 'related':
      return [
        reason.through ? 'relatedThrough' : 'related',
        {artist: reason.artist.name, through: reason.through?.name},
      ];
    case 'shelf':
      return [
        reason.sameArtist ? 'shelfArtist' : 'shelfRelated',
        {artist: reason.artist.name},
      ];
    case 'genre': {
      const [artist, otherArtist] = reason.artists.map(({name}) => name);
      const names = {genre: reason.genre, artist, otherArtist};
      if (artist) {
        return [otherArtist ? 'twoArtistsGenre' : 'artistGenre', names];
      }
      return ['pickedGenre', names];
    }
    case 'newGenre':
      return ['newGenre', {genre: reason.genre}];
    case 'kept':
    case 'restored':
      return [reason.kind, {}];
  }
}

/** `summary` is whichever of the two lines names the genre or the linking artist. */
export function wordReason(t: TFunction, reason: Reason) {
  const [phrase, names] = phraseOf(reason);
  const title = t(`why.reasons.${phrase}.title`, {replace: names});
  const detail = t(`why.reasons.${phrase}.detail`, {replace: names});
  const isMembership =
    reason.kind === 'connection' && reason.relation === 'member';
  return {title, detail, summary: isMembership ? detail : title};
}
