import {searchQuerySchema, type SearchResult} from '@tapedrop/contract';
import {Router} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {listenerOf} from '../auth/sessions';
import type {Context} from '../context';
import {getDeezerSuggestions} from './deezerSuggestions';
import {matchArtists} from './matchArtists';

/** Per listener and API process, so that one account cannot use up the shared Deezer quota. */
const DEEZER_SEARCHES_PER_MINUTE = 60;

export function createSearchRoutes(context: Context): Router {
  const deezerLimiter = new RateLimiterMemory({
    points: DEEZER_SEARCHES_PER_MINUTE,
    duration: 60,
  });
  return Router().get('/artists/search', async (request, response) => {
    const {q} = searchQuerySchema.parse(request.query);
    const listener = listenerOf(response);
    const suggestedIds = await getDeezerSuggestions(context, q, () =>
      deezerLimiter.consume(listener.id),
    );
    const artists = await matchArtists(context.db, q, suggestedIds);
    response.json({artists} satisfies SearchResult);
  });
}
