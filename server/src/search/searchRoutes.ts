import {searchQuerySchema, type SearchResult} from '@tapedrop/contract';
import {Router} from 'express';
import type {Context} from '../context';
import {deezerSuggestions} from './deezerSuggestions';
import {matchArtists} from './matchArtists';

export const searchRoutes = (context: Context): Router =>
  Router().get('/artists/search', async (request, response) => {
    const {q} = searchQuerySchema.parse(request.query);
    const suggestedIds = await deezerSuggestions(context, q);
    const artists = await matchArtists(context.db, q, suggestedIds);
    response.json({artists} satisfies SearchResult);
  });
