import {screen} from '@testing-library/react-native';
import {cardOf, cardsOf} from '../../dev/memory/fixtures';
import {tap, triggerEvent} from '../support/gestures';
import {pass, renderApp, restartApp} from '../support/renderApp';
import {createWorld} from '../support/world';
import {getButton, getTopTitle, renderDeck} from './support';

const EXHAUSTED_MESSAGE = 'Deck is out of tapes';
const POLL_INTERVAL_MS = 1000;

const querySpinner = () => screen.queryByLabelText('Updating the deck');

test.each([
  [1, '1 tape'],
  [3, '3 tapes'],
])('a deck of %i shows "%s"', async (cardCount, expected) => {
  await renderDeck({cards: cardsOf(cardCount)});
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('case 8: a refill that arrives 3 s after the last swipe', () => {
  let releaseRefill;
  beforeEach(async () => {
    const {server} = await renderDeck({cards: cardsOf(1)});
    server.data.cards = cardsOf(10);
    releaseRefill = server.hold('getDeck');
    await tap('Keep');
    await pass(3000);
  });

  test('replaces the loading state without user input', async () => {
    expect(screen.getByText('Loading more tapes')).toBeOnTheScreen();
    await triggerEvent(releaseRefill);
    expect(getTopTitle()).toBe('Album 2');
  });

  test('allows undo before it arrives', async () => {
    await tap('Undo');
    expect(getTopTitle()).toBe('Album 1');
    await triggerEvent(releaseRefill);
    expect(getTopTitle()).toBe('Album 1');
  });

  test('allows undo after it arrives', async () => {
    await triggerEvent(releaseRefill);
    await tap('Undo');
    expect(getTopTitle()).toBe('Album 1');
  });
});

test('case 9: Keep on an empty deck records nothing', async () => {
  const {server} = await renderDeck({cards: []});
  await tap('Keep');
  expect(getButton('Keep')).toBeDisabled();
  expect(server.edits).toEqual([]);
});

test('an exhausted deck can be refreshed', async () => {
  const {server} = await renderDeck({cards: []});
  expect(screen.getByText(EXHAUSTED_MESSAGE)).toBeOnTheScreen();
  server.data.cards = [cardOf(2)];
  await tap('Refresh');
  expect(getTopTitle()).toBe('Album 2');
});

test('the swipe that exhausted the deck can be undone', async () => {
  await renderDeck({cards: cardsOf(1)});
  await tap('Skip');
  expect(screen.getByText(EXHAUSTED_MESSAGE)).toBeOnTheScreen();
  await tap('Undo');
  expect(getTopTitle()).toBe('Album 1');
});

test('a deck is polled while it is building', async () => {
  const {server} = await renderDeck({cards: [], building: true});
  expect(screen.getByText('Building your deck')).toBeOnTheScreen();

  server.data.cards = cardsOf(3);
  await pass(POLL_INTERVAL_MS);
  expect(getTopTitle()).toBe('Album 1');

  server.data.building = false;
  await pass(POLL_INTERVAL_MS);
  expect(screen.getByText('3 tapes')).toBeOnTheScreen();
});

test('a deck emptied offline refills on reconnect', async () => {
  const {server, goOffline, goOnline} = await renderDeck({cards: cardsOf(1)});
  await triggerEvent(goOffline);
  await tap('Keep');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  server.data.cards = cardsOf(10);
  await triggerEvent(goOnline);
  expect(getTopTitle()).toBe('Album 2');
});

test('a failed load can be retried', async () => {
  const environment = createWorld();
  environment.server.fail('getDeck', 'timeout');
  await renderApp(environment);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

  environment.server.mend();
  await tap('Try again');
  expect(getTopTitle()).toBe('Album 1');
});

test('cached cards show a spinner until a slow response arrives', async () => {
  const environment = await renderDeck();
  const releaseResponses = environment.server.hold('everything');
  await restartApp(environment);
  expect(getTopTitle()).toBe('Album 1');
  expect(querySpinner()).toBeOnTheScreen();

  await triggerEvent(releaseResponses);
  expect(querySpinner()).toBeNull();
});

test('the spinner also shows while a launch waits to send queued edits', async () => {
  const environment = await renderDeck();
  environment.server.hold('everything');
  await tap('Keep');
  await restartApp(environment);
  expect(querySpinner()).toBeOnTheScreen();
});
