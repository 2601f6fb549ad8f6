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
  /** The albums of the swipes that still count. */
  keptIds: number[];
  skippedIds: number[];
}
