import {pressPointer} from '../dev/browser/pressPointer';
import {waitUntil} from '../server/test/support/waitUntil';
import {
  getTopCard,
  getTopTransform,
  openDeck,
  pressButton,
  waitForShelf,
  waitForTopCard,
} from './support/deck';
import {setUpPhones} from './support/phones';

const LONG_DISTANCE = 150;
const SHORT_DISTANCE = 70;

const phones = setUpPhones();

async function startDrag(page, pointerType, distance, durationMs = 300) {
  const pointer = await pressPointer(getTopCard(page), pointerType);
  await pointer.moveHorizontally(distance, durationMs);
  return pointer;
}

const getStampOpacity = (page, action) =>
  getTopCard(page)
    .getByTestId(`${action}-stamp`)
    .evaluate(stamp => Number(getComputedStyle(stamp).opacity));

const waitForOffsetAbove = (page, minOffset) =>
  waitUntil(async () =>
    expect((await getTopTransform(page)).offsetX).toBeGreaterThan(minOffset),
  );

const waitUntilCentred = page =>
  waitUntil(async () =>
    expect(await getTopTransform(page)).toEqual({offsetX: 0, rotation: 0}),
  );

describe.each(['mouse', 'touch'])('with %s input', pointerType => {
  let page, api, cards;
  beforeEach(async () => {
    ({page, api, cards} = await openDeck(phones, {
      hasTouch: pointerType === 'touch',
    }));
  });

  test('the card follows the pointer and tilts', async () => {
    const pointer = await startDrag(page, pointerType, LONG_DISTANCE);
    await waitForOffsetAbove(page, 100);
    expect((await getTopTransform(page)).rotation).toBeGreaterThan(0);
    await pointer.release();
  });

  test('a drag right shows the Keep stamp and keeps', async () => {
    const pointer = await startDrag(page, pointerType, LONG_DISTANCE);
    await waitUntil(async () =>
      expect(await getStampOpacity(page, 'keep')).toBe(1),
    );
    expect(await getStampOpacity(page, 'skip')).toBe(0);
    await pointer.release();
    await waitForShelf(api, [cards[0]]);
  });

  test('a drag left shows the Skip stamp and skips', async () => {
    const pointer = await startDrag(page, pointerType, -LONG_DISTANCE);
    await waitUntil(async () =>
      expect(await getStampOpacity(page, 'skip')).toBe(1),
    );
    const request = page.waitForRequest('**/deck/swipes');
    await pointer.release();
    expect((await request).postDataJSON().swipes).toMatchObject([
      {action: 'skip', albumId: cards[0].album.id},
    ]);
  });

  test('a short drag that stops before release returns the card', async () => {
    const pointer = await startDrag(page, pointerType, SHORT_DISTANCE, 80);
    await waitForOffsetAbove(page, 0);
    await page.waitForTimeout(600);
    await pointer.release();
    await waitUntilCentred(page);
    await waitForTopCard(page, cards[0]);
  });

  test('a short drag released at speed keeps', async () => {
    // Otherwise a stall before the release event would read as a stationary pointer.
    await page.evaluate(() => {
      const frozenTime = Date.now();
      Date.now = () => frozenTime;
    });
    const pointer = await startDrag(page, pointerType, SHORT_DISTANCE, 80);
    await pointer.release();
    await waitForShelf(api, [cards[0]]);
  });
});

function countReactCommits() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
}

test('a drag causes no React render', async () => {
  const {page} = await openDeck(phones, {beforeApp: countReactCommits});
  const getCommitCount = () => page.evaluate(() => window.commitCount);
  expect(await getCommitCount()).toBeGreaterThan(0);

  // Late responses and image loads also render, so the drag repeats until they have finished.
  await waitUntil(async () => {
    const countBeforeDrag = await getCommitCount();
    const pointer = await startDrag(page, 'mouse', -LONG_DISTANCE);
    await pointer.moveHorizontally(2 * LONG_DISTANCE, 500);
    await waitForOffsetAbove(page, 120);
    await pointer.moveHorizontally(-LONG_DISTANCE, 500);
    await pointer.release();
    await waitUntilCentred(page);
    expect(await getCommitCount()).toBe(countBeforeDrag);
  });
});

test('ten consecutive swipes can all be undone', async () => {
  const {page, api, cards} = await openDeck(phones);
  const newestFirst = cards.slice(0, 10).toReversed();
  for (let count = 0; count < newestFirst.length; count++) {
    await pressButton(page, 'Keep');
  }
  await waitForShelf(api, newestFirst);

  for (const card of newestFirst) {
    await pressButton(page, 'Undo');
    await waitForTopCard(page, card);
  }
  await waitForShelf(api, []);
});

describe('with reduced motion', () => {
  test('the card follows the pointer without tilting', async () => {
    const {page} = await openDeck(phones, {reducedMotion: 'reduce'});
    const pointer = await startDrag(page, 'mouse', LONG_DISTANCE);
    await waitForOffsetAbove(page, 100);
    expect((await getTopTransform(page)).rotation).toBe(0);
    await pointer.release();
  });

  test('undo centres the card with no on-screen animation', async () => {
    const {page, cards} = await openDeck(phones, {reducedMotion: 'reduce'});
    await pressButton(page, 'Keep');
    await waitForTopCard(page, cards[1]);
    await pressButton(page, 'Undo');

    const offsets = [];
    while (!offsets.includes(0)) {
      offsets.push((await getTopTransform(page)).offsetX);
    }
    const {width} = page.viewportSize();
    expect(offsets.filter(offset => offset < width)).toEqual([0]);
  });
});
