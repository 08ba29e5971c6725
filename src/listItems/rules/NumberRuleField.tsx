import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { COMPACT_FONT_SCALE, useIsFontLarge } from '../../components/fontScale';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { TextField } from '../../components/TextField';
import { replaceItem } from '../../domain/core/arrays';
import {
  createNumberDraft,
  getLimitParameters,
  getNumberError,
  parseNumberDraft,
  type NumberDraft,
} from '../../domain/sports/ruleDraft';
import { colors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

interface NumberRuleFieldProps {
  name: string;
  draft: NumberDraft;
  onChange: (draft: NumberDraft) => void;
  /** An integer's input has this `testID`; a duration's inputs have `<testID>-<unit>`. */
  testID: string;
}

/** The nearest allowed value `step` away from the draft's value. */
function getSteppedValue(draft: NumberDraft, step: number): number {
  const value = (parseNumberDraft(draft) || 0) + step;
  if (draft.canBeOff && step < 0 && value < draft.min) return 0;
  return Math.min(draft.max, Math.max(draft.min, value));
}

/** An integer between step buttons, or a duration as one input for each unit. */
export function NumberRuleField({ name, draft, onChange, testID }: NumberRuleFieldProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const isFontLarge = useIsFontLarge();
  const error = getNumberError(draft);

  function renderStepButton(step: 1 | -1): ReactElement | null {
    if (draft.kind !== 'integer') return null;
    const value = getSteppedValue(draft, step);
    return (
      <IconButton
        icon={step > 0 ? 'plus' : 'minus'}
        color={colors.primary}
        isOutlined
        isDisabled={value === parseNumberDraft(draft)}
        accessibilityLabel={translate(step > 0 ? 'setup.rules.increase' : 'setup.rules.decrease', { name })}
        onPress={() => onChange(createNumberDraft(draft, value))}
        testID={`${testID}-${step > 0 ? 'increase' : 'decrease'}`}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={[sharedStyles.wrappingRow, styles.row]}>
        <View style={[styles.name, isFontLarge && styles.nameAboveInputs]}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption">
            {translate(
              draft.canBeOff ? 'setup.rules.limitsOrOff' : 'setup.rules.limits',
              getLimitParameters(draft),
            )}
          </AppText>
        </View>
        <View style={[styles.inputs, LEFT_TO_RIGHT]}>
          {renderStepButton(-1)}
          {draft.parts.map(({ unit, text }, index) => (
            <View key={unit}>
              <TextField
                label={unit === 'count' ? name : `${name}, ${translate(`setup.rules.unit.${unit}`)}`}
                isLabelHidden
                isCentered
                value={text}
                onChangeText={(newText) =>
                  onChange({ ...draft, parts: replaceItem(draft.parts, index, { unit, text: newText }) })
                }
                keyboardType={draft.min < 0 ? 'numbers-and-punctuation' : 'number-pad'}
                maxLength={6}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                isInvalid={error !== null}
                selectTextOnFocus
                style={styles.input}
                testID={unit === 'count' ? testID : `${testID}-${unit}`}
              />
              {unit !== 'count' && (
                <AppText aria-hidden variant="caption" isCentered maxFontSizeMultiplier={1.2}>
                  {translate(`setup.rules.unit.${unit}`)}
                </AppText>
              )}
            </View>
          ))}
          {renderStepButton(1)}
        </View>
      </View>
      {error && <Notice tone="danger" message={translateLabel(error)} testID={`${testID}-error`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexBasis: 100 },
  nameAboveInputs: { flexBasis: '100%' },
  inputs: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { width: 72 },
});
