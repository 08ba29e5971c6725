import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { COMPACT_FONT_SCALE } from '../../components/fontScale';
import { Icon, toIconName } from '../../components/Icon';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import type { MatchReport, ReportSide } from '../../fileFormats/matchReport';
import { colors, darkColors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

const BADGE_SIZE = 52;
const MAX_SCORE_FONT_SIZE = 50;
/** The width for the score on a 360 pt phone, and the width of an average score character in ems. */
const SCORE_WIDTH = 146;
const CHARACTER_EMS = 0.52;

interface ResultHeadlineProps {
  report: MatchReport;
  /** How many sides are listed when the match is not head to head. */
  maxSideCount: number;
  /** False where the text is part of an image. */
  allowFontScaling?: boolean;
  testID?: string;
}

function HeadToHead({
  sides: [home, away],
  allowFontScaling,
  testID,
}: { sides: [ReportSide, ReportSide] } & Pick<
  ResultHeadlineProps,
  'allowFontScaling' | 'testID'
>): ReactElement {
  const characterCount = home.scoreText.length + away.scoreText.length + 2;
  const fontSize = Math.min(MAX_SCORE_FONT_SIZE, SCORE_WIDTH / (characterCount * CHARACTER_EMS));
  const getScoreStyle = (opponent: ReportSide): object => ({
    color: opponent.isWinner ? darkColors.muted : colors.white,
  });
  return (
    <View style={LEFT_TO_RIGHT}>
      <View style={styles.scoreRow}>
        <TeamBadge team={home.team} size={BADGE_SIZE} />
        <AppText
          variant="display"
          color={darkColors.muted}
          isCentered
          isLeftToRight
          allowFontScaling={false}
          style={[sharedStyles.fill, { fontSize }]}
          testID={testID}
        >
          <Text style={getScoreStyle(away)}>{home.scoreText}</Text>
          {' – '}
          <Text style={getScoreStyle(home)}>{away.scoreText}</Text>
        </AppText>
        <TeamBadge team={away.team} size={BADGE_SIZE} />
      </View>
      <View style={styles.nameRow}>
        {[home, away].map(({ sideIndex, name }) => (
          <AppText
            key={sideIndex}
            variant="label"
            color={colors.white}
            isCentered
            allowFontScaling={allowFontScaling}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** The score on a dark surface: one line for two sides, a list for more, and the name of a board without sides. */
export function ResultHeadline({
  report,
  maxSideCount,
  allowFontScaling = true,
  testID,
}: ResultHeadlineProps): ReactElement {
  const { translate } = useTranslator();
  const { headToHead, sides } = report;
  const textProps = { color: colors.white, allowFontScaling };
  if (headToHead)
    return <HeadToHead sides={headToHead} allowFontScaling={allowFontScaling} testID={testID} />;
  if (sides.length === 0) {
    return (
      <View style={sharedStyles.centered} testID={testID}>
        <Icon name={toIconName(report.sportIcon)} size={BADGE_SIZE} color={colors.white} />
        <AppText variant="display" isCentered {...textProps}>
          {report.sportName}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.sideList} testID={testID}>
      {sides.slice(0, maxSideCount).map(({ sideIndex, team, name, scoreText, isWinner }) => (
        <View key={sideIndex} style={sharedStyles.row}>
          <TeamBadge team={team} size={28} />
          <View style={[sharedStyles.row, sharedStyles.fill]}>
            <AppText
              variant={isWinner ? 'title' : 'large'}
              numberOfLines={1}
              style={sharedStyles.shrink}
              {...textProps}
            >
              {name}
            </AppText>
            {isWinner && <Icon name="trophy" size={16} color={darkColors.yellowCard} />}
          </View>
          <AppText variant="heading" isLeftToRight {...textProps}>
            {scoreText}
          </AppText>
        </View>
      ))}
      {sides.length > maxSideCount && (
        <AppText variant="caption" isCentered {...textProps}>
          {translate('report.moreSides', { count: sides.length - maxSideCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  nameRow: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { minWidth: BADGE_SIZE + 2 * spacing.sm, maxWidth: '47%' },
  sideList: { gap: spacing.xs, paddingVertical: spacing.xs },
});
