import type {RefusalCode} from '@tapedrop/contract';

const STATUS: Record<RefusalCode, number> = {
  invalid_request: 400,
  wrong_code: 400,
  too_few_artists: 400,
  too_many_artists: 400,
  unknown_artist: 400,
  unknown_genre: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  unavailable: 503,
};

/** Thrown anywhere under a route to answer with a short JSON error. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUS[code];
  }
}
