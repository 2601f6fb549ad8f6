import type {Edit, EditRefusal, ShelfItem} from '@tapedrop/contract';

/** A row of `edits`. */
export interface EditRecord {
  id: string;
  action: Edit['action'];
  revision: number;
  madeAt: string;
  refusal: EditRefusal | null;
  albumId: number | null;
  itemId: string | null;
  undone: boolean;
}

export interface Item extends Omit<ShelfItem, 'album' | 'listened'> {
  albumId: number;
}

export interface KnownAlbum {
  /** The id that an edit used, which may be that of another copy. */
  requestedId: string;
  id: number;
  artistId: number;
}

/** The part of one listener's state that a batch of edits can touch. */
export interface Ledger {
  userId: string;
  /** The `xmin` of the listener's `users` row, which every update of that row changes. */
  version: string;
  revision: number;
  shelfSize: number;
  albums: KnownAlbum[];
  /**
   * The edits that the batch names. For each affected album, also the latest other
   * swipe and one other edit that holds its item, which is all that an undo needs.
   */
  records: EditRecord[];
  items: Item[];
}

export interface CardChange {
  albumId: number;
  state: 'queued' | 'kept' | 'skipped';
  swipedAt: string | null;
}

/** The rows to write for one listener. Cards and items are in the order of their edits. */
export interface LedgerChanges {
  userId: string;
  /** The version of the ledger that these changes are based on. */
  version: string;
  revision: number;
  shelfSize: number;
  records: EditRecord[];
  cards: CardChange[];
  items: Item[];
  unshelvedAlbumIds: number[];
  shelvedArtistIds: number[];
}
