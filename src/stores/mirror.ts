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
  let running: Promise<void> | null = null;
  let wanted = false;
  let failure: FailureReason | null = null;
  let failedAttempts = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  const publish = () => onChange(view, {refreshing: running !== null, failure});

  function show(next: Snapshot | null) {
    snapshot = next;
    view = next && outbox.pending().reduce(apply, next);
    publish();
  }

  function keep(next: Snapshot) {
    if (next !== snapshot) {
      void slot.save(next);
    }
    show(next);
  }

  function receive(next: Snapshot) {
    if (next.revision < newestRevision) {
      void refresh();
      return;
    }
    newestRevision = next.revision;
    const accepted = reconcile(next, view);
    if (accepted) {
      keep(accepted);
    }
  }

  function refreshAfter(delayMs: number) {
    if (!closed) {
      timer = setTimeout(
        () => canSync(conditions.getState()) && refresh(),
        delayMs,
      );
    }
  }

  async function fetchWhileWanted() {
    try {
      while (wanted && !closed) {
        wanted = false;
        const askedAt = newestRevision;
        const next = await fetch();
        // Nothing overtook this reply, so it stands even if the server was restored from a backup.
        if (askedAt === newestRevision) {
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
    running = null;
    publish();
  }

  function refresh() {
    clearTimeout(timer);
    wanted = true;
    running ??= Promise.resolve().then(fetchWhileWanted);
    publish();
    return running;
  }

  outbox.watch(event => {
    if (event.type === 'added') {
      view = view && apply(view, event.change);
      publish();
    } else if (event.type === 'settled') {
      newestRevision = Math.max(newestRevision, event.revision);
      if (snapshot) {
        const isAhead = snapshot.revision > event.revision;
        keep(isAhead ? snapshot : event.accepted.reduce(apply, snapshot));
      }
    }
  });
  onSync(refresh);
  onClose(() => {
    closed = true;
    clearTimeout(timer);
  });

  return {loadCache: () => slot.load().then(show), refresh, receive};
}
