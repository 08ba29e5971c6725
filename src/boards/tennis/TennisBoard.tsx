import type { ReactElement } from 'react';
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
import { BoardText } from '../parts/BoardText';
import { ClockText } from '../parts/ClockDigits';
import { insetRect, splitColumns } from '../parts/rect';
import { getTennisLayout } from './tennisLayout';
import { TennisSide } from './TennisSide';

/** Headings are abbreviated from this many finished sets on. */
const CROWDED_SET_COUNT = 3;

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
        rect={insetRect(clockRect, 0, -area.height * 0.4)}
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
  const setHeadingKey = setCount < CROWDED_SET_COUNT ? 'tennis.set' : 'tennis.setShort';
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
        <BoardText
          key={setIndex}
          text={translate(setHeadingKey, { number: setIndex + 1 })}
          rect={insetRect(rect, rect.width * 0.06, 0)}
        />
      ))}
      {hasGames && <BoardText text={translate('tennis.games')} rect={headings.games} />}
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
