import {
  catalogueIdSchema,
  type AlbumDetail,
  type GenreList,
  type Reason,
} from '@tapedrop/contract';
import {Router} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {z} from 'zod';
import {listenerOf, type Listener} from '../auth/sessions';
import {dateIn} from '../calendar';
import type {Context} from '../context';
import {getAlbumWithPreviews} from './albumDetail';
import {toAlbum} from './albumRows';
import {ONBOARDING_GENRES} from './genres';

type ExplainAlbum = (listener: Listener, albumId: number) => Promise<Reason[]>;

const albumParamsSchema = z.object({id: catalogueIdSchema});

/** Per listener and API process, so that one account cannot use up the shared Deezer quota. */
const RENEWALS_PER_MINUTE = 120;

export function createCatalogueRoutes(
  context: Context,
  explainAlbum: ExplainAlbum,
): Router {
  const renewalLimiter = new RateLimiterMemory({
    points: RENEWALS_PER_MINUTE,
    duration: 60,
  });
  return Router()
    .get('/genres', (_request, response) => {
      response.json({genres: [...ONBOARDING_GENRES]} satisfies GenreList);
    })
    .get('/albums/:id', async (request, response) => {
      const {id} = albumParamsSchema.parse(request.params);
      const listener = listenerOf(response);
      const {album, tracks} = await getAlbumWithPreviews(
        context,
        Number(id),
        () => renewalLimiter.consume(listener.id),
      );
      response.json({
        album: toAlbum(album, dateIn(listener.timezone, context.now())),
        tracks,
        reasons: await explainAlbum(listener, Number(album.id)),
      } satisfies AlbumDetail);
    });
}
