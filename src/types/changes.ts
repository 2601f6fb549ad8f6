import type {Card, Edit, ProfileChange, ShelfItem} from '@tapedrop/contract';

/** The settings that need no check by the server, so they can change offline. */
export type Preferences = Omit<ProfileChange, 'genres' | 'follow' | 'unfollow'>;

type EditWith<Action, Local> = Edit & {action: Action; local: Local};

/**
 * One entry of the outbox. `local` stays on the phone: it is what screens need
 * to show the edit before the server has it. Stored as is, in format 1.
 */
export type Change =
  | EditWith<'keep', {item: ShelfItem}>
  | EditWith<'skip', null>
  | EditWith<'undo', {card: Card}>
  | EditWith<'add', {item: ShelfItem}>
  | EditWith<'listened', {albumId: string; listenedAt: string | null}>
  | EditWith<'remove', {albumId: string}>
  | {id: string; action: 'prefer'; preferences: Preferences};
