import { createStore, type StoreApi } from 'zustand';

export interface BoardSource {
  kind: 'match' | 'competition';
  id: string;
}

interface DisplayState {
  isConnected: boolean;
  /** What the TV shows, or would show once connected. Null is the idle board. */
  source: BoardSource | null;
  setConnected(isConnected: boolean): void;
  showBoard(source: BoardSource | null): void;
}

export type DisplayStore = StoreApi<DisplayState>;

export function createDisplayStore(): DisplayStore {
  return createStore<DisplayState>((set) => ({
    isConnected: false,
    source: null,
    setConnected: (isConnected) => set({ isConnected }),
    showBoard: (source) => set({ source }),
  }));
}
