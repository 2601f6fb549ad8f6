import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {ZodError} from 'zod';
import {Refusal} from './Refusal';

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err: unknown, _request, response, _next) => {
    let refusal = new Refusal('internal', 'Something went wrong on our side');
    if (err instanceof Refusal) {
      refusal = err;
    } else if (err instanceof ZodError) {
      const [issue] = err.issues;
      refusal = new Refusal(
        'invalid_request',
        `${issue?.path.join('.')}: ${issue?.message}`,
      );
    } else {
      log.error({err}, 'request failed');
    }
    response
      .status(refusal.status)
      .json({error: refusal.code, message: refusal.message});
  };
