import type { ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import type { ChessRules } from '../../domain/engines/chessClock/chessRules';
import type { ChessState } from '../../domain/engines/chessClock/chessState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { ClockDigits, ClockText } from '../parts/ClockDigits';
import { NameBand } from '../parts/NameBand';
import { insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import { useChessSide } from './useChessSide';

const DELAY_FORMAT = { showSecondsOnly: true };

interface ChessPlayerRowProps extends BoardProps<ChessRules, ChessState> {
  sideIndex: number;
  /** True on an upright board, where the clock is below the name. */
  isStacked: boolean;
}

function getRowLayout(area: Rect, isStacked: boolean): Record<'name' | 'clock' | 'counters', Rect> {
  const gap = area.height * 0.08;
  const content = insetRect(area, gap);
  if (isStacked) {
    const [name, clock, counters] = splitRows(content, [22, 62, 16], gap / 2);
    return { name, clock, counters };
  }
  const [details, clock] = splitColumns(content, [32, 68], gap);
  const [name, counters] = splitRows(insetRect(details, 0, gap / 2), [56, 44], gap);
  return { name, clock, counters };
}

/** One player's name, move count and clock. The side to move is outlined. */
export function ChessPlayerRow({ session, area, sideIndex, isStacked }: ChessPlayerRowProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const { rules, state, match } = session;
  const { timer, delayTimer, isActive, isTimeLow, isFlagged } = useChessSide(session, sideIndex);
  const layout = getRowLayout(area, isStacked);
  const [movesRect, statusRect] = splitColumns(layout.counters, [76, 24]);
  const turnColor = isActive ? theme.digit : theme.accent;
  return (
    <>
      <BoardBox
        rect={area}
        radius={area.height * 0.08}
        borderWidth={area.height * 0.018}
        borderColor={isActive ? theme.digit : theme.unlitDigit}
      />
      <NameBand team={getItem(match.sides, sideIndex).teamSnapshot} rect={layout.name} />
      <BoardText
        text={translate('chessClock.board.moveCount', { count: getItem(state.moveCounts, sideIndex) })}
        rect={movesRect}
        alignment="left"
      />
      {delayTimer && (
        <ClockText
          timer={delayTimer}
          format={DELAY_FORMAT}
          rect={statusRect}
          alignment="right"
          color={theme.digit}
        />
      )}
      {isTimeLow && !delayTimer && (
        <BoardIcon icon={isFlagged ? 'flag' : 'alert'} rect={statusRect} color={theme.alert} />
      )}
      <ClockDigits
        timer={timer}
        format={{ showTenths: rules.showTenths, showHours: true }}
        rect={layout.clock}
        color={isTimeLow ? theme.alert : turnColor}
        testID={`board-score-${sideIndex}`}
      />
    </>
  );
}
