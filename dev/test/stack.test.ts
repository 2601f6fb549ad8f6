import {DECK_SIZE} from '@tapedrop/contract';
import {shiftDate} from '../../server/src/calendar';
import {UPKEEP} from '../../server/src/catalogue/queue/stepKinds';
import {createTestDatabase} from '../../server/test/support/testServer';
import {newListener} from '../newListener';
import {startStack} from '../stack';
import {untilImported} from '../untilImported';

let databaseUrl, stack, api;
beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  stack = await startStack({databaseUrl});
  const listener = await newListener(stack);
  api = listener.api;
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  await api.changeProfile({timezone: timeZone});
  await listener.pressDone();
  await untilImported(stack.context.db, {aheadOf: UPKEEP});
});
afterAll(() => stack.stop());

const callConsole = (method, path) => fetch(stack.consoleUrl + path, {method});

test('the suggested taste gives a full deck, and a first drop with both badges', async () => {
  expect((await api.getDeck()).cards).toHaveLength(DECK_SIZE);
  const {entries} = await api.getDrop();
  expect(
    entries
      .map(({album, via}) => [album.title, via, album.isPreRelease])
      .sort(),
  ).toEqual([
    ['Low Tide Radio', null, false],
    ['Night Bus Home', null, false],
    ['Pylon Songs', null, true],
    ['Second Summer', 'Glass Harbour', false],
  ]);
});

test('the console gives the newest mail to an address', async () => {
  const {to, text} = stack.inbox.mails[0];
  const reply = await callConsole('GET', `/mail?to=${to.toUpperCase()}`);
  expect(await reply.text()).toBe(text);
  expect((await callConsole('GET', '/mail?to=nobody')).status).toBe(404);
});

test('the console makes the API lose a reply after doing the work', async () => {
  await callConsole('PUT', '/faults/lostReplies');
  await expect(api.changeProfile({distance: 55})).rejects.toThrow();
  await callConsole('DELETE', '/faults/lostReplies');
  expect((await api.getDeck()).distance).toBe(55);
  expect((await callConsole('PUT', '/faults/unheardOf')).status).toBe(404);
});

test('only a page on this machine may call the API', async () => {
  const allowed = async origin =>
    (await fetch(`${stack.apiUrl}/health`, {headers: {origin}})).headers.has(
      'access-control-allow-origin',
    );
  expect(await allowed('http://localhost:3002')).toBe(true);
  expect(await allowed('http://localhost.example.com:3002')).toBe(false);
});

test('"Run Friday now" brings a drop and its notice, and the clock survives a restart', async () => {
  const friday = shiftDate((await api.getDrop()).weekOf, 7);
  await callConsole('POST', '/friday');
  const {weekOf, entries} = await api.getDrop();
  expect(weekOf).toBe(friday);
  expect(entries.some(entry => entry.via)).toBe(true);
  expect(entries.some(entry => entry.album.isPreRelease)).toBe(true);
  expect(await api.getDropNotice()).toEqual({
    notice: {weekOf, albumCount: entries.length},
  });

  const before = stack.context.now().getTime();
  await stack.stop();
  stack = await startStack({databaseUrl});
  expect(stack.context.now().getTime()).toBeGreaterThanOrEqual(before);
});
