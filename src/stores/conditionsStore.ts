import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Ports, Unsubscribe} from '../types/ports';

export interface Conditions {
  online: boolean;
  inForeground: boolean;
}

export const createConditionsStore = (): StoreApi<Conditions> =>
  createStore<Conditions>(() => ({online: true, inForeground: true}));

export function watchConditions(
  ports: Ports,
  store: StoreApi<Conditions>,
): Unsubscribe {
  const stops = [
    ports.connectivity.watch(online => store.setState({online})),
    ports.lifecycle.watch(inForeground => store.setState({inForeground})),
  ];
  return () => stops.forEach(stop => stop());
}

export const canSync = ({online, inForeground}: Conditions): boolean =>
  online && inForeground;
