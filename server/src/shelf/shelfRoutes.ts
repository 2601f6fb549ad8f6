import {Router} from 'express';
import {listenerOf} from '../auth/sessions';
import {dateIn} from '../calendar';
import type {Context} from '../context';
import {readShelf} from './readShelf';

export const shelfRoutes = ({db, now}: Context): Router =>
  Router().get('/shelf', async (_request, response) => {
    const {id, timezone} = listenerOf(response);
    response.json(await readShelf(db, id, dateIn(timezone, now())));
  });
