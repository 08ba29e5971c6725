import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import type { Competition } from '../../domain/competitions/competition';
import type { Fixture } from '../../domain/competitions/fixture';
import { colors, spacing } from '../../theme/tokens';
import { formatSideScore, formatSlot } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';

const BADGE_SIZE = 24;

interface FixtureSidesProps {
  competition: Competition;
  fixture: Fixture;
  isOnDark?: boolean;
}

/** A row for each side of a fixture, with its score. The loser and an unknown opponent are muted. */
export function FixtureSides({ competition, fixture, isOnDark }: FixtureSidesProps): ReactElement {
  const translator = useTranslator();
  return (
    <View style={styles.sides}>
      {fixture.slots.map((slot, sideIndex) => {
        const team = typeof slot === 'number' ? competition.participants[slot]?.teamSnapshot : undefined;
        const isMuted = !team || fixture.result?.winnerSideIndex === 1 - sideIndex;
        const lightColor = isMuted ? colors.caption : colors.title;
        const color = isOnDark ? colors.white : lightColor;
        return (
          <View key={sideIndex} style={[sharedStyles.row, styles.side]}>
            {team ? (
              <TeamBadge team={team} size={BADGE_SIZE} />
            ) : (
              <View style={[styles.emptyBadge, slot === 'bye' ? styles.byeBadge : styles.undecidedBadge]} />
            )}
            <View style={styles.name}>
              <AppText
                variant={isMuted ? 'large' : 'title'}
                color={color}
                numberOfLines={1}
                style={sharedStyles.shrink}
              >
                {formatSlot(competition, slot, translator)}
              </AppText>
            </View>
            <AppText variant="heading" color={color} isLeftToRight>
              {fixture.liveScores?.[sideIndex] ?? formatSideScore(fixture, sideIndex, translator)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { gap: spacing.xs / 2 },
  side: { minHeight: 30 },
  name: { flex: 1, flexDirection: 'row' },
  emptyBadge: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: 5 },
  byeBadge: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldBorder },
  undecidedBadge: { backgroundColor: colors.border },
});
