import {cardOf, trackOf} from '../../dev/memory/fixtures';
import {settle, startStores} from '../support/startStores';
import {createWorld} from '../support/world';

const MINUTE = 60_000;
const clipUrl = number => cardOf(number).previewTrack.previewUrl;

const signedTrack = (previewUrl, minutesLeft = 15) => ({
  ...trackOf('101', 1),
  previewUrl,
  previewExpiresAt: new Date(Date.now() + minutesLeft * MINUTE).toISOString(),
});

async function onTheDeck(data) {
  const started = await startStores(createWorld(data));
  const {app, phone} = started;
  return {
    ...started,
    speaker: phone.speaker,
    leaveDeck: app.latch.enterDeck(),
    reach: (positionSec, durationSec = 30) =>
      phone.speaker.emit({type: 'progress', positionSec, durationSec}),
    pressPlay() {
      app.latch.pressPlay();
      return settle();
    },
  };
}

test('a long clip is stopped by 30 s, with the ring complete', async () => {
  const {app, speaker, pressPlay, reach} = await onTheDeck();
  await pressPlay();

  reach(15, 45);
  expect(app.preview).toMatchObject({
    status: 'playing',
    positionSec: 15,
    lengthSec: 30,
  });
  reach(29.75, 45);
  await settle();

  expect(speaker.sounding).toBeNull();
  expect(app.preview).toMatchObject({
    status: 'ended',
    positionSec: 30,
    lengthSec: 30,
  });
});

test('a short clip completes the ring at its own end, and the latch stays down', async () => {
  const {app, speaker, pressPlay, reach, swipe} = await onTheDeck();
  await pressPlay();

  reach(11.8, 12);
  speaker.emit({type: 'ended'});
  expect(app.preview).toMatchObject({
    status: 'ended',
    positionSec: 12,
    lengthSec: 12,
  });

  swipe('skip');
  await settle();
  expect(speaker.sounding).toBe(clipUrl(2));
});

test("case 5: after a swipe the audio is the next card's, across one with no preview", async () => {
  const cards = [
    cardOf(1),
    cardOf(2),
    cardOf(3, {previewTrack: null}),
    cardOf(4),
  ];
  const {speaker, pressPlay, swipe} = await onTheDeck({cards});
  await pressPlay();

  for (const expected of [clipUrl(2), null, clipUrl(4)]) {
    swipe('skip');
    await settle();
    expect(speaker.sounding).toBe(expected);
  }
});

const toBackgroundAndBack = ({phone}) =>
  [false, true].forEach(phone.setInForeground);

test.each([
  ['pause', ({pressPlay}) => pressPlay()],
  ['an interruption', ({speaker}) => speaker.emit({type: 'interrupted'})],
  ['the background', toBackgroundAndBack],
  [
    'a tab change',
    ({app, leaveDeck}) => {
      leaveDeck();
      app.latch.enterDeck();
    },
  ],
])('%s stops the sound and releases the latch', async (_name, act) => {
  const deck = await onTheDeck();
  await deck.pressPlay();

  await act(deck);
  await settle();
  expect(deck.speaker.sounding).toBeNull();

  deck.swipe('skip');
  await settle();
  expect(deck.speaker.heard).toEqual([clipUrl(1)]);
});

test('case 11: resuming after 20 minutes fetches a fresh link once, and plays on from the same place', async () => {
  const cards = [cardOf(1, {previewTrack: signedTrack('old')})];
  const {server, speaker, pressPlay, reach} = await onTheDeck({cards});
  await pressPlay();
  reach(9);
  await pressPlay();

  server.data.tracks['101'] = [signedTrack('fresh', 29)];
  await settle(20 * MINUTE);
  speaker.deadLinks.add('old');
  await pressPlay();

  expect(speaker.loaded).toEqual({url: 'fresh', startAtSec: 9});
  expect(speaker.sounding).toBe('fresh');
  expect(server.requestsTo('getAlbum')).toHaveLength(1);
});

test.each([
  {deadLinks: [clipUrl(1)], sounding: 'fresh', said: undefined},
  {deadLinks: [clipUrl(1), 'fresh'], sounding: null, said: 'preview_failed'},
])(
  'case 11: a link that fails before its time is renewed once ($sounding)',
  async ({deadLinks, sounding, said}) => {
    const {server, speaker, pressPlay, message} = await onTheDeck({
      tracks: {101: [signedTrack('fresh')]},
    });
    speaker.deadLinks = new Set(deadLinks);

    await pressPlay();

    expect([speaker.sounding, message()]).toEqual([sounding, said]);
    expect(server.requestsTo('getAlbum')).toHaveLength(1);
  },
);

test('the links of the top two cards are renewed ahead', async () => {
  const cards = [1, 2, 3].map(number =>
    cardOf(number, {previewTrack: signedTrack('old', 1)}),
  );
  const {server} = await onTheDeck({cards});
  await settle();

  expect(server.requestsTo('getAlbum')).toEqual([['101'], ['102']]);
});

test.each([
  ['a swipe', ({swipe}) => swipe('skip'), [clipUrl(2)]],
  ['the background', toBackgroundAndBack, []],
])(
  'case 13: a clip that is still loading is never heard after %s',
  async (_name, act, heard) => {
    const deck = await onTheDeck();
    const {player} = deck.phone.ports;
    const {load} = player;
    player.load = (...args) =>
      new Promise(resolve => setTimeout(() => resolve(load(...args)), 1000));

    await deck.pressPlay();
    act(deck);
    await settle(3000);

    expect(deck.speaker.heard).toEqual(heard);
  },
);

test('case 14: the player is untouched until the first play', async () => {
  const deck = await onTheDeck();
  const stop = jest.spyOn(deck.phone.ports.player, 'stop');

  deck.swipe('keep');
  toBackgroundAndBack(deck);
  await settle();
  expect(deck.speaker.setUpCount).toBe(0);
  expect(stop).not.toHaveBeenCalled();

  await deck.pressPlay();
  deck.swipe('keep');
  await settle();
  expect(deck.speaker.setUpCount).toBe(1);
});

test('case 15: a player that fails to set up gives a message, and the deck still works', async () => {
  const {phone, speaker, pressPlay, swipe, message} = await onTheDeck();
  jest
    .spyOn(phone.ports.player, 'setUp')
    .mockRejectedValueOnce(new Error('no audio session'));

  await pressPlay();
  expect(message()).toBe('player_failed');

  expect(swipe('keep')).toBe(true);
  await pressPlay();
  expect(speaker.sounding).toBe(clipUrl(2));
});

test('a clip that never starts gives up after 15 s', async () => {
  const {app, phone, pressPlay, message} = await onTheDeck();
  phone.ports.player.play = async () => {};

  await pressPlay();
  await settle(15_000);

  expect([app.preview.status, message()]).toEqual(['idle', 'preview_failed']);
});
