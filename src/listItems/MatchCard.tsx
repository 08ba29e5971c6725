import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAdapters } from '../components/AdaptersContext';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon, toIconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Pill } from '../components/Pill';
import { sharedStyles } from '../components/sharedStyles';
import { TeamBadge } from '../components/TeamBadge';
import type { Tone } from '../components/tones';
import { isInProgress, type MatchSide } from '../domain/match/match';
import type { MatchSummary } from '../domain/match/summary';
import { getSport } from '../domain/sports/catalog';
import { colors, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

const MAX_SIDE_ROW_COUNT = 3;

const STATUS_TONES = {
  imported: 'neutral',
  inProgress: 'success',
  abandoned: 'warning',
  ended: 'accent',
} satisfies Record<string, Tone>;

function getStatus(summary: MatchSummary): keyof typeof STATUS_TONES {
  if (summary.source === 'imported') return 'imported';
  if (isInProgress(summary)) return 'inProgress';
  return summary.state === 'abandoned' ? 'abandoned' : 'ended';
}

/** Two sides keep their order. Of a larger field, the winner comes first. */
function getShownSides({ sides, winnerSideIndex }: MatchSummary): MatchSide[] {
  if (sides.length <= 2) return sides;
  const isWinner = (side: MatchSide): boolean => side.sideIndex === winnerSideIndex;
  return [...sides.filter(isWinner), ...sides.filter((side) => !isWinner(side))].slice(0, MAX_SIDE_ROW_COUNT);
}

function SideRow({ side, summary }: { side: MatchSide; summary: MatchSummary }): ReactElement {
  const hasLost = summary.winnerSideIndex !== null && summary.winnerSideIndex !== side.sideIndex;
  const color = hasLost ? colors.caption : colors.title;
  return (
    <View style={sharedStyles.row}>
      <TeamBadge team={side.teamSnapshot} size={24} />
      <View style={styles.name}>
        <AppText
          variant={hasLost ? 'large' : 'title'}
          color={color}
          numberOfLines={1}
          style={sharedStyles.shrink}
        >
          {side.teamSnapshot.name}
        </AppText>
      </View>
      <AppText variant="heading" color={color} isLeftToRight>
        {summary.scoreTexts[side.sideIndex]}
      </AppText>
    </View>
  );
}

interface MatchCardProps {
  summary: MatchSummary;
  onPress: (summary: MatchSummary) => void;
  /** Adds a menu button. */
  onOpenMenu?: (summary: MatchSummary) => void;
}

export const MatchCard = memo(function MatchCard({
  summary,
  onPress,
  onOpenMenu,
}: MatchCardProps): ReactElement {
  const { translate, translateLabel, formatRelativeDate } = useTranslator();
  const { time } = useAdapters();
  const sport = getSport(summary.sportId);
  const status = getStatus(summary);
  const shownSides = getShownSides(summary);
  const hiddenSideCount = summary.sides.length - shownSides.length;
  const caption = `${translateLabel({ key: sport.nameKey })} · ${formatRelativeDate(summary.createdAt, time.getNowMs())}`;
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        onPress={() => onPress(summary)}
        style={({ pressed }) => [styles.content, pressed && sharedStyles.pressed]}
        testID={`match-card-${summary.id}`}
      >
        <View style={[sharedStyles.row, onOpenMenu && styles.besideMenuButton]}>
          <Icon name={toIconName(sport.icon)} size={16} color={colors.body} />
          <AppText variant="caption" style={sharedStyles.fill}>
            {caption}
          </AppText>
          <Pill label={translate(`setup.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        {shownSides.map((side) => (
          <SideRow key={side.sideIndex} side={side} summary={summary} />
        ))}
        {hiddenSideCount > 0 && (
          <AppText variant="caption">{translate('setup.home.moreSides', { count: hiddenSideCount })}</AppText>
        )}
      </Pressable>
      {onOpenMenu && (
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-vertical"
            color={colors.body}
            accessibilityLabel={translate('setup.history.options', { match: caption })}
            onPress={() => onOpenMenu(summary)}
            testID={`match-menu-${summary.id}`}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: spacing.xs, padding: spacing.md },
  name: { flex: 1, flexDirection: 'row' },
  besideMenuButton: { paddingEnd: spacing.xl + spacing.xs },
  menuButton: { position: 'absolute', top: 0, end: 0 },
});
