import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useIsFontLarge } from '../components/fontScale';
import { IconButton } from '../components/IconButton';
import { Pill } from '../components/Pill';
import { LEFT_TO_RIGHT, sharedStyles } from '../components/sharedStyles';
import { TeamBadge } from '../components/TeamBadge';
import { useTimedValue } from '../components/useClockReading';
import { getReadingMs, type ClockState } from '../domain/core/clock';
import { getSideNames, type TeamSnapshot } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { colors, darkColors, gradients, radii, spacing } from '../theme/tokens';
import { formatClock } from '../translations/formatClock';
import { useTranslator } from '../translations/TranslatorContext';

/** A longer score or name gives each side a row of its own. */
const MAX_INLINE_SCORE_LENGTH = '100–99'.length;
const MAX_INLINE_NAME_LENGTH = 10;
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

function ClockPill({ clock }: { clock: ClockState }): ReactElement {
  const { translate } = useTranslator();
  const timer = clock.perSide?.[clock.activeSideIndex ?? 0] ?? clock;
  // Home stays mounted below Control, where this clock must not redraw.
  const isVisible = useIsFocused();
  const reading = useTimedValue(
    (nowMs) => formatClock(getReadingMs(timer, nowMs), timer.direction, { showHours: true }),
    isVisible && timer.running,
  );
  return (
    <Pill
      tone={clock.running ? 'live' : 'neutral'}
      label={translate(clock.running ? 'setup.home.running' : 'setup.home.paused', { reading })}
    />
  );
}

function SideName({ team, isReversed }: { team: TeamSnapshot; isReversed?: boolean }): ReactElement {
  return (
    <View style={[sharedStyles.row, sharedStyles.fill, isReversed && styles.reversed]}>
      <TeamBadge team={team} size={36} />
      <AppText variant="label" color={colors.white} numberOfLines={2} style={sharedStyles.shrink}>
        {team.name}
      </AppText>
    </View>
  );
}

function TwoSideScore({
  teams: [home, away],
  scoreTexts,
}: {
  teams: [TeamSnapshot, TeamSnapshot];
  scoreTexts: readonly string[];
}): ReactElement {
  const isFontLarge = useIsFontLarge();
  const scoreLine = scoreTexts.some(Boolean) ? scoreTexts.join('–') : '–';
  const nameLength = Math.max(home.name.length, away.name.length);
  if (isFontLarge || scoreLine.length > MAX_INLINE_SCORE_LENGTH || nameLength > MAX_INLINE_NAME_LENGTH) {
    return (
      <View style={styles.sideRows} testID="resume-score">
        {[home, away].map((team, sideIndex) => (
          <View key={sideIndex} style={sharedStyles.row}>
            <SideName team={team} />
            <AppText variant="display" color={colors.white} isLeftToRight>
              {scoreTexts[sideIndex]}
            </AppText>
          </View>
        ))}
      </View>
    );
  }
  return (
    <View style={[sharedStyles.row, LEFT_TO_RIGHT]}>
      <SideName team={home} />
      <AppText variant="display" color={colors.white} isLeftToRight testID="resume-score">
        {scoreLine}
      </AppText>
      <SideName team={away} isReversed />
    </View>
  );
}

interface ResumeBannerProps {
  session: MatchSession;
  onResume: () => void;
  onDismiss: () => void;
}

export function ResumeBanner({ session, onResume, onDismiss }: ResumeBannerProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { match, sport, state, rules } = session;
  const [home, away] = match.sides;
  const { scoreTexts } = sport.engine.getRunningScore(state, rules);
  const isFontLarge = useIsFontLarge();
  const clockPill = session.hasGameClock && <ClockPill clock={session.clock} />;
  const sportName = translateLabel({ key: sport.nameKey });
  return (
    <LinearGradient
      colors={gradients.scoring}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.banner}
      testID="resume-banner"
    >
      <View style={[sharedStyles.row, styles.titleRow]}>
        <View style={sharedStyles.fill}>
          <AppText role="heading" variant="title" color={colors.white}>
            {translate('setup.home.resumeTitle')}
          </AppText>
          <AppText variant="caption" color={darkColors.label}>
            {sportName}
          </AppText>
        </View>
        {!isFontLarge && clockPill}
        <IconButton
          icon="close"
          color={colors.white}
          accessibilityLabel={translate('setup.home.dismiss')}
          onPress={onDismiss}
          testID="dismiss-resume-button"
        />
      </View>
      {isFontLarge && clockPill && <View style={sharedStyles.row}>{clockPill}</View>}
      {home && away && match.sides.length === 2 ? (
        <TwoSideScore teams={[home.teamSnapshot, away.teamSnapshot]} scoreTexts={scoreTexts} />
      ) : (
        home && (
          <AppText variant="label" color={colors.white} numberOfLines={2}>
            {getSideNames(match).join(' · ')}
          </AppText>
        )
      )}
      <Button
        variant="light"
        label={translate('setup.home.resume')}
        onPress={onResume}
        testID="resume-button"
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.scoring,
    borderColor: darkColors.gradientBorder,
  },
  titleRow: { marginVertical: -spacing.xs, marginEnd: -spacing.sm, gap: spacing.xs },
  sideRows: { gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
});
