import type { ReactElement } from 'react';
import { getHoldTimer } from '../../domain/engines/judo/judoClock';
import type { JudoRules } from '../../domain/engines/judo/judoRules';
import type { JudoState } from '../../domain/engines/judo/judoState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { ClockDigits } from '../parts/ClockDigits';
import { insetRect, splitColumns, splitRows } from '../parts/rect';
import { getTwoSidedLayout } from '../parts/twoSidedLayout';
import { useResultText } from '../parts/useResultText';
import { JudokaScores } from './JudokaScores';

const HOLD_FORMAT = { showSecondsOnly: true };

export function JudoBoard({ session, area }: BoardProps<JudoRules, JudoState>): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const resultText = useResultText(session);
  const { state, clock } = session;
  const layout = getTwoSidedLayout(area);
  const [leftCorner, clockRect, rightCorner] = splitColumns(layout.header, [26, 48, 26], area.width * 0.01);
  // The hold timer stands on the holder's side of the clock, and the period opposite it.
  const [holdCorner, periodCorner] =
    state.hold?.sideIndex === 0 ? [leftCorner, rightCorner] : [rightCorner, leftCorner];
  const [holdLabelRect, holdRect] = splitRows(holdCorner, [30, 70], holdCorner.height * 0.04);
  return (
    <>
      {state.isGoldenScore && (
        <BoardBanner
          text={translate('judo.period.goldenScore')}
          rect={insetRect(periodCorner, 0, periodCorner.height * 0.08)}
          color={theme.digit}
          testID="board-golden-score"
        />
      )}
      <ClockDigits
        timer={clock}
        rect={clockRect}
        color={state.isGoldenScore ? theme.digit : undefined}
        testID="board-clock"
      />
      {state.hold && (
        <>
          <BoardText text={translate('judo.board.hold')} rect={holdLabelRect} />
          <ClockDigits
            timer={getHoldTimer(session, state.hold)}
            format={HOLD_FORMAT}
            rect={holdRect}
            minDigitCount={2}
            color={theme.alert}
            testID="board-hold"
          />
        </>
      )}
      <BoardBox rect={layout.divider} color={theme.unlitDigit} />
      {layout.sides.map((sideLayout, sideIndex) => (
        <JudokaScores key={sideIndex} session={session} sideIndex={sideIndex} layout={sideLayout} />
      ))}
      {resultText !== null && (
        <BoardBanner
          text={resultText}
          rect={insetRect(layout.footer, layout.isStacked ? 0 : layout.footer.width * 0.19, 0)}
          testID="board-result"
        />
      )}
    </>
  );
}
