import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {State} from 'react-native-gesture-handler';
import {albumOf} from '../../dev/memory/fixtures';
import {openTab, tap} from '../support/gestures';
import {shelved} from '../support/records';
import {pass} from '../support/renderApp';
import {
  dragCard,
  finishAnimations,
  firePanGesture,
  getAppliedEdits,
  getButton,
  getCardTransform,
  getPreviewUrl,
  getTopCard,
  getTopTitle,
  getVisibleTitles,
  queryHiddenElement,
  renderDeck,
  SWIPE_DISTANCE,
} from './support';

const FRAME_MS = 17;

test('acceptance check 5: swipe right', async () => {
  const {server} = await renderDeck({shelf: [shelved(41)]});
  await dragCard(1, SWIPE_DISTANCE);
  await openTab('Shelf');
  expect(getVisibleTitles()).toEqual(['Album 1', 'Album 41']);
  expect(server.data.shelf[0]).toMatchObject({
    album: {id: '101'},
    source: 'deck',
  });
});

test('a drag left past the threshold skips', async () => {
  const {server} = await renderDeck();
  await dragCard(1, -SWIPE_DISTANCE);
  expect(getAppliedEdits(server)).toEqual(['skip 101']);
});

test('a short, fast drag right keeps', async () => {
  const {server} = await renderDeck();
  await dragCard(1, 40, {velocityX: 900});
  expect(getAppliedEdits(server)).toEqual(['keep 101']);
});

test.each([
  ['below the threshold', 60, {}],
  ['below the minimum distance, at any velocity', 8, {velocityX: 2000}],
  ['released towards the centre', SWIPE_DISTANCE, {velocityX: -2500}],
  ['cancelled by the system', SWIPE_DISTANCE, {state: State.CANCELLED}],
])(
  'the card returns after a drag %s',
  async (_description, distance, endEvent) => {
    const {server} = await renderDeck();
    await dragCard(1, distance, endEvent);
    await finishAnimations();
    expect(server.edits).toEqual([]);
    expect(getCardTransform('top').translateX).toBe(0);
  },
);

test.each([
  ['Keep', 'keep', 1],
  ['Skip', 'skip', -1],
])(
  'the %s button animates the card out',
  async (buttonName, action, direction) => {
    await renderDeck();
    await tap(buttonName);
    await pass(150);
    expect(getCardTransform(action).translateX * direction).toBeGreaterThan(
      100,
    );
  },
);

test('the next card scales up when it becomes the top card', async () => {
  await renderDeck();
  await finishAnimations();
  expect(getCardTransform('next').scale).toBeLessThan(1);
  await tap('Skip');
  await finishAnimations();
  expect(getCardTransform('top').scale).toBe(1);
});

describe('case 5: after a swipe', () => {
  let server, phone;
  beforeEach(async () => {
    ({server, phone} = await renderDeck());
    await tap('Play preview');
    await dragCard(1, SWIPE_DISTANCE);
  });

  test("the cover, the audio and the Why button are the next card's", () => {
    expect(getTopCard().UNSAFE_getByType(Image).props.source).toBe(
      albumOf(2).coverUrl,
    );
    expect(phone.speaker.sounding).toBe(getPreviewUrl(2));
    expect(getButton(/^Why/)).toHaveAccessibleName('Why Album 2?');
  });

  test('the next swipe applies to the next card', async () => {
    await tap('Skip');
    expect(getAppliedEdits(server)).toEqual(['keep 101', 'skip 102']);
  });

  test('the swiped card only moves outward until it unmounts', async () => {
    let previousOffset = SWIPE_DISTANCE;
    while (queryHiddenElement('keep-card')) {
      const offset = getCardTransform('keep').translateX;
      expect(offset).toBeGreaterThanOrEqual(previousOffset);
      previousOffset = offset;
      await pass(FRAME_MS);
    }
    expect(previousOffset).toBeGreaterThan(500);
  });
});

test('case 6: five swipes in one second, with duplicate events, apply once each', async () => {
  const {server, phone} = await renderDeck();
  for (const albumNumber of [1, 2, 3]) {
    firePanGesture(albumNumber, SWIPE_DISTANCE);
    firePanGesture(albumNumber, SWIPE_DISTANCE);
    await pass(200);
  }
  for (const buttonName of ['Skip', 'Keep']) {
    act(() => {
      fireEvent.press(getButton(buttonName));
      fireEvent.press(getButton(buttonName));
    });
    await pass(200);
  }

  expect(getAppliedEdits(server)).toEqual([
    'keep 101',
    'keep 102',
    'keep 103',
    'skip 104',
    'keep 105',
  ]);
  expect(phone.hapticTicks).toBe(5);
});

test('a keep that the server refuses restores the card, with a message', async () => {
  const {server} = await renderDeck();
  server.calls.sendSwipes = async ([{id}]) => ({
    revision: 0,
    refused: [{id, reason: 'shelf_full'}],
  });
  await dragCard(1, SWIPE_DISTANCE);
  await finishAnimations();
  expect(getTopTitle()).toBe('Album 1');
  expect(getCardTransform('top').translateX).toBe(0);
  expect(screen.getByText(/Remove some to keep more/)).toBeOnTheScreen();
});
