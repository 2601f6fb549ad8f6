import type {Session} from '@tapedrop/contract';
import type {Backend} from './backend';

export type Unsubscribe = () => void;

export interface Keychain {
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Reports the state as soon as it is known, then every change. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Reports each move to the foreground or the background. */
  watch(listener: (inForeground: boolean) => void): Unsubscribe;
}

export type PlayerEvent =
  /** About four times a second while sound plays. A duration of 0 is unknown. */
  | {type: 'progress'; positionSec: number; durationSec: number}
  | {type: 'ended'}
  /** A call, another app or unplugged headphones took the sound away. */
  | {type: 'interrupted'}
  | {type: 'failed'};

export interface AudioPlayer {
  /** Claims the audio session. Called before the first clip, and again only if it rejected. */
  setUp(): Promise<void>;
  /** Replaces the clip, silently, without waiting for it to download. A bad link reports `failed`. */
  load(url: string, startAtSec: number): Promise<void>;
  /** Plays as soon as the clip is ready, without waiting for that. */
  play(): Promise<void>;
  pause(): Promise<void>;
  /** Silences and drops the clip, even one that is still downloading. */
  stop(): Promise<void>;
  watch(listener: (event: PlayerEvent) => void): Unsubscribe;
}

export interface Haptics {
  tick(): void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** A second notification with the same id replaces the first. */
  show(notice: {id: string; title: string; body: string}): Promise<void>;
  /** Reports taps, including the one that started the app. */
  onOpen(handler: () => void): Unsubscribe;
}

/** Wakes the app now and then to run the Friday check that the entry point defines. */
export interface BackgroundTask {
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no app handles the link. */
  open(url: string): Promise<void>;
}

export interface Device {
  newUuid(): string;
  /** The IANA name of the zone that the phone is in now. */
  timezone(): string;
  /** ISO 3166 country code, if the phone has one. */
  region(): string | null;
}

export interface PushGateway {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string | null>;
  onOpen(handler: () => void): Unsubscribe;
}

export interface AnalyticsEvent {
  name: 'swipe';
  action: 'keep' | 'skip';
}

export interface Analytics {
  track(event: AnalyticsEvent): void;
}

/** All that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Ports {
  backend: Backend;
  keychain: Keychain;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  player: AudioPlayer;
  haptics: Haptics;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  links: LinkOpener;
  device: Device;
  push?: PushGateway;
  analytics?: Analytics;
}
