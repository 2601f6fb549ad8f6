import {Router, type Request, type RequestHandler} from 'express';
import {wordsOf, type Act, type Release} from '../library';
import type {Traffic} from '../traffic';
import {queryOf, type World} from '../world';
import {
  discographyOf,
  editionsOf,
  findAct,
  findEdition,
  relatedTo,
} from './editions';
import {
  albumReply,
  albumSearchRow,
  API,
  artistRow,
  discographyRow,
  trackRows,
} from './replies';

const MAX_SEARCH_HITS = 300;

// Deezer sends its errors under HTTP 200.
const error = (code: number, type: string, message: string) => ({
  error: {type, message, code},
});
const QUOTA = error(4, 'Exception', 'Quota limit exceeded');
const UNKNOWN_PATH = error(600, 'InvalidQueryException', 'Unknown path');
const BUSY = error(700, 'Exception', 'Service busy');
const NO_DATA = error(800, 'DataException', 'no data');
const HTML_PAGE = '<!doctype html><title>Deezer</title><h1>Back soon</h1>';

const refusals =
  ({faults}: World, traffic: Traffic): RequestHandler =>
  (request, response, next) => {
    const isWithinQuota = traffic.admit(request);
    const turn = traffic.counts.requests;
    if (faults.has('deezerDown')) {
      response.status(503).send(HTML_PAGE);
    } else if (faults.has('deezerQuota') && !isWithinQuota) {
      response.json(QUOTA);
    } else if (faults.has('deezerBusy') && turn % 7 === 1) {
      response.json(BUSY);
    } else if (faults.has('deezerHtml') && turn % 11 === 2) {
      response.status(turn % 2 === 0 ? 200 : 403).send(HTML_PAGE);
    } else if (!faults.has('deezerSilent')) {
      next();
    }
  };

/** Tells whether each word that was typed begins a word of the text. */
function matcherOf(typed: string) {
  const starts = wordsOf(typed).match(/ \S+/g);
  return (words: string) => starts?.every(start => words.includes(start));
}

export function deezerRoutes(world: World, traffic: Traffic): Router {
  function page<T>(
    request: Request,
    rows: T[],
    toRow: (world: World, row: T) => object,
  ) {
    const query = queryOf(request);
    const index = Number(query.get('index'));
    const limit = Number(query.get('limit')) || 25;
    const most = world.faults.has('shortPages') ? rows.length / 2 : limit;
    const end = index + Math.ceil(Math.min(limit, most));
    const linkTo = (start: number) => {
      query.set('index', String(start));
      return `${API}${request.path}?${query}`;
    };
    return {
      data: rows.slice(index, end).map(row => toRow(world, row)),
      total: rows.length,
      ...(index > 0 && {prev: linkTo(Math.max(0, index - limit))}),
      ...(end < rows.length && {next: linkTo(end)}),
    };
  }

  const lookUp =
    <T>(find: (world: World, id: number) => T | undefined) =>
    (reply: (found: T, request: Request) => object): RequestHandler =>
    (request, response) => {
      const found = find(world, Number(request.params.id));
      response.json(found ? reply(found, request) : NO_DATA);
    };
  const artist = lookUp(findAct);
  const album = lookUp(findEdition);

  const search =
    (reply: (typed: string, request: Request) => object): RequestHandler =>
    (request, response) => {
      response.json(reply(queryOf(request).get('q') ?? '', request));
    };

  function searchArtists(typed: string): Act[] {
    const matches = matcherOf(typed);
    const exactly = wordsOf(typed);
    const exactness = (act: Act) => Number(act.words === exactly);
    return [...world.library.acts.values()]
      .filter(act => matches(act.words))
      .sort((a, b) => exactness(b) - exactness(a) || b.fans - a.fans)
      .slice(0, MAX_SEARCH_HITS);
  }

  function searchAlbums(typed: string): Release[] {
    const matches = matcherOf(typed);
    return [...world.library.releases.values()]
      .filter(({acts, words}) =>
        matches(acts.map(act => act.words).join('') + words),
      )
      .flatMap(release => editionsOf(world, release))
      .slice(0, MAX_SEARCH_HITS);
  }

  const routes: Record<string, RequestHandler> = {
    '/search/artist': search((typed, request) =>
      page(request, searchArtists(typed), artistRow),
    ),
    '/search/album': search((typed, request) =>
      page(request, searchAlbums(typed), albumSearchRow),
    ),
    '/artist/:id': artist(act => artistRow(world, act)),
    '/artist/:id/albums': artist((act, request) =>
      page(request, discographyOf(world, act), discographyRow),
    ),
    '/artist/:id/related': artist((act, request) =>
      page(request, relatedTo(world, act), artistRow),
    ),
    '/album/:id': album(release => albumReply(world, release)),
    '/album/:id/tracks': album((release, request) =>
      page(request, trackRows(world, release), (_, track) => track),
    ),
    '/editorial/:id/releases': search(() => ({data: [], total: 0})),
    '/{*unknown}': search(() => UNKNOWN_PATH),
  };

  const router = Router().use(refusals(world, traffic));
  Object.entries(routes).forEach(([path, answer]) => router.get(path, answer));
  return router;
}
