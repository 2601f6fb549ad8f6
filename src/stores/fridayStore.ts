import type {CalendarDate, Drop, DropWeek} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ListenerScope} from './listenerScope';
import type {RemoteStore} from './remoteStore';

/** A drop's Friday, or null for whichever is the latest. */
export type Week = CalendarDate | null;

export interface FridayState {
  /** The week on show. */
  week: Week;
  /** Newest first. What was seen on this phone counts as seen, online or off. */
  history: DropWeek[];
  showWeek(week: Week): void;
  /** Also asks whether there is a newer one. */
  showLatest(): void;
  /** Builds the week on show again. Never rejects. */
  rebuild(): Promise<void>;
  markSeen(drop: Drop): void;
}

export async function openFridayStore(
  {backend, storage, say}: ListenerScope,
  dropOf: (week: Week) => RemoteStore<Drop>,
): Promise<StoreApi<FridayState>> {
  const latest = dropOf(null);
  // How many albums each week showed when it was seen, until the server knows.
  const slot = storage.cache<[CalendarDate, number][]>('seenWeeks');
  const seenCounts = new Map(await slot.load());

  const awaitsReport = (week: DropWeek) =>
    week.unseenCount > 0 && seenCounts.get(week.weekOf) === week.albumCount;

  const asSeenHere = (week: DropWeek) =>
    awaitsReport(week) ? {...week, unseenCount: 0, lateCount: 0} : week;

  function takeHistory(weeks: DropWeek[]) {
    for (const week of weeks) {
      if (awaitsReport(week)) {
        // If this is lost, the next history still lists the week as unseen.
        backend.markDropSeen(week.weekOf).catch(() => {});
      } else {
        seenCounts.delete(week.weekOf);
      }
    }
    void slot.save([...seenCounts]);
    store.setState({history: weeks.map(asSeenHere)});
  }

  const store = createStore<FridayState>((set, get) => ({
    week: null,
    history: latest.getState().value?.weeks.map(asSeenHere) ?? [],

    showWeek: week =>
      set({week: week === get().history[0]?.weekOf ? null : week}),

    showLatest() {
      set({week: null});
      void latest.getState().refresh();
    },

    async rebuild() {
      const {week} = get();
      const drop = dropOf(week);
      await drop
        .getState()
        .refresh(() => backend.rebuildDrop(week ?? undefined));
      const {failure} = drop.getState();
      if (failure) {
        say(failure);
      }
    },

    markSeen({weekOf, entries, weeks}) {
      const seen = weeks.find(week => week.weekOf === weekOf);
      if (seen?.unseenCount) {
        seenCounts.set(weekOf, entries.length);
        const known = latest.getState().value?.weeks ?? [];
        takeHistory(known.map(week => (week.weekOf === weekOf ? seen : week)));
      }
    },
  }));

  latest.subscribe(({value}, before) => {
    if (value && value !== before.value) {
      takeHistory(value.weeks);
    }
  });

  return store;
}
