import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CurrentScore } from '../../components/CurrentScore';
import { sharedStyles } from '../../components/sharedStyles';
import { useClockReading } from '../../components/useClockReading';
import type { ClockState } from '../../domain/core/clock';
import { getClockToggleAction } from '../../domain/match/clockToggle';
import type { MatchSession } from '../../domain/match/session';
import { colors, darkColors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useMatchCommands } from '../useMatchCommands';

function ClockButton({ clock, onPress }: { clock: ClockState; onPress: () => void }): ReactElement {
  const { translate } = useTranslator();
  const reading = useClockReading(clock.perSide?.[clock.activeSideIndex ?? 0] ?? clock, { showTenths: true });
  const action = translate(clock.running ? 'control.stopClock' : 'control.startClock');
  return (
    <Button
      variant="light"
      icon={clock.running ? 'pause' : 'play'}
      label={`${action} · ${reading}`}
      accessibilityLabel={action}
      onPress={onPress}
      testID="clock-toggle-button"
    />
  );
}

/** The live score and the clock button, which stay above the Log during a match. */
export function PinnedScore({ session }: { session: MatchSession }): ReactElement {
  const { match, clock } = session;
  const { dispatchAction } = useMatchCommands(match.id);
  return (
    <View style={styles.bar} testID="pinned-score">
      <View style={[sharedStyles.content, styles.content]}>
        <CurrentScore session={session} color={colors.white} testID="log-score" />
        {session.hasGameClock && (
          <ClockButton clock={clock} onPress={() => dispatchAction(getClockToggleAction(session))} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: darkColors.page },
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
});
