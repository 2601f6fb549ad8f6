import type {RequestHandler} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {spend} from '../http/spend';
import {listenerOf} from './sessions';

/** Counted in memory: it guards this process's load, and costs a swipe no query. */
export function limitListeners(requestsPerMinute: number): RequestHandler {
  const budget = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });
  return async (_request, response, next) => {
    await spend(budget, listenerOf(response).id, 'Too many requests');
    next();
  };
}
