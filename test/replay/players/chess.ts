import { getRemainingMs } from '../../../src/domain/core/clock';
import { getSideTimer } from '../../../src/domain/engines/chessClock/chessTimers';
import { MatchDriver } from '../../support/MatchDriver';
import type { RecordPlayer } from '../recordedMatch';

export const playChessRecord: RecordPlayer = ({ rules, actions }) => {
  const driver = new MatchDriver('chess', {
    rules: { initialTimeMs: rules.initialMs, incrementMs: rules.incrementMs, timingMode: 'fischer' },
  });
  driver.recordActions(
    { type: 'set_score', detail: { moveCounts: [0, 0], activeSide: [rules.firstSide] } },
    { type: 'clock_start' },
  );
  const remainingMs = actions.map((moveDurationMs: number, moveIndex: number) => {
    const sideIndex = (rules.firstSide + moveIndex) % 2;
    driver.advanceTime(moveDurationMs).recordActions({ type: 'move', sideIndex });
    return getRemainingMs(getSideTimer(driver.session.clock, sideIndex), driver.nowMs);
  });
  return { remainingMs };
};
