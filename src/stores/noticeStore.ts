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

/** For native calls that run again at the next launch, so a rejection needs no handling. */
function ignoreRejection(promise: Promise<unknown>) {
  promise.catch(() => {});
}

export function createNoticeStore(
  {ports, conditions, onClose}: ListenerScope,
  profile: StoreApi<ProfileState>,
): StoreApi<NoticeState> {
  const {backgroundTask, notifications, push} = ports;

  const store = createStore<NoticeState>(set => ({
    permission: 'undecided',
    tapped: false,
    clearTap: () => set({tapped: false}),
    openSystemSettings: () =>
      ignoreRejection(notifications.openSystemSettings()),
  }));

  async function checkPermission() {
    store.setState({permission: await notifications.getPermission()});
  }

  async function requestPermission() {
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

  // `isEnabled` becomes true after onboarding, from the Settings toggle, and at sign-in on a new phone.
  function applyNoticeSetting(isEnabled: boolean | null) {
    if (isEnabled) {
      ignoreRejection(backgroundTask.schedule());
      ignoreRejection(requestPermission().then(savePushToken));
    } else if (isEnabled === false) {
      ignoreRejection(backgroundTask.cancel());
    }
  }

  ignoreRejection(checkPermission());
  applyNoticeSetting(wantsNotices(profile.getState()));
  const reportTap = () => store.setState({tapped: true});
  const unsubscribers = [
    notifications.onOpen(reportTap),
    push?.onOpen(reportTap),
    profile.subscribe((state, previousState) => {
      if (wantsNotices(state) !== wantsNotices(previousState)) {
        applyNoticeSetting(wantsNotices(state));
      }
    }),
    conditions.subscribe((state, previousState) => {
      if (state.inForeground && !previousState.inForeground) {
        ignoreRejection(checkPermission());
      }
    }),
  ];
  onClose(() => unsubscribers.forEach(unsubscribe => unsubscribe?.()));

  return store;
}
