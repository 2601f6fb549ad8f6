import {Router, type RequestHandler} from 'express';
import {z} from 'zod';
import {ONBOARDING_GENRES} from '../../../server/src/catalogue/genres';
import {diceOf} from '../../dice';
import type {Traffic} from '../traffic';
import type {World} from '../world';
import {artistFields, artistHit, artistReply, urlReply} from './artists';
import {parseQuery} from './lucene';
import {keyOf, mbidOf} from './mbids';
import {
  answer,
  badRequests,
  DEFAULT_LIMIT,
  parametersOf,
  refusals,
  refuse,
  type Parameters,
} from './protocol';
import {
  browseRow,
  knownOf,
  releaseGroupFields,
  releaseGroupHit,
  typesOf,
} from './releaseGroups';

const MAX_LIMIT = 100;
const SEARCH_DEPTH = 500;

export function musicBrainzRoutes(world: World, traffic: Traffic): Router {
  function findAct(mbid: string, kind: 'artist' | 'merged' = 'artist') {
    if (!z.guid().safeParse(mbid).success) {
      throw new SyntaxError('Invalid mbid.');
    }
    const id = keyOf(mbid);
    return mbidOf(kind, id) === mbid ? world.library.acts.get(id) : undefined;
  }

  function searchPage<T>(
    {offset, limit: asked}: Parameters,
    name: string,
    found: T[],
    toHit: (world: World, row: T) => object,
  ) {
    const limit = asked > MAX_LIMIT ? DEFAULT_LIMIT : asked;
    if (offset + limit > SEARCH_DEPTH) {
      throw new SyntaxError(`Only ${SEARCH_DEPTH} results can be retrieved.`);
    }
    const rows = world.faults.has('shuffledPages')
      ? diceOf(`page ${offset}`).shuffle(found)
      : found;
    return {
      created: world.now().toISOString(),
      count: rows.length,
      offset,
      [name]: rows.slice(offset, offset + limit).map((row, index) => ({
        score: Math.max(40, 100 - offset - index),
        ...toHit(world, row),
      })),
    };
  }

  function searchArtists(parameters: Parameters) {
    const matches = parseQuery(parameters.query.get('query') ?? '', 'artist');
    const found = [...world.library.acts.values()]
      .filter(act => matches(artistFields(act)))
      .sort((a, b) => a.words.length - b.words.length);
    return searchPage(parameters, 'artists', found, artistHit);
  }

  function searchReleaseGroups(parameters: Parameters) {
    const text = parameters.query.get('query');
    if (text === null) {
      return undefined;
    }
    const matches = parseQuery(text, 'releasegroup');
    const found = knownOf(world, world.library.releases.values()).filter(
      release => matches(releaseGroupFields(world, release)),
    );
    return searchPage(parameters, 'release-groups', found, releaseGroupHit);
  }

  function browseReleaseGroups({query, inc, offset, limit}: Parameters) {
    const act = findAct(query.get('artist') ?? '');
    const types = query.get('type')?.split('|');
    const found = knownOf(world, act?.releases ?? []).filter(
      release =>
        types?.includes(typesOf(release).primary.toLowerCase()) ?? true,
    );
    return (
      act && {
        'release-group-count': found.length,
        'release-group-offset': offset,
        'release-groups': found
          .slice(offset, offset + Math.min(limit, MAX_LIMIT))
          .map(release => browseRow(world, release, inc)),
      }
    );
  }

  function lookUpUrls({query, inc}: Parameters) {
    const resources = query.getAll('resource');
    const urls = resources
      .slice(0, MAX_LIMIT)
      .flatMap(resource => urlReply(world, resource, inc) ?? [])
      .reverse();
    return resources.length > 1
      ? {'url-count': urls.length, 'url-offset': 0, urls}
      : urls[0];
  }

  const lookUpArtist: RequestHandler = (request, response, next) => {
    const mbid = String(request.params.mbid);
    const {inc} = parametersOf(request);
    const survivor = findAct(mbid, 'merged');
    const act = findAct(mbid);
    if (survivor) {
      const present = mbidOf('artist', survivor.id);
      response.redirect(301, request.originalUrl.replace(mbid, present));
    } else if (act) {
      response.json({
        ...artistReply(world, act, inc),
        ...(inc.includes('release-groups') && {
          'release-groups': knownOf(world, act.releases)
            .slice(0, DEFAULT_LIMIT)
            .map(release => browseRow(world, release, inc)),
        }),
      });
    } else {
      next();
    }
  };

  /** Never empty: MusicBrainz also lists the genres that no record uses. */
  function listGenreNames() {
    const {acts, releases} = world.library;
    const records = [...acts.values(), ...releases.values()];
    const usedGenres = records.flatMap(record => record.genres);
    return [...new Set([...ONBOARDING_GENRES, ...usedGenres])].sort();
  }

  return Router()
    .use(refusals(world, traffic))
    .get('/artist', answer(searchArtists))
    .get('/artist/:mbid', lookUpArtist)
    .get('/release-group', answer(searchReleaseGroups))
    .get('/release-group', answer(browseReleaseGroups))
    .get('/genre/all', (_request, response) => {
      response.type('text').send(listGenreNames().join('\n'));
    })
    .get('/url', answer(lookUpUrls))
    .use((_request, response) => refuse(response, 404, 'Not Found'))
    .use(badRequests);
}
