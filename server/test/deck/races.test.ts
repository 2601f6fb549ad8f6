import {uniq} from 'es-toolkit';
import {lockListener} from '../../src/auth/lockListener';
import {inTransaction} from '../../src/database/pool';
import {startTestServer} from '../support/testServer';
import {waitForLockWaiters} from '../support/waitForLockWaiters';
import {addScene, change, dealtIds, deckOf, idsOf, NOW, swipe} from './support';

/** Every album has a taste of 0.6 and no fans, so the score depends only on the distance. */
const SCORE_AT_100 = 0.4;

let server, listener;
beforeAll(async () => {
  server = await startTestServer({now: NOW});
});
afterAll(() => server.stop());

// Three cards remain, so the next read refills the deck.
beforeEach(async () => {
  ({listener} = await addScene(server, 90, {distance: 0}));
  await swipe(listener, 'skip', (await dealtIds(listener)).slice(0, 27));
});

const readDeck = () => deckOf(listener);
const changeDistance = () => change(listener, {distance: 100});

/** Queues the requests on the listener's row lock, in order, then releases it. */
async function sendConcurrently(requests) {
  const replies = [];
  await inTransaction(server.db, async tx => {
    await lockListener(tx, listener.id);
    for (const sendRequest of requests) {
      replies.push(Promise.resolve(sendRequest()));
      await waitForLockWaiters(server.db, replies.length);
    }
  });
  return Promise.all(replies);
}

test('two concurrent refills return the same 30 cards', async () => {
  const [first, second] = await sendConcurrently([readDeck, readDeck]);
  expect(uniq(idsOf(first))).toHaveLength(30);
  expect(second).toEqual(first);
});

test.each([
  ['before', [readDeck, changeDistance]],
  ['after', [changeDistance, readDeck]],
])(
  'a refill that gets the lock %s a change of distance leaves no card of the old distance',
  async (_, requests) => {
    await sendConcurrently(requests);
    const {cards} = await readDeck();
    expect(cards.map(card => card.score)).toEqual(
      Array(30).fill(expect.closeTo(SCORE_AT_100, 6)),
    );
  },
);
