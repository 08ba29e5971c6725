import type { ReactElement } from 'react';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { useTimedValue } from '../../components/useClockReading';
import { getPlayedTimeMs } from '../../domain/core/clock';
import { SECOND_MS } from '../../domain/core/durations';
import { getPlayClockTimer, isStoppedClockPhase } from '../../domain/engines/timedPeriods/gameClock';
import { MAX_SHORT_CLOCK_MS } from '../../domain/engines/timedPeriods/rules';
import { getShotClockTimer } from '../../domain/engines/timedPeriods/shotClock';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardText } from '../parts/BoardText';
import { insetRect, type Rect } from '../parts/rect';
import { HeaderCountdown, HeaderCounter } from './HeaderCounter';
import type { TimedSession } from './session';

const SECONDS_ONLY = { showSecondsOnly: true };

interface SecondaryClockProps {
  session: TimedSession;
  rect: Rect;
}

/** Tells the hall that a running clock has become a stopped clock. */
function StoppedClockCue({
  session: { state, rules, clock },
  rect,
}: SecondaryClockProps): ReactElement | null {
  const { translate } = useTranslator();
  const isStoppedClock = useTimedValue(
    (nowMs) => isStoppedClockPhase(state, getPlayedTimeMs(clock, nowMs), rules),
    clock.running,
  );
  if (!isStoppedClock) return null;
  return (
    <BoardText
      text={translate('timedPeriods.board.stoppedClock')}
      rect={insetRect(rect, 0, rect.height * 0.08)}
      testID="board-stopped-clock"
    />
  );
}

/** The most urgent of a break, the shot clock, the play clock and added time. */
export function SecondaryClock({ session, rect }: SecondaryClockProps): ReactElement | null {
  const { translate, translateLabel } = useTranslator();
  const { state, rules } = session;
  const breakCountdown = useBreakCountdown(session);
  if (breakCountdown) {
    const { label, timer } = breakCountdown;
    // The name band marks the side, so the caption leaves out its name.
    const key =
      label.sideIndex === undefined ? label.key : `timedPeriods.board.break.${state.activeBreak?.kind}`;
    const format = (timer.durationMs ?? 0) <= MAX_SHORT_CLOCK_MS ? SECONDS_ONLY : undefined;
    return (
      <HeaderCountdown
        caption={translateLabel({ key })}
        timer={timer}
        format={format}
        rect={rect}
        testID="board-break"
      />
    );
  }
  const shotClock = getShotClockTimer(session);
  if (shotClock) {
    // Hebrew names basketball's shot clock by its 24 seconds.
    const caption = translate(
      rules.shotClockMs === 24 * SECOND_MS
        ? 'timedPeriods.board.shotClock24'
        : 'timedPeriods.board.shotClock',
    );
    return (
      <HeaderCountdown
        caption={caption}
        timer={shotClock}
        format={SECONDS_ONLY}
        rect={rect}
        testID="board-shot-clock"
      />
    );
  }
  const playClock = getPlayClockTimer(state);
  if (playClock) {
    const caption = translate('timedPeriods.board.playClock');
    return (
      <HeaderCountdown
        caption={caption}
        timer={playClock}
        format={SECONDS_ONLY}
        rect={rect}
        testID="board-play-clock"
      />
    );
  }
  if (state.isPeriodEnded) return null;
  if (state.addedMinutes > 0) {
    return (
      <HeaderCounter
        caption={translate('timedPeriods.board.addedTime')}
        text={`+${state.addedMinutes}`}
        rect={rect}
        testID="board-added-time"
      />
    );
  }
  return rules.isRunningClock ? <StoppedClockCue session={session} rect={rect} /> : null;
}
