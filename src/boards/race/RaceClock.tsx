import type { ReactElement } from 'react';
import { useTimedValue } from '../../components/useClockReading';
import { getElapsedMs } from '../../domain/core/clock';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import type { Standing } from '../../domain/engines/race/raceStandings';
import { getSplitMs, isRaceOver, type RaceState } from '../../domain/engines/race/raceState';
import { formatRaceTime } from '../../domain/engines/race/raceTime';
import type { BoardProps } from '../boardProps';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { Digits } from '../parts/Digits';
import { alignRect, splitColumns, splitRows } from '../parts/rect';

/** The width of `88:88` and a smaller `88`, over their height. */
const ASPECT_RATIO = 4.6;

interface RaceClockProps extends BoardProps<RaceRules, RaceState> {
  leader: Standing;
}

/** The running time, and the winning time once everybody is in. The fraction of a second has smaller digits. */
export function RaceClock({ session: { rules, state, clock }, area, leader }: RaceClockProps): ReactElement {
  const { theme } = useBoardAppearance();
  const isFinal = isRaceOver(state) && leader.rank !== null;
  const text = useTimedValue(
    (nowMs) =>
      formatRaceTime(isFinal ? getSplitMs(leader.entrant) : getElapsedMs(clock, nowMs), rules.precision),
    clock.running && !isFinal,
  );
  const [wholeText = '', fractionText] = text.split('.');
  const color = isFinal ? theme.digit : theme.accent;
  const height = Math.min(area.height, area.width / ASPECT_RATIO);
  const [wholeRect, fractionColumn] = splitColumns(
    alignRect(area, height * ASPECT_RATIO, height),
    [77, 23],
    height * 0.15,
  );
  return (
    <>
      <Digits
        text={wholeText}
        rect={fractionText === undefined ? area : wholeRect}
        minDigitCount={4}
        color={color}
        testID="board-clock"
      />
      {fractionText !== undefined && (
        <Digits
          text={fractionText}
          rect={splitRows(fractionColumn, [36, 64])[1]}
          alignment="left"
          color={color}
          testID="board-clock-fraction"
        />
      )}
    </>
  );
}
