import {createStore, type StoreApi} from 'zustand/vanilla';
import type {NotificationPermission} from '../types/ports';
import type {ListenerScope} from './listenerScope';
import type {ProfileState} from './profileStore';

export interface NoticeState {
  permission: NotificationPermission;
  /** A notification was tapped, and Friday has yet to be opened. */
  tapped: boolean;
  clearTap(): void;
  openSystemSettings(): void;
}

/** Unknown until there is a profile. */
const wantsNotices = ({profile}: ProfileState) =>
  profile && profile.onboarded && profile.notifyFriday;

export function createNoticeStore(
  {ports, conditions, onClose}: ListenerScope,
  profile: StoreApi<ProfileState>,
): StoreApi<NoticeState> {
  const {backgroundTask, notifications, push} = ports;
  // A phone that refuses one of these is asked again at the next start.
  const attempt = (work: Promise<unknown>) => void work.catch(() => {});

  const store = createStore<NoticeState>(set => ({
    permission: 'undecided',
    tapped: false,
    clearTap: () => set({tapped: false}),
    openSystemSettings: () => attempt(notifications.openSystemSettings()),
  }));

  async function checkPermission() {
    store.setState({permission: await notifications.getPermission()});
  }

  async function askPermission() {
    if ((await notifications.getPermission()) === 'undecided') {
      store.setState({permission: await notifications.requestPermission()});
    }
  }

  async function savePushToken() {
    if (push && (await push.requestPermission())) {
      const pushToken = await push.getToken();
      if (pushToken !== profile.getState().profile?.pushToken) {
        profile.getState().prefer({pushToken});
      }
    }
  }

  // Comes true at the end of onboarding, with the toggle, and on signing in to a new phone.
  function follow(wanted: boolean | null) {
    if (wanted) {
      attempt(backgroundTask.schedule());
      attempt(askPermission().then(savePushToken));
    } else if (wanted === false) {
      attempt(backgroundTask.cancel());
    }
  }

  attempt(checkPermission());
  follow(wantsNotices(profile.getState()));
  const reportTap = () => store.setState({tapped: true});
  const stops = [
    notifications.onOpen(reportTap),
    push?.onOpen(reportTap),
    profile.subscribe((now, before) => {
      if (wantsNotices(now) !== wantsNotices(before)) {
        follow(wantsNotices(now));
      }
    }),
    conditions.subscribe((now, before) => {
      if (now.inForeground && !before.inForeground) {
        attempt(checkPermission());
      }
    }),
  ];
  onClose(() => stops.forEach(stop => stop?.()));

  return store;
}
