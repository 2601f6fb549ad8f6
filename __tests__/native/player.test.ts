import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createPlayer} from '../../src/native/player';

// Mocks only the native module, so the library's JavaScript runs unchanged.
jest.mock('react-native-track-player', () => {
  require('react-native').NativeModules.TrackPlayerModule ??= {
    setupPlayer: jest.fn(),
    updateOptions: jest.fn(),
    getPlayWhenReady: jest.fn(),
    load: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    stop: jest.fn(),
    seekTo: jest.fn(),
    seekBy: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-track-player');
});

const nativeModule = NativeModules.TrackPlayerModule;
const CLIP_URL = 'https://clips.example/a.mp3';
let player;
let events;

async function emitNativeEvent(name, body) {
  DeviceEventEmitter.emit(name, body);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  player = createPlayer();
  events = [];
  player.watch(event => events.push(event));
});

test('case 14: creating and watching the player does not call setupPlayer', () => {
  expect(nativeModule.setupPlayer).not.toHaveBeenCalled();
});

test('setUp() selects the audio category that ignores the silent switch', async () => {
  await player.setUp();

  expect(nativeModule.setupPlayer).toHaveBeenCalledWith({
    iosCategory: 'playback',
  });
});

test('setUp() configures playback to stop when the app is killed', async () => {
  await player.setUp();

  expect(nativeModule.updateOptions.mock.lastCall[0]).toMatchObject({
    android: {
      appKilledPlaybackBehavior: 'stop-playback-and-remove-notification',
    },
  });
});

describe('while a clip plays', () => {
  beforeEach(async () => {
    await player.setUp();
    await player.load(CLIP_URL, 0);
    await player.play();
    jest.clearAllMocks();
  });

  test.each([
    [
      'playback-progress-updated',
      {position: 4.5, duration: 30, buffered: 30},
      {type: 'progress', positionSec: 4.5, durationSec: 30},
    ],
    ['playback-queue-ended', {position: 30}, {type: 'ended'}],
    ['playback-error', {code: 'android-io-bad-http-status'}, {type: 'failed'}],
  ])('reports %s', async (name, body, expectedEvent) => {
    await emitNativeEvent(name, body);

    expect(events).toEqual([expectedEvent]);
  });

  test('load() pauses before it replaces the clip', async () => {
    await player.load(CLIP_URL, 0);

    expect(nativeModule.pause.mock.invocationCallOrder[0]).toBeLessThan(
      nativeModule.load.mock.invocationCallOrder[0],
    );
  });

  test('load() seeks to startAtSec', async () => {
    await player.load(CLIP_URL, 12);

    expect(nativeModule.seekTo).toHaveBeenCalledWith(12);
  });

  test('ignores progress between load() and play()', async () => {
    await player.load(CLIP_URL, 12);
    await emitNativeEvent('playback-progress-updated', {
      position: 12,
      duration: 30,
    });

    expect(events).toEqual([]);
  });

  test('pauses on losing audio focus', async () => {
    await emitNativeEvent('remote-duck', {paused: true});

    expect(nativeModule.pause).toHaveBeenCalledTimes(1);
  });

  test('reports one interruption for a focus loss and the pause that follows it', async () => {
    await emitNativeEvent('remote-duck', {paused: true});
    await emitNativeEvent('playback-play-when-ready-changed', {
      playWhenReady: false,
    });

    expect(events).toEqual([{type: 'interrupted'}]);
  });

  test('does not resume when audio focus returns', async () => {
    await emitNativeEvent('remote-duck', {paused: true});
    await emitNativeEvent('remote-duck', {paused: false});

    expect(nativeModule.play).not.toHaveBeenCalled();
  });

  test('only the first play() after an interruption seeks to request audio focus', async () => {
    await emitNativeEvent('remote-duck', {paused: true, permanent: true});
    await player.play();
    await player.pause();
    await player.play();

    expect(nativeModule.seekBy.mock.calls).toEqual([[0]]);
  });

  test('reports unplugged headphones as an interruption', async () => {
    nativeModule.getPlayWhenReady.mockResolvedValueOnce(false);

    await emitNativeEvent('playback-play-when-ready-changed', {
      playWhenReady: false,
    });

    expect(events).toEqual([{type: 'interrupted'}]);
  });

  test('ignores a late pause event from the previous clip', async () => {
    nativeModule.getPlayWhenReady.mockResolvedValueOnce(true);
    await player.stop();
    await player.load(CLIP_URL, 0);
    await player.play();

    await emitNativeEvent('playback-play-when-ready-changed', {
      playWhenReady: false,
    });

    expect(events).toEqual([]);
  });

  test('ignores a getPlayWhenReady() result that predates the latest play()', async () => {
    nativeModule.getPlayWhenReady.mockImplementationOnce(async () => {
      await player.pause();
      await player.play();
      return false;
    });

    await emitNativeEvent('playback-play-when-ready-changed', {
      playWhenReady: false,
    });

    expect(events).toEqual([]);
  });
});
