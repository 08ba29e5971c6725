import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import { colors, darkColors, gradients, radii, spacing } from '../../theme/tokens';
import { formatNames } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface NextStepCardProps {
  caption: string;
  children: ReactNode;
  /** Buttons, each with `style={sharedStyles.fill}`. */
  actions?: ReactNode;
}

/** The dark card at the top of a competition that says what to do next. */
export function NextStepCard({ caption, children, actions }: NextStepCardProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients.scoring}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={styles.card}
      testID="next-step-card"
    >
      <AppText variant="captionBold" color={darkColors.label}>
        {caption}
      </AppText>
      {children}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </LinearGradient>
  );
}

/** Stands in place of the next step once there is a winner. `detail` names the following ranks. */
export function WinnerCard({ state, detail }: { state: CompetitionState; detail?: string }): ReactElement {
  const { translate } = useTranslator();
  const { competition, winnerIndexes } = state;
  const hasBracket = state.type === 'tournament' && state.bracket !== null;
  const caption = hasBracket
    ? translate('competitions.champion')
    : translate('competitions.winner', { count: winnerIndexes.length });
  return (
    <NextStepCard caption={caption}>
      <View style={sharedStyles.row}>
        <Icon name="trophy" size={40} color={darkColors.yellowCard} />
        <View style={sharedStyles.fill}>
          <AppText variant="display" color={colors.white} numberOfLines={3} testID="winner-name">
            {formatNames(competition, winnerIndexes)}
          </AppText>
          {detail ? <AppText color={colors.white}>{detail}</AppText> : null}
        </View>
      </View>
    </NextStepCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.scoring,
    borderColor: darkColors.gradientBorder,
    backgroundColor: darkColors.page,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
