import {uniq} from 'es-toolkit';
import fc from 'fast-check';
import {createReferenceModel} from './referenceModel';
import {runScenario, scenarioArbitrary} from './scenarios';

const SAMPLING = {seed: 3, numRuns: 8};
const SCENARIOS_TIMEOUT_MS = 180_000;

const snapshots = [];
/** Every card of every snapshot, with its database rows and the snapshot's model. */
let cards;

beforeAll(async () => {
  for (const scenario of fc.sample(scenarioArbitrary, SAMPLING)) {
    snapshots.push(...(await runScenario(scenario)));
  }
  cards = snapshots.flatMap(snapshot => {
    const model = createReferenceModel(snapshot);
    return snapshot.deck.cards.map(({album: {id}, score, reasons}) => ({
      score,
      reasons,
      model,
      album: snapshot.albums.get(Number(id)),
      stored: snapshot.storedCards.find(row => row.album_id === Number(id)),
    }));
  });
}, SCENARIOS_TIMEOUT_MS);

test('the scenarios produce every kind of reason that a new card can have', () => {
  const kinds = cards.flatMap(card => card.reasons).map(reason => reason.kind);
  expect(uniq(kinds)).toEqual(
    expect.arrayContaining([
      'connection',
      'related',
      'shelf',
      'genre',
      'newGenre',
    ]),
  );
});

test('every reason is true in the database', () => {
  const falseReasons = cards.flatMap(({album, reasons, model}) =>
    reasons
      .filter(reason => !model.isReasonTrue(reason, album))
      .map(reason => ({album, reason})),
  );
  expect(falseReasons).toEqual([]);
});

test('a new genre is never the first reason', () => {
  expect(cards.map(card => card.reasons[0].kind)).not.toContain('newGenre');
});

test('no card is hidden, old, shelved, recently swiped or by a followed artist', () => {
  const ineligible = cards.filter(({album, model}) => !model.isEligible(album));
  expect(ineligible.map(card => card.album)).toEqual([]);
});

test('every stored score is (1 − d) × taste + d × novelty', () => {
  for (const {album, stored, model} of cards) {
    expect(stored.score).toBeCloseTo(model.computeScore(album), 6);
  }
});

test('every card is stored with the score and reasons that were sent', () => {
  for (const {stored, score, reasons} of cards) {
    expect(stored).toMatchObject({state: 'queued', score, reasons});
  }
});

test('a deck is empty only when no eligible album is linked', () => {
  const emptySnapshots = snapshots.filter(({deck}) => deck.cards.length === 0);
  expect(emptySnapshots.length).toBeGreaterThan(0);
  for (const snapshot of emptySnapshots) {
    const {isEligible, isLinked} = createReferenceModel(snapshot);
    expect(
      [...snapshot.albums.values()].filter(isEligible).filter(isLinked),
    ).toEqual([]);
  }
});
