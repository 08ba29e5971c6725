import type { ReactElement } from 'react';
import type { Label } from '../../domain/core/label';
import { getYardLine } from '../../domain/engines/timedPeriods/drive';
import { getDriveLabel } from '../../domain/engines/timedPeriods/eventLabels';
import type { TimedPeriodsRules } from '../../domain/engines/timedPeriods/rules';
import type { TimedPeriodsState } from '../../domain/engines/timedPeriods/state';
import { getTimeoutAllowance } from '../../domain/engines/timedPeriods/timeouts';
import { getResultLabel } from '../../domain/match/resultLabel';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { CountDots } from '../parts/CountDots';
import { insetRect, splitColumns, type Rect } from '../parts/rect';
import { getTwoSidedLayout } from '../parts/twoSidedLayout';
import { BoardFrame } from './BoardFrame';
import type { TimedSession } from './session';
import { useRemainingTimeoutCount } from './useSideStatus';

/** The share of the footer's width that each side's timeouts take. */
const TIMEOUTS_SHARE = 0.16;

function getBallLabel(ballYards: number, rules: TimedPeriodsRules): Label {
  const midfieldYards = rules.fieldLengthYards / 2;
  if (ballYards === midfieldYards) return { key: 'timedPeriods.board.midfield' };
  const key = ballYards < midfieldYards ? 'timedPeriods.board.ownHalf' : 'timedPeriods.board.opponentHalf';
  return { key, params: { yardLine: getYardLine(ballYards, rules) } };
}

function DriveStatus({
  session: { state, rules },
  rect,
}: {
  session: TimedSession;
  rect: Rect;
}): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { theme } = useBoardAppearance();
  if (state.conversionSideIndex !== null)
    return <BoardBanner text={translate('timedPeriods.board.conversion')} rect={rect} testID="board-down" />;
  const [downRect, ballRect] = splitColumns(rect, [1, 1], rect.width * 0.05);
  return (
    <>
      <BoardBanner
        text={translateLabel(getDriveLabel(state.drive, rules))}
        rect={downRect}
        alignment="right"
        testID="board-down"
      />
      <BoardText
        text={translateLabel(getBallLabel(state.drive.ballYards, rules))}
        rect={ballRect}
        color={theme.accent}
        alignment="left"
        testID="board-ball"
      />
    </>
  );
}

function TimeoutDots({
  session,
  sideIndex,
  rect,
}: {
  session: TimedSession;
  sideIndex: number;
  rect: Rect;
}): ReactElement | null {
  const remainingCount = useRemainingTimeoutCount(session, sideIndex);
  const allowance = getTimeoutAllowance(session.state.periodIndex, session.rules);
  if (allowance === 0) return null;
  return <CountDots icon="timer-outline" filledCount={remainingCount} totalCount={allowance} rect={rect} />;
}

export function AmericanFootballBoard({
  session,
  area,
}: BoardProps<TimedPeriodsRules, TimedPeriodsState>): ReactElement {
  const layout = getTwoSidedLayout(area);
  const { footer, isStacked } = layout;
  const [homeRect, , awayRect] = splitColumns(footer, [
    TIMEOUTS_SHARE,
    1 - 2 * TIMEOUTS_SHARE,
    TIMEOUTS_SHARE,
  ]);
  const timeoutRects = isStacked ? layout.sides.map(({ counters }) => counters) : [homeRect, awayRect];
  const possessionSideIndex = getResultLabel(session) ? null : session.state.possessionSideIndex;
  return (
    <BoardFrame
      session={session}
      layout={layout}
      marker={{ sideIndex: possessionSideIndex, icon: 'football' }}
    >
      {timeoutRects.map((rect, sideIndex) => (
        <TimeoutDots key={sideIndex} session={session} sideIndex={sideIndex} rect={rect} />
      ))}
      {possessionSideIndex !== null && (
        <DriveStatus
          session={session}
          rect={isStacked ? footer : insetRect(footer, footer.width * (TIMEOUTS_SHARE + 0.02), 0)}
        />
      )}
    </BoardFrame>
  );
}
