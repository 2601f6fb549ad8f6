import {orderBy, sortBy, uniq} from 'es-toolkit';
import type {StepResult} from '../queue/runStep';
import {step} from '../queue/stepKinds';
import {isOneAct} from '../rules/albumFilter';
import {isSameName, titleKey} from '../rules/sameRecord';
import type {ImportContext} from '../services/connectServices';
import {saveArtists} from '../store/artists';
import {saveMatch} from '../store/connections';
import {readProfiles} from '../store/profiles';
import type {ArtistProfile, DeezerArtist} from '../types';

const MAX_TRIES = 3;

async function findByLink({deezer}: ImportContext, profile: ArtistProfile) {
  const pages: DeezerArtist[] = [];
  for (const id of uniq(profile.deezerIds).slice(0, MAX_TRIES)) {
    const artist = await deezer.artist(id);
    if (artist && isOneAct(artist)) {
      pages.push(artist);
    }
  }
  const hasTheName = (page: DeezerArtist) =>
    isSameName(page.name, profile.name);
  return orderBy(pages, [hasTheName, 'fans'], ['desc'])[0];
}

/** A name alone may be a namesake's, so it takes a record in common too. */
async function findByTitle(
  {deezer}: ImportContext,
  records: {artistName: string; title: string}[],
) {
  const selfTitledLast = sortBy(records, [
    record => isSameName(record.title, record.artistName),
  ]);
  for (const {artistName, title} of selfTitledLast.slice(0, MAX_TRIES)) {
    const hit = (await deezer.searchAlbums(artistName, title)).find(
      album =>
        isSameName(album.artist.name, artistName) &&
        titleKey(album.title) === titleKey(title),
    );
    if (hit) {
      return hit.artist;
    }
  }
  return undefined;
}

async function keepMatch(
  {db}: ImportContext,
  mbid: string,
  artist?: DeezerArtist,
): Promise<StepResult> {
  if (!artist) {
    return {followUps: []};
  }
  await saveArtists(db, [artist]);
  await saveMatch(db, mbid, artist.id);
  return {followUps: [step('albums', artist.id, 0)]};
}

/** Finds a connected artist on Deezer, and leads to their albums. */
export async function matchConnection(
  context: ImportContext,
  mbid: string,
): Promise<StepResult | void> {
  const profile = (await readProfiles(context.db, [mbid]))[0]?.profile;
  if (profile) {
    const {name: artistName, titles} = profile;
    const records = uniq(titles).map(title => ({artistName, title}));
    const artist =
      (await findByLink(context, profile)) ??
      (await findByTitle(context, records));
    return keepMatch(context, mbid, artist);
  }
}

/** Finds the artist of a genre search's hit on Deezer, and leads to their albums. */
export async function matchGenreHit(
  context: ImportContext,
  mbid: string,
): Promise<StepResult> {
  const {rows} = await context.db.query<{artistName: string; title: string}>(
    `select artist_names[1] as "artistName", title from release_groups
     where artist_mbids[1] = $1 order by first_release_date desc nulls last, mbid`,
    [mbid],
  );
  return keepMatch(context, mbid, await findByTitle(context, rows));
}
