import {Router} from 'express';
import {listenerOf} from '../auth/sessions';
import type {ApiContext} from '../context';
import {changeProfile} from './changeProfile';
import {readConnections} from './connections';
import {deleteAccount} from './deleteAccount';
import {parseChange} from './parseChange';
import {readProfile} from './profile';
import type {FindTimezone} from './timezones';

export const accountRoutes = (
  context: ApiContext,
  findTimezone: FindTimezone,
): Router =>
  Router()
    .get('/me', async (_request, response) => {
      response.json(await readProfile(context.db, listenerOf(response).id));
    })
    .put('/me', async (request, response) => {
      const change = parseChange(request.body, findTimezone);
      response.json(
        await changeProfile(context, listenerOf(response).id, change),
      );
    })
    .delete('/me', async (_request, response) => {
      await deleteAccount(context, listenerOf(response).id);
      response.status(204).end();
    })
    .get('/me/connections', async (_request, response) => {
      response.json(await readConnections(context.db, listenerOf(response).id));
    });
