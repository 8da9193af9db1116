import { createContext, useContext, type ReactNode } from 'react';
import { ServicesContext } from '@/services/ServicesContext';
import type { AppStore } from './appStore';

const StoreContext = createContext<AppStore | null>(null);

export function StoreProvider({ store, children }: { store: AppStore; children: ReactNode }) {
  return (
    <StoreContext value={store}>
      <ServicesContext value={store.services}>{children}</ServicesContext>
    </StoreContext>
  );
}

export function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreProvider');
  return store;
}
