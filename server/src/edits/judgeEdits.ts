import {
  MAX_SHELF_ITEMS,
  type Edit,
  type EditRefusal,
  type ShelfSource,
} from '@tapedrop/contract';
import {Draft} from './Draft';
import type {CardChange, EditRecord, Ledger, LedgerChanges} from './ledger';

export interface EditResult {
  changes: LedgerChanges;
  /** Keyed by edit id. */
  refusals: Map<string, EditRefusal>;
}

type Outcome = Partial<Pick<EditRecord, 'refusal' | 'albumId' | 'itemId'>>;
type AlbumEdit = Extract<Edit, {albumId: string}>;

const swipedCard = (
  albumId: number,
  action: Edit['action'],
  swipedAt: string,
): CardChange => ({
  albumId,
  state: action === 'keep' ? 'kept' : 'skipped',
  swipedAt,
});

function shelve(
  draft: Draft,
  made: {id: string; albumId: number; source: ShelfSource; addedAt: string},
): Outcome {
  const {albumId} = made;
  const shelved = draft.itemsByAlbum.get(albumId);
  if (shelved) {
    return {albumId, itemId: shelved.id};
  }
  if (draft.shelfSize >= MAX_SHELF_ITEMS) {
    return {refusal: 'shelf_full'};
  }
  draft.itemsByAlbum.set(albumId, {...made, listenedAt: null});
  return {albumId, itemId: made.id};
}

function swipeOrAdd(draft: Draft, edit: AlbumEdit, now: string): Outcome {
  const albumId = draft.findAlbum(edit.albumId)?.id;
  if (!albumId) {
    return {refusal: 'unknown_album'};
  }
  const source = edit.action === 'add' ? edit.source : 'deck';
  const outcome =
    edit.action === 'skip'
      ? {albumId}
      : shelve(draft, {id: edit.id, albumId, source, addedAt: now});
  if (edit.action !== 'add' && !outcome.refusal) {
    draft.setCard(swipedCard(albumId, edit.action, now));
  }
  return outcome;
}

function undoSwipe(draft: Draft, swipeId: string): Outcome {
  const swipe = draft.records.get(swipeId);
  if (!swipe?.albumId || swipe.action === 'add') {
    return {refusal: 'unknown_swipe'};
  }
  if (swipe.undone) {
    return {};
  }
  draft.records.set(swipeId, {...swipe, undone: true});
  const {albumId} = swipe;
  const activeEdits = draft.listActiveEdits(albumId);

  // An item stays while any active keep or add holds it.
  const item = draft.itemKnownAs(swipeId);
  if (item && !activeEdits.some(record => record.itemId === item.id)) {
    draft.itemsByAlbum.delete(albumId);
  }

  const latestSwipe = activeEdits.find(record => record.action !== 'add');
  if (latestSwipe && latestSwipe.revision > swipe.revision) {
    return {};
  }
  // A shelved album is not dealt, so its card goes back to the earlier swipe.
  draft.setCard(
    latestSwipe && draft.itemsByAlbum.has(albumId)
      ? swipedCard(albumId, latestSwipe.action, latestSwipe.madeAt)
      : {albumId, state: 'queued', swipedAt: null},
  );
  return {};
}

function setListened(
  draft: Draft,
  itemId: string,
  listenedAt: string | null,
): Outcome {
  const item = draft.itemKnownAs(itemId);
  if (!item) {
    return {refusal: 'unknown_item'};
  }
  if (Boolean(item.listenedAt) !== Boolean(listenedAt)) {
    draft.itemsByAlbum.set(item.albumId, {...item, listenedAt});
  }
  return {};
}

function remove(draft: Draft, itemId: string): Outcome {
  const item = draft.itemKnownAs(itemId);
  if (item) {
    draft.itemsByAlbum.delete(item.albumId);
  }
  return {};
}

function apply(draft: Draft, edit: Edit, now: string): Outcome {
  switch (edit.action) {
    case 'keep':
    case 'skip':
    case 'add':
      return swipeOrAdd(draft, edit, now);
    case 'undo':
      return undoSwipe(draft, edit.swipeId);
    case 'listened':
      return setListened(draft, edit.itemId, edit.listened ? now : null);
    case 'remove':
      return remove(draft, edit.itemId);
  }
}

function applyAndRecord(draft: Draft, edit: Edit, now: string): EditRecord {
  const outcome = apply(draft, edit, now);
  if (!outcome.refusal) {
    draft.revision += 1;
  }
  const record = {
    id: edit.id,
    action: edit.action,
    revision: draft.revision,
    madeAt: now,
    refusal: null,
    albumId: null,
    itemId: null,
    undone: false,
    ...outcome,
  };
  draft.records.set(edit.id, record);
  return record;
}

/** Applies, in order, each edit whose id is new. A replay keeps its first verdict. */
export function judgeEdits(
  ledger: Ledger,
  edits: Edit[],
  now: Date,
): EditResult {
  const draft = new Draft(ledger);
  const refusals = new Map<string, EditRefusal>();
  for (const edit of edits) {
    const {refusal} =
      draft.records.get(edit.id) ??
      applyAndRecord(draft, edit, now.toISOString());
    if (refusal) {
      refusals.set(edit.id, refusal);
    }
  }
  return {changes: draft.getChanges(), refusals};
}
