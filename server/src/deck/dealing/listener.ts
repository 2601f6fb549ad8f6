import type {CalendarDate, Connection} from '@tapedrop/contract';

export interface ConnectionRecord extends Connection {
  followedId: number;
  artistId: number;
}

/** All that dealing knows about one person. */
export interface ListenerRecord {
  today: CalendarDate;
  distance: number;
  followedIds: number[];
  pickedGenres: string[];
  connections: ConnectionRecord[];
  /** Album ids, newest first. */
  shelvedIds: number[];
  /** Ids of the albums kept within `SWIPE_MEMORY_DAYS`. */
  keptIds: number[];
  /** Ids of the albums skipped within `SWIPE_MEMORY_DAYS`, newest first. */
  skippedIds: number[];
}
