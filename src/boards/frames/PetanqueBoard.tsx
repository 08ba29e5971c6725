import type { ReactElement } from 'react';
import type { PetanqueRules, PetanqueState } from '../../domain/engines/frames/petanqueEngine';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { ClockDigits } from '../parts/ClockDigits';
import { splitColumns } from '../parts/rect';
import { getTwoSidedLayout } from '../parts/twoSidedLayout';
import { useResultText } from '../parts/useResultText';
import { ScorecardScores } from './ScorecardScores';
import { StatusLines } from './StatusLines';

export function PetanqueBoard({ session, area }: BoardProps<PetanqueRules, PetanqueState>): ReactElement {
  const { translate } = useTranslator();
  const resultText = useResultText(session);
  const { rules, state, clock, match, hasGameClock } = session;
  const layout = getTwoSidedLayout(area);
  const [statusRect, clockRect] = splitColumns(layout.header, [46, 54], area.width * 0.03);
  // After time, a level game is extended one end at a time.
  const endsLeftText =
    state.remainingEndCount === null
      ? null
      : translate('frames.board.endsLeft', { count: Math.max(1, state.remainingEndCount) });
  return (
    <>
      <StatusLines
        rect={hasGameClock ? statusRect : layout.header}
        banner={resultText ?? endsLeftText}
        title={translate('frames.period.end', { number: state.roundCount + 1 })}
        caption={translate('frames.board.target', { points: rules.targetPoints })}
      />
      {hasGameClock && <ClockDigits timer={clock} rect={clockRect} testID="board-clock" />}
      <ScorecardScores
        layout={layout}
        sides={match.sides}
        scorecard={state}
        marker={{ sideIndex: resultText === null ? state.firstSideIndex : null, icon: 'record-circle' }}
      />
    </>
  );
}
