export type Failure = 'refused' | 'overQuota' | 'timedOut';

/** A refusal or a broken reply: the same request may well work later. */
export class ServiceUnavailable extends Error {
  constructor(
    message: string,
    readonly failure: Failure = 'refused',
  ) {
    super(message);
  }
}
