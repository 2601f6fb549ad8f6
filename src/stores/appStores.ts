import type {Ports} from '../types/ports';
import {createConditionsStore, watchConditions} from './conditionsStore';
import {createSessionStore} from './sessionStore';
import {createToastStore} from './toastStore';

export function createAppStores(ports: Ports) {
  const conditions = createConditionsStore();
  const toast = createToastStore();
  const session = createSessionStore({
    ports,
    conditions,
    say: toast.getState().say,
  });

  /** Gives the function that stops it all again. */
  function start() {
    const unwatch = watchConditions(ports, conditions);
    void session.getState().restore();
    return () => {
      unwatch();
      void session.getState().suspend();
    };
  }

  return {conditions, toast, session, start};
}

export type AppStores = ReturnType<typeof createAppStores>;
