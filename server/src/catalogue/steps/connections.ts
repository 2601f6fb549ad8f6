import {subDays} from 'date-fns/subDays';
import type {Queryable} from '../../database/pool';
import type {StepResult} from '../queue/runStep';
import {step, STEP_KINDS} from '../queue/stepKinds';
import {connectionsOf} from '../rules/connections';
import type {ImportContext} from '../services/connectServices';
import {describeArtist} from '../store/artists';
import {saveConnections} from '../store/connections';
import {
  readProfiles,
  refreshProfile,
  type StoredProfile,
} from '../store/profiles';
import type {ArtistProfile} from '../types';
import {ensureGenreNames} from './genres';
import {identitiesByLinks, mbidByTitles} from './identities';

const isFresh = (stored: StoredProfile | undefined, now: Date) =>
  stored && stored.fetchedAt > subDays(now, STEP_KINDS.connections.freshDays);

async function mbidOf(context: ImportContext, artistId: number) {
  const {rows} = await context.db.query<{mbid: string | null}>(
    'select mbid from artists where id = $1',
    [artistId],
  );
  if (rows[0]?.mbid) {
    return rows[0].mbid;
  }
  const [identity] = await identitiesByLinks(context, [artistId]);
  return identity && (identity.mbid ?? mbidByTitles(context, identity));
}

async function profileOf(context: ImportContext, artistId: number) {
  const mbid = await mbidOf(context, artistId);
  if (!mbid) {
    return null;
  }
  const [stored] = await readProfiles(context.db, [mbid]);
  const profile = isFresh(stored, context.now())
    ? stored?.profile
    : await refreshProfile(context, mbid);
  if (profile) {
    await ensureGenreNames(context);
    await describeArtist(context, artistId, profile);
  }
  return profile;
}

/** Each connection that the stored profiles show, with its own profile if that is stored too. */
async function knownConnections(db: Queryable, source: ArtistProfile) {
  const linkedTo = (profiles: (ArtistProfile | null)[]) =>
    readProfiles(
      db,
      profiles.flatMap(profile => profile?.links.map(link => link.mbid) ?? []),
    );
  const firstHop = await linkedTo([source]);
  const secondHop = await linkedTo(firstHop.map(row => row.profile));
  const rows = [...firstHop, ...secondHop];
  const profiles = new Map(rows.map(row => [row.mbid, row.profile]));
  return connectionsOf(source, profiles).map(connection => ({
    connection,
    stored: rows.find(row => row.profile?.mbid === connection.mbid),
  }));
}

/** Looks up one more of an artist's connections at each turn, so a large band holds no one up. */
export async function importConnections(
  context: ImportContext,
  artistId: number,
): Promise<StepResult | void> {
  const {db} = context;
  const now = context.now();
  const source = await profileOf(context, artistId);
  if (!source) {
    return;
  }
  let known = await knownConnections(db, source);
  const next = known.find(({stored}) => !isFresh(stored, now));
  if (next) {
    await refreshProfile(context, next.stored?.mbid ?? next.connection.mbid);
    known = await knownConnections(db, source);
  }
  const complete = known.every(({stored}) => isFresh(stored, now));
  // Until an artist is looked up, their MBID may be one that was merged away.
  const connections = known.flatMap(each =>
    each.stored ? each.connection : [],
  );
  await saveConnections(db, artistId, {connections, complete, now});
  return {
    followUps: connections.map(({mbid}) => step('matchConnection', mbid, 0)),
    unfinished: !complete,
  };
}
