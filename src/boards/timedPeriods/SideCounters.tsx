import type { ReactElement } from 'react';
import { memoizeByValue } from '../../components/memoizeByValue';
import type { ClockState } from '../../domain/core/clock';
import { getOpponentIndex } from '../../domain/core/sides';
import { getBonus } from '../../domain/engines/timedPeriods/fouls';
import { getSide, type Suspension } from '../../domain/engines/timedPeriods/state';
import { getTimeoutAllowance } from '../../domain/engines/timedPeriods/timeouts';
import { darkColors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useBoardAppearance } from '../parts/BoardCanvas';
import type { Rect } from '../parts/rect';
import { CounterRow } from './CounterRow';
import {
  createBonusCounter,
  createCardCounter,
  createFoulCounter,
  createOverflowCounter,
  createSuspensionCounter,
  createTimeoutCounter,
} from './counters';
import type { TimedSession } from './session';
import { useActiveSuspensions, useRemainingTimeoutCount } from './useSideStatus';

const MAX_SHOWN_SUSPENSION_COUNT = 3;

interface SideCountersProps {
  session: TimedSession;
  sideIndex: number;
  rect: Rect;
}

interface SideStatus {
  sideIndex: number;
  /** Null where the rules count no fouls. */
  foulCount: number | null;
  yellowCardCount: number;
  redCardCount: number;
  suspensions: readonly Suspension[];
  clock: ClockState;
  bonus: ReturnType<typeof getBonus>;
  isOpponentInBonus: boolean;
  remainingTimeoutCount: number;
  timeoutAllowance: number;
  rect: Rect;
}

/** Takes values in place of the session, so that a score does not lay the row out again. */
const SideStatusRow = memoizeByValue(function SideStatusRow(status: SideStatus): ReactElement {
  const { sideIndex, foulCount, yellowCardCount, redCardCount, suspensions, clock } = status;
  const { bonus, remainingTimeoutCount, timeoutAllowance, rect } = status;
  const { translate } = useTranslator();
  const { theme } = useBoardAppearance();
  const foulColor = status.isOpponentInBonus ? theme.alert : theme.accent;
  const hiddenCount = suspensions.length - MAX_SHOWN_SUSPENSION_COUNT;

  const leftCounters = [
    foulCount !== null &&
      createFoulCounter(
        translate('timedPeriods.board.fouls'),
        foulCount,
        foulColor,
        `board-fouls-${sideIndex}`,
      ),
    yellowCardCount > 0 &&
      createCardCounter(darkColors.yellowCard, yellowCardCount, `board-yellow-cards-${sideIndex}`),
    redCardCount > 0 && createCardCounter(darkColors.redCard, redCardCount, `board-red-cards-${sideIndex}`),
    ...suspensions
      .slice(0, MAX_SHOWN_SUSPENSION_COUNT)
      .map((suspension, index) =>
        createSuspensionCounter(suspension, clock, theme.alert, `board-suspension-${sideIndex}-${index}`),
      ),
    hiddenCount > 0 && createOverflowCounter(hiddenCount, theme.alert),
  ].filter((counter) => counter !== false);
  const rightCounters = [
    bonus !== null &&
      createBonusCounter(
        translate(`timedPeriods.board.${bonus}`),
        translate(`timedPeriods.board.${bonus}Short`),
        theme.accent,
        `board-bonus-${sideIndex}`,
      ),
    timeoutAllowance > 0 && createTimeoutCounter(remainingTimeoutCount, timeoutAllowance),
  ].filter((counter) => counter !== false);

  return <CounterRow leftCounters={leftCounters} rightCounters={rightCounters} rect={rect} />;
});

/** One side's fouls, cards, suspensions, bonus and timeouts. */
export function SideCounters({ session, sideIndex, rect }: SideCountersProps): ReactElement {
  const suspensions = useActiveSuspensions(session, sideIndex);
  const remainingTimeoutCount = useRemainingTimeoutCount(session, sideIndex);
  const { state, rules, clock } = session;
  const { foulCount, yellowCardCount, redCardCount } = getSide(state, sideIndex);
  return (
    <SideStatusRow
      sideIndex={sideIndex}
      foulCount={rules.countsFouls ? foulCount : null}
      yellowCardCount={yellowCardCount}
      redCardCount={redCardCount}
      suspensions={suspensions}
      clock={clock}
      bonus={getBonus(state, sideIndex, rules)}
      isOpponentInBonus={getBonus(state, getOpponentIndex(sideIndex), rules) !== null}
      remainingTimeoutCount={remainingTimeoutCount}
      timeoutAllowance={getTimeoutAllowance(state.periodIndex, rules)}
      rect={rect}
    />
  );
}
