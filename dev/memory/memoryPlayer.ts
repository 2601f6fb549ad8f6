import type {AudioPlayer, PlayerEvent} from '../../src/types/ports';
import {createSignal} from './signal';

/** A player that makes no sound, and tells what it would have played. */
export function createMemoryPlayer() {
  const events = createSignal<PlayerEvent>();
  const speaker = {
    setUpCount: 0,
    loaded: null as {url: string; startAtSec: number} | null,
    /** The link that is audible now. */
    sounding: null as string | null,
    heard: [] as string[],
    /** Links that answer 403. */
    deadLinks: new Set<string>(),
    emit: events.emit,
  };

  const player: AudioPlayer = {
    async setUp() {
      speaker.setUpCount++;
    },
    async load(url, startAtSec) {
      speaker.loaded = {url, startAtSec};
      speaker.sounding = null;
    },
    async play() {
      const {loaded} = speaker;
      if (!loaded || speaker.deadLinks.has(loaded.url)) {
        return events.emit({type: 'failed'});
      }
      speaker.sounding = loaded.url;
      speaker.heard.push(loaded.url);
      events.emit({
        type: 'progress',
        positionSec: loaded.startAtSec,
        durationSec: 30,
      });
    },
    async pause() {
      speaker.sounding = null;
    },
    async stop() {
      speaker.sounding = speaker.loaded = null;
    },
    watch: events.watch,
  };

  return {player, speaker};
}
