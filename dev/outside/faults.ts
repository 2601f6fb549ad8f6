/** Refusals that pass: a client that waits and asks again gets the answer. */
const REFUSALS = {
  deezerQuota: 'Deezer answers code 4 from the 51st request in 5 s',
  deezerBusy: 'Deezer answers code 700 to one request in seven',
  deezerHtml: 'Deezer answers one request in eleven with an HTML page',
  musicBrainzLimit: 'MusicBrainz answers 503 above one request a second',
  musicBrainzBusy: 'MusicBrainz is busy half the time, also under HTTP 200',
};

/** Answers that are awkward or incomplete. */
const QUIRKS = {
  shortPages: 'Deezer sends half of a list, with `next`',
  twins: 'Each album is listed twice, explicit and clean',
  swappedIds: 'An album lookup returns a regional copy with another id',
  nullCovers: 'Albums have no cover and artists no picture',
  translatedGenres: 'Every other album names its genre in German',
  variousArtists: 'Various Artists (5080) and its samplers turn up in lists',
  badRecords: 'Album lists gain rows with no usable date or a dead id',
  redatedAlbums: 'Deezer dates released albums today',
  partialDates: 'MusicBrainz knows only the year or month of an album',
  unknownAlbums: 'MusicBrainz does not know albums yet',
  shuffledPages: 'MusicBrainz search pages repeat and lose rows',
  mergedArtists: 'Links and artist searches give MBIDs that answer 301',
  repeatedMembers: 'Each member is listed again, for an earlier spell',
  strayRelations: 'Artists gain relations that must not be followed',
  noDeezerLinks: 'MusicBrainz has no Deezer link for artists',
  twoDeezerLinks: 'MusicBrainz lists a dead Deezer link before the right one',
};

const OUTAGES = {
  deezerDown: 'Deezer answers 503',
  deezerSilent: 'Deezer never answers',
  musicBrainzDown: 'MusicBrainz answers 503',
};

export const FAULTS = {...REFUSALS, ...QUIRKS, ...OUTAGES};
export type Fault = keyof typeof FAULTS;

export const RATE_LIMITS: Fault[] = ['deezerQuota', 'musicBrainzLimit'];

/** Every fault under which an import can still finish. */
export const SURVIVABLE_FAULTS = Object.keys({
  ...REFUSALS,
  ...QUIRKS,
}) as Fault[];

function shareOut<F extends Fault>(rivals: F[]) {
  return (faults: Set<Fault>, turn: number): F | undefined => {
    const active = rivals.filter(fault => faults.has(fault));
    return active[turn % active.length];
  };
}

// Alone, each of these strikes every record. Together they take turns, as an
// album that is both re-dated and unknown could not be put right by anyone.
const dateFault = shareOut(['redatedAlbums', 'partialDates', 'unknownAlbums']);

export const dateFaultOf = (faults: Set<Fault>, albumId: number) =>
  dateFault(faults, Math.floor(albumId / 10) + Math.floor(albumId / 10_000));

export const linkFaultOf = shareOut(['noDeezerLinks', 'twoDeezerLinks']);
