import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters } from '../components/AdaptersContext';
import { useWindowSize } from '../components/WindowSizeProvider';
import { useAppStore } from '../stores/StoresContext';
import { sizes } from '../theme/tokens';

interface Fullscreen {
  isFullscreen: boolean;
  enterFullscreen(): void;
  exitFullscreen(): void;
}

/**
 * Fullscreen by button, or by turning a phone to landscape while no TV is connected.
 * After an exit, rotation has no effect until the phone has been upright again.
 */
export function useFullscreen(): Fullscreen {
  const { orientation } = useAdapters();
  const { width, height } = useWindowSize();
  const isFocused = useIsFocused();
  const isTvConnected = useAppStore('display', (state) => state.isConnected);
  const [mode, setMode] = useState<'followRotation' | 'requested' | 'dismissed'>('followRotation');
  const isLandscapePhone = width > height && height < sizes.tabletShortSide;
  if (mode === 'dismissed' && !isLandscapePhone) setMode('followRotation');

  useEffect(() => {
    if (mode !== 'requested') return undefined;
    void orientation.lockOrientation('landscape');
    return () => void orientation.lockOrientation('any');
  }, [mode, orientation]);

  return {
    isFullscreen:
      isFocused &&
      (mode === 'requested' || (mode === 'followRotation' && isLandscapePhone && !isTvConnected)),
    enterFullscreen: () => setMode('requested'),
    exitFullscreen: () => setMode('dismissed'),
  };
}
