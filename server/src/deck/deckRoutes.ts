import {Router} from 'express';
import {listenerOf} from '../auth/sessions';
import type {Dealer} from './dealer';

export const deckRoutes = (dealer: Dealer): Router =>
  Router().get('/deck', async (_request, response) => {
    response.json(await dealer.deckOf(listenerOf(response)));
  });
