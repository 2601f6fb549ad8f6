import {dropQuerySchema, dropSeenSchema} from '@tapedrop/contract';
import {Router} from 'express';
import {listenerOf} from '../auth/sessions';
import type {Context} from '../context';
import {markDropSeen, readDrop, readNotice} from './listenerDrops';

export const dropRoutes = (context: Context): Router =>
  Router()
    .get('/drop', async (request, response) => {
      const {week} = dropQuerySchema.parse(request.query);
      response.json(await readDrop(context, listenerOf(response), {week}));
    })
    .post('/drop/rebuild', async (request, response) => {
      const {week} = dropQuerySchema.parse(request.body ?? {});
      response.json(
        await readDrop(context, listenerOf(response), {week, rebuild: true}),
      );
    })
    .post('/drop/seen', async (request, response) => {
      const {weekOf} = dropSeenSchema.parse(request.body);
      await markDropSeen(context, listenerOf(response), weekOf);
      response.status(204).end();
    })
    .get('/drop/notice', async (_request, response) => {
      response.json(await readNotice(context, listenerOf(response)));
    });
