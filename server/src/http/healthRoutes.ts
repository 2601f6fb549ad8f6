import {Router} from 'express';
import type {Context} from '../context';

export const healthRoutes = ({db}: Context): Router =>
  Router().get('/health', async (_request, response) => {
    await db.query('select 1');
    response.json({status: 'ok'});
  });
