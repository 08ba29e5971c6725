import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchSide } from '../domain/match/match';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { COMPACT_FONT_SCALE } from './fontScale';
import { LEFT_TO_RIGHT, sharedStyles } from './sharedStyles';
import { TeamBadge } from './TeamBadge';

/** With more sides than this, a race for example, the line is left out. */
const MAX_SIDE_COUNT = 8;

interface ScoreLineProps {
  sides: readonly MatchSide[];
  scoreTexts: readonly string[];
  color?: string;
  testID?: string;
}

/** The sides and their scores on one line, home on the left. */
export function ScoreLine({
  sides,
  scoreTexts,
  color = colors.title,
  testID,
}: ScoreLineProps): ReactElement | null {
  if (sides.length === 0 || sides.length > MAX_SIDE_COUNT) return null;
  if (sides.length !== 2) {
    return (
      <View style={[sharedStyles.wrappingRow, sharedStyles.centered, LEFT_TO_RIGHT]} testID={testID}>
        {sides.map(({ sideIndex, teamSnapshot }) => (
          <View
            key={sideIndex}
            accessible
            accessibilityLabel={`${teamSnapshot.name} ${scoreTexts[sideIndex]}`}
            role="img"
            style={sharedStyles.row}
          >
            <TeamBadge team={teamSnapshot} size={24} />
            <AppText variant="title" color={color} isLeftToRight>
              {scoreTexts[sideIndex]}
            </AppText>
          </View>
        ))}
      </View>
    );
  }
  const [home, away] = sides.map(({ sideIndex, teamSnapshot }) => (
    <View key={sideIndex} style={[styles.side, sideIndex === 1 && styles.awaySide]}>
      <TeamBadge team={teamSnapshot} size={28} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={sharedStyles.shrink}
      >
        {teamSnapshot.name}
      </AppText>
    </View>
  ));
  return (
    <View style={[sharedStyles.row, LEFT_TO_RIGHT]}>
      {home}
      <AppText
        variant="display"
        color={color}
        isLeftToRight
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID={testID}
      >
        {scoreTexts.join('–')}
      </AppText>
      {away}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  awaySide: { flexDirection: 'row-reverse' },
});
