import type {RefusalCode} from '@tapedrop/contract';

export type FailureReason = RefusalCode | 'unreachable' | 'timeout';

/** A call to the backend that did not succeed. */
export class Failure extends Error {
  constructor(readonly reason: FailureReason) {
    super(reason);
  }
}

export const reasonOf = (error: unknown): FailureReason =>
  error instanceof Failure ? error.reason : 'internal';
