import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { DisplaySize } from '../adapters/adapters';

const WindowSizeContext = createContext<DisplaySize>({ width: 0, height: 0 });

/** Measures the app's root view. With a TV connected, `Dimensions` on iOS can report the TV's window. */
export function WindowSizeProvider({ children }: { children: ReactNode }): ReactElement {
  const [size, setSize] = useState<DisplaySize>(() => Dimensions.get('window'));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width !== size.width || layout.height !== size.height)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.root} onLayout={handleLayout} testID="app-root">
      <WindowSizeContext value={size}>{children}</WindowSizeContext>
    </View>
  );
}

export function useWindowSize(): DisplaySize {
  return useContext(WindowSizeContext);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
