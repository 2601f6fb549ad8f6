import {openTab, tap} from '../support/gestures';
import {shelved} from '../support/records';
import {pass, restartApp} from '../support/renderApp';
import {
  dragCard,
  finishAnimations,
  getAppliedEdits,
  getButton,
  getCardTransform,
  getTopTitle,
  getVisibleTitles,
  renderDeck,
  SWIPE_DISTANCE,
} from './support';

test('acceptance check 6: undo', async () => {
  await renderDeck({shelf: [shelved(41)]});
  await tap('Keep');
  await tap('Undo');
  expect(getTopTitle()).toBe('Album 1');
  await openTab('Shelf');
  expect(getVisibleTitles()).toEqual(['Album 41']);
});

test('undo is disabled before the first swipe', async () => {
  await renderDeck();
  expect(getButton('Undo')).toBeDisabled();
});

test.each([
  ['Keep', 1],
  ['Skip', -1],
])(
  'after %s and a restart, undo animates the card in from its exit side',
  async (buttonName, direction) => {
    const environment = await renderDeck();
    await tap(buttonName);
    await restartApp(environment);
    await tap('Undo');
    await pass(50);
    expect(getCardTransform('top').translateX * direction).toBeGreaterThan(100);

    await finishAnimations();
    expect(getTopTitle()).toBe('Album 1');
    expect(getCardTransform('top').translateX).toBe(0);
  },
);

test('a card undone during its exit animation can be swiped again', async () => {
  const {server} = await renderDeck();
  await dragCard(1, SWIPE_DISTANCE);
  await pass(100);
  await tap('Undo');
  await finishAnimations();
  await dragCard(1, -SWIPE_DISTANCE);
  expect(getAppliedEdits(server)).toEqual(['keep 101', 'undo', 'skip 101']);
});

test('case 10: undoing a keep preserves the item that another phone shelved', async () => {
  const {server} = await renderDeck();
  server.data.shelf = [{...shelved(1), listened: true}];
  server.data.profile = {...server.data.profile, revision: 2};
  await tap('Keep');
  await tap('Undo');
  await openTab('Shelf');
  expect(getButton('Album 1 by Artist 1, Listened')).toBeOnTheScreen();
});
