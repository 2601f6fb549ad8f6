import {createStore, type StoreApi} from 'zustand/vanilla';
import {createPreviewLinks, type Clip} from '../services/PreviewLinks';
import {
  createPreviewService,
  isRunning,
  isSameClip,
  SILENCE,
  type Playback,
} from '../services/PreviewService';
import {canSync} from './conditionsStore';
import type {ListenerScope} from './listenerScope';

/** The one player of the whole app. */
export interface PreviewState extends Playback {
  /** Pauses the clip if it is running, and otherwise plays it. */
  toggle(clip: Clip): void;
  stop(): void;
  /** Renews the clip's link if it is about to expire, so that play starts at once. */
  prepare(clip: Clip): void;
}

export function createPreviewStore({
  ports,
  backend,
  conditions,
  say,
  onClose,
}: ListenerScope): StoreApi<PreviewState> {
  const links = createPreviewLinks(backend);
  const isOnline = () => conditions.getState().online;

  const service = createPreviewService(ports.player, links, {
    onChange: (playback): void => store.setState(playback),
    onProblem: problem => say(isOnline() ? problem : 'preview_offline'),
  });

  const store = createStore<PreviewState>((_set, get) => ({
    ...SILENCE,
    stop: service.stop,

    toggle(clip) {
      if (isSameClip(get().clip, clip) && isRunning(get())) {
        service.pause();
      } else if (isOnline()) {
        service.play(clip);
      } else {
        service.stop();
        say('preview_offline');
      }
    },

    prepare(clip) {
      if (canSync(conditions.getState())) {
        // Play asks again, and reports a failure then.
        links.current(clip).catch(() => {});
      }
    },
  }));

  onClose(
    conditions.subscribe(({inForeground}) => inForeground || service.stop()),
  );
  onClose(service.close);
  return store;
}
