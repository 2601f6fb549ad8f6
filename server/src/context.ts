import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Settings} from './settings';

/** What an entry point hands to the API and the worker. */
export interface Context {
  settings: Settings;
  db: Pool;
  log: Logger;
  now(): Date;
}
