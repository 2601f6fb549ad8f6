import {dateFaultOf} from '../faults';
import {wordsOf, type Release} from '../library';
import type {World} from '../world';
import {artistStub, genresOf, tagsOf} from './artists';
import {indexOnce, type Fields} from './lucene';
import {mbidOf} from './mbids';

const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

export function typesOf({recordType, secondaryTypes = []}: Release) {
  const secondary = secondaryTypes.map(capitalised);
  if (recordType === 'compile') {
    return {primary: 'Album', secondary: ['Compilation', ...secondary]};
  }
  const primary = recordType === 'ep' ? 'EP' : capitalised(recordType);
  return {primary, secondary};
}

function firstDateOf({faults}: World, release: Release): string {
  const date = release.firstReleaseDate ?? release.releaseDate ?? '';
  if (date.startsWith('0000')) {
    return '';
  }
  return dateFaultOf(faults, release.id) === 'partialDates'
    ? date.slice(0, release.trackCount % 2 === 0 ? 4 : 7)
    : date;
}

export const knownOf = ({faults}: World, releases: Iterable<Release>) =>
  [...releases].filter(({id}) => dateFaultOf(faults, id) !== 'unknownAlbums');

const creditOf = ({acts}: Release) =>
  acts.map((act, index) => ({
    name: act.name,
    joinphrase: index < acts.length - 1 ? ' & ' : '',
    artist: artistStub(act),
  }));

export function browseRow(world: World, release: Release, inc: string[]) {
  const {primary, secondary} = typesOf(release);
  return {
    id: mbidOf('release-group', release.id),
    title: release.title,
    disambiguation: '',
    'first-release-date': firstDateOf(world, release),
    'primary-type': primary,
    'primary-type-id': mbidOf('term', primary),
    'secondary-types': secondary,
    'secondary-type-ids': secondary.map(type => mbidOf('term', type)),
    ...(inc.includes('artist-credits') && {'artist-credit': creditOf(release)}),
    ...(inc.includes('genres') && {genres: genresOf(release.genres)}),
    ...(inc.includes('tags') && {tags: tagsOf(release.genres)}),
  };
}

/** Unlike a browse row, it has tags but no genres, and leaves empty values out. */
export function releaseGroupHit(world: World, release: Release) {
  const {id, title} = release;
  const row = browseRow(world, release, ['artist-credits', 'tags']);
  return {
    ...Object.fromEntries(
      Object.entries(row).filter(([, value]) => value.length > 0),
    ),
    count: 1,
    releases: [{id: mbidOf('release', id), title, status: 'Official'}],
  };
}

const fixedFields = indexOnce((release: Release) => ({
  releasegroup: [release.words],
  rgid: [wordsOf(mbidOf('release-group', release.id))],
  artist: release.acts.map(act => act.words),
  arid: release.acts.map(act => wordsOf(mbidOf('artist', act.id))),
  primarytype: [wordsOf(typesOf(release).primary)],
  secondarytype: typesOf(release).secondary.map(wordsOf),
  status: [wordsOf('Official')],
  tag: release.genres.map(wordsOf),
}));

export function releaseGroupFields(world: World, release: Release): Fields {
  const date = firstDateOf(world, release);
  return {...fixedFields(release), firstreleasedate: date ? [date] : []};
}
