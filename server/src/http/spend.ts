import {RateLimiterRes, type RateLimiterAbstract} from 'rate-limiter-flexible';
import {Refusal} from './Refusal';

/** Counts one use of a budget, and refuses with 429 once it has run out. */
export async function spend(
  budget: RateLimiterAbstract,
  key: string,
  complaint: string,
): Promise<void> {
  try {
    await budget.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
    throw new Refusal(
      'rate_limited',
      `${complaint}; try again in ${seconds} s`,
      seconds,
    );
  }
}
