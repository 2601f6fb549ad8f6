import type {AudioPlayer, PlayerEvent} from '../../src/types/ports';
import {createSignal} from '../memory/signal';

/** Plays through an <audio> element in the page, where tests can watch it. */
export function createBrowserPlayer(): AudioPlayer {
  const audio = new Audio();
  const events = createSignal<PlayerEvent>();
  let shouldSound = false;

  audio.ontimeupdate = () => {
    if (!audio.paused && audio.readyState > audio.HAVE_CURRENT_DATA) {
      events.emit({
        type: 'progress',
        positionSec: audio.currentTime,
        durationSec: audio.duration,
      });
    }
  };
  audio.onended = () => events.emit({type: 'ended'});
  audio.onerror = () => events.emit({type: 'failed'});
  audio.onpause = () => {
    if (shouldSound && audio.paused && !audio.ended && !audio.error) {
      events.emit({type: 'interrupted'});
    }
  };

  async function pause() {
    shouldSound = false;
    audio.pause();
  }

  return {
    setUp: async () => document.body.append(audio),
    async load(url, startAtSec) {
      audio.src = url;
      audio.currentTime = startAtSec;
    },
    async play() {
      shouldSound = true;
      // A bad link arrives as an error event, and a stop during loading is no error.
      audio.play().catch(() => {});
    },
    pause,
    async stop() {
      await pause();
      audio.removeAttribute('src');
      audio.load();
    },
    watch: events.watch,
  };
}
