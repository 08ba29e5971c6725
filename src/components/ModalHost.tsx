import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyles } from './sharedStyles';

interface LayerCommands {
  /** A new `layerId` goes on top. */
  setLayer(layerId: string, content: ReactNode): void;
  removeLayer(layerId: string): void;
}

const LayerCommandsContext = createContext<LayerCommands>({ setLayer: () => {}, removeLayer: () => {} });

/**
 * Draws each `ModalLayer` among `children` over them, and hides everything below the top layer from screen readers.
 * React Native's `Modal` is not used, because on iOS it can open in the TV's window.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const commands = useMemo<LayerCommands>(
    () => ({
      setLayer: (layerId, content) => setLayers((current) => new Map(current).set(layerId, content)),
      removeLayer: (layerId) =>
        setLayers((current) => new Map([...current].filter(([id]) => id !== layerId))),
    }),
    [],
  );
  // Without `collapsable`, a change of `aria-hidden` would create the native view and move every child.
  return (
    <LayerCommandsContext value={commands}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={sharedStyles.fill}>
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          aria-hidden={index < layers.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </LayerCommandsContext>
  );
}

/** Covers the nearest `ModalHost`, and the layers mounted earlier, for as long as it is mounted. */
export function ModalLayer({ children }: { children: ReactNode }): null {
  const layerId = useId();
  const { setLayer, removeLayer } = useContext(LayerCommandsContext);
  useLayoutEffect(() => setLayer(layerId, children), [setLayer, layerId, children]);
  useLayoutEffect(() => () => removeLayer(layerId), [removeLayer, layerId]);
  return null;
}
