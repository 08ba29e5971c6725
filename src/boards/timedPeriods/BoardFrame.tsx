import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import type { Label } from '../../domain/core/label';
import { isInterval } from '../../domain/engines/timedPeriods/decision';
import { isEndsChangeAfter } from '../../domain/engines/timedPeriods/periods';
import { getScores } from '../../domain/engines/timedPeriods/state';
import { getSideNames } from '../../domain/match/match';
import { getResultLabel } from '../../domain/match/resultLabel';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { SideScores } from '../parts/SideScores';
import type { TwoSidedLayout } from '../parts/twoSidedLayout';
import { BoardHeader, showsGameClock } from './BoardHeader';
import type { TimedSession } from './session';

interface BoardFrameProps {
  session: TimedSession;
  layout: TwoSidedLayout;
  /** Shown in a name band, except while a timeout or penalty corner marks its side. */
  marker?: { sideIndex: number | null; icon: IconName };
  /** The counters below the scores. A result or a change of ends takes their row. */
  children: ReactNode;
}

function getFooterCue(session: TimedSession): { label: Label; testID: string } | null {
  const { state, rules } = session;
  const resultLabel = getResultLabel(session);
  if (resultLabel) return showsGameClock(session) ? { label: resultLabel, testID: 'board-result' } : null;
  if (!isInterval(state, rules) || !isEndsChangeAfter(state.periodIndex, rules)) return null;
  return { label: { key: 'timedPeriods.board.changeEnds' }, testID: 'board-change-ends' };
}

/** What every timed-periods board has: the header, the names, the scores and the cues. */
export function BoardFrame({ session, layout, marker, children }: BoardFrameProps): ReactElement {
  const { translateLabel } = useTranslator();
  const breakSideIndex = useBreakCountdown(session)?.label.sideIndex;
  const breakIcon = session.state.activeBreak?.kind === 'timeout' ? 'timer-outline' : 'flag-variant';
  const cue = getFooterCue(session);
  return (
    <>
      <BoardHeader session={session} rect={layout.header} />
      <SideScores
        layout={layout}
        sides={session.match.sides}
        scoreTexts={getScores(session.state).map(String)}
        marker={breakSideIndex === undefined ? marker : { sideIndex: breakSideIndex, icon: breakIcon }}
      />
      {cue ? (
        <BoardBanner
          text={translateLabel(cue.label, getSideNames(session.match))}
          rect={layout.footer}
          testID={cue.testID}
        />
      ) : (
        children
      )}
    </>
  );
}
