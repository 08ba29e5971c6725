import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sharedStyles } from '../components/sharedStyles';
import { colors, radii } from '../theme/tokens';

export const CREDIT_COLUMN_COUNT = 6;
export const CREDIT_TILE_MARGIN = 3;
export const CREDIT_ROW_HEIGHT = 62;

interface CreditTileProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** A cell of the player sheet's grid: a player or a key. */
export function CreditTile({
  accessibilityLabel,
  onPress,
  isDisabled = false,
  children,
  style,
  testID,
}: CreditTileProps): ReactElement {
  return (
    <View style={styles.cell}>
      <Pressable
        role="button"
        accessibilityLabel={accessibilityLabel}
        disabled={isDisabled}
        onPress={onPress}
        testID={testID}
        style={({ pressed }) => [
          styles.tile,
          style,
          pressed && sharedStyles.pressed,
          isDisabled && sharedStyles.disabled,
        ]}
      >
        {children}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${Math.floor(10_000 / CREDIT_COLUMN_COUNT) / 100}%`,
    height: CREDIT_ROW_HEIGHT,
    padding: CREDIT_TILE_MARGIN,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
