import type { ReactElement } from 'react';
import { getDartLabel, type Dart } from '../../domain/engines/darts/dartboard';
import { getPeriodLabel } from '../../domain/engines/darts/dartsLabels';
import { getMatchLengthLabel, type DartsRules } from '../../domain/engines/darts/dartsRules';
import { getCheckoutHint, getPeriodIndex, type DartsState } from '../../domain/engines/darts/dartsState';
import { getSideNames } from '../../domain/match/match';
import { getResultLabel } from '../../domain/match/resultLabel';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import type { Rect } from '../parts/rect';

interface VisitStatusProps {
  session: MatchSession<DartsRules, DartsState>;
  /** The result, the thrower's checkout hint, or else the leg or set. */
  headlineRect: Rect;
  /** The darts thrown so far in this visit, or else the length of the match. */
  detailRect: Rect;
}

export function VisitStatus({ session, headlineRect, detailRect }: VisitStatusProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translateLabel } = useTranslator();
  const { state, rules } = session;
  const formatDarts = (darts: readonly Dart[]): string =>
    darts.map((dart) => translateLabel(getDartLabel(dart))).join(' · ');
  const resultLabel = getResultLabel(session);
  const hint = getCheckoutHint(state, state.throwerIndex, rules);

  function renderHeadline(): ReactElement {
    if (resultLabel) {
      return (
        <BoardBanner
          text={translateLabel(resultLabel, getSideNames(session.match))}
          rect={headlineRect}
          testID="board-result"
        />
      );
    }
    if (hint) return <BoardBanner text={formatDarts(hint)} rect={headlineRect} testID="board-checkout" />;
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
          text={formatDarts(state.visit.darts)}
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
