import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { sharedStyles } from '../../components/sharedStyles';
import type { Competition } from '../../domain/competitions/competition';
import {
  canEnterResult,
  getDisplayStatus,
  type Fixture,
  type FixtureStatus,
} from '../../domain/competitions/fixture';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatFixture, joinCaptions } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import { FixtureSides } from './FixtureSides';

const STATUS_COLORS: Record<FixtureStatus, string> = {
  bye: colors.border,
  waiting: colors.border,
  ready: colors.primary,
  live: colors.success,
  needsDecider: colors.danger,
  played: colors.caption,
};

export interface FixtureActions {
  /** Opens the result form. */
  onOpen: (fixture: Fixture) => void;
  /** Starts or resumes the linked match. */
  onPlay: (fixture: Fixture) => void;
}

interface FixtureCardProps extends FixtureActions {
  competition: Competition;
  fixture: Fixture;
  /** The group, round, time or court. */
  caption: string;
}

export const FixtureCard = memo(function FixtureCard({
  competition,
  fixture,
  caption,
  onOpen,
  onPlay,
}: FixtureCardProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { status } = fixture;
  const description = formatFixture(competition, fixture, translator);
  const statusText = joinCaptions([translate(`competitions.status.${getDisplayStatus(fixture)}`), caption]);
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        accessibilityLabel={`${description}, ${statusText}`}
        disabled={!canEnterResult(fixture)}
        onPress={() => onOpen(fixture)}
        style={({ pressed }) => [styles.content, pressed && sharedStyles.pressed]}
        testID={`fixture-${fixture.id}`}
      >
        <View style={sharedStyles.row}>
          <View style={[styles.statusDot, { backgroundColor: STATUS_COLORS[status] }]} />
          <AppText variant="caption" style={sharedStyles.fill}>
            {statusText}
          </AppText>
        </View>
        <FixtureSides competition={competition} fixture={fixture} />
      </Pressable>
      {(status === 'ready' || status === 'live') && (
        <View style={styles.playButton}>
          <IconButton
            icon="play"
            color={colors.primary}
            isOutlined
            accessibilityLabel={translate(
              `competitions.${status === 'live' ? 'resumeFixture' : 'playFixture'}`,
              {
                fixture: description,
              },
            )}
            onPress={() => onPlay(fixture)}
            testID={`play-${fixture.id}`}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  statusDot: { width: 8, height: 8, borderRadius: radii.pill },
  playButton: { paddingEnd: spacing.md },
});
