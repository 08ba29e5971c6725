import { getItem } from '../../core/arrays';
import { SECOND_MS } from '../../core/durations';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getOpponentIndex } from '../../core/sides';
import type { EventDescription, MatchResult, Transition } from '../engine';
import { BLACK_INDEX, getStageTimeMs, getTimeControl, WHITE_INDEX, type ChessRules } from './chessRules';
import { createChessLabel, isGameOver, type ChessState } from './chessState';

/** Null for a draw, and while the game goes on. */
function getChessWinner(state: ChessState, rules: ChessRules): number | null {
  if (state.result) return state.result.winnerSideIndex ?? (rules.blackWinsDraw ? BLACK_INDEX : null);
  return state.flaggedSideIndex === null ? null : getOpponentIndex(state.flaggedSideIndex);
}

function getResultNote(state: ChessState, winnerSideIndex: number | null): Label | undefined {
  if (winnerSideIndex === null) return undefined;
  if (state.result?.winnerSideIndex === null) return createChessLabel('note.drawOdds');
  const isWinOnTime = state.flaggedSideIndex === getOpponentIndex(winnerSideIndex);
  return isWinOnTime ? createChessLabel('note.onTime') : undefined;
}

export function getChessResult(state: ChessState, rules: ChessRules): MatchResult {
  const winnerSideIndex = getChessWinner(state, rules);
  const isDraw = isGameOver(state) && winnerSideIndex === null;
  const winCounts = [WHITE_INDEX, BLACK_INDEX].map((sideIndex) => Number(sideIndex === winnerSideIndex));
  return {
    scores: winCounts,
    scoreTexts: isDraw ? ['½', '½'] : winCounts.map(String),
    periods: [{ label: createChessLabel('board.moves'), scores: state.moveCounts }],
    isDecided: isGameOver(state),
    leaderSideIndex: winnerSideIndex,
    note: getResultNote(state, winnerSideIndex),
  };
}

function describeMove(rules: ChessRules, { before, after }: Transition<ChessState>): Label {
  const moveNumber = getItem(after.moveCounts, before.activeSideIndex);
  const durationMs = getStageTimeMs(rules, moveNumber);
  return durationMs === 0
    ? createChessLabel('event.moveNumber', { moveNumber })
    : createChessLabel('event.newStage', { moveNumber, time: { durationMs } });
}

export function describeChessEvent(
  event: MatchEvent,
  rules: ChessRules,
  transition?: Transition<ChessState>,
): EventDescription {
  const createTitle = (name: string): Label => createChessLabel(`event.${name}`, undefined, event.sideIndex);
  switch (event.type) {
    case 'move':
      return {
        category: 'other',
        title: createTitle('move'),
        caption: transition && describeMove(rules, transition),
      };
    case 'flag':
      return { category: 'clock', title: createTitle('flag') };
    case 'game_result':
      return { category: 'other', title: createTitle(event.sideIndex === undefined ? 'draw' : 'win') };
    case 'reset':
      return { category: 'clock', title: createTitle('reset') };
    default:
      return { category: 'other', title: createTitle('setScore') };
  }
}

export function getChessRulesSummary(rules: ChessRules): Label[] {
  const white = getTimeControl(rules, WHITE_INDEX);
  const time = { durationMs: white.initialTimeMs };
  const blackTime = { durationMs: getTimeControl(rules, BLACK_INDEX).initialTimeMs };
  const summary = [
    createChessLabel(rules.hasTimeOdds ? 'summary.timeOdds' : 'summary.time', { time, blackTime }),
  ];
  if (white.incrementMs > 0) {
    summary.push(createChessLabel(`summary.${rules.timingMode}`, { seconds: white.incrementMs / SECOND_MS }));
  }
  const [stage] = rules.stages;
  if (stage) {
    const params = { time: { durationMs: stage.addedTimeMs }, moveNumber: stage.afterMove };
    summary.push(createChessLabel('summary.stage', params));
  }
  return summary;
}
