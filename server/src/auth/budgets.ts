import {RateLimiterPostgres} from 'rate-limiter-flexible';
import type {Queryable} from '../database/pool';
import {spend} from '../http/spend';
import type {Settings} from '../settings';
import {keyedHash} from './keyedHash';

/** Sign-in's hourly budgets, in PostgreSQL so that every process counts together. */
export function signInBudgets(db: Queryable, settings: Settings) {
  function hourly(keyPrefix: string, points: number, complaint: string) {
    const budget = new RateLimiterPostgres({
      storeClient: db,
      storeType: 'client',
      tableName: 'sign_in_budgets',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: 3600,
    });
    const keyOf = (spender: string) => keyedHash(settings, spender);
    return {
      spend: (spender: string) => spend(budget, keyOf(spender), complaint),
      refund: (spender: string) => budget.reward(keyOf(spender)),
      forget: (spender: string) => budget.delete(keyOf(spender)),
    };
  }

  // A campus or a mobile carrier puts many listeners behind one IP address.
  return {
    codesToAddress: hourly('address', 10, 'Too many codes for this address'),
    codesFromNetwork: hourly('codes', 300, 'Too many codes from this network'),
    triesFromNetwork: hourly('tries', 1000, 'Too many tries from this network'),
  };
}
