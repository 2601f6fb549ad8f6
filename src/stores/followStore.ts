import {MIN_FOLLOWS, type Artist, type Connections} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {reasonOf} from '../services/Failure';
import type {ListenerScope} from './listenerScope';
import type {ProfileState} from './profileStore';
import type {RemoteStore} from './remoteStore';

/** Each change says why if it fails, and gives whether it was saved. */
export interface FollowState {
  /** The ids of the artists whose change is on its way. */
  saving: string[];
  follow(artist: Artist): Promise<boolean>;
  unfollow(artist: Artist): Promise<boolean>;
}

export function createFollowStore(
  {say}: ListenerScope,
  profile: StoreApi<ProfileState>,
  connections: RemoteStore<Connections>,
): StoreApi<FollowState> {
  return createStore<FollowState>((set, get) => {
    async function save(change: 'follow' | 'unfollow', {id}: Artist) {
      set({saving: [...get().saving, id]});
      try {
        await profile.getState().save({[change]: [id]});
        void connections.getState().refresh();
        return true;
      } catch (error) {
        say(reasonOf(error));
        return false;
      } finally {
        set({saving: get().saving.filter(other => other !== id)});
      }
    }

    return {
      saving: [],
      follow: artist => save('follow', artist),
      async unfollow(artist) {
        const followed = profile.getState().profile?.artists ?? [];
        if (followed.length <= MIN_FOLLOWS) {
          say('too_few_artists');
          return false;
        }
        return save('unfollow', artist);
      },
    };
  });
}
