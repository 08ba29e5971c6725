import type { ReactElement } from 'react';
import { sharedStyles } from '../../components/sharedStyles';
import { TextField } from '../../components/TextField';
import { useTranslator } from '../../translations/TranslatorContext';

/** The whole number of yards in `text`, or null unless it is from 1 to `maxYards`. */
export function parseYards(text: string, maxYards: number): number | null {
  const yards = Number(text);
  return Number.isInteger(yards) && yards >= 1 && yards <= maxYards ? yards : null;
}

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
  const isInvalid = (isRequired || text !== '') && parseYards(text, maxYards) === null;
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
