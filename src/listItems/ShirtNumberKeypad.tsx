import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { LEFT_TO_RIGHT } from '../components/sharedStyles';
import { MAX_SHIRT_NUMBER } from '../domain/core/fieldSchemas';
import { colors } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { CreditTile } from './CreditTile';

const MAX_DIGIT_COUNT = String(MAX_SHIRT_NUMBER).length;

interface ShirtNumberKeypadProps {
  digits: string;
  onChange: (digits: string) => void;
  onConfirm: (number: number) => void;
}

/** Two rows of keys. The system keyboard would cover the clock and the scoring buttons. */
export function ShirtNumberKeypad({ digits, onChange, onConfirm }: ShirtNumberKeypadProps): ReactElement {
  const { translate } = useTranslator();
  const renderDigit = (digit: string): ReactElement => (
    <CreditTile
      key={digit}
      accessibilityLabel={digit}
      isDisabled={digits.length >= MAX_DIGIT_COUNT}
      onPress={() => onChange(digits + digit)}
      testID={`credit-digit-${digit}`}
    >
      <AppText variant="heading" allowFontScaling={false}>
        {digit}
      </AppText>
    </CreditTile>
  );
  return (
    <View style={[styles.keys, LEFT_TO_RIGHT]}>
      {[...'12345'].map(renderDigit)}
      <CreditTile
        accessibilityLabel={translate('teams.credit.deleteDigit')}
        isDisabled={digits === ''}
        onPress={() => onChange(digits.slice(0, -1))}
        testID="credit-backspace-button"
      >
        <Icon name="backspace-outline" />
      </CreditTile>
      {[...'67890'].map(renderDigit)}
      <CreditTile
        accessibilityLabel={translate('teams.credit.confirmNumber')}
        isDisabled={digits === ''}
        onPress={() => onConfirm(Number(digits))}
        style={styles.confirmKey}
        testID="credit-number-button"
      >
        <Icon name="check-bold" color={colors.white} />
      </CreditTile>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  confirmKey: { borderColor: colors.black, backgroundColor: colors.black },
});
