import type { ReactElement } from 'react';
import { colors } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { COMPACT_FONT_SCALE } from './fontScale';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField({ placeholder, value, onChangeText, testID }: SearchFieldProps): ReactElement {
  const { translate } = useTranslator();
  const clearButton = (
    <IconButton
      icon="close"
      color={colors.caption}
      accessibilityLabel={translate('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      icon="magnify"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
      testID={testID}
    />
  );
}
