import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import { getBallLabel } from '../../domain/engines/frames/snookerState';
import { getTextColorOn } from '../../theme/contrast';
import { getBallColor } from '../../theme/snookerColors';
import { colors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';

const BALL_SIZE = 34;

interface BallButtonProps {
  value: number;
  sideIndex: number;
  sideName: string;
}

/** Pots the snooker ball that is worth `value`. */
export function BallButton({ value, sideIndex, sideName }: BallButtonProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const ball = translateLabel(getBallLabel(value));
  const backgroundColor = getBallColor(value);
  return (
    <ActionButton
      variant="scoring"
      action={{ type: 'score', sideIndex, value }}
      accessibilityLabel={translate('frames.event.pot', { ball, side: sideName })}
      testID={`score-button-${sideIndex}-${value}`}
    >
      <View style={styles.face}>
        <View style={[styles.ball, sharedStyles.centered, { backgroundColor }]}>
          <AppText variant="heading" color={getTextColorOn(backgroundColor)} allowFontScaling={false}>
            {value}
          </AppText>
        </View>
        <AppText variant="label" color={colors.white} allowFontScaling={false}>
          {ball}
        </AppText>
      </View>
    </ActionButton>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ball: {
    width: BALL_SIZE,
    height: BALL_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.white,
  },
});
