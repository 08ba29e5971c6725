import type { ReactElement } from 'react';
import { getChase, getProjectedRuns, getResultSummary } from '../../domain/engines/cricket/cricketFigures';
import type { CricketRules } from '../../domain/engines/cricket/cricketRules';
import {
  getCurrentInnings,
  getTarget,
  isInningsComplete,
  type CricketState,
} from '../../domain/engines/cricket/cricketState';
import { getSideNames } from '../../domain/match/match';
import { getMatchOutcome } from '../../domain/match/outcome';
import { getResultLabel } from '../../domain/match/resultLabel';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { splitColumns, splitRows, type Rect } from '../parts/rect';

interface MatchSituationProps {
  session: MatchSession<CricketRules, CricketState>;
  rect: Rect;
  isUpright: boolean;
}

/** The result, the target, what the chase still needs, or the total that the first innings is heading for. */
export function MatchSituation({ session, rect, isUpright }: MatchSituationProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate, translateLabel } = useTranslator();
  const { state, rules } = session;
  const { endReason } = getMatchOutcome(session);
  const isConceded = endReason === 'forfeit' || endReason === 'retirement';
  const resultLabel = (isConceded ? null : getResultSummary(state, rules)) ?? getResultLabel(session);
  if (resultLabel) {
    return (
      <BoardBanner
        text={translateLabel(resultLabel, getSideNames(session.match))}
        rect={rect}
        testID="board-result"
      />
    );
  }
  if (isInningsComplete(state, rules)) {
    return (
      <BoardBanner
        text={translate('cricket.board.target', { target: getTarget(state) })}
        rect={rect}
        testID="board-target"
      />
    );
  }

  const innings = getCurrentInnings(state);
  const chase = getChase(state, rules);
  if (!chase) {
    const runs = getProjectedRuns(innings, rules);
    const text =
      runs === null
        ? translate('cricket.count.overs', { count: innings.overLimit })
        : translate('cricket.board.projected', { runs, count: innings.overLimit });
    return <BoardText text={text} rect={rect} />;
  }
  const [needRect, rateRect] = isUpright
    ? splitRows(rect, [1, 0.8])
    : splitColumns(rect, [60, 40], rect.height * 0.4);
  return (
    <>
      <BoardText
        text={translate('cricket.board.need', { runs: chase.runsNeeded, count: chase.ballCount })}
        rect={needRect}
        color={theme.accent}
        alignment={isUpright ? 'center' : 'left'}
        testID="board-chase"
      />
      <BoardText
        text={translate('cricket.board.requiredRate', { rate: chase.requiredRunRate.toFixed(2) })}
        rect={rateRect}
        alignment={isUpright ? 'center' : 'right'}
      />
    </>
  );
}
