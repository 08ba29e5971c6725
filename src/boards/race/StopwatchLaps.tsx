import { Fragment, type ReactElement } from 'react';
import type { RacePrecision } from '../../domain/engines/race/raceRules';
import type { Entrant } from '../../domain/engines/race/raceState';
import { formatRaceTime } from '../../domain/engines/race/raceTime';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { BoardText } from '../parts/BoardText';
import { useReadingDirection } from '../parts/readingDirection';
import { insetRect, splitRows, type Rect } from '../parts/rect';

const WIDE_ROW_COUNT = 3;
const TALL_ROW_COUNT = 8;

interface StopwatchLapsProps {
  entrant: Entrant;
  precision: RacePrecision;
  area: Rect;
}

/** The latest laps, newest first: the lap's own time, then the split. A star marks the fastest. */
export function StopwatchLaps({ entrant, precision, area }: StopwatchLapsProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const direction = useReadingDirection();
  const rowCount = area.height > area.width ? TALL_ROW_COUNT : WIDE_ROW_COUNT;
  const rows = splitRows(area, Array<number>(rowCount).fill(1), (area.height / rowCount) * 0.12);
  return (
    <>
      {rows.map((row, rowIndex) => {
        const lap = entrant.recentLaps[rowIndex];
        const [numberRect, bestRect, timeRect, splitRect] = direction.splitColumns(
          insetRect(row, row.width * 0.02, row.height * 0.08),
          [26, 6, 34, 34],
          row.width * 0.02,
        );
        return (
          <Fragment key={rowIndex}>
            <BoardBox rect={row} color={theme.unlitDigit} />
            {lap && (
              <>
                <BoardText
                  text={translate('race.lapNumber', { lapNumber: lap.lapNumber })}
                  rect={numberRect}
                  alignment={direction.start}
                />
                {entrant.recentLaps.length > 1 && lap.lapTimeMs === entrant.bestLapTimeMs && (
                  <BoardIcon icon="star" rect={bestRect} color={theme.digit} />
                )}
                <BoardText
                  text={formatRaceTime(lap.lapTimeMs, precision)}
                  rect={timeRect}
                  color={theme.digit}
                  alignment="right"
                  isLeftToRight
                  testID={`board-lap-${lap.lapNumber}`}
                />
                <BoardText
                  text={formatRaceTime(lap.splitMs, precision)}
                  rect={splitRect}
                  alignment="right"
                  isLeftToRight
                />
              </>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
