import type { ReactElement } from 'react';
import { getOpponentIndex } from '../../domain/core/sides';
import { getBonus } from '../../domain/engines/timedPeriods/fouls';
import { getSide } from '../../domain/engines/timedPeriods/state';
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

/** One side's fouls, cards, suspensions, bonus and timeouts. */
export function SideCounters({ session, sideIndex, rect }: SideCountersProps): ReactElement {
  const { translate } = useTranslator();
  const { theme } = useBoardAppearance();
  const suspensions = useActiveSuspensions(session, sideIndex);
  const remainingTimeoutCount = useRemainingTimeoutCount(session, sideIndex);
  const { state, rules, clock } = session;
  const { foulCount, yellowCardCount, redCardCount } = getSide(state, sideIndex);
  const bonus = getBonus(state, sideIndex, rules);
  const foulColor = getBonus(state, getOpponentIndex(sideIndex), rules) ? theme.alert : theme.accent;
  const timeoutAllowance = getTimeoutAllowance(state.periodIndex, rules);
  const hiddenCount = suspensions.length - MAX_SHOWN_SUSPENSION_COUNT;

  const leftCounters = [
    rules.countsFouls &&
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
}
