import {reasonOf, type FailureReason} from '../services/Failure';
import {retryDelayMs} from '../services/retryDelay';
import type {Slot} from '../services/slots';
import type {Change} from '../types/changes';
import {canSync} from './conditionsStore';
import type {ListenerScope} from './listenerScope';

const POLL_MS = 1000;

export interface Freshness {
  refreshing: boolean;
  /** Why the last refresh failed. Cached data stays on show. */
  failure: FailureReason | null;
}

interface MirrorOptions<Snapshot> {
  slot: Slot<Snapshot>;
  fetch(): Promise<Snapshot>;
  /** Must be harmless on a snapshot that has the change already, as it does after a lost reply. */
  apply(snapshot: Snapshot, change: Change): Snapshot;
  /** Adjusts a new snapshot to what is on show, or gives null to ignore it. */
  reconcile?(next: Snapshot, view: Snapshot | null): Snapshot | null;
  /** The server is still working on it, so ask again soon. */
  isUnfinished?(snapshot: Snapshot): boolean;
  onChange(view: Snapshot | null, freshness: Freshness): void;
}

export interface Mirror<Snapshot> {
  loadCache(): Promise<void>;
  /** Never rejects. A call during a refresh brings one more after it. */
  refresh(): Promise<void>;
  /** Takes a snapshot that came as the reply to another call. */
  receive(snapshot: Snapshot): void;
}

/** Keeps a view of one resource: the server's last snapshot, plus the changes still in the outbox. */
export function createMirror<Snapshot extends {revision: number}>(
  {outbox, conditions, onSync, onClose}: ListenerScope,
  {
    slot,
    fetch,
    apply,
    reconcile = next => next,
    isUnfinished,
    onChange,
  }: MirrorOptions<Snapshot>,
): Mirror<Snapshot> {
  let snapshot: Snapshot | null = null;
  let view: Snapshot | null = null;
  let newestRevision = 0;
  let refreshLoop: Promise<void> | null = null;
  let isRefreshRequested = false;
  let failure: FailureReason | null = null;
  let failedAttempts = 0;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const publishView = () =>
    onChange(view, {refreshing: refreshLoop !== null, failure});

  function setSnapshot(next: Snapshot | null) {
    snapshot = next;
    view = next && outbox.pending().reduce(apply, next);
    publishView();
  }

  function saveSnapshot(next: Snapshot) {
    if (next !== snapshot) {
      void slot.save(next);
    }
    setSnapshot(next);
  }

  function receive(next: Snapshot) {
    if (next.revision < newestRevision) {
      void refresh();
      return;
    }
    newestRevision = next.revision;
    const reconciled = reconcile(next, view);
    if (reconciled) {
      saveSnapshot(reconciled);
    }
  }

  function refreshAfter(delayMs: number) {
    if (!closed) {
      refreshTimer = setTimeout(
        () => canSync(conditions.getState()) && refresh(),
        delayMs,
      );
    }
  }

  async function runRefreshLoop() {
    try {
      while (isRefreshRequested && !closed) {
        isRefreshRequested = false;
        const revisionAtRequest = newestRevision;
        const next = await fetch();
        // With no newer revision seen during the request, a lower one means a restored server backup.
        if (revisionAtRequest === newestRevision) {
          newestRevision = next.revision;
        }
        receive(next);
      }
      failure = null;
      failedAttempts = 0;
      if (snapshot && isUnfinished?.(snapshot)) {
        refreshAfter(POLL_MS);
      }
    } catch (error) {
      failure = reasonOf(error);
      refreshAfter(retryDelayMs(++failedAttempts));
    }
    refreshLoop = null;
    publishView();
  }

  function refresh() {
    clearTimeout(refreshTimer);
    isRefreshRequested = true;
    refreshLoop ??= Promise.resolve().then(runRefreshLoop);
    publishView();
    return refreshLoop;
  }

  outbox.watch(event => {
    if (event.type === 'added') {
      view = view && apply(view, event.change);
      publishView();
    } else if (event.type === 'settled') {
      // Each accepted change adds 1 to the revision, so a larger step includes another phone's.
      if (event.revision > newestRevision + event.accepted.length) {
        void refresh();
      }
      newestRevision = Math.max(newestRevision, event.revision);
      if (snapshot) {
        const isAhead = snapshot.revision > event.revision;
        saveSnapshot(
          isAhead ? snapshot : event.accepted.reduce(apply, snapshot),
        );
      }
    }
  });
  onSync(refresh);
  onClose(() => {
    closed = true;
    clearTimeout(refreshTimer);
  });

  return {loadCache: () => slot.load().then(setSnapshot), refresh, receive};
}
