import { getSideNames, type TeamSnapshot } from '../domain/match/match';
import { getMatchOutcome, type MatchOutcome } from '../domain/match/outcome';
import { getPlayerLines } from '../domain/match/playerCredit';
import { getResultLabel } from '../domain/match/resultLabel';
import type { MatchSession } from '../domain/match/session';
import { isolateForeignScript } from '../translations/bidirectionalText';
import { formatPlayerName } from '../translations/eventText';
import { formatTimeOfDay, formatVideoPosition } from '../translations/formatClock';
import type { Translator } from '../translations/translator';

const NOT_PLAYED = '–';
const LEADING_PLAYER_COUNT = 3;
/** The first columns of a player table, where a sport has them. */
const LEADING_TALLY_NAMES = ['points', 'fouls'];

export interface ReportSide {
  sideIndex: number;
  team: TeamSnapshot;
  /** `team.name`, isolated when its script runs against the language. */
  name: string;
  scoreText: string;
  isWinner: boolean;
  /** One for each of `periodHeadings`. */
  periodTexts: string[];
}

interface ReportPlayer {
  playerId: string;
  name: string;
  /** One for each of `tallyHeadings`. */
  tallies: number[];
}

interface ReportFact {
  name: string;
  value: string;
}

/** A match in one language, as the report screen, the image, the text and the PDF all show it. */
export interface MatchReport {
  /** "Lions vs Hawks", or the name of the sport. */
  title: string;
  sportName: string;
  sportIcon: string;
  /** "Basketball · 10 Jan 2027 · Final". */
  caption: string;
  /** "Winner: Lions · by 5 wickets"; empty while there is nothing to say. */
  resultText: string;
  /** Home first in a head-to-head match, otherwise best first. */
  sides: ReportSide[];
  /** The two sides of a match whose score reads as one line; otherwise null. */
  headToHead: [home: ReportSide, away: ReportSide] | null;
  periodHeadings: string[];
  tallyHeadings: string[];
  /** The sides that have a line-up or credited players, each with its highest first tally first. */
  playerGroups: { side: ReportSide; players: ReportPlayer[] }[];
  facts: ReportFact[];
}

function createSides({ match }: MatchSession, outcome: MatchOutcome, translator: Translator): ReportSide[] {
  return match.sides.map(({ sideIndex, teamSnapshot }) => ({
    sideIndex,
    team: teamSnapshot,
    name: isolateForeignScript(teamSnapshot.name, translator.isRightToLeft),
    scoreText: outcome.scoreTexts[sideIndex] ?? NOT_PLAYED,
    isWinner: sideIndex === outcome.winnerSideIndex,
    periodTexts: outcome.periods.map(
      (period) => period.scoreTexts?.[sideIndex] ?? String(period.scores[sideIndex] ?? NOT_PLAYED),
    ),
  }));
}

function sortBestFirst(sides: readonly ReportSide[], { finishingOrder, scores }: MatchOutcome): ReportSide[] {
  if (finishingOrder) return finishingOrder.flatMap((sideIndex) => sides[sideIndex] ?? []);
  return sides
    .slice()
    .sort((first, second) => (scores[second.sideIndex] ?? 0) - (scores[first.sideIndex] ?? 0));
}

function createPlayerTables(
  session: MatchSession,
  sides: readonly ReportSide[],
  translator: Translator,
): Pick<MatchReport, 'tallyHeadings' | 'playerGroups'> {
  const lines = getPlayerLines(session);
  const usedNames = new Set(lines.flatMap((line) => Object.keys(line.tallies)));
  const tallyNames = [...new Set([...LEADING_TALLY_NAMES, ...usedNames])].filter((name) =>
    usedNames.has(name),
  );
  const listPlayers = (side: ReportSide): ReportPlayer[] =>
    lines
      .filter((line) => line.sideIndex === side.sideIndex)
      .map(({ playerId, playerSnapshot, tallies }) => ({
        playerId,
        name: formatPlayerName(playerSnapshot, translator),
        tallies: tallyNames.map((name) => tallies[name] ?? 0),
      }))
      .sort((first, second) => (second.tallies[0] ?? 0) - (first.tallies[0] ?? 0));
  return {
    tallyHeadings: tallyNames.map((name) =>
      translator.translateLabel({ key: `${session.sport.engine.id}.tally.${name}` }),
    ),
    playerGroups: sides
      .map((side) => ({ side, players: listPlayers(side) }))
      .filter(({ players }) => players.length > 0),
  };
}

function createFacts({ match, events }: MatchSession, { translate }: Translator): ReportFact[] {
  const startEpochMs = events[0]?.wallTime ?? match.createdAt;
  const endFacts =
    match.endedAt === undefined
      ? []
      : [
          { name: translate('report.facts.ended'), value: formatTimeOfDay(match.endedAt) },
          {
            name: translate('report.facts.duration'),
            value: formatVideoPosition(Math.max(0, match.endedAt - startEpochMs)),
          },
        ];
  return [
    { name: translate('report.facts.started'), value: formatTimeOfDay(startEpochMs) },
    ...endFacts,
    { name: translate('report.facts.events'), value: String(events.length) },
  ];
}

export function createMatchReport(session: MatchSession, translator: Translator): MatchReport {
  const { translate, translateLabel, formatDate } = translator;
  const { match, sport } = session;
  const outcome = getMatchOutcome(session);
  const sideNames = getSideNames(match);
  const sidesInOrder = createSides(session, outcome, translator);
  const [home, away, third] = sidesInOrder;
  const headToHead: MatchReport['headToHead'] =
    home && away && !third && !outcome.finishingOrder ? [home, away] : null;
  const sides = headToHead ?? sortBestFirst(sidesInOrder, outcome);
  const sportName = translateLabel({ key: sport.nameKey });
  const resultLabels = [sides.length > 0 ? getResultLabel(session) : null, outcome.note];
  return {
    title: headToHead
      ? translate('report.versus', { home: headToHead[0].team.name, away: headToHead[1].team.name })
      : sportName,
    sportName,
    sportIcon: sport.icon,
    caption: [sportName, formatDate(match.createdAt), translate(`report.status.${match.state}`)].join(' · '),
    resultText: resultLabels.flatMap((label) => (label ? translateLabel(label, sideNames) : [])).join(' · '),
    sides,
    headToHead,
    periodHeadings: outcome.periods.map((period) => translateLabel(period.label, sideNames)),
    ...createPlayerTables(session, sides, translator),
    facts: createFacts(session, translator),
  };
}

/** The players of `side` with the highest first tally, which is usually points. */
export function listLeadingPlayers({ playerGroups }: MatchReport, side: ReportSide): ReportPlayer[] {
  const players = playerGroups.find((group) => group.side === side)?.players ?? [];
  return players.filter(({ tallies }) => (tallies[0] ?? 0) > 0).slice(0, LEADING_PLAYER_COUNT);
}
