import pino, {type DestinationStream, type Logger} from 'pino';
import type {WorkerSettings} from './settings';

// Errors carry more than these: pg's quote whole rows, and may hold the connection's password.
const describeError = (error: unknown): object =>
  error instanceof Error
    ? {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        message: error.message,
        stack: error.stack,
        cause: error.cause ? describeError(error.cause) : undefined,
      }
    : {message: String(error)};

export const createLog = (
  level: WorkerSettings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger => pino({level, serializers: {err: describeError}}, destination);
