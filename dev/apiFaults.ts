import type {RefusalBody} from '@tapedrop/contract';
import type {RequestHandler} from 'express';

const DELAY_MS = 2000;

export const API_FAULTS = {
  slow: 'Each request waits 2 s',
  silent: 'No request is answered, so the app times out',
  serverError: 'Each request gets 503',
  unauthorized: 'Each request gets 401',
  lostRequests: 'The connection drops before the server sees the request',
  lostReplies: 'The connection drops after the server has done the work',
};
export type ApiFault = keyof typeof API_FAULTS;

export const misbehave =
  (faults: Set<ApiFault>): RequestHandler =>
  (_request, response, next) => {
    const refuse = (status: number, error: RefusalBody['error']) =>
      response.status(status).json({error, message: 'Failing on demand'});

    if (faults.has('lostReplies')) {
      response.write = () => true;
      response.end = () => response.destroy();
    }
    if (faults.has('lostRequests')) {
      response.destroy();
    } else if (faults.has('serverError')) {
      refuse(503, 'unavailable');
    } else if (faults.has('unauthorized')) {
      refuse(401, 'unauthorized');
    } else if (faults.has('silent')) {
      return;
    } else if (faults.has('slow')) {
      setTimeout(next, DELAY_MS);
    } else {
      next();
    }
  };
