import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LEFT_TO_RIGHT, sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import { sumItems } from '../../domain/core/arrays';
import { listLeadingPlayers, type MatchReport, type ReportSide } from '../../fileFormats/matchReport';
import { colors, darkColors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ResultBackdrop } from './ResultBackdrop';
import { ResultHeadline } from './ResultHeadline';

const MAX_SIDE_COUNT = 8;
/** The width for period columns on a 360 pt phone, and the width of a character and of a column's gap. */
const PERIODS_WIDTH = 250;
const CHARACTER_WIDTH = 7;
const COLUMN_GAP = 8;

/** The image is the same at every font scale. */
function CardText(textProps: AppTextProps): ReactElement {
  return (
    <AppText variant="caption" color={colors.white} isCentered allowFontScaling={false} {...textProps} />
  );
}

/** Null when the periods do not fit across the card. */
function PeriodScores({ headings, sides }: { headings: string[]; sides: ReportSide[] }): ReactElement | null {
  const columns = headings.map((heading, index) => [
    heading,
    ...sides.map((side) => side.periodTexts[index] ?? ''),
  ]);
  const widths = columns.map(
    (texts) => Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH + COLUMN_GAP,
  );
  if (columns.length === 0 || sumItems(widths) > PERIODS_WIDTH) return null;
  return (
    <View style={styles.periods}>
      <View>
        <View style={styles.cell} />
        {sides.map(({ sideIndex, team }) => (
          <View key={sideIndex} style={styles.cell}>
            <TeamBadge team={team} size={18} />
          </View>
        ))}
      </View>
      {columns.map((texts, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {texts.map((text, rowIndex) => (
            <View key={rowIndex} style={styles.cell}>
              <CardText variant={rowIndex === 0 ? 'caption' : 'label'} isLeftToRight={rowIndex > 0}>
                {text}
              </CardText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Each side's leading players, under that side. */
function LeadingPlayers({ report }: { report: MatchReport }): ReactElement | null {
  const columns = report.sides.map((side) => listLeadingPlayers(report, side));
  if (columns.every((players) => players.length === 0)) return null;
  return (
    <View>
      <CardText color={darkColors.label}>{report.tallyHeadings[0]}</CardText>
      <View style={[styles.players, LEFT_TO_RIGHT]}>
        {columns.map((players, sideIndex) => (
          <View key={sideIndex} style={sharedStyles.fill}>
            {players.map(({ playerId, name, tallies }) => (
              <View key={playerId} style={[styles.player, sideIndex === 1 && styles.awayPlayer]}>
                <CardText numberOfLines={1} style={sharedStyles.shrink}>
                  {name}
                </CardText>
                <CardText variant="label">{tallies[0]}</CardText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

/** The picture that Share captures. */
export function Scorecard({ report }: { report: MatchReport }): ReactElement {
  const { translate } = useTranslator();
  return (
    <ResultBackdrop report={report} style={styles.card}>
      <CardText variant="captionBold">{report.caption}</CardText>
      <ResultHeadline report={report} maxSideCount={MAX_SIDE_COUNT} allowFontScaling={false} />
      {report.resultText !== '' && (
        <CardText variant="label" color={darkColors.yellowCard}>
          {report.resultText}
        </CardText>
      )}
      {report.headToHead && <PeriodScores headings={report.periodHeadings} sides={report.sides} />}
      {report.headToHead && <LeadingPlayers report={report} />}
      <View style={[sharedStyles.row, sharedStyles.centered, styles.brand]}>
        <Icon name="scoreboard-outline" size={14} color={darkColors.label} />
        <CardText color={darkColors.label}>{translate('common.appName')}</CardText>
      </View>
    </ResultBackdrop>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 220,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  periods: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: darkColors.headerButton,
  },
  column: { flexGrow: 1, alignItems: 'center' },
  cell: { height: 22, justifyContent: 'center' },
  players: { flexDirection: 'row', gap: spacing.xl },
  player: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  awayPlayer: { flexDirection: 'row-reverse' },
  brand: { gap: spacing.xs },
});
