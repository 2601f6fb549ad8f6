import {diceOf, md5} from '../../dice';
import {inventTitle} from '../../sample/names';
import type {Act, Release} from '../library';
import {signClip} from '../media/clipLinks';
import type {World} from '../world';
import {isExplicit} from './editions';
import {broadGenreOf} from './genres';

export const API = 'https://api.deezer.com';
const SITE = 'https://www.deezer.com';
const EMBEDDED_TRACKS = 25;
const SIZES = {small: 56, medium: 250, big: 500, xl: 1000};

const sizesOf = (field: string, folder: string | null) =>
  Object.fromEntries(
    Object.entries(SIZES).map(([size, px]) => [
      `${field}_${size}`,
      folder && `${folder}/${px}x${px}-000000-80-0-0.svg`,
    ]),
  );

const artistStub = ({id, name}: Act) => ({
  id,
  name,
  tracklist: `${API}/artist/${id}/top?limit=50`,
  type: 'artist',
});

function artistCredit({faults, mediaUrl}: World, act: Act) {
  const hash = faults.has('nullCovers') ? '' : md5(`${act.id} ${act.name}`);
  return {
    ...artistStub(act),
    picture: `${API}/artist/${act.id}/image`,
    ...sizesOf('picture', `${mediaUrl}/images/artist/${hash}`),
  };
}

export const artistRow = (world: World, act: Act) => ({
  ...artistCredit(world, act),
  link: `${SITE}/artist/${act.id}`,
  nb_album: act.releases.length,
  nb_fan: act.fans,
  radio: true,
});

/** The same for every copy of a record. */
const hashOf = ({acts, title}: Release) => md5(`${acts[0].name} ${title}`);

function albumCore({faults, mediaUrl}: World, release: Release) {
  const {id, title, genres} = release;
  const hash = hashOf(release);
  const hasCover = !faults.has('nullCovers');
  return {
    id,
    title,
    link: `${SITE}/album/${id}`,
    cover: hasCover ? `${API}/album/${id}/image` : '',
    ...sizesOf('cover', hasCover ? `${mediaUrl}/images/cover/${hash}` : null),
    md5_image: hash,
    genre_id: broadGenreOf(genres)?.id ?? -1,
    record_type: release.recordType,
    tracklist: `${API}/album/${id}/tracks`,
    explicit_lyrics: isExplicit(release),
    type: 'album',
  };
}

export const discographyRow = (world: World, release: Release) => ({
  ...albumCore(world, release),
  fans: Math.floor(release.acts[0].fans / 12),
  release_date: release.releaseDate ?? null,
});

export const albumSearchRow = (world: World, release: Release) => ({
  ...albumCore(world, release),
  nb_tracks: release.trackCount,
  artist: artistCredit(world, release.acts[0]),
});

function tracksOf(world: World, release: Release) {
  const {trackCount, availableTrackCount = trackCount} = release;
  const hash = hashOf(release);
  const dice = diceOf(hash);
  // Few tracks are long ones, so that an album runs for half an hour at least.
  const shortest =
    release.recordType === 'album'
      ? Math.max(150, Math.ceil(1800 / trackCount))
      : 150;

  return Array.from({length: trackCount}, (_, index) => {
    const id = release.id * 1000 + index + 1;
    const title = inventTitle(dice);
    const readable = index < availableTrackCount;
    const hasPreview = release.previewTracks?.includes(index + 1) ?? readable;
    return {
      id,
      readable,
      title,
      title_short: title,
      title_version: '',
      link: `${SITE}/track/${id}`,
      duration: release.trackSeconds ?? dice.between(shortest, shortest + 140),
      rank: dice.between(10_000, 900_000),
      explicit_lyrics: isExplicit(release),
      explicit_content_lyrics: Number(isExplicit(release)),
      explicit_content_cover: 0,
      preview: hasPreview
        ? world.mediaUrl + signClip(md5(`${hash} ${index}`), world.now())
        : '',
      md5_image: hash,
      artist: artistStub(release.acts[0]),
      type: 'track',
    };
  });
}

export const trackRows = (world: World, release: Release) =>
  tracksOf(world, release).map((track, index) => ({
    ...track,
    isrc: `ZZTPD${String(track.id).slice(-7)}`,
    // Positions start again on each disc.
    track_position: (index % 20) + 1,
    disk_number: Math.floor(index / 20) + 1,
  }));

export function albumReply(world: World, release: Release) {
  const {id, title, acts} = release;
  const tracks = tracksOf(world, release).slice(0, EMBEDDED_TRACKS);
  const genre = broadGenreOf(
    release.genres,
    world.faults.has('translatedGenres') && id % 20 < 10,
  );
  return {
    ...discographyRow(world, release),
    ...albumSearchRow(world, release),
    upc: String(id).padStart(12, '7'),
    share: `${SITE}/album/${id}?utm_source=deezer`,
    genres: {
      data: genre
        ? [{...genre, picture: `${API}/genre/${genre.id}/image`, type: 'genre'}]
        : [],
    },
    label: `${acts[0].name} Recordings`,
    duration: tracks.reduce((sum, track) => sum + track.duration, 0),
    available: true,
    explicit_content_lyrics: Number(isExplicit(release)),
    explicit_content_cover: 0,
    contributors: acts.map(act => ({
      ...artistCredit(world, act),
      role: 'Main',
    })),
    tracks: {
      data: tracks.map(track => ({
        ...track,
        album: {id, title, type: 'album'},
      })),
    },
  };
}
