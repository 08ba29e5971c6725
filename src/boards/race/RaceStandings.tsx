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
import { alignRect, splitColumns, splitRows } from '../parts/rect';

const PAGE_DURATION_MS = 6 * SECOND_MS;
/** The height of a row's text, at most, as a fraction of the row's width. */
const MAX_TEXT_HEIGHT_SCALE = 0.062;
const MIN_ROW_COUNT = 4;
const WIDE_PAGE_SIZE = 8;
const TALL_PAGE_SIZE = 16;

type RaceBoardProps = BoardProps<RaceRules, RaceState>;

/** Rank, name, laps, time and gap. */
function StandingRow({
  session: { rules, match },
  area,
  standing,
}: RaceBoardProps & { standing: Standing }): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const { sideIndex, entrant, rank, gap } = standing;
  const hasLaps = rules.lapCount !== 1;
  const content = alignRect(
    area,
    area.width * 0.98,
    Math.min(area.height, area.width * MAX_TEXT_HEIGHT_SCALE),
  );
  const [rankRect, nameRect, lapsRect, timeRect, gapRect] = splitColumns(
    content,
    [7, hasLaps ? 38 : 50, hasLaps ? 12 : 0, 25, 18],
    area.width * 0.01,
  );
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
          rect={rankRect}
          color={theme.accent}
          testID={`board-rank-${sideIndex}`}
        />
      )}
      <NameBand
        team={getItem(match.sides, sideIndex).teamSnapshot}
        rect={{ ...nameRect, y: area.y, height: area.height }}
      />
      {hasLaps && <BoardText text={lapsText} rect={lapsRect} isLeftToRight />}
      <BoardText
        text={formatEntrantTime(entrant, rules)}
        rect={timeRect}
        color={timeColors[entrant.status]}
        alignment="right"
        isLeftToRight
        testID={`board-score-${sideIndex}`}
      />
      {gap && gapText && (
        <BoardText
          text={gapText}
          rect={gapRect}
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
  const pageSize = isTall ? TALL_PAGE_SIZE : WIDE_PAGE_SIZE;
  const pagedCount = isRaceOver(session.state)
    ? standings.length
    : standings.filter(({ rank }) => rank !== null).length;
  const pageCount = Math.max(1, Math.ceil(pagedCount / pageSize));
  const pageIndex = useTimedValue((nowMs) => Math.floor(nowMs / PAGE_DURATION_MS) % pageCount, pageCount > 1);
  const rowCount = isTall ? pageSize : Math.max(MIN_ROW_COUNT, Math.min(pageSize, standings.length));
  const rows = splitRows(area, Array<number>(rowCount).fill(1), (area.height / rowCount) * 0.1);
  return (
    <>
      {standings.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize).map((standing, rowIndex) => (
        <StandingRow
          key={standing.sideIndex}
          session={session}
          area={getItem(rows, rowIndex)}
          standing={standing}
        />
      ))}
    </>
  );
}
