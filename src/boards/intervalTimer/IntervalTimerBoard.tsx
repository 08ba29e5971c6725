import type { ReactElement } from 'react';
import { useIsTimeLow } from '../../components/useIsTimeLow';
import type { IntervalRules } from '../../domain/engines/intervalTimer/intervalRules';
import {
  getCompletedRoundCount,
  getWarningMs,
  isTimeUp,
  type IntervalState,
} from '../../domain/engines/intervalTimer/intervalState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { ClockDigits } from '../parts/ClockDigits';
import { alignRect, insetRect, splitColumns, splitRows } from '../parts/rect';

type IntervalBoardProps = BoardProps<IntervalRules, IntervalState>;

/** A taller board is laid out at this ratio and centred, since its clock is limited by the width. */
const MIN_ASPECT_RATIO = 1.45;

/** One bar for each round: filled when complete, outlined while current. */
function RoundBars({ session: { rules, state }, area }: IntervalBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const completedCount = getCompletedRoundCount(state);
  const bars = splitColumns(
    area,
    Array<number>(rules.roundCount).fill(1),
    Math.min(area.height / 2, area.width / rules.roundCount / 4),
  );
  return (
    <>
      {bars.map((rect, roundIndex) => (
        <BoardBox
          key={roundIndex}
          rect={rect}
          color={roundIndex < completedCount ? theme.label : theme.unlitDigit}
          borderColor={roundIndex === state.roundIndex && state.phase === 'round' ? theme.digit : undefined}
        />
      ))}
    </>
  );
}

/** The phase, one large clock, and the rounds. */
export function IntervalTimerBoard({ session, area }: IntervalBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const { rules, state, clock } = session;
  const isTimeLow = useIsTimeLow(clock, getWarningMs(state, rules));
  const content = alignRect(area, area.width, Math.min(area.height, area.width / MIN_ASPECT_RATIO));
  const hasRounds = rules.roundCount > 1;
  const [header, clockRect, footer] = splitRows(content, [18, 70, hasRounds ? 12 : 0], content.height * 0.04);
  const isAlert = isTimeLow || isTimeUp(state);
  const phaseColor = state.phase === 'round' ? theme.digit : theme.accent;
  const roundText = translate('intervalTimer.board.round', {
    roundNumber: state.roundIndex + 1,
    roundCount: rules.roundCount,
  });
  const countdownText = translate(
    isTimeLow ? 'intervalTimer.board.endingSoon' : 'intervalTimer.period.countdown',
  );
  return (
    <>
      {state.phase === 'round' ? (
        <BoardText
          text={hasRounds ? roundText : countdownText}
          rect={header}
          color={isTimeLow ? theme.alert : undefined}
          testID="board-phase"
        />
      ) : (
        <BoardBanner
          text={translate(`intervalTimer.board.${state.phase}`)}
          rect={header}
          color={isTimeUp(state) ? theme.alert : undefined}
          testID="board-phase"
        />
      )}
      <ClockDigits
        timer={clock}
        format={{ showTenths: rules.showTenths, showHours: true }}
        rect={clockRect}
        minDigitCount={3}
        color={isAlert ? theme.alert : phaseColor}
        testID="board-clock"
      />
      {hasRounds && <RoundBars session={session} area={insetRect(footer, 0, footer.height * 0.2)} />}
    </>
  );
}
