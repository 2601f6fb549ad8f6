import {createStore, type StoreApi} from 'zustand/vanilla';
import type messages from '../i18n/en/messages';

export type Message = keyof typeof messages;

export interface ToastState {
  /** A new object each time, so a repeated message shows again. */
  current: {message: Message} | null;
  say(message: Message): void;
  dismiss(): void;
}

export const createToastStore = (): StoreApi<ToastState> =>
  createStore<ToastState>(set => ({
    current: null,
    say: message => set({current: {message}}),
    dismiss: () => set({current: null}),
  }));
