import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getTextColorOn } from '../theme/contrast';
import { colors, radii, sizes, spacing, TEAM_COLORS } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { Icon } from './Icon';
import { sharedStyles } from './sharedStyles';

interface ColorPickerProps {
  label: string;
  color: string;
  onChange: (color: string) => void;
  /** Each swatch's `testID` is `<testID>-<index>`. */
  testID: string;
}

/** A grid of the team colours. `teams.color.<index>` names each of `TEAM_COLORS`. */
export function ColorPicker({ label, color, onChange, testID }: ColorPickerProps): ReactElement {
  const { translateLabel } = useTranslator();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {TEAM_COLORS.map((swatchColor, index) => {
        const isSelected = swatchColor === color.toUpperCase();
        return (
          <Pressable
            key={swatchColor}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={translateLabel({ key: `teams.color.${index}` })}
            onPress={() => onChange(swatchColor)}
            testID={`${testID}-${index}`}
            style={({ pressed }) => [
              styles.swatch,
              { backgroundColor: swatchColor },
              pressed && sharedStyles.pressed,
            ]}
          >
            {isSelected && <Icon name="check-bold" color={getTextColorOn(swatchColor)} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs + 2, columnGap: '1.9%' },
  swatch: {
    // Six to a row, and as wide in the last row as in the others.
    width: '15%',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
  },
});
