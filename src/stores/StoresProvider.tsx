import {createContext, useEffect, useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {Ports} from '../types/ports';
import {createAppStores, type AppStores} from './appStores';
import type {ListenerStores} from './listener';

export const AppStoresContext = createContext<AppStores | null>(null);
export const ListenerStoresContext = createContext<ListenerStores | null>(null);

interface StoresProviderProps {
  ports: Ports;
  children: ReactNode;
}

const StoresProvider = ({ports, children}: StoresProviderProps) => {
  const [stores] = useState(() => createAppStores(ports));
  const listener = useStore(stores.session, session => session.listener);
  useEffect(() => stores.start(), [stores]);

  return (
    <AppStoresContext value={stores}>
      <ListenerStoresContext value={listener?.stores ?? null}>
        {children}
      </ListenerStoresContext>
    </AppStoresContext>
  );
};

export default StoresProvider;
