import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
} from 'react-native-track-player';
import i18n from '../i18n';
import type {AudioPlayer, PlayerEvent} from '../types/ports';

const PROGRESS_INTERVAL_SEC = 0.25;

export function createPlayer(): AudioPlayer {
  const listeners = new Set<(event: PlayerEvent) => void>();
  let isPlaying = false;
  let playCallCount = 0;
  let wasInterrupted = false;

  function emitEvent(event: PlayerEvent) {
    listeners.forEach(listener => listener(event));
  }

  function pause() {
    isPlaying = false;
    return TrackPlayer.pause();
  }

  function handleInterruption() {
    if (isPlaying) {
      wasInterrupted = true;
      void pause();
      emitEvent({type: 'interrupted'});
    }
  }

  // The library requires a playback service on Android. It is empty because previews never play in the background.
  TrackPlayer.registerPlaybackService(() => async () => {});

  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    ({position, duration}) => {
      if (isPlaying) {
        emitEvent({
          type: 'progress',
          positionSec: position,
          durationSec: duration,
        });
      }
    },
  );
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => {
    isPlaying = false;
    emitEvent({type: 'ended'});
  });
  TrackPlayer.addEventListener(Event.PlaybackError, () => {
    isPlaying = false;
    emitEvent({type: 'failed'});
  });
  TrackPlayer.addEventListener(Event.RemotePause, handleInterruption);
  TrackPlayer.addEventListener(Event.RemoteDuck, ({paused}) => {
    if (paused) {
      handleInterruption();
    }
  });
  // Unplugging headphones emits only this event. An earlier pause() or stop() can also
  // emit it late, so the event is confirmed against the player's current state.
  TrackPlayer.addEventListener(
    Event.PlaybackPlayWhenReadyChanged,
    async ({playWhenReady}) => {
      if (playWhenReady || !isPlaying) {
        return;
      }
      const playCallCountAtEvent = playCallCount;
      const isPaused = !(await TrackPlayer.getPlayWhenReady());
      if (isPaused && playCallCount === playCallCountAtEvent) {
        handleInterruption();
      }
    },
  );

  return {
    async setUp() {
      // The Playback category ignores the iOS silent switch.
      await TrackPlayer.setupPlayer({iosCategory: IOSCategory.Playback});
      await TrackPlayer.updateOptions({
        capabilities: [Capability.Pause],
        progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
        android: {
          appKilledPlaybackBehavior:
            AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
        },
      });
    },

    async load(url, startAtSec) {
      wasInterrupted = false;
      await pause();
      await TrackPlayer.load({url, title: i18n.t('system.nowPlaying')});
      // Seeks even when startAtSec is 0, to override a seek that iOS left pending on the previous clip.
      await TrackPlayer.seekTo(startAtSec);
    },

    async play() {
      if (wasInterrupted) {
        wasInterrupted = false;
        // The Android player requests audio focus only on entering the ready state, which a seek triggers.
        await TrackPlayer.seekBy(0);
      }
      isPlaying = true;
      playCallCount++;
      await TrackPlayer.play();
    },

    pause,

    stop() {
      isPlaying = false;
      // TrackPlayer.reset() would delay the next clip by 300 ms on Android.
      return TrackPlayer.stop();
    },

    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
