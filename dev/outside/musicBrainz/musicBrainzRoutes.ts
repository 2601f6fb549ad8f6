import {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import {z} from 'zod';
import {diceOf} from '../../dice';
import type {Traffic} from '../traffic';
import {queryOf, type World} from '../world';
import {artistFields, artistHit, artistReply, urlReply} from './artists';
import {parseQuery} from './lucene';
import {keyOf, mbidOf} from './mbids';
import {
  browseRow,
  knownOf,
  releaseGroupFields,
  releaseGroupHit,
  typesOf,
} from './releaseGroups';

const DEFAULT_LIMIT = 25;
const MAX_LIMIT = 100;
const SEARCH_DEPTH = 500;
const MAX_URL_LENGTH = 8192;
const INCLUDES = /^(aliases|artist-credits|artist-rels|genres|tags|url-rels)$/;

const BUSY =
  'The MusicBrainz web server is currently busy. Please try again later.';
const TOO_FAST = 'Your requests are exceeding the allowable rate limit.';
/** The status of each busy reply in a round of eight; 0 is a proper answer. */
const BUSY_ROUND = [503, 0, 200, 503, 503, 0, 0, 0];

function refuse(response: Response, status: number, error: string) {
  const help = 'For usage, please see: https://musicbrainz.org/development/mmd';
  response.status(status).json({error, help});
}

const refusals =
  ({faults}: World, traffic: Traffic): RequestHandler =>
  (request, response, next) => {
    const busyStatus = BUSY_ROUND[traffic.counts.requests % BUSY_ROUND.length];
    const isWithinLimit = traffic.admit(request);
    const putOff = (status: number, error: string) =>
      response
        .status(status)
        .set('retry-after', error === BUSY ? '0' : '1')
        .json({error});

    if (!/^\S+\/\S+ \(.+\)$/.test(request.get('user-agent') ?? '')) {
      refuse(response, 403, 'Send User-Agent: Name/version ( contact )');
    } else if (request.originalUrl.length > MAX_URL_LENGTH) {
      response.sendStatus(414);
    } else if (faults.has('musicBrainzDown')) {
      putOff(503, BUSY);
    } else if (faults.has('musicBrainzLimit') && !isWithinLimit) {
      putOff(503, TOO_FAST);
    } else if (faults.has('musicBrainzBusy') && busyStatus) {
      putOff(busyStatus, BUSY);
    } else if (queryOf(request).get('fmt') !== 'json') {
      response.type('xml').send('<?xml version="1.0"?><metadata/>');
    } else {
      next();
    }
  };

const badRequests: ErrorRequestHandler = (error, _request, response, next) =>
  error instanceof SyntaxError
    ? refuse(response, 400, error.message)
    : next(error);

function parametersOf(request: Request) {
  const query = queryOf(request);
  const inc = query.get('inc')?.split(/[ +]/) ?? [];
  const wrong = inc.find(part => !INCLUDES.test(part));
  if (wrong) {
    throw new SyntaxError(`${wrong} is not a valid inc parameter.`);
  }
  const offset = Number(query.get('offset'));
  const limit = Number(query.get('limit')) || DEFAULT_LIMIT;
  return {query, inc, offset, limit};
}
type Parameters = ReturnType<typeof parametersOf>;

/** A reply of undefined falls through to 404. */
const answer =
  (reply: (parameters: Parameters) => object | undefined): RequestHandler =>
  (request, response, next) => {
    const body = reply(parametersOf(request));
    return body ? response.json(body) : next();
  };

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

  return Router()
    .use(refusals(world, traffic))
    .get('/artist', answer(searchArtists))
    .get('/artist/:mbid', (request, response, next) => {
      const {mbid} = request.params;
      const survivor = findAct(mbid, 'merged');
      if (survivor) {
        const present = mbidOf('artist', survivor.id);
        return response.redirect(
          301,
          request.originalUrl.replace(mbid, present),
        );
      }
      const act = findAct(mbid);
      return act
        ? response.json(artistReply(world, act, parametersOf(request).inc))
        : next();
    })
    .get('/release-group', answer(searchReleaseGroups))
    .get('/release-group', answer(browseReleaseGroups))
    .get('/url', answer(lookUpUrls))
    .use((_request, response) => refuse(response, 404, 'Not Found'))
    .use(badRequests);
}
