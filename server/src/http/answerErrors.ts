import type {RefusalBody} from '@tapedrop/contract';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {z, ZodError} from 'zod';
import {isOutage} from '../database/outages';
import {Refusal} from './Refusal';

/** What Express and its body parser throw at a request that they cannot read. */
const unreadableSchema = z.object({status: z.int().min(400).max(499)});

function refusalOfBadRequest(err: unknown): Refusal | undefined {
  if (err instanceof ZodError) {
    const [issue] = err.issues;
    const field = issue?.path.join('.') || 'request';
    return new Refusal(
      'invalid_request',
      `${field}: ${issue?.message}`.slice(0, 200),
    );
  }
  const unreadable = unreadableSchema.safeParse(err).data;
  if (unreadable?.status === 413) {
    return new Refusal('too_large', 'The body is too large');
  }
  return (
    unreadable &&
    new Refusal(
      'invalid_request',
      err instanceof URIError
        ? 'The path is not properly encoded'
        : 'The body is not a JSON object in UTF-8',
    )
  );
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err: unknown, _request, response, _next) => {
    let refusal = err instanceof Refusal ? err : refusalOfBadRequest(err);
    if (!refusal) {
      log.error({err}, 'request failed');
      refusal = isOutage(err)
        ? new Refusal('unavailable', 'The database is out of reach; try again')
        : new Refusal('internal', 'Something went wrong on our side');
    }
    if (refusal.retryAfterSeconds) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    const body: RefusalBody = {error: refusal.code, message: refusal.message};
    response.status(refusal.status).json(body);
  };
