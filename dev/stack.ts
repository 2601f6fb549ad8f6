import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import cors from 'cors';
import express from 'express';
import type {Logger} from 'pino';
import type {ApiContext} from '../server/src/context';
import {createApi} from '../server/src/createApi';
import {createPool} from '../server/src/database/pool';
import {createLog} from '../server/src/log';
import {readSettings} from '../server/src/settings';
import {startWorker} from '../server/src/startWorker';
import {misbehave, type ApiFault} from './apiFaults';
import {openClock} from './clock';
import {consoleRoutes} from './console/consoleRoutes';
import {listen} from './listen';
import {LIVE_SERVICES, localSettings, REAL_PACE} from './localSettings';
import {startOutsideServices, type OutsideServices} from './outside';
import type {Catalogue} from './outside/catalogue';
import {RATE_LIMITS} from './outside/faults';
import {startInbox, type Inbox, type Mail} from './outside/inbox';
import {runFriday} from './runFriday';
import {generateSample} from './sample';
import {SetupError} from './SetupError';

const RESTOCK_INTERVAL_MS = 10 * 60_000;

const allowLocalBrowsers = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/,
  maxAge: 600,
});

export interface StackOptions {
  databaseUrl: string;
  /** By default the sample, which gains albums as the clock moves. */
  catalogue?: Catalogue | 'live';
  /** The API's; the console takes the next. With 0, each takes any free one. */
  port?: number;
  /** Paces the import as in production, and has the stand-ins enforce their limits. */
  realLimits?: boolean;
  /** A web build to serve from the API's origin. Faults spare it. */
  staticDir?: string;
  settings?: Record<string, string>;
  log?: Logger;
  onMail?(mail: Mail): void;
}

export interface Stack {
  apiUrl: string;
  consoleUrl: string;
  context: ApiContext;
  inbox: Inbox;
  outside: OutsideServices;
  /** Add a name to make the API fail in that way. */
  apiFaults: Set<ApiFault>;
  /** Jumps to the next Friday at 06:00, imports that week's albums and builds the drops. */
  runFriday(): Promise<void>;
  stop(): Promise<void>;
}

const migrate = (databaseUrl: string) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'migrate.ts'], {
    cwd: __dirname,
    env: {...process.env, DATABASE_URL: databaseUrl},
  });

type Keep = <Part extends {stop(): unknown}>(part: Part) => Part;

async function startParts(
  options: StackOptions,
  keep: Keep,
): Promise<Omit<Stack, 'stop'>> {
  const {databaseUrl, catalogue, port = 0, log = createLog('silent')} = options;
  await migrate(databaseUrl);
  const db = createPool(databaseUrl, log);
  keep({stop: () => db.end()});
  const clock = await openClock(db);
  const {now} = clock;

  const isLive = catalogue === 'live';
  const stock = () =>
    isLive ? [] : (catalogue ?? generateSample(clock.today(), clock.firstDay));
  const outside = keep(
    await startOutsideServices({
      catalogue: stock(),
      now,
      port: port && port + 1,
    }),
  );
  const restock = () => outside.setCatalogue(stock());
  const restocking = setInterval(restock, RESTOCK_INTERVAL_MS);
  keep({stop: () => clearInterval(restocking)});
  if (options.realLimits) {
    RATE_LIMITS.forEach(limit => outside.faults.add(limit));
  }

  const inbox = keep(await startInbox({onMail: options.onMail}));
  const settings = readSettings(
    localSettings({
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      DEEZER_URL: outside.deezerUrl,
      MUSICBRAINZ_URL: outside.musicBrainzUrl,
      ...(options.realLimits && REAL_PACE),
      ...(isLive && LIVE_SERVICES),
      ...options.settings,
    }),
  );
  const context = {settings, db, log, now};
  const api = keep(await createApi(context));
  keep(await startWorker(context));

  const controls = {
    inbox,
    outside,
    apiFaults: new Set<ApiFault>(),
    async runFriday() {
      if (isLive) {
        throw new SetupError('Live services cannot skip ahead. Drop --live.');
      }
      await runFriday(context, instant => clock.jumpTo(instant).then(restock));
    },
  };
  outside.app.use(consoleRoutes({...controls, now}));
  const front = express();
  if (options.staticDir) {
    front.use(express.static(options.staticDir));
  }
  front.use(allowLocalBrowsers, misbehave(controls.apiFaults), api.app);
  const {url} = keep(await listen(front, port));
  return {...controls, context, apiUrl: url, consoleUrl: outside.url};
}

/** The real API and worker, with every stand-in and the dev console, in this process. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const parts: {stop(): unknown}[] = [];
  async function stop() {
    while (parts.length > 0) {
      await parts.pop()?.stop();
    }
  }
  const keep: Keep = part => {
    parts.push(part);
    return part;
  };

  try {
    return {...(await startParts(options, keep)), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
