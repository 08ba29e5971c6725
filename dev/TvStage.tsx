import { useCallback, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { previewTv } from './standIns/previewDisplay';

const PHONE_SIZE = { width: 390, height: 844 };
const GAP = 24;
const MIN_TV_WIDTH = 320;

/** Draws the phone beside a 16:9 TV that can be connected and disconnected. */
export function TvStage({ children }: { children: ReactNode }): ReactElement {
  const windowSize = useWindowDimensions();
  const isConnected = useStore(previewTv, (state) => state.isConnected);
  const width = Math.max(
    MIN_TV_WIDTH,
    Math.min(windowSize.width - PHONE_SIZE.width - 3 * GAP, ((windowSize.height - 5 * GAP) * 16) / 9),
  );
  const height = (width * 9) / 16;
  const registerScreen = useCallback(
    (element: HTMLDivElement | null) =>
      previewTv.setState({ screen: element && { element, size: { width, height } } }),
    [width, height],
  );
  return (
    <div style={styles.stage}>
      <div style={{ ...styles.phone, height: Math.min(PHONE_SIZE.height, windowSize.height - GAP) }}>
        {children}
      </div>
      <div style={styles.tvColumn}>
        <div ref={registerScreen} data-testid="tv-screen" style={{ ...styles.tv, width, height }} />
        <button
          data-testid="tv-toggle-button"
          style={styles.button}
          onClick={() => previewTv.setState({ isConnected: !isConnected })}
        >
          {isConnected ? 'Disconnect the TV' : 'Connect the TV'}
        </button>
      </div>
    </div>
  );
}

const styles = {
  stage: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    background: '#D4D4D8',
  },
  phone: { display: 'flex', flexShrink: 0, width: PHONE_SIZE.width, overflow: 'hidden', borderRadius: 20 },
  tvColumn: { display: 'flex', flexDirection: 'column', alignItems: 'center', gap: GAP },
  tv: { background: '#000000', outline: '6px solid #18181B', borderRadius: 2 },
  button: {
    height: 44,
    padding: '0 20px',
    border: 0,
    borderRadius: 8,
    color: '#FFFFFF',
    background: '#000000',
    font: 'bold 16px sans-serif',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
