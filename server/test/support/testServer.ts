import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import pino from 'pino';
import supertest from 'supertest';
import {createDatabase} from '../../../dev/databases';
import {localSettings} from '../../../dev/localSettings';
import {openSession} from '../../src/auth/sessions';
import {createApi} from '../../src/createApi';
import {createPool} from '../../src/database/pool';
import {readSettings} from '../../src/settings';
import {insert} from './rows';

/** A migrated, empty database that is dropped when the run ends. */
export const createTestDatabase = () =>
  createDatabase(
    `${process.env.TEST_TEMPLATE}_${randomBytes(4).toString('hex')}`,
    process.env.TEST_TEMPLATE,
  );

/** The real API on loopback, with a database of its own and a clock that tests can set. */
export async function startTestServer({
  settings: overrides = {},
  now = undefined,
  log = pino({level: process.env.LOG_LEVEL ?? 'silent'}),
} = {}) {
  const settings = readSettings(
    localSettings({
      DATABASE_URL: overrides.DATABASE_URL ?? (await createTestDatabase()),
      ...overrides,
    }),
  );
  const db = createPool(settings.DATABASE_URL, log);
  const context = {settings, db, log, now: () => new Date(now ?? Date.now())};
  const api = await createApi(context);
  const http = api.app.listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  return {
    url,
    app: api.app,
    db,
    context,
    guest: supertest.agent(url),

    setNow(instant) {
      now = instant;
    },

    /** A signed-in listener, written straight to the database; onboarded if they follow anyone. */
    async addListener({follows = [], genres = [], ...columns} = {}) {
      const {id, email} = await insert(db, 'users', {
        email: `${randomUUID()}@example.com`,
        ...(follows.length > 0 && {
          service: 'spotify',
          onboarded_at: context.now(),
        }),
        ...columns,
      });
      await db.query(
        'insert into followed_artists (user_id, artist_id) select $1, unnest($2::bigint[])',
        [id, follows],
      );
      await db.query(
        'insert into genre_picks (user_id, genre) select $1, unnest($2::text[])',
        [id, genres],
      );
      const token = await openSession(db, id);
      return {
        id,
        email,
        token,
        http: supertest.agent(url).auth(token, {type: 'bearer'}),
      };
    },

    async stop() {
      http.close();
      http.closeAllConnections();
      await api.stop();
      await db.end();
    },
  };
}
