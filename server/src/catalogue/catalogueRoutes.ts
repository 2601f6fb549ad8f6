import {
  catalogueIdSchema,
  type AlbumDetail,
  type GenreList,
  type Reason,
} from '@tapedrop/contract';
import {Router} from 'express';
import {z} from 'zod';
import {listenerOf, type Listener} from '../auth/sessions';
import {dateIn} from '../calendar';
import type {Context} from '../context';
import {albumWithPreviews} from './albumDetail';
import {toAlbum} from './albumRows';
import {ONBOARDING_GENRES} from './genres';

type ExplainAlbum = (listener: Listener, albumId: number) => Promise<Reason[]>;

const albumParamsSchema = z.object({id: catalogueIdSchema});

export const catalogueRoutes = (
  context: Context,
  explainAlbum: ExplainAlbum,
): Router =>
  Router()
    .get('/genres', (_request, response) => {
      response.json({genres: [...ONBOARDING_GENRES]} satisfies GenreList);
    })
    .get('/albums/:id', async (request, response) => {
      const {id} = albumParamsSchema.parse(request.params);
      const listener = listenerOf(response);
      const {album, tracks} = await albumWithPreviews(context, Number(id));
      response.json({
        album: toAlbum(album, dateIn(listener.timezone, context.now())),
        tracks,
        reasons: await explainAlbum(listener, Number(album.id)),
      } satisfies AlbumDetail);
    });
