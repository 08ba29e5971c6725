import { useEffect, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LibraryView, { useExternalDisplay } from 'react-native-external-display';
import type { ExternalDisplay } from '../adapters';

// The library's declarations mark its three optional callbacks as required.
const ExternalDisplayView = LibraryView as unknown as ComponentType<{
  screen: string | undefined;
  fallbackInMainScreen: boolean;
  children: ReactNode;
}>;

function Host({ renderContent, onConnectionChange }: ComponentProps<ExternalDisplay['Host']>): ReactNode {
  // The native view selects a screen by its key; `id` has another type on Android.
  const [screenKey, screen] = Object.entries(useExternalDisplay())[0] ?? [];
  const size = screen && { width: screen.width, height: screen.height };
  const isConnected = size !== undefined;

  useEffect(() => {
    onConnectionChange(isConnected);
  }, [isConnected, onConnectionChange]);

  // Android listens for displays only once the native view exists, so `fallbackInMainScreen` keeps it mounted.
  // Its child removal handles exactly one child, which must therefore not be flattened.
  return (
    <View
      style={styles.clip}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <ExternalDisplayView screen={screenKey} fallbackInMainScreen>
        {size && (
          <View collapsable={false} style={size}>
            {renderContent(size)}
          </View>
        )}
      </ExternalDisplayView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The native view also occupies a display-sized area in the phone's own layout.
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden', direction: 'ltr' },
});

export const externalDisplay: ExternalDisplay = { Host };
