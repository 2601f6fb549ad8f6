import {addWeeks} from 'date-fns/addWeeks';
import {max} from 'date-fns/max';
import {min} from 'date-fns/min';
import {groupBy} from 'es-toolkit';
import type {Queryable} from '../database/pool';
import {ALBUM_DATES_SQL, ALBUM_LINKS_SQL} from './albumLinks';
import {isInPeriod, type AlbumDates, type DropPeriod} from './dropPeriods';

/** An album that becomes eligible up to this long after a drop's build is added to it. */
export const LATE_ALBUM_WEEKS = 4;

/** One drop per user in `userIds`, all with the same period and build time. */
export interface DropGroup extends DropPeriod {
  userIds: string[];
  builtAt: Date;
  /** Albums that became eligible before this were matched by an earlier build. */
  minEligibleAt: Date;
}

export interface MatchedGroup extends DropGroup {
  matches: {userId: string; albumIds: number[]}[];
}

/** Followed artist ids by user id. */
type Follows = Map<string, number[]>;

interface Candidate extends AlbumDates {
  id: number;
  eligibleAt: Date;
  linkedArtistIds: number[];
}

export async function readFollows(
  db: Queryable,
  userIds: string[],
): Promise<Follows> {
  const {rows} = await db.query<{userId: string; artistIds: number[]}>(
    `select user_id as "userId", json_agg(artist_id) as "artistIds"
     from followed_artists where user_id = any($1) group by user_id`,
    [userIds],
  );
  return new Map(rows.map(row => [row.userId, row.artistIds]));
}

/** Returns a superset of the albums that match any of `groups`. */
async function readCandidates(db: Queryable, groups: DropGroup[]) {
  const days = groups.flatMap(group => [group.firstDay, group.lastDay]).sort();
  const {rows} = await db.query<Candidate>(
    `select id, ${ALBUM_DATES_SQL}, eligible_at as "eligibleAt",
       (select json_agg(artist_id) from ${ALBUM_LINKS_SQL}) as "linkedArtistIds"
     from albums, greatest(first_seen_at, eligibility_changed_at) as eligible_at
     where hidden_reason is null and eligible_at >= $1
       and (release_date between $2 and $3 or pre_release_seen_at between $4 and $5)`,
    [
      min(groups.map(group => group.minEligibleAt)),
      days[0],
      days.at(-1),
      min(groups.map(group => group.announcedFrom)),
      max(groups.map(group => group.announcedUntil)),
    ],
  );
  return rows;
}

function indexByLinkedArtist(candidates: Candidate[]) {
  const candidatesByArtist = new Map<number, Candidate[]>();
  for (const candidate of candidates) {
    for (const artistId of candidate.linkedArtistIds) {
      const artistCandidates = candidatesByArtist.get(artistId) ?? [];
      artistCandidates.push(candidate);
      candidatesByArtist.set(artistId, artistCandidates);
    }
  }
  return candidatesByArtist;
}

function matchGroup(
  group: DropGroup,
  follows: Follows,
  candidatesByArtist: Map<number, Candidate[]>,
): MatchedGroup {
  const maxEligibleAt = addWeeks(group.builtAt, LATE_ALBUM_WEEKS);
  const isMatch = (candidate: Candidate) =>
    isInPeriod(candidate, group) &&
    candidate.eligibleAt >= group.minEligibleAt &&
    candidate.eligibleAt <= maxEligibleAt;

  const matches = group.userIds.map(userId => {
    const albumIds = new Set<number>();
    for (const artistId of follows.get(userId) ?? []) {
      for (const candidate of candidatesByArtist.get(artistId) ?? []) {
        if (isMatch(candidate)) {
          albumIds.add(candidate.id);
        }
      }
    }
    return {userId, albumIds: [...albumIds]};
  });
  return {...group, matches};
}

/**
 * Finds the albums of every drop in `groups`. Connections are resolved once per
 * album instead of once per follow, since a week has far fewer albums than follows.
 */
export async function matchAlbums(
  db: Queryable,
  groups: DropGroup[],
  follows: Follows,
): Promise<MatchedGroup[]> {
  const matchedGroups: MatchedGroup[] = [];
  const groupsByWeek = groupBy(groups, group => group.weekOf);
  for (const weekGroups of Object.values(groupsByWeek)) {
    const candidates = await readCandidates(db, weekGroups);
    const candidatesByArtist = indexByLinkedArtist(candidates);
    for (const group of weekGroups) {
      matchedGroups.push(matchGroup(group, follows, candidatesByArtist));
    }
  }
  return matchedGroups;
}
