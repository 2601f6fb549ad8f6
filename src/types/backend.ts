import type {
  AlbumDetail,
  CalendarDate,
  Connections,
  Deck,
  Drop,
  DropNotice,
  GenreList,
  Profile,
  ProfileChange,
  RemovalEdit,
  SearchResult,
  Session,
  Shelf,
  ShelfEdit,
  SwipeEdit,
  Verdict,
} from '@tapedrop/contract';

/** Tapedrop's server. Every call rejects with a `Failure`. */
export interface Backend {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  /** Bound to one token for good, so nothing is ever sent as another listener. */
  signedInWith(token: string, onUnauthorized?: () => void): ListenerBackend;
}

export interface ListenerBackend {
  getProfile(): Promise<Profile>;
  changeProfile(change: ProfileChange): Promise<Profile>;
  getConnections(): Promise<Connections>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;

  getGenres(): Promise<GenreList>;
  searchArtists(query: string): Promise<SearchResult>;
  getAlbum(albumId: string): Promise<AlbumDetail>;

  getDeck(): Promise<Deck>;
  sendSwipes(swipes: SwipeEdit[]): Promise<Verdict>;

  getShelf(): Promise<Shelf>;
  sendShelfEdits(edits: ShelfEdit[]): Promise<Verdict>;
  sendRemovals(edits: RemovalEdit[]): Promise<Verdict>;

  getDrop(week?: CalendarDate): Promise<Drop>;
  rebuildDrop(week?: CalendarDate): Promise<Drop>;
  markDropSeen(weekOf: CalendarDate): Promise<void>;
  getDropNotice(): Promise<DropNotice>;
}
