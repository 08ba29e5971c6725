import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { AppStores } from './appStores';

type StoreName = Exclude<keyof AppStores, 'saveQueue'>;

export const StoresContext = createContext<AppStores | null>(null);

/** The stores themselves, for calling actions without subscribing. */
export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext provider');
  return stores;
}

/** Subscribes to one store. `selector` must return a primitive or a value that the store holds. */
export function useAppStore<Name extends StoreName, Selected>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Selected,
): Selected {
  return useStore(useStores()[storeName], selector);
}
