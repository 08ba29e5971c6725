import type { ReactElement } from 'react';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import type { Label } from '../../domain/core/label';
import { getAnnouncement, getScoreCall, getServeLabels } from '../../domain/engines/rallySets/announcements';
import { getSetLabel, type RallyRules } from '../../domain/engines/rallySets/rules';
import { getSetIndex, type RallyState } from '../../domain/engines/rallySets/state';
import { getSideNames } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { ClockDigits } from '../parts/ClockDigits';
import { insetRect, splitRows, type Rect } from '../parts/rect';
import { useResultText } from '../parts/useResultText';

interface RallyStatusProps {
  session: MatchSession<RallyRules, RallyState>;
  rect: Rect;
}

/** The result, or else a running break, or else the banner above the set number and the serve. */
export function RallyStatus({ session, rect }: RallyStatusProps): ReactElement {
  const { state, rules } = session;
  const { translateLabel } = useTranslator();
  const { theme } = useBoardAppearance();
  const countdown = useBreakCountdown(session);
  const resultText = useResultText(session);
  const sideNames = getSideNames(session.match);
  const formatLabels = (labels: Label[]): string =>
    labels.map((label) => translateLabel(label, sideNames)).join(' · ');
  const middleRow = insetRect(rect, 0, rect.height * 0.22);

  if (resultText) return <BoardBanner text={resultText} rect={middleRow} testID="board-banner" />;

  if (countdown) {
    const [labelRow, clockRow] = splitRows(rect, [38, 56], rect.height * 0.06);
    const isEndsChangeDue = state.cue === 'changeEnds' && countdown.label.sideIndex === undefined;
    const label = isEndsChangeDue ? { key: 'rallySets.cue.changeEnds' } : countdown.label;
    return (
      <>
        <BoardBanner text={formatLabels([label])} rect={labelRow} testID="board-banner" />
        <ClockDigits timer={countdown.timer} rect={clockRow} minDigitCount={3} testID="board-clock" />
      </>
    );
  }

  const announcement = getAnnouncement(state, rules);
  const call = getScoreCall(state, rules);
  const heading = [getSetLabel(getSetIndex(state, rules), rules), ...(call ? [call] : [])];
  // A team's rotation matters to the scorer only, so it stays in Control.
  const serveLabels = rules.playerCount > 2 ? [] : getServeLabels(state, rules, sideNames);
  if (!announcement && serveLabels.length === 0) {
    return <BoardText text={formatLabels(heading)} rect={middleRow} testID="board-status" />;
  }
  const [topRow, bottomRow] = splitRows(insetRect(rect, 0, rect.height * 0.04), [54, 40], rect.height * 0.06);
  return (
    <>
      {announcement ? (
        <BoardBanner text={formatLabels([announcement])} rect={topRow} testID="board-banner" />
      ) : (
        <BoardText text={formatLabels(heading)} rect={topRow} color={theme.accent} testID="board-status" />
      )}
      <BoardText
        text={formatLabels(announcement && (call || serveLabels.length === 0) ? heading : serveLabels)}
        rect={bottomRow}
        testID="board-caption"
      />
    </>
  );
}
