import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { sharedStyles } from './sharedStyles';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each tab's `testID` is `<testID>-<value>`. */
  testID?: string;
}

export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
  testID = 'tab',
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.container}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={`${testID}-${option.value}`}
          style={({ pressed }) => [
            styles.tab,
            option.value === value && styles.selected,
            pressed && sharedStyles.pressed,
          ]}
        >
          <AppText
            variant="label"
            color={option.value === value ? colors.title : colors.body}
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', padding: 3, borderRadius: radii.scoring, backgroundColor: colors.inset },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.card },
});
