import {isPreviewStale, type Track} from '@tapedrop/contract';
import type {ListenerBackend} from '../types/backend';

export interface Clip {
  albumId: string;
  track: Track;
}

/** Preview links die after 15 minutes; this keeps live ones at hand. Null means that the track has lost its preview. */
export interface PreviewLinks {
  /** Asks the server only if the link that it knows is about to expire. */
  current(clip: Clip): Promise<string | null>;
  renewed(clip: Clip): Promise<string | null>;
}

export function createPreviewLinks(backend: ListenerBackend): PreviewLinks {
  const renewedTracks = new Map<string, Track[]>();
  const renewals = new Map<string, Promise<unknown>>();

  const latest = ({albumId, track}: Clip) =>
    renewedTracks
      .get(albumId)
      ?.find(({position}) => position === track.position) ?? track;

  async function renewed(clip: Clip) {
    const {albumId} = clip;
    if (!renewals.has(albumId)) {
      const renewal = backend
        .getAlbum(albumId)
        .then(({tracks}) => renewedTracks.set(albumId, tracks))
        .finally(() => renewals.delete(albumId));
      renewals.set(albumId, renewal);
    }
    await renewals.get(albumId);
    return latest(clip).previewUrl;
  }

  return {
    renewed,
    current: async clip =>
      isPreviewStale(latest(clip), new Date())
        ? renewed(clip)
        : latest(clip).previewUrl,
  };
}
