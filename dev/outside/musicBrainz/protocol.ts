import type {
  ErrorRequestHandler,
  Request,
  RequestHandler,
  Response,
} from 'express';
import type {Traffic} from '../traffic';
import {queryOf, type World} from '../world';

export const DEFAULT_LIMIT = 25;
const MAX_URL_LENGTH = 8192;
const INCLUDES =
  /^(aliases|artist-credits|artist-rels|genres|release-groups|tags|url-rels)$/;

const BUSY =
  'The MusicBrainz web server is currently busy. Please try again later.';
const TOO_FAST = 'Your requests are exceeding the allowable rate limit.';
/** The status of each busy reply in a round of eight; 0 is a proper answer. */
const BUSY_ROUND = [503, 0, 200, 503, 503, 0, 0, 0];

export function refuse(response: Response, status: number, error: string) {
  const help = 'For usage, please see: https://musicbrainz.org/development/mmd';
  response.status(status).json({error, help});
}

export const refusals =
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
    } else if (!queryOf(request).has('fmt')) {
      response.type('xml').send('<?xml version="1.0"?><metadata/>');
    } else {
      next();
    }
  };

export const badRequests: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) =>
  error instanceof SyntaxError
    ? refuse(response, 400, error.message)
    : next(error);

export function parametersOf(request: Request) {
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
export type Parameters = ReturnType<typeof parametersOf>;

/** A reply of undefined falls through to 404. */
export const answer =
  (reply: (parameters: Parameters) => object | undefined): RequestHandler =>
  (request, response, next) => {
    const body = reply(parametersOf(request));
    return body ? response.json(body) : next();
  };
