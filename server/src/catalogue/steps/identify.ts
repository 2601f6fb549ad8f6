import type {StepResult} from '../queue/runStep';
import {step, type Step} from '../queue/stepKinds';
import type {ImportContext} from '../services/connectServices';
import {describeArtist} from '../store/artists';
import {refreshProfile} from '../store/profiles';
import {ensureGenreNames} from './genres';
import {
  identitiesByAlbums,
  identitiesByLinks,
  type Identity,
} from './identities';

/** Gives artists their MBIDs, genres and disambiguations, at one request for the lot. */
async function describeAll(
  context: ImportContext,
  identities: Identity[],
): Promise<StepResult> {
  await ensureGenreNames(context);
  const mbids = identities.flatMap(identity => identity.mbid ?? []);
  const hits = mbids.length > 0 ? await context.musicBrainz.artists(mbids) : [];
  const followUps: Step[] = [];
  for (const {id, mbid} of identities) {
    const hit = hits.find(artist => artist.mbid === mbid);
    if (hit) {
      await describeArtist(context, id, hit);
    } else if (mbid) {
      followUps.push(step('profile', `${id}|${mbid}`, followUps.length));
    }
  }
  return {followUps};
}

export const identifyArtists = async (
  context: ImportContext,
  artistIds: number[],
): Promise<StepResult> =>
  describeAll(context, await identitiesByLinks(context, artistIds));

/** For the many artists whose entry has no link to Deezer. */
export const identifyByAlbums = async (
  context: ImportContext,
  artistIds: number[],
): Promise<StepResult> =>
  describeAll(context, await identitiesByAlbums(context.db, artistIds));

/** A search misses an artist who was merged or is not indexed yet, where a lookup does not. */
export async function describeByLookup(
  context: ImportContext,
  subject: string,
): Promise<void> {
  const [artistId, mbid = ''] = subject.split('|');
  const profile = await refreshProfile(context, mbid);
  if (profile) {
    await describeArtist(context, Number(artistId), profile);
  }
}
