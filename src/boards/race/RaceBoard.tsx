import type { ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import { getStandings } from '../../domain/engines/race/raceStandings';
import { getLapCount, isRaceOver, type RaceState } from '../../domain/engines/race/raceState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardText } from '../parts/BoardText';
import { useReadingDirection, type ReadingDirection } from '../parts/readingDirection';
import { splitRows, type Rect } from '../parts/rect';
import { RaceClock } from './RaceClock';
import { RaceStandings } from './RaceStandings';
import { StopwatchLaps } from './StopwatchLaps';

function getRaceLayout(
  area: Rect,
  { splitColumns }: ReadingDirection,
): Record<'title' | 'clock' | 'table', Rect> {
  const gap = area.height * 0.025;
  if (area.height > area.width) {
    const [title, clock, table] = splitRows(area, [5, 12, 83], gap);
    return { title, clock, table };
  }
  const [header, table] = splitRows(area, [25.5, 74.5], gap);
  const [titleColumn, clock] = splitColumns(header, [28, 72], gap);
  return { title: splitRows(titleColumn, [1, 2, 1])[1], clock, table };
}

/** The race clock above the standings, or above the latest laps of a single entrant. */
export function RaceBoard({ session, area }: BoardProps<RaceRules, RaceState>): ReactElement {
  const { translate } = useTranslator();
  const direction = useReadingDirection();
  const { rules, state } = session;
  const standings = getStandings(state);
  const leader = getItem(standings, 0);
  if (standings.length === 1) {
    const [clockRect, lapsRect] = splitRows(
      area,
      area.height > area.width ? [25, 75] : [50, 50],
      area.height * 0.04,
    );
    return (
      <>
        <RaceClock session={session} area={clockRect} leader={leader} />
        <StopwatchLaps entrant={leader.entrant} precision={rules.precision} area={lapsRect} />
      </>
    );
  }

  function getTitle(): string {
    if (isRaceOver(state)) return translate('race.board.results');
    if (rules.lapCount === 1) return translate('race.period');
    const lapNumber = getLapCount(leader.entrant) + (leader.entrant.status === 'racing' ? 1 : 0);
    return translate(rules.lapCount === 0 ? 'race.lapNumber' : 'race.board.lapOfTotal', {
      lapNumber,
      lapCount: rules.lapCount,
    });
  }

  const layout = getRaceLayout(area, direction);
  return (
    <>
      <BoardText text={getTitle()} rect={layout.title} testID="board-race-title" />
      <RaceClock session={session} area={layout.clock} leader={leader} />
      <RaceStandings session={session} standings={standings} area={layout.table} />
    </>
  );
}
