import {waitUntil} from '../server/test/support/waitUntil';
import {
  getTopCard,
  openDeck,
  pressButton,
  stubDeckCards,
  waitForTopCard,
} from './support/deck';
import {setUpPhones} from './support/phones';

const phones = setUpPhones();

async function openPlayingDeck(pageOptions) {
  const {page, cards: dealtCards} = await openDeck(phones, pageOptions);
  const cards = dealtCards.filter(card => card.previewTrack);
  await stubDeckCards(page, cards);
  await pressButton(page, 'Play preview');
  await waitForPlayback(page, cards[0]);
  return {page, cards};
}

const getAudioState = page =>
  page
    .locator('audio')
    .evaluate(({src, paused, currentTime}) => ({src, paused, currentTime}));

const waitForPlayback = (page, {previewTrack}) =>
  waitUntil(async () => {
    const {src, paused, currentTime} = await getAudioState(page);
    expect(new URL(src).pathname).toBe(
      new URL(previewTrack.previewUrl).pathname,
    );
    expect(paused).toBe(false);
    expect(currentTime).toBeGreaterThan(0.6);
  });

const countRotatingReels = page =>
  getTopCard(page).evaluate(
    card =>
      card
        .getAnimations({subtree: true})
        .filter(({playState}) => playState === 'running').length,
  );

test('acceptance check 8: preview limit', async () => {
  const {page} = await openPlayingDeck();
  const getRemainingArcLength = () =>
    page
      .getByRole('progressbar', {name: 'Preview progress'})
      .locator('circle')
      .last()
      .evaluate(arc => parseFloat(getComputedStyle(arc).strokeDashoffset));
  expect(await getRemainingArcLength()).toBeGreaterThan(0);

  await page.locator('audio').evaluate(audio => (audio.currentTime = 28));
  await waitUntil(async () => expect(await getRemainingArcLength()).toBe(0));
  expect((await getAudioState(page)).paused).toBe(true);
});

test("a swipe during playback plays the next card's preview", async () => {
  const {page, cards} = await openPlayingDeck();
  await pressButton(page, 'Skip');
  await waitForPlayback(page, cards[1]);
});

test('a swipe while paused plays nothing', async () => {
  const {page, cards} = await openPlayingDeck();
  await pressButton(page, 'Pause preview');
  await pressButton(page, 'Skip');
  await waitForTopCard(page, cards[1]);
  expect(await getAudioState(page)).toMatchObject({src: '', paused: true});
});

test('the reels rotate only during playback', async () => {
  const {page} = await openPlayingDeck();
  await waitUntil(async () => expect(await countRotatingReels(page)).toBe(2));
  await pressButton(page, 'Pause preview');
  expect(await countRotatingReels(page)).toBe(0);
});

test('the reels do not rotate with reduced motion', async () => {
  const {page} = await openPlayingDeck({reducedMotion: 'reduce'});
  expect(await countRotatingReels(page)).toBe(0);
});
