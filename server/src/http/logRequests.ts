import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route's pattern and nothing that the caller wrote, so no line can identify them. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('close', () =>
      log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.writableEnded ? response.statusCode : 'abandoned',
          ms: Math.round(performance.now() - start),
        },
        'request',
      ),
    );
    next();
  };
