import {MAX_ARTIST_ID} from '../catalogue';
import {linkFaultOf} from '../faults';
import {wordsOf, type Act, type Link} from '../library';
import type {World} from '../world';
import {indexOnce} from './lucene';
import {mbidOf} from './mbids';
import {RELATION_TYPES} from './relationTypes';

const DEEZER_ARTIST = 'https://www.deezer.com/artist/';
const FREE_STREAMING = {
  type: 'free streaming',
  'type-id': '769085a1-c2f7-4c24-a532-2375a77693bd',
};
const UNKNOWN_ARTIST = {
  id: '125ec42a-7229-4250-afc5-e057484327fe',
  name: '[unknown]',
  'sort-name': '[unknown]',
  type: 'Other',
  disambiguation: 'Special Purpose Artist',
};
const BLANK_RELATION = {
  'target-type': 'artist',
  begin: null,
  end: null,
  ended: false,
  attributes: [],
  'attribute-ids': {},
  'attribute-values': {},
  'source-credit': '',
  'target-credit': '',
};

/** In the order of the alphabet: only `count` tells the strongest. */
const votesFor = (genres: string[]) =>
  genres
    .map((name, index) => ({name, count: genres.length - index}))
    .sort((a, b) => a.name.localeCompare(b.name));

/** Tags are free text, so not each one is a genre. */
export const tagsOf = (genres: string[]) =>
  votesFor(genres.length > 0 ? ['seen live', ...genres] : []);

export const genresOf = (genres: string[]) =>
  votesFor(genres).map(tag => ({
    ...tag,
    id: mbidOf('term', tag.name),
    disambiguation: '',
  }));

const isPerson = (act: Act) =>
  act.links.some(
    ({type, direction}) =>
      direction === 'forward' &&
      ['member of band', 'founder', 'is person'].includes(type),
  );

export const artistStub = (act: Act) => ({
  id: mbidOf('artist', act.id),
  name: act.name,
  'sort-name': act.name.replace(/^The (.+)/, '$1, The'),
  type: isPerson(act) ? 'Person' : 'Group',
  disambiguation: act.disambiguation,
});

/** How a client first meets an artist, perhaps under an MBID that was since merged. */
const firstSight = ({faults}: World, act: Act) => ({
  ...artistStub(act),
  ...(faults.has('mergedArtists') && {id: mbidOf('merged', act.id)}),
});

const relationRow = (
  {type, direction, ended}: Omit<Link, 'act'>,
  artist: object,
) => ({
  ...BLANK_RELATION,
  type,
  'type-id': RELATION_TYPES[type],
  direction,
  ended,
  end: ended ? '2019' : null,
  artist,
});

function strayRelations({library}: World, act: Act) {
  const link = {direction: 'backward', ended: false} as const;
  const stranger = [...library.acts.values()].findLast(other => other !== act);
  return [
    relationRow({...link, type: 'member of band'}, UNKNOWN_ARTIST),
    ...(['tribute', 'married', 'teacher'] as const).flatMap(type =>
      stranger ? relationRow({...link, type}, artistStub(stranger)) : [],
    ),
  ];
}

const artistRelations = (world: World, act: Act) => [
  ...(world.faults.has('strayRelations') ? strayRelations(world, act) : []),
  ...act.links
    .flatMap(link =>
      world.faults.has('repeatedMembers') && link.type === 'member of band'
        ? [{...link, ended: true}, link]
        : link,
    )
    .map(link => relationRow(link, artistStub(link.act))),
];

function addressesOf({faults}: World, act: Act): string[] {
  const deezerIds = {
    noDeezerLinks: [],
    twoDeezerLinks: [act.id + 2 * MAX_ARTIST_ID, act.id],
    none: [act.id],
  }[linkFaultOf(faults, act.id) ?? 'none'];
  return [
    `https://open.spotify.com/artist/${act.id + 1}`,
    ...deezerIds.map(id => DEEZER_ARTIST + id),
  ];
}

const urlOf = (resource: string) => ({id: mbidOf('url', resource), resource});

const urlRelations = (world: World, act: Act) =>
  addressesOf(world, act).map(address => ({
    ...BLANK_RELATION,
    ...FREE_STREAMING,
    'target-type': 'url',
    direction: 'forward',
    url: urlOf(address),
  }));

export const artistReply = (world: World, act: Act, inc: string[]) => ({
  ...artistStub(act),
  country: null,
  'life-span': {begin: null, end: null, ended: false},
  ...(inc.includes('aliases') && {aliases: []}),
  ...(inc.includes('genres') && {genres: genresOf(act.genres)}),
  ...(inc.includes('tags') && {tags: tagsOf(act.genres)}),
  ...(inc.some(part => part.endsWith('-rels')) && {
    relations: [
      ...(inc.includes('artist-rels') ? artistRelations(world, act) : []),
      ...(inc.includes('url-rels') ? urlRelations(world, act) : []),
    ],
  }),
});

/** Undefined unless the address is exactly one that MusicBrainz has. */
export function urlReply(world: World, resource: string, inc: string[]) {
  const act = world.library.acts.get(Number(resource.split('/').at(-1)));
  if (!act || !addressesOf(world, act).includes(resource)) {
    return undefined;
  }
  const relation = {
    ...BLANK_RELATION,
    ...FREE_STREAMING,
    direction: 'backward',
    artist: firstSight(world, act),
  };
  return {
    ...urlOf(resource),
    ...(inc.includes('artist-rels') && {relations: [relation]}),
  };
}

export const artistFields = indexOnce((act: Act) => ({
  artist: [act.words],
  arid: [wordsOf(mbidOf('artist', act.id))],
  tag: act.genres.map(wordsOf),
}));

/** A search leaves empty values out. */
export const artistHit = (world: World, act: Act) => ({
  ...firstSight(world, act),
  disambiguation: act.disambiguation || undefined,
  'life-span': {ended: null},
  ...(act.genres.length > 0 && {tags: tagsOf(act.genres)}),
});
