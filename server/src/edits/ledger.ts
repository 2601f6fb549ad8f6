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
  askedAs: string;
  id: number;
  artistId: number;
}

/** The part of one listener's state that a batch of edits can touch. */
export interface Ledger {
  revision: number;
  shelfSize: number;
  albums: KnownAlbum[];
  /** The edits that the batch names, and every edit of the albums that it touches. */
  records: EditRecord[];
  items: Item[];
}

export interface CardChange {
  albumId: number;
  state: 'queued' | 'kept' | 'skipped';
  swipedAt: string | null;
}

/** What a batch leaves to be written. Cards and items are in the order of their edits. */
export interface LedgerChanges {
  revision: number;
  shelfSize: number;
  records: EditRecord[];
  cards: CardChange[];
  items: Item[];
  unshelvedAlbumIds: number[];
  shelvedArtistIds: number[];
}
