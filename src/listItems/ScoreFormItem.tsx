import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ChoiceChips } from '../components/ChoiceChips';
import { DurationFields } from '../components/DurationFields';
import { LEFT_TO_RIGHT, sharedStyles } from '../components/sharedStyles';
import { TextField } from '../components/TextField';
import { replaceItem } from '../domain/core/arrays';
import type { ScoreFormRow } from '../domain/engines/engine';
import { colors, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

interface ScoreFormItemProps {
  row: ScoreFormRow;
  sideNames: readonly string[];
  texts: readonly string[];
  isInvalid: boolean;
  onChange: (texts: string[]) => void;
}

/** One row of the Set Score form. Its fields are `set-score-<row id>-<index>`. */
export function ScoreFormItem({
  row,
  sideNames,
  texts,
  isInvalid,
  onChange,
}: ScoreFormItemProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const label = translateLabel(row.label, sideNames);
  const testID = `set-score-${row.id}`;
  const getFieldLabel = (index: number): string =>
    row.kind === 'perSide' ? `${label} · ${sideNames[index]}` : label;
  const choiceLabels =
    row.kind === 'side'
      ? sideNames
      : row.valueLabels?.map((valueLabel) => translateLabel(valueLabel, sideNames));

  if (choiceLabels) {
    const options = choiceLabels.map((choiceLabel, index) => ({
      label: choiceLabel,
      value: String(row.min + index),
    }));
    return (
      <>
        {texts.map((text, index) => (
          <ChoiceChips
            key={index}
            label={getFieldLabel(index)}
            options={options}
            value={text}
            onChange={(value) => onChange(replaceItem(texts, index, value))}
            testID={`${testID}-${index}`}
          />
        ))}
      </>
    );
  }

  const formatLimit = (limit: number): number | { durationMs: number } =>
    row.kind === 'duration' ? { durationMs: limit } : limit;
  const [minutes = '', seconds = ''] = texts;
  return (
    <View style={styles.item}>
      <AppText variant="label">{label}</AppText>
      {row.kind === 'duration' ? (
        <DurationFields
          draft={{ minutes, seconds }}
          onChange={(draft) => onChange([draft.minutes, draft.seconds])}
          testID={testID}
        />
      ) : (
        <View style={[sharedStyles.wrappingRow, LEFT_TO_RIGHT]}>
          {texts.map((text, index) => (
            <View key={index} style={styles.field}>
              <TextField
                label={getFieldLabel(index)}
                isLabelHidden
                value={text}
                onChangeText={(value) => onChange(replaceItem(texts, index, value))}
                inputMode="numeric"
                maxLength={6}
                selectTextOnFocus
                isCentered
                testID={`${testID}-${index}`}
              />
              {row.kind === 'perSide' && (
                <AppText variant="caption" isCentered numberOfLines={1}>
                  {sideNames[index]}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
      {isInvalid && (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {translate('common.outOfRange', { min: formatLimit(row.min), max: formatLimit(row.max) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  field: { flexGrow: 1, flexBasis: '40%' },
});
