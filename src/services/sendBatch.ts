import {
  MAX_EDITS_PER_REQUEST,
  type Edit,
  type Verdict,
} from '@tapedrop/contract';
import type {ListenerBackend} from '../types/backend';
import type {Change} from '../types/changes';
import {reasonOf} from './Failure';

type ChangeOf<Action> = Extract<Change, {action: Action}>;

export interface SentBatch extends Verdict {
  sent: Change[];
}

/** Sends the changes at the front of the queue that share one route. */
async function sendEdits<Action extends Edit['action']>(
  queue: Change[],
  actions: Action[],
  send: (edits: ChangeOf<Action>[]) => Promise<Verdict>,
): Promise<SentBatch> {
  const fits = (change: Change): change is ChangeOf<Action> =>
    actions.some(action => action === change.action);
  const sent: ChangeOf<Action>[] = [];
  for (const change of queue.slice(0, MAX_EDITS_PER_REQUEST)) {
    if (!fits(change)) {
      break;
    }
    sent.push(change);
  }
  return {
    sent,
    ...(await send(sent.map(change => ({...change, local: undefined})))),
  };
}

async function sendPreferences(
  backend: ListenerBackend,
  change: ChangeOf<'prefer'>,
): Promise<SentBatch> {
  try {
    const {revision} = await backend.changeProfile(change.preferences);
    return {sent: [change], revision, refused: []};
  } catch (error) {
    if (reasonOf(error) !== 'invalid_request') {
      throw error;
    }
    return {
      sent: [change],
      revision: 0,
      refused: [{id: change.id, reason: 'invalid_edit'}],
    };
  }
}

/** Makes one request, for as much of the queue's front as fits in it. */
export function sendBatch(
  backend: ListenerBackend,
  queue: [Change, ...Change[]],
): Promise<SentBatch> {
  const [first] = queue;
  switch (first.action) {
    case 'keep':
    case 'skip':
    case 'undo':
      return sendEdits(queue, ['keep', 'skip', 'undo'], backend.sendSwipes);
    case 'add':
    case 'listened':
      return sendEdits(queue, ['add', 'listened'], backend.sendShelfEdits);
    case 'remove':
      return sendEdits(queue, ['remove'], backend.sendRemovals);
    case 'prefer':
      return sendPreferences(backend, first);
  }
}
