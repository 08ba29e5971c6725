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
import { alignRect, insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';

const PAGE_DURATION_MS = 6 * SECOND_MS;
/** The height of a row's text, at most, as a fraction of the row's width. */
const MAX_TEXT_HEIGHT_SCALE = 0.062;
const MIN_ROW_COUNT = 4;
const PAGE_SIZE = 8;

type RaceBoardProps = BoardProps<RaceRules, RaceState>;

/** On an upright board a row has two lines, with the name above the numbers. */
function getRowLayout(
  area: Rect,
  isTall: boolean,
  hasLaps: boolean,
): Record<'rank' | 'name' | 'laps' | 'time' | 'gap', Rect> {
  const spacing = area.width * 0.01;
  if (isTall) {
    const [rank, lines] = splitColumns(insetRect(area, spacing), [13, 87], spacing);
    const [name, numbers] = splitRows(lines, [1, 1]);
    const [laps, time, gap] = splitColumns(numbers, [20, 45, 35], spacing);
    return { rank: alignRect(rank, rank.width, rank.height * 0.7), name, laps, time, gap };
  }
  const content = alignRect(
    area,
    area.width - 2 * spacing,
    Math.min(area.height, area.width * MAX_TEXT_HEIGHT_SCALE),
  );
  const [rank, name, laps, time, gap] = splitColumns(
    content,
    [7, hasLaps ? 38 : 50, hasLaps ? 12 : 0, 25, 18],
    spacing,
  );
  return { rank, name: { ...name, y: area.y, height: area.height }, laps, time, gap };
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
  const layout = getRowLayout(area, isTall, hasLaps);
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
  const rowCount = isTall ? PAGE_SIZE : Math.max(MIN_ROW_COUNT, Math.min(PAGE_SIZE, standings.length));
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
