import type { ReactElement } from 'react';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { getPeriodKind, getPeriodNumber } from '../../domain/engines/timedPeriods/periodLabels';
import { getStage } from '../../domain/engines/timedPeriods/periods';
import { getShootOutScore, isShootOut } from '../../domain/engines/timedPeriods/shootOut';
import { getSideNames } from '../../domain/match/match';
import { getMatchOutcome } from '../../domain/match/outcome';
import { getResultLabel } from '../../domain/match/resultLabel';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { BoardText } from '../parts/BoardText';
import { ClockDigits } from '../parts/ClockDigits';
import { insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import { useResultText } from '../parts/useResultText';
import { HeaderCounter } from './HeaderCounter';
import { SecondaryClock } from './SecondaryClock';
import type { TimedSession } from './session';

interface HeaderProps {
  session: TimedSession;
  rect: Rect;
}

/** The clock stays up until End Match, since a decided match can still be reopened by adjusting it. */
export function showsGameClock(session: TimedSession): boolean {
  return session.hasGameClock && !isShootOut(session) && session.match.state !== 'ended';
}

/** The period; in a match of one period, the score that wins it. */
function PeriodCounter({ session: { state, rules, hasGameClock }, rect }: HeaderProps): ReactElement | null {
  const { translate, translateLabel } = useTranslator();
  if (rules.periodCount === 1 && state.periodIndex === 0) {
    if (!hasGameClock || rules.targetScore === 0) return null;
    return (
      <HeaderCounter
        caption={translate('timedPeriods.board.target')}
        text={String(rules.targetScore)}
        rect={rect}
        testID="board-target"
      />
    );
  }
  const caption = translateLabel({
    key: `timedPeriods.period.${getPeriodKind(state.periodIndex, rules)}.name`,
  });
  const number =
    getStage(state.periodIndex, rules) === 'twoGoalLead' ? '-' : getPeriodNumber(state.periodIndex, rules);
  return <HeaderCounter caption={caption} text={String(number)} rect={rect} testID="board-period" />;
}

/** In place of the game clock: the result, or what is being played. */
function HeaderTitle({ session, rect }: HeaderProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { rules, match, sport } = session;
  const resultText = useResultText(session);
  const lineRect = insetRect(rect, 0, rect.height * 0.24);
  if (resultText) {
    const note = isShootOut(session) ? undefined : getMatchOutcome(session).note;
    const [bannerRect, noteRect] = splitRows(rect, [58, 36], rect.height * 0.06);
    return (
      <>
        <BoardBanner text={resultText} rect={note ? bannerRect : lineRect} testID="board-result" />
        {note && <BoardText text={translateLabel(note, getSideNames(match))} rect={noteRect} />}
      </>
    );
  }
  if (isShootOut(session)) {
    const number = Math.min(...session.state.sides.map((side) => side.shootOutAttempts.length)) + 1;
    return <BoardText text={translate('timedPeriods.board.attempt', { number })} rect={lineRect} />;
  }
  const title =
    rules.targetScore > 0
      ? { key: 'timedPeriods.board.targetTitle', params: { score: rules.targetScore } }
      : { key: sport.nameKey };
  return <BoardText text={translateLabel(title)} rect={lineRect} />;
}

function ShootOutHeader({ session, rect }: HeaderProps): ReactElement {
  const { translate } = useTranslator();
  const attemptCountdown = useBreakCountdown(session);
  const [homeRect, centerRect, awayRect] = splitHeader(rect);
  return (
    <>
      {[homeRect, awayRect].map((counterRect, sideIndex) => (
        <HeaderCounter
          key={sideIndex}
          caption={translate('timedPeriods.period.shootOut.name')}
          text={String(getShootOutScore(session.state, sideIndex))}
          rect={counterRect}
          testID={`board-shoot-out-${sideIndex}`}
        />
      ))}
      {attemptCountdown ? (
        <ClockDigits
          timer={attemptCountdown.timer}
          format={{ showTenths: true }}
          minDigitCount={2}
          rect={centerRect}
          testID="board-break"
        />
      ) : (
        <HeaderTitle session={session} rect={centerRect} />
      )}
    </>
  );
}

function splitHeader(rect: Rect): [left: Rect, center: Rect, right: Rect] {
  return splitColumns(rect, [23, 50, 23], rect.width * 0.02);
}

/** The period, the game clock and a second clock. */
export function BoardHeader({ session, rect }: HeaderProps): ReactElement {
  if (isShootOut(session)) return <ShootOutHeader session={session} rect={rect} />;
  if (!showsGameClock(session) && getResultLabel(session))
    return <HeaderTitle session={session} rect={rect} />;
  const [periodRect, centerRect, secondaryRect] = splitHeader(rect);
  return (
    <>
      <PeriodCounter session={session} rect={periodRect} />
      {showsGameClock(session) ? (
        <ClockDigits
          timer={session.clock}
          format={{ showTenths: session.rules.showTenths }}
          rect={centerRect}
          testID="board-clock"
        />
      ) : (
        <HeaderTitle session={session} rect={centerRect} />
      )}
      <SecondaryClock session={session} rect={secondaryRect} />
    </>
  );
}
