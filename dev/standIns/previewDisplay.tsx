import { useEffect, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createStore, useStore } from 'zustand';
import type { DisplaySize, ExternalDisplay } from '../../src/adapters/adapters';

interface PreviewTvState {
  isConnected: boolean;
  /** The TV's element and size; null unless the page shows the TV. */
  screen: { element: Element; size: DisplaySize } | null;
}

export const previewTv = createStore<PreviewTvState>(() => ({ isConnected: true, screen: null }));

export const previewDisplay: ExternalDisplay = {
  Host: function PreviewDisplayHost({ renderContent, onConnectionChange }): ReactNode {
    const screen = useStore(previewTv, (state) => (state.isConnected ? state.screen : null));
    useEffect(() => onConnectionChange(screen !== null), [screen, onConnectionChange]);
    return screen && createPortal(renderContent(screen.size), screen.element);
  },
};
