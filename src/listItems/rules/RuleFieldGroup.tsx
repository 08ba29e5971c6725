import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { sharedStyles } from '../../components/sharedStyles';
import { colors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

interface RuleFieldGroupProps<Item> {
  name: string;
  items: readonly Item[];
  limits: { minLength: number; maxLength: number };
  renderItem: (item: Item, index: number) => ReactNode;
  onAppend: () => void;
  onChange: (items: Item[]) => void;
  testID: string;
}

/** The items of a list rule or the rows of a table rule, with buttons that keep their count within `limits`. */
export function RuleFieldGroup<Item>({
  name,
  items,
  limits,
  renderItem,
  onAppend,
  onChange,
  testID,
}: RuleFieldGroupProps<Item>): ReactElement {
  const { translate } = useTranslator();
  return (
    <View style={styles.group}>
      <View style={sharedStyles.row}>
        <AppText variant="title" style={sharedStyles.fill}>
          {name}
        </AppText>
        {items.length < limits.maxLength && (
          <Button
            variant="text"
            icon="plus"
            label={translate('setup.rules.addItem')}
            accessibilityLabel={translate('setup.rules.addItemTo', { name })}
            onPress={onAppend}
            testID={`${testID}-add`}
          />
        )}
      </View>
      {items.length === 0 && <AppText variant="caption">{translate('setup.rules.none')}</AppText>}
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          {renderItem(item, index)}
          {items.length > limits.minLength && (
            <Button
              variant="text"
              icon="close"
              label={translate('setup.rules.removeItem')}
              accessibilityLabel={translate('setup.rules.removeItemFrom', { name, position: index + 1 })}
              onPress={() => onChange(items.filter((_, otherIndex) => otherIndex !== index))}
              style={styles.removeButton}
              testID={`${testID}-${index}-remove`}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  item: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.inset },
  removeButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
