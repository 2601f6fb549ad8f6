import type {RequestHandler} from 'express';

/** A phone's HTTP cache would keep a listener's data after they sign out. */
export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
