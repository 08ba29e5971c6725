import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { useIsFontLarge } from './fontScale';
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
  const isFontLarge = useIsFontLarge();
  return (
    <View role="tablist" style={[styles.container, isFontLarge && styles.wrapping]}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={`${testID}-${option.value}`}
          style={({ pressed }) => [
            styles.tab,
            isFontLarge ? styles.fittedTab : sharedStyles.fill,
            option.value === value && styles.selected,
            pressed && sharedStyles.pressed,
          ]}
        >
          <AppText
            variant="label"
            color={option.value === value ? colors.title : colors.body}
            isCentered
            numberOfLines={2}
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
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.transparent,
  },
  wrapping: { flexWrap: 'wrap' },
  fittedTab: { flexGrow: 1, minWidth: '34%', maxWidth: '100%' },
  selected: { borderColor: colors.border, backgroundColor: colors.card },
});
