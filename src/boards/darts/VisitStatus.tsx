import type { ReactElement } from 'react';
import { createRange } from '../../domain/core/arrays';
import { DARTS_PER_VISIT, formatDart, type Dart } from '../../domain/engines/darts/dartboard';
import { getPeriodLabel } from '../../domain/engines/darts/dartsLabels';
import { getMatchLengthLabel, type DartsRules } from '../../domain/engines/darts/dartsRules';
import { getCheckoutHint, getPeriodIndex, type DartsState } from '../../domain/engines/darts/dartsState';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import type { Rect } from '../parts/rect';
import { useResultText } from '../parts/useResultText';

interface VisitStatusProps {
  session: MatchSession<DartsRules, DartsState>;
  /** The result, the thrower's checkout hint, or else the leg or set. */
  headlineRect: Rect;
  /** The darts thrown so far in this visit, or else the length of the match. */
  detailRect: Rect;
}

/** `darts` in order, with a dash for each of `dartCount` that is still to be thrown. */
function formatDarts(darts: readonly Dart[], dartCount: number): string {
  return createRange(dartCount)
    .map((index) => (darts[index] ? formatDart(darts[index]) : '–'))
    .join(' · ');
}

export function VisitStatus({ session, headlineRect, detailRect }: VisitStatusProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translateLabel, formatScores } = useTranslator();
  const { state, rules } = session;
  const resultText = useResultText(session);
  const hint = getCheckoutHint(state, state.throwerIndex, rules);

  function renderHeadline(): ReactElement {
    if (resultText) return <BoardBanner text={resultText} rect={headlineRect} testID="board-result" />;
    if (hint)
      return (
        <BoardBanner
          text={formatScores([formatDarts(hint, hint.length)])}
          rect={headlineRect}
          testID="board-checkout"
        />
      );
    return (
      <BoardText
        text={translateLabel(getPeriodLabel(getPeriodIndex(state, rules), rules))}
        rect={headlineRect}
        color={theme.accent}
      />
    );
  }

  return (
    <>
      {renderHeadline()}
      {state.visit.darts.length > 0 ? (
        <BoardText
          text={formatDarts(state.visit.darts, DARTS_PER_VISIT)}
          isLeftToRight
          rect={detailRect}
          color={theme.accent}
          testID="board-darts"
        />
      ) : (
        <BoardText text={translateLabel(getMatchLengthLabel(rules))} rect={detailRect} />
      )}
    </>
  );
}
