import { startTransition, useOptimistic, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, fontSizes, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { AppText, MAX_FONT_SCALES } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Shown above the field unless `isLabelHidden`, and always its accessible name. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  /** Marks the field while its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  icon?: IconName;
  /** A unit or button inside the field, at the end edge. */
  trailing?: ReactNode;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  trailing,
  isCentered,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { isRightToLeft } = useTranslator();
  const [isFocused, setIsFocused] = useState(false);
  // Inside a Portal, `value` arrives one commit after the keystroke. TextInput would write the stale value back to
  // the native field in between, which moves the caret and drops characters.
  const [shownValue, showTypedText] = useOptimistic(value);
  // Unlike Text, TextInput does not flip `textAlign` in a right-to-left layout.
  const startAlignment = isRightToLeft ? 'right' : 'left';
  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.caption} />}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.caption}
          maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          {...inputProps}
          value={shownValue}
          onChangeText={(text) => {
            startTransition(() => showTypedText(text));
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { textAlign: isCentered ? 'center' : startAlignment },
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {error}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: fontSizes.label,
    color: colors.title,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, paddingVertical: spacing.sm, textAlignVertical: 'top' },
});
