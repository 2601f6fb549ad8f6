import {fireEvent, screen} from '@testing-library/react-native';
import {cardOf} from '../../dev/memory/fixtures';
import {ONBOARDED_PROFILE} from '../../dev/memory/memoryData';
import {tap, triggerEvent} from '../support/gestures';
import {getTopTitle, renderDeck} from './support';

const PENDING_MESSAGE = 'Applies when you reconnect';

const getSlider = () => screen.getByRole('adjustable', {name: /^Distance/});

const adjustSlider = actionName =>
  triggerEvent(() =>
    fireEvent(getSlider(), 'accessibilityAction', {nativeEvent: {actionName}}),
  );

test.each([
  ['increment', 20, 25],
  ['decrement', 20, 15],
  ['increment', 100, 100],
  ['decrement', 0, 0],
])(
  'the %s action takes the distance from %i to %i',
  async (actionName, distance, expected) => {
    const {server} = await renderDeck({
      profile: {...ONBOARDED_PROFILE, distance},
    });
    await adjustSlider(actionName);
    expect(getSlider()).toHaveAccessibilityValue({
      min: 0,
      max: 100,
      now: expected,
    });
    expect(server.data.profile.distance).toBe(expected);
  },
);

test('a new distance shows "Dealing" until the response arrives', async () => {
  const {server} = await renderDeck();
  const releaseResponse = server.hold('getDeck');
  await adjustSlider('increment');
  expect(screen.getByText('Dealing')).toBeOnTheScreen();
  await triggerEvent(releaseResponse);
  expect(screen.getByText('30 tapes')).toBeOnTheScreen();
});

test('a new distance replaces the cards', async () => {
  const {server} = await renderDeck();
  server.data.cards = [cardOf(21), cardOf(22)];
  await adjustSlider('increment');
  expect(getTopTitle()).toBe('Album 21');
});

test('undo restores a card that was swiped at the previous distance', async () => {
  const {server} = await renderDeck();
  await tap('Keep');
  server.data.cards = [cardOf(21), cardOf(22)];
  await adjustSlider('increment');
  await tap('Undo');
  expect(getTopTitle()).toBe('Album 1');
});

test('a distance set offline is pending until reconnect', async () => {
  const {server, goOffline, goOnline} = await renderDeck();
  await triggerEvent(goOffline);
  expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
  await adjustSlider('increment');
  expect(screen.getByText(PENDING_MESSAGE)).toBeOnTheScreen();

  await triggerEvent(goOnline);
  expect(server.data.profile.distance).toBe(25);
  expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
});
