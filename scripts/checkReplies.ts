import {readdir, readFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {inspect} from 'node:util';
import {DeezerService} from '../server/src/catalogue/services/DeezerService';
import {MusicBrainzService} from '../server/src/catalogue/services/MusicBrainzService';
import type {Transport} from '../server/src/catalogue/services/transport';

interface Services {
  deezer: DeezerService;
  musicBrainz: MusicBrainzService;
}

/** The call that each file is a reply to, by the start of its path. Its arguments do not matter. */
const CALLS: [RegExp, (services: Services) => Promise<unknown>][] = [
  [/deezer.search-artist/, ({deezer}) => deezer.searchArtists('')],
  [/deezer.search-album/, ({deezer}) => deezer.searchAlbums('', '')],
  [/deezer.artist-albums/, ({deezer}) => deezer.albumsOf(1)],
  [/deezer.artist-related/, ({deezer}) => deezer.relatedArtists(1)],
  [/deezer.artist/, ({deezer}) => deezer.artist(1)],
  [/deezer.(album-)?tracks/, ({deezer}) => deezer.tracksOf(1)],
  [/deezer.(album|error)/, ({deezer}) => deezer.album(1)],
  [/musicbrainz.artist-search/, ({musicBrainz}) => musicBrainz.artists([])],
  [/musicbrainz.(artist|error)/, ({musicBrainz}) => musicBrainz.profile('')],
  [/musicbrainz.url/, ({musicBrainz}) => musicBrainz.artistsLinkedTo([])],
  [
    /musicbrainz.release-group-search/,
    ({musicBrainz}) => musicBrainz.albumsTagged('', '', ''),
  ],
];

/** Services whose first request gets this body, and any later one an empty page. */
function servicesAnswering(body: string, status: number): Services {
  const bodies = [body];
  const transport: Transport = async (_path, _query, read) =>
    read({status, body: bodies.pop() ?? '{"data": []}', location: null});
  return {
    deezer: new DeezerService(transport),
    musicBrainz: new MusicBrainzService(transport),
  };
}

async function check(
  file: string,
): Promise<[verdict: string, detail?: string]> {
  const call = CALLS.find(([pattern]) => pattern.test(file))?.[1];
  if (!call) {
    return ['not an endpoint that we call'];
  }
  const body = new TextDecoder().decode(await readFile(file));
  const status = Number(/musicbrainz.error-(\d{3})/.exec(file)?.[1] ?? 200);
  const isRefusal = /(deezer|musicbrainz).error-/.test(file);
  try {
    const read = await call(servicesAnswering(body, status));
    const detail = inspect(read, {
      depth: 4,
      maxArrayLength: 3,
      breakLength: 160,
    });
    return isRefusal && read !== null
      ? ['FAILED', `a refusal was read as ${detail}`]
      : ['read', read === null ? 'no such thing' : detail];
  } catch (error) {
    return [isRefusal ? 'read' : 'FAILED', String(error)];
  }
}

async function main(directory?: string) {
  const root = resolve(process.env.INIT_CWD ?? '.', directory ?? '');
  const names = directory
    ? await readdir(root, {recursive: true}).catch(() => [])
    : [];
  const tally: Record<string, number> = {};
  for (const name of names.filter(each => each.endsWith('.json')).sort()) {
    const [verdict, detail] = await check(join(root, name));
    tally[verdict] = (tally[verdict] ?? 0) + 1;
    console.log(`${name}: ${verdict}\n${detail ? `${detail}\n` : ''}`);
  }
  if (!tally.read && !tally.FAILED) {
    console.error(
      'Usage: npm run check:replies -- DIR, with replies such as DIR/deezer/album.json',
    );
    return 2;
  }
  console.table(tally);
  return tally.FAILED ? 1 : 0;
}

void main(process.argv[2]).then(code => {
  process.exitCode = code;
});
