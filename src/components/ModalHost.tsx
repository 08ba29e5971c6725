import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { sharedStyles } from './sharedStyles';

/** Puts the layer `layerId` on top, and returns the function that removes it. */
const AddLayerContext = createContext<(layerId: string) => () => void>(() => () => {});
const TopLayerIdContext = createContext<string | undefined>(undefined);

/**
 * Draws each `ModalLayer` among `children` over them, and hides everything below the top layer from screen readers.
 * Paper's `Modal` does not: its `accessibilityViewIsModal` is for iOS only, and hides siblings, of which a portal has none.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const addLayer = useCallback((layerId: string) => {
    setLayerIds((current) => [...current, layerId]);
    return () => setLayerIds((current) => current.filter((id) => id !== layerId));
  }, []);
  return (
    <AddLayerContext value={addLayer}>
      <TopLayerIdContext value={layerIds.at(-1)}>
        <Portal.Host>
          {/* Without `collapsable`, a change of `aria-hidden` would create the native view and move every child. */}
          <View aria-hidden={layerIds.length > 0} collapsable={false} style={sharedStyles.fill}>
            {children}
          </View>
        </Portal.Host>
      </TopLayerIdContext>
    </AddLayerContext>
  );
}

/** Covers the nearest `ModalHost`, and the layers mounted earlier, for as long as it is mounted. */
export function ModalLayer({ children }: { children: ReactNode }): ReactElement {
  const layerId = useId();
  const addLayer = useContext(AddLayerContext);
  const isCovered = useContext(TopLayerIdContext) !== layerId;
  useLayoutEffect(() => addLayer(layerId), [addLayer, layerId]);
  return (
    <Portal>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
