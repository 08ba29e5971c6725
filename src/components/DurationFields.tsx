import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../theme/tokens';
import type { DurationDraft } from '../translations/parseNumbers';
import { useTranslator } from '../translations/TranslatorContext';
import { AppText } from './AppText';
import { LEFT_TO_RIGHT, sharedStyles } from './sharedStyles';
import { TextField } from './TextField';

const PARTS = ['minutes', 'seconds'] as const;

interface DurationFieldsProps {
  draft: DurationDraft;
  onChange: (draft: DurationDraft) => void;
  error?: string | null;
  /** The fields are `<testID>-minutes` and `<testID>-seconds`. */
  testID: string;
}

/** Minutes and seconds side by side, since a phone's number pad has no colon. */
export function DurationFields({ draft, onChange, error, testID }: DurationFieldsProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <View>
      <View style={[sharedStyles.row, LEFT_TO_RIGHT]}>
        {PARTS.map((part) => (
          <TextField
            key={part}
            label={translate(`common.${part}`)}
            value={draft[part]}
            onChangeText={(text) => onChange({ ...draft, [part]: text })}
            inputMode={part === 'minutes' ? 'numeric' : 'decimal'}
            maxLength={5}
            selectTextOnFocus
            isCentered
            isInvalid={Boolean(error)}
            style={sharedStyles.fill}
            testID={`${testID}-${part}`}
          />
        ))}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
