import type {AudioPlayer, PlayerEvent} from '../types/ports';
import {REQUEST_TIMEOUT_MS} from './BackendService';
import type {Clip, PreviewLinks} from './PreviewLinks';
import {takeTurns} from './takeTurns';

const PREVIEW_LIMIT_SEC = 30;
// Progress comes in steps, so the step before the limit is the last safe one.
const PROGRESS_STEP_SEC = 0.4;

export interface Playback {
  clip: Clip | null;
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'ended';
  /** The player's own position. It equals `lengthSec` once the clip has ended. */
  positionSec: number;
  /** 30 s or the clip's length, whichever is shorter. */
  lengthSec: number;
}

export const SILENCE: Playback = {
  clip: null,
  status: 'idle',
  positionSec: 0,
  lengthSec: PREVIEW_LIMIT_SEC,
};

export const isRunning = ({status}: Playback): boolean =>
  status === 'loading' || status === 'playing';

export type PreviewProblem =
  'preview_missing' | 'preview_failed' | 'player_failed';

export interface PreviewService {
  /** Resumes the clip if it is the paused one, and otherwise replaces whatever plays. */
  play(clip: Clip): void;
  pause(): void;
  stop(): void;
  close(): void;
}

interface Observer {
  onChange(playback: Playback): void;
  onProblem(problem: PreviewProblem): void;
}

export const isSameClip = (a: Clip | null, b: Clip): boolean =>
  a?.albumId === b.albumId && a.track.position === b.track.position;

export function createPreviewService(
  player: AudioPlayer,
  links: PreviewLinks,
  observer: Observer,
): PreviewService {
  const inTurn = takeTurns();
  let playback = SILENCE;
  let isSetUp = false;
  let loadedUrl: string | null = null;
  let hasRenewed = false;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  /** Counts commands, so that a slow one can tell that it was overtaken. */
  let command = 0;

  function update(change: Partial<Playback>) {
    playback = {...playback, ...change};
    clearTimeout(stallTimer);
    if (isRunning(playback)) {
      stallTimer = setTimeout(
        () => giveUp('preview_failed'),
        REQUEST_TIMEOUT_MS,
      );
    }
    observer.onChange(playback);
  }

  function silence(how: 'pause' | 'stop') {
    command++;
    if (loadedUrl) {
      inTurn(() => player[how]()).catch(() => {});
    }
    if (how === 'stop') {
      loadedUrl = null;
    }
  }

  function stop() {
    silence('stop');
    update(SILENCE);
  }

  function pause() {
    if (isRunning(playback)) {
      silence('pause');
      update({status: 'paused'});
    }
  }

  function finish() {
    silence('stop');
    update({status: 'ended', positionSec: playback.lengthSec});
  }

  function giveUp(problem: PreviewProblem) {
    stop();
    observer.onProblem(problem);
  }

  async function start(findUrl: () => Promise<string | null>) {
    const mine = ++command;
    const unlessOvertaken = (step: () => Promise<void>) =>
      inTurn(async () => (mine === command ? step() : undefined));
    try {
      await unlessOvertaken(async () => {
        if (!isSetUp) {
          await player.setUp();
          isSetUp = true;
        }
      });
      const url = await findUrl();
      await unlessOvertaken(async () => {
        if (!url) {
          giveUp('preview_missing');
        } else if (url !== loadedUrl) {
          loadedUrl = url;
          await player.load(url, playback.positionSec);
        }
      });
      await unlessOvertaken(() => player.play());
    } catch {
      if (mine === command) {
        giveUp(isSetUp ? 'preview_failed' : 'player_failed');
      }
    }
  }

  function recover(clip: Clip) {
    silence('stop');
    if (!isRunning(playback)) {
      return;
    }
    if (hasRenewed) {
      giveUp('preview_failed');
    } else {
      hasRenewed = true;
      update({status: 'loading'});
      void start(() => links.renewed(clip));
    }
  }

  function advance(positionSec: number, durationSec: number) {
    if (positionSec >= PREVIEW_LIMIT_SEC - PROGRESS_STEP_SEC) {
      finish();
    } else if (isRunning(playback)) {
      update({
        status: 'playing',
        positionSec,
        lengthSec: Math.min(durationSec || Infinity, PREVIEW_LIMIT_SEC),
      });
    }
  }

  const unwatch = player.watch((event: PlayerEvent) => {
    // With nothing loaded, this is a late word about a clip that has gone.
    if (!loadedUrl || !playback.clip) {
      return;
    }
    switch (event.type) {
      case 'progress':
        return advance(event.positionSec, event.durationSec);
      case 'ended':
        return finish();
      case 'interrupted':
        return pause();
      case 'failed':
        return recover(playback.clip);
    }
  });

  return {
    play(clip) {
      const resumes =
        playback.status === 'paused' && isSameClip(playback.clip, clip);
      if (!resumes) {
        silence('stop');
      }
      hasRenewed = false;
      update({...(resumes ? playback : SILENCE), clip, status: 'loading'});
      void start(() => links.current(clip));
    },
    pause,
    stop,
    close() {
      stop();
      unwatch();
    },
  };
}
