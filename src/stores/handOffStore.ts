import type {Album, ListeningService} from '@tapedrop/contract';
import type {PlatformOSType} from 'react-native';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {streamingLinks} from '../services/streamingLinks';
import type {AppScope} from './listenerScope';

export interface HandOffState {
  /** Tries the service's app, then its web search. Never rejects. */
  open(
    service: ListeningService,
    album: Album,
    os: PlatformOSType,
  ): Promise<void>;
}

export const createHandOffStore = ({
  ports,
  say,
}: AppScope): StoreApi<HandOffState> =>
  createStore<HandOffState>(() => ({
    async open(service, album, os) {
      const phone = {os, region: ports.device.region()};
      for (const link of streamingLinks(service, album, phone)) {
        try {
          return await ports.links.open(link);
        } catch {
          // No app on this phone handles it.
        }
      }
      say('link_failed');
    },
  }));
