import type { ReactElement } from 'react';
import { memoizeByValue } from '../../components/memoizeByValue';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { getItem } from '../../domain/core/arrays';
import { getAnnouncement } from '../../domain/engines/tennis/announcements';
import { isAmericano, type TennisRules } from '../../domain/engines/tennis/rules';
import { getServe } from '../../domain/engines/tennis/serve';
import { getActiveTiebreak, isMatchDecided, type TennisState } from '../../domain/engines/tennis/state';
import { tennisEngine } from '../../domain/engines/tennis/tennisEngine';
import { getSideNames } from '../../domain/match/match';
import { getResultLabel } from '../../domain/match/resultLabel';
import type { TranslationKey } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText, fitText } from '../parts/BoardText';
import { ClockText } from '../parts/ClockDigits';
import { insetRect, splitColumns, type Rect } from '../parts/rect';
import { getTennisLayout } from './tennisLayout';
import { TennisSide } from './TennisSide';

/** A set's heading is abbreviated where its font size would fall below this fraction of its height. */
const MIN_SET_HEADING_SCALE = 0.66;

const SetHeading = memoizeByValue(function SetHeading({
  number,
  rect,
}: {
  number: number;
  rect: Rect;
}): ReactElement {
  const { translate } = useTranslator();
  const fullText = translate('tennis.set', { number });
  const isReadable = fitText(fullText, rect).fontSize >= rect.height * MIN_SET_HEADING_SCALE;
  return (
    <BoardText
      text={isReadable ? fullText : translate('tennis.setShort', { number })}
      rect={rect}
      testID={`board-heading-set-${number}`}
    />
  );
});

function getScoreHeadingKey(state: TennisState, rules: TennisRules): TranslationKey {
  if (isAmericano(rules)) return 'tennis.points';
  if (isMatchDecided(state, rules)) return 'tennis.sets';
  const tiebreak = getActiveTiebreak(state, rules);
  if (!tiebreak) return 'tennis.points';
  return tiebreak.tiebreakAtGames === 0 ? 'tennis.matchTiebreak' : 'tennis.tiebreak';
}

/** The heading of the main numbers, which a running break replaces with its countdown. */
function ScoreHeading({ session, area }: BoardProps<TennisRules, TennisState>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { theme } = useBoardAppearance();
  const countdown = useBreakCountdown(session);
  if (!countdown) {
    return (
      <BoardText
        text={translate(getScoreHeadingKey(session.state, session.rules))}
        rect={area}
        testID="board-status"
      />
    );
  }
  const [labelRect, clockRect] = splitColumns(area, [56, 44], area.width * 0.06);
  return (
    <>
      <BoardText
        text={translateLabel(countdown.label)}
        rect={labelRect}
        color={theme.alert}
        alignment="right"
        testID="board-status"
      />
      <ClockText
        timer={countdown.timer}
        rect={insetRect(clockRect, 0, -area.height * 0.25)}
        color={theme.alert}
        alignment="left"
        testID="board-clock"
      />
    </>
  );
}

export function TennisBoard({ session, area }: BoardProps<TennisRules, TennisState>): ReactElement {
  const { state, rules, match } = session;
  const { translate, translateLabel } = useTranslator();
  const setCount = state.completedSets.length;
  const hasGames = !isAmericano(rules) && !isMatchDecided(state, rules);
  const { banner, headings, sides } = getTennisLayout(area, { setCount, hasGames });
  const result = getResultLabel(session);
  const announcement = result ?? getAnnouncement(state, rules);
  const serverIndex = result ? null : getServe(state, rules).sideIndex;
  const { scoreTexts } = tennisEngine.getRunningScore(state, rules);
  return (
    <>
      {announcement && (
        <BoardBanner
          text={translateLabel(announcement, getSideNames(match))}
          rect={banner}
          alignment="left"
          testID="board-banner"
        />
      )}
      {headings.sets.map((rect, setIndex) => (
        <SetHeading key={setIndex} number={setIndex + 1} rect={insetRect(rect, rect.width * 0.08, 0)} />
      ))}
      {hasGames && (
        <BoardText text={translate('tennis.games')} rect={headings.games} testID="board-heading-games" />
      )}
      <ScoreHeading session={session} area={headings.points} />
      {sides.map((layout, sideIndex) => (
        <TennisSide
          key={sideIndex}
          session={session}
          sideIndex={sideIndex}
          layout={layout}
          scoreText={getItem(scoreTexts, sideIndex)}
          isServing={sideIndex === serverIndex}
        />
      ))}
    </>
  );
}
