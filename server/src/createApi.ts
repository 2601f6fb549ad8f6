import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {accountRoutes} from './account/accountRoutes';
import {loadTimezones} from './account/timezones';
import {authRoutes} from './auth/authRoutes';
import {limitListeners} from './auth/limitListeners';
import {requireSession} from './auth/sessions';
import {createCatalogueRoutes} from './catalogue/catalogueRoutes';
import type {ApiContext} from './context';
import {startDealer} from './deck/dealer';
import {deckRoutes} from './deck/deckRoutes';
import {dropRoutes} from './drop/dropRoutes';
import {createEditRoutes} from './edits/editRoutes';
import {answerErrors} from './http/answerErrors';
import {forbidCaching} from './http/forbidCaching';
import {healthRoutes} from './http/healthRoutes';
import {logRequests} from './http/logRequests';
import {Refusal} from './http/Refusal';
import {createSearchRoutes} from './search/searchRoutes';
import {shelfRoutes} from './shelf/shelfRoutes';

export interface Api {
  /** Not yet listening: the entry point chooses where. */
  app: Express;
  stop(): Promise<void>;
}

/** Over three times the largest request that the app can send. */
const MAX_BODY_SIZE = '100kb';

export async function createApi(context: ApiContext): Promise<Api> {
  const {db, log, settings} = context;
  const findTimezone = await loadTimezones(db);
  const dealer = await startDealer(context);

  const app = express()
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .disable('etag');
  app.use(
    logRequests(log),
    helmet(),
    forbidCaching,
    compression(),
    express.json({limit: MAX_BODY_SIZE}),
    healthRoutes(context),
    authRoutes(context),
    requireSession(db),
    limitListeners(settings.REQUESTS_PER_MINUTE),
    createEditRoutes(context),
    deckRoutes(dealer),
    shelfRoutes(context),
    accountRoutes(context, findTimezone),
    createSearchRoutes(context),
    createCatalogueRoutes(context, dealer.explainAlbum),
    dropRoutes(context),
    () => {
      throw new Refusal('not_found', 'There is no such route');
    },
  );
  app.use(answerErrors(log));
  return {app, stop: dealer.stop};
}
