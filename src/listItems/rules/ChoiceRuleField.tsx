import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { sharedStyles } from '../../components/sharedStyles';
import { spacing } from '../../theme/tokens';
import type { RuleNames } from '../../translations/ruleRows';

/** More choices than this are behind a button. */
const MAX_INLINE_CHOICE_COUNT = 5;

interface ChoiceRuleFieldProps {
  names: RuleNames;
  choices: readonly string[];
  value: string;
  onChange: (value: string) => void;
  testID: string;
}

export function ChoiceRuleField({
  names,
  choices,
  value,
  onChange,
  testID,
}: ChoiceRuleFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isInline = choices.length <= MAX_INLINE_CHOICE_COUNT;

  function selectChoice(choice: string): void {
    setIsOpen(false);
    onChange(choice);
  }

  const chips = (
    <View role="radiogroup" aria-label={names.name} style={sharedStyles.wrappingRow}>
      {choices.map((choice) => (
        <Chip
          key={choice}
          label={names.formatChoice(choice)}
          isSelected={choice === value}
          onPress={() => selectChoice(choice)}
          testID={`${testID}-${choice}`}
        />
      ))}
    </View>
  );
  return (
    <View style={isInline ? styles.stacked : [sharedStyles.wrappingRow, styles.spread]}>
      <AppText variant="title">{names.name}</AppText>
      {isInline ? (
        chips
      ) : (
        <Button
          variant="secondary"
          icon="chevron-down"
          label={names.formatChoice(value)}
          accessibilityLabel={`${names.name}: ${names.formatChoice(value)}`}
          onPress={() => setIsOpen(true)}
          style={sharedStyles.shrink}
          testID={testID}
        />
      )}
      {isOpen && (
        <Dialog title={names.name} onClose={() => setIsOpen(false)}>
          {chips}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
});
