import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { sharedStyles } from './sharedStyles';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Each chip's `testID` is `<testID>-<value>`. */
  testID: string;
}

/** A labelled choice of one among several chips. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={sharedStyles.wrappingRow}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
