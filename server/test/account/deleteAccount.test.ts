import supertest from 'supertest';
import {startInbox} from '../../../dev/outside/inbox';
import {keyedHash} from '../../src/auth/keyedHash';
import {inTransaction} from '../../src/database/pool';
import {keep, phoneOf, skip} from '../support/edits';
import {addAlbum} from '../support/rows';
import {startServerWithScene} from '../support/scene';
import {mailedCode, signInByMail} from '../support/signIn';
import {tablesHolding} from '../support/tablesHolding';
import {waitForLockWaiters} from '../support/waitForLockWaiters';

let inbox, server, artists, albums, taste;

beforeAll(async () => {
  inbox = await startInbox();
  ({server, artists, albums, taste} = await startServerWithScene({
    settings: {SMTP_URL: inbox.smtpUrl},
  }));
  await addAlbum(server.db, artists[0], {
    release_date: new Date().toISOString().slice(0, 10),
  });
});
afterAll(() => Promise.all([server.stop(), inbox.stop()]));

/** Someone who has used every part of the app, and has a sign-in code pending. */
async function busyListener(email) {
  const {token, userId} = await signInByMail(server.guest, inbox, email);
  const http = supertest.agent(server.url).auth(token, {type: 'bearer'});
  const phone = phoneOf({http});
  const pushToken = `push-to-${userId.slice(0, 8)}`;
  await http
    .put('/me')
    .send({
      service: 'apple',
      genres: taste.genres,
      follow: taste.follows.map(String),
      pushToken,
    })
    .expect(200);
  await http.get('/deck').expect(200);
  await http.get('/artists/search?q=artist').expect(200);
  await http.get('/drop').expect(200);
  await phone.swipe(keep(albums[0]), skip(albums[1]));
  await mailedCode(server.guest, inbox, email);
  const addressHash = keyedHash(server.context.settings, email);
  return {...phone, userId, traces: [userId, email, pushToken, addressHash]};
}

test('deleting an account leaves nothing of that person in any table of any schema', async () => {
  const leaving = await busyListener('leaving@example.com');
  const staying = await busyListener('staying@example.com');
  const theirTables = await tablesHolding(server.db, staying.traces);
  expect(await tablesHolding(server.db, leaving.traces)).toEqual(
    expect.arrayContaining(
      ['deck_cards', 'drops', 'edits', 'sign_in_budgets', 'sign_in_codes'].map(
        table => `public.${table}`,
      ),
    ),
  );

  await leaving.http.delete('/me').expect(204);

  expect(await tablesHolding(server.db, leaving.traces)).toEqual([]);
  expect(await tablesHolding(server.db, staying.traces)).toEqual(theirTables);
  await leaving.http.get('/me').expect(401);
  const anew = await signInByMail(server.guest, inbox, 'leaving@example.com');
  expect(anew.userId).not.toBe(leaving.userId);
});

test('requests from another phone during the deletion succeed or get 401', async () => {
  for (let round = 0; round < 10; round++) {
    const {id, http} = await server.addListener(taste);
    const requests = [
      http.get('/deck'),
      http.post('/deck/swipes').send({swipes: [keep(albums[0])]}),
      http.put('/me').send({follow: [String(artists[9].id)]}),
      http.get('/shelf'),
      http.post('/drop/rebuild'),
    ].toSpliced(round % 5, 0, http.delete('/me'));

    for (const reply of await Promise.all(requests)) {
      expect([200, 204, 401]).toContain(reply.status);
    }
    expect(await tablesHolding(server.db, [id])).toEqual([]);
  }
});

test('a deletion and a concurrent sign-in do not deadlock', async () => {
  const {id, email, http} = await server.addListener();
  const code = await mailedCode(server.guest, inbox, email);

  // Holding the user's row lets both requests take their first lock before either finishes.
  const statuses = await inTransaction(server.db, async tx => {
    await tx.query('select from users where id = $1 for update', [id]);
    const deletion = http.delete('/me').then(response => response.status);
    await waitForLockWaiters(server.db, 1);
    const signIn = server.guest
      .post('/auth/verify')
      .send({email, code})
      .then(response => response.status);
    await waitForLockWaiters(server.db, 2);
    return [deletion, signIn];
  });

  expect(await Promise.all(statuses)).toEqual([204, 400]);
});
