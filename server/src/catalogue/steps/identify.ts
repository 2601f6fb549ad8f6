import {sortBy} from 'es-toolkit';
import type {StepResult} from '../queue/runStep';
import {step, type Step} from '../queue/stepKinds';
import {isSameName, plainTitle, titleKey} from '../rules/sameRecord';
import type {ImportContext} from '../services/connectServices';
import {describeArtist} from '../store/artists';
import {refreshProfile} from '../store/profiles';
import {ensureGenreNames} from './genres';

const TITLES_TO_COMPARE = 10;

interface Identity {
  id: number;
  name: string;
  mbid: string | null;
}

/** By MusicBrainz's own links to Deezer, or else by what earlier steps found. */
export async function identitiesOf(
  {db, musicBrainz}: ImportContext,
  artistIds: number[],
): Promise<Identity[]> {
  const links = await musicBrainz.artistsLinkedTo(artistIds);
  const {rows} = await db.query<Identity>(
    `select id, name,
       coalesce(mbid::text, (select min(mbid::text) from artist_matches where artist_id = id)) as mbid
     from artists where id = any($1) order by id`,
    [artistIds],
  );
  return rows.map(row => {
    // A singer and their band may both link to one page.
    const linked = links.find(link => link.deezerId === row.id)?.artists ?? [];
    const [best] = sortBy(linked, [
      artist => !isSameName(artist.name, row.name),
      'mbid',
    ]);
    return {...row, mbid: best?.mbid ?? row.mbid};
  });
}

/** For an artist with no link: the one of that name who made one of their records. */
export async function identifyByTitles(
  {deezer, musicBrainz}: ImportContext,
  {id, name}: Identity,
): Promise<string | undefined> {
  const titles = (await deezer.albumsOf(id))
    .map(album => plainTitle(album.title))
    .filter(title => !isSameName(title, name));
  const groups = await musicBrainz.albumsNamed(
    [...new Set(titles)]
      .slice(0, TITLES_TO_COMPARE)
      .map(title => ({artistName: name, title})),
  );
  const keys = titles.map(titleKey);
  return groups
    .filter(group => keys.includes(titleKey(group.title)))
    .flatMap(({artistMbids, artistNames}) =>
      artistMbids.filter((_, at) => isSameName(artistNames[at] ?? '', name)),
    )[0];
}

/** Gives artists their MBIDs, genres and disambiguations, at two requests for the lot. */
export async function identifyArtists(
  context: ImportContext,
  artistIds: number[],
): Promise<StepResult> {
  await ensureGenreNames(context);
  const identities = await identitiesOf(context, artistIds);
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
