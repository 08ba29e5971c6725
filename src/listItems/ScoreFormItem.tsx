import type { ReactElement, ReactNode } from 'react';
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

function ScoreFormLine({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={sharedStyles.row}>
      <AppText variant="label" style={sharedStyles.fill}>
        {label}
      </AppText>
      <View style={[sharedStyles.row, styles.fields, LEFT_TO_RIGHT]}>{children}</View>
    </View>
  );
}

/** The names of two sides, above their columns of fields. */
export function ScoreFormHeading({ sideNames }: { sideNames: readonly string[] }): ReactElement {
  return (
    <ScoreFormLine label="">
      {sideNames.map((sideName, sideIndex) => (
        <AppText key={sideIndex} variant="captionBold" isCentered numberOfLines={1} style={sharedStyles.fill}>
          {sideName}
        </AppText>
      ))}
    </ScoreFormLine>
  );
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
  const fields = texts.map((text, index) => (
    <TextField
      key={index}
      label={getFieldLabel(index)}
      isLabelHidden
      value={text}
      onChangeText={(value) => onChange(replaceItem(texts, index, value))}
      inputMode="numeric"
      maxLength={6}
      selectTextOnFocus
      isCentered
      isInvalid={isInvalid}
      style={sharedStyles.fill}
      testID={`${testID}-${index}`}
    />
  ));
  return (
    <View style={styles.item}>
      {row.kind === 'duration' && (
        <>
          <AppText variant="label">{label}</AppText>
          <DurationFields
            draft={{ minutes, seconds }}
            onChange={(draft) => onChange([draft.minutes, draft.seconds])}
            testID={testID}
          />
        </>
      )}
      {row.kind !== 'duration' && fields.length <= 2 && <ScoreFormLine label={label}>{fields}</ScoreFormLine>}
      {row.kind !== 'duration' &&
        fields.length > 2 &&
        fields.map((field, index) => (
          <ScoreFormLine key={index} label={getFieldLabel(index)}>
            {field}
          </ScoreFormLine>
        ))}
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
  fields: { flex: 1.5 },
});
