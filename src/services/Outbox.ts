import type {Verdict} from '@tapedrop/contract';
import type {ListenerBackend} from '../types/backend';
import type {Change} from '../types/changes';
import {reasonOf, type FailureReason} from './Failure';
import {retryDelayMs} from './retryDelay';
import {sendBatch, type SentBatch} from './sendBatch';
import type {Slot} from './slots';

export type OutboxEvent =
  | {type: 'added'; change: Change}
  | ({type: 'settled'; accepted: Change[]} & Verdict)
  | {type: 'stalled'; reason: FailureReason; attempts: number}
  /** The queue is empty again after a stall. */
  | {type: 'recovered'}
  | {type: 'unsaved'};

/** One account's changes, durable and in order, until the server gives a verdict on each. */
export interface Outbox {
  pending(): Change[];
  add(change: Change): void;
  /** Sends now, without waiting out a retry delay. Resolves when empty or stalled. */
  flush(): Promise<void>;
  watch(listener: (event: OutboxEvent) => void): void;
  close(): void;
}

const hasAny = (queue: Change[]): queue is [Change, ...Change[]] =>
  queue.length > 0;

export async function openOutbox(
  backend: ListenerBackend,
  slot: Slot<{items: Change[]}>,
): Promise<Outbox> {
  let queue = (await slot.load())?.items ?? [];
  let listeners: ((event: OutboxEvent) => void)[] = [];
  let draining: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let attempts = 0;
  let closed = false;

  const emit = (event: OutboxEvent) =>
    listeners.forEach(listener => listener(event));
  const save = () =>
    slot.save({items: queue}).catch(() => emit({type: 'unsaved'}));

  function settle({sent, revision, refused}: SentBatch) {
    queue = queue.slice(sent.length);
    const accepted = sent.filter(
      change => !refused.some(({id}) => id === change.id),
    );
    // Listeners cache the result first, so a restart never finds an edit in neither place.
    emit({type: 'settled', accepted, revision, refused});
    void save();
  }

  async function drain() {
    try {
      while (hasAny(queue) && !closed) {
        settle(await sendBatch(backend, queue));
      }
      if (attempts > 0) {
        attempts = 0;
        emit({type: 'recovered'});
      }
    } catch (error) {
      if (!closed) {
        retryTimer = setTimeout(flush, retryDelayMs(++attempts));
        emit({type: 'stalled', reason: reasonOf(error), attempts});
      }
    } finally {
      draining = null;
    }
  }

  async function flush() {
    clearTimeout(retryTimer);
    // Starts a tick later: the swipe that called is not kept waiting.
    draining ??= Promise.resolve().then(drain);
    await draining;
  }

  return {
    pending: () => queue,
    add(change) {
      queue = [...queue, change];
      void save();
      emit({type: 'added', change});
      void flush();
    },
    flush,
    watch(listener) {
      listeners.push(listener);
    },
    close() {
      closed = true;
      listeners = [];
      clearTimeout(retryTimer);
    },
  };
}
