import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Settings, WorkerSettings} from './settings';

/** What an entry point hands to the API and the worker. */
export interface Context {
  settings: WorkerSettings;
  db: Pool;
  log: Logger;
  now(): Date;
}

export interface ApiContext extends Context {
  settings: Settings;
}
