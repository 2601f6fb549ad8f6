import {
  createAlbum,
  createMemberLinks,
  startImportFixture,
} from '../catalogue/importFixture';
import {addDebut, deckOf, times} from './support';

const BAND_ID = 1;
const SIDE_PROJECT_ID = 2;
const CATALOGUE = [
  {id: BAND_ID, name: 'Glass Harbour', genres: ['art rock', 'shoegaze']},
  {
    id: SIDE_PROJECT_ID,
    name: 'The Grin',
    genres: ['art rock', 'krautrock'],
    albums: [createAlbum('Wall of Ears')],
  },
  {
    id: 3,
    name: 'Ada Marlow',
    links: createMemberLinks(BAND_ID, SIDE_PROJECT_ID),
  },
];

/** Reads a full deck while the listener's imports are pending, and again after they end. */
async function readDecksAroundImport() {
  const fixture = await startImportFixture(CATALOGUE);
  await times(40, () => addDebut(fixture.db, ['shoegaze', 'emo']));
  const listener = await fixture.queueTaste([BAND_ID], ['shoegaze']);
  const before = await deckOf(listener);
  await fixture.drainQueue();
  const after = await deckOf(listener);
  expect([before.building, after.building]).toEqual([true, false]);
  return {before, after};
}

test("when imports end, a full deck gains the followed band's side project", async () => {
  const {before, after} = await readDecksAroundImport();
  const card = after.cards.find(({album}) => album.artistName === 'The Grin');
  expect(before.cards).toHaveLength(30);
  expect(card.reasons[0]).toMatchObject({
    relation: 'side_project',
    artist: {name: 'Glass Harbour'},
    through: 'Ada Marlow',
  });
});

test('when imports end, the top card stays on top', async () => {
  const {before, after} = await readDecksAroundImport();
  expect(after.cards[0].album).toEqual(before.cards[0].album);
});
