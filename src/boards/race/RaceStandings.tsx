import type { ReactElement } from 'react';
import { useTimedValue } from '../../components/useClockReading';
import { getItem } from '../../domain/core/arrays';
import { SECOND_MS } from '../../domain/core/durations';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import { formatEntrantTime, type Standing } from '../../domain/engines/race/raceStandings';
import { getLapCount, isRaceOver, type RaceState } from '../../domain/engines/race/raceState';
import { formatRaceGap } from '../../domain/engines/race/raceTime';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { NameBand } from '../parts/NameBand';
import { useReadingDirection, type ReadingDirection } from '../parts/readingDirection';
import { alignRect, insetRect, splitRows, type Rect } from '../parts/rect';

const PAGE_DURATION_MS = 6 * SECOND_MS;
/** The height of a row's text, at most, as a fraction of the row's width. */
const MAX_TEXT_HEIGHT_SCALE = 0.062;
/** Digits have no descenders, so their line can be higher than their row. */
const TEXT_HEIGHT_SCALE = 1.27;
const MIN_ROW_COUNT = 4;
const MIN_UPRIGHT_ROW_COUNT = 6;
const PAGE_SIZE = 8;

type RaceBoardProps = BoardProps<RaceRules, RaceState>;

/** On an upright board a row has two lines, with the name above the numbers. */
function getRowLayout(
  area: Rect,
  isTall: boolean,
  hasLaps: boolean,
  { splitColumns }: ReadingDirection,
): Record<'rank' | 'name' | 'laps' | 'time' | 'gap', Rect> {
  const spacing = area.width * 0.01;
  if (isTall) {
    const [rank, lines] = splitColumns(insetRect(area, spacing), [13, 87], spacing);
    const [name, numbers] = splitRows(lines, [1, 1]);
    const [laps, time, gap] = splitColumns(numbers, [18, 47, 35], 4 * spacing);
    return { rank: alignRect(rank, rank.width, rank.height * 0.7), name, laps, time, gap };
  }
  const content = alignRect(
    area,
    area.width - 3 * spacing,
    Math.min(area.height * TEXT_HEIGHT_SCALE, area.width * MAX_TEXT_HEIGHT_SCALE),
  );
  const [rank, name, laps, time, gap] = splitColumns(
    content,
    [7, hasLaps ? 38 : 50, hasLaps ? 12 : 0, 25, 18],
    1.5 * spacing,
  );
  return {
    rank,
    name: alignRect(name, name.width, Math.min(area.height, name.height * 1.2)),
    laps,
    time,
    gap,
  };
}

/** Rank, name, laps, time and gap. */
function StandingRow({
  session: { rules, match },
  area,
  standing,
  isTall,
}: RaceBoardProps & { standing: Standing; isTall: boolean }): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const { sideIndex, entrant, rank, gap } = standing;
  const hasLaps = rules.lapCount !== 1;
  const direction = useReadingDirection();
  const layout = getRowLayout(area, isTall, hasLaps, direction);
  const gapText =
    gap &&
    ('timeMs' in gap
      ? formatRaceGap(gap.timeMs, rules.precision)
      : translate('race.board.lapGap', { count: gap.lapCount }));
  const timeColors = {
    racing: theme.accent,
    finished: theme.digit,
    didNotFinish: theme.alert,
    disqualified: theme.alert,
    didNotStart: theme.alert,
  };
  const lapsText =
    rules.lapCount > 1 ? `${getLapCount(entrant)}/${rules.lapCount}` : String(getLapCount(entrant));
  return (
    <>
      <BoardBox rect={area} color={theme.unlitDigit} />
      {rank !== null && (
        <BoardText
          text={String(rank)}
          rect={layout.rank}
          color={theme.accent}
          testID={`board-rank-${sideIndex}`}
        />
      )}
      <NameBand team={getItem(match.sides, sideIndex).teamSnapshot} rect={layout.name} />
      {hasLaps && <BoardText text={lapsText} rect={layout.laps} isLeftToRight />}
      <BoardText
        text={formatEntrantTime(entrant, rules)}
        rect={layout.time}
        color={timeColors[entrant.status]}
        alignment="right"
        isLeftToRight
        testID={`board-score-${sideIndex}`}
      />
      {gap && gapText && (
        <BoardText
          text={gapText}
          rect={layout.gap}
          alignment="right"
          keepsCase
          isLeftToRight={'timeMs' in gap}
          testID={`board-gap-${sideIndex}`}
        />
      )}
    </>
  );
}

/** A field that does not fit is shown in pages. While the race is on, only pages that hold a time take turns. */
export function RaceStandings({
  session,
  area,
  standings,
}: RaceBoardProps & { standings: Standing[] }): ReactElement {
  const isTall = area.height > area.width;
  const pagedCount = isRaceOver(session.state)
    ? standings.length
    : standings.filter(({ rank }) => rank !== null).length;
  const pageCount = Math.max(1, Math.ceil(pagedCount / PAGE_SIZE));
  const pageIndex = useTimedValue((nowMs) => Math.floor(nowMs / PAGE_DURATION_MS) % pageCount, pageCount > 1);
  const minRowCount = isTall ? MIN_UPRIGHT_ROW_COUNT : MIN_ROW_COUNT;
  const rowCount = Math.max(minRowCount, Math.min(PAGE_SIZE, standings.length));
  const rows = splitRows(area, Array<number>(rowCount).fill(1), (area.height / rowCount) * 0.1);
  return (
    <>
      {standings.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((standing, rowIndex) => (
        <StandingRow
          key={standing.sideIndex}
          session={session}
          area={getItem(rows, rowIndex)}
          standing={standing}
          isTall={isTall}
        />
      ))}
    </>
  );
}
