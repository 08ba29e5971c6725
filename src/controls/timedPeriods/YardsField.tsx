import type { ReactElement } from 'react';
import { sharedStyles } from '../../components/sharedStyles';
import { TextField } from '../../components/TextField';
import { parseWholeNumber } from '../../translations/parseNumbers';
import { useTranslator } from '../../translations/TranslatorContext';

interface YardsFieldProps {
  label: string;
  text: string;
  maxYards: number;
  /** True when an empty field is an error. */
  isRequired: boolean;
  onChangeText: (text: string) => void;
  testID: string;
}

export function YardsField({
  label,
  text,
  maxYards,
  isRequired,
  onChangeText,
  testID,
}: YardsFieldProps): ReactElement {
  const { translate } = useTranslator();
  const isInvalid = (isRequired || text !== '') && parseWholeNumber(text, 1, maxYards) === null;
  return (
    <TextField
      label={label}
      value={text}
      onChangeText={onChangeText}
      keyboardType="number-pad"
      maxLength={3}
      selectTextOnFocus
      error={isInvalid ? translate('timedPeriods.control.rangeError', { min: 1, max: maxYards }) : null}
      style={sharedStyles.fill}
      testID={testID}
    />
  );
}
