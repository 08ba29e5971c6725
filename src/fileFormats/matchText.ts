import { isolateForeignScript, isolateLeftToRight } from '../translations/bidirectionalText';
import type { Translator } from '../translations/translator';
import { listLeadingPlayers, type MatchReport, type ReportSide } from './matchReport';

const RIGHT_TO_LEFT_MARK = '\u200F';
const MAX_PERIOD_COUNT = 12;

/** Home on the left, as on the board, with each name beside its own score in either direction. */
function formatScoreLine([home, away]: [ReportSide, ReportSide], { isRightToLeft }: Translator): string {
  const [homeName, awayName] = [home, away].map((side) => isolateForeignScript(side.team.name, false));
  const line = `${homeName} ${home.scoreText}–${away.scoreText} ${awayName}`;
  return isRightToLeft ? isolateLeftToRight(line) : line;
}

function formatPeriodLines({ periodHeadings, sides }: MatchReport, { formatScores }: Translator): string[] {
  if (periodHeadings.length > MAX_PERIOD_COUNT) return [];
  return periodHeadings.map(
    (heading, index) => `${heading}: ${formatScores(sides.map((side) => side.periodTexts[index] ?? ''))}`,
  );
}

function formatLeaderLines(report: MatchReport): string[] {
  const lines = report.sides.flatMap((side) => {
    const leaders = listLeadingPlayers(report, side).map(({ name, tallies }) => `${name} (${tallies[0]})`);
    return leaders.length > 0 ? `${side.name}: ${leaders.join(', ')}` : [];
  });
  return lines.length > 0 ? [...report.tallyHeadings.slice(0, 1), ...lines] : [];
}

/** A chat message: the result, the period scores and the leading players. */
export function formatMatchText(report: MatchReport, translator: Translator): string {
  const { isRightToLeft, formatScores } = translator;
  const { headToHead, sides, caption, resultText } = report;
  const scoreLines = headToHead
    ? [formatScoreLine(headToHead, translator)]
    : sides.map((side) => `${side.name}: ${formatScores([side.scoreText])}`);
  const paragraphs = [
    [caption, ...scoreLines, resultText].filter((line) => line !== ''),
    headToHead ? formatPeriodLines(report, translator) : [],
    formatLeaderLines(report),
  ];
  // A chat app takes the direction of each line from its first letter.
  const linePrefix = isRightToLeft ? RIGHT_TO_LEFT_MARK : '';
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((line) => linePrefix + line).join('\n'))
    .join('\n\n');
}
