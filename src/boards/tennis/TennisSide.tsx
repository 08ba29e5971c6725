import type { ReactElement } from 'react';
import { getServeIcon } from '../../components/serveIcon';
import { getItem, sumItems } from '../../domain/core/arrays';
import { getServeLabels } from '../../domain/engines/tennis/announcements';
import type { TennisRules } from '../../domain/engines/tennis/rules';
import type { CompletedSet, TennisState } from '../../domain/engines/tennis/state';
import { getSideNames } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardPanel } from '../parts/BoardPanel';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import type { TennisSideLayout } from './tennisLayout';
import { TennisName } from './TennisName';

interface SetScoreProps {
  set: CompletedSet;
  sideIndex: number;
  rect: Rect;
  testID: string;
}

/** A side's games in a finished set, with its tie-break points raised. A match tie-break shows its points alone. */
function SetScore({ set: { games, tiebreak }, sideIndex, rect, testID }: SetScoreProps): ReactElement {
  const isMatchTiebreak = tiebreak !== undefined && sumItems(games) === 1;
  const [, mainRect, raisedColumn] = splitColumns(rect, [16, 56, 28]);
  const [raisedRect] = splitRows(raisedColumn, [45, 55]);
  if (isMatchTiebreak) {
    return (
      <BoardText
        text={String(getItem(tiebreak, sideIndex))}
        rect={insetRect(rect, rect.width * 0.12, 0)}
        testID={testID}
      />
    );
  }
  return (
    <>
      <BoardText text={String(getItem(games, sideIndex))} rect={mainRect} testID={testID} />
      {tiebreak && (
        <BoardText text={String(getItem(tiebreak, sideIndex))} rect={raisedRect} alignment="left" />
      )}
    </>
  );
}

interface TennisSideProps {
  session: MatchSession<TennisRules, TennisState>;
  sideIndex: number;
  layout: TennisSideLayout;
  scoreText: string;
  isServing: boolean;
}

export function TennisSide({
  session,
  sideIndex,
  layout,
  scoreText,
  isServing,
}: TennisSideProps): ReactElement {
  const { state, rules, match } = session;
  const { translateLabel } = useTranslator();
  const { theme } = useBoardAppearance();
  const team = getItem(match.sides, sideIndex).teamSnapshot;
  const radius = layout.stripe.width / 2;
  const serveLabels = isServing ? getServeLabels(state, rules, getSideNames(match)) : [];
  return (
    <>
      <BoardPanel rect={layout.panel} radius={radius} />
      <BoardBox rect={layout.stripe} color={team.colorPrimary} radius={radius} />
      <TennisName
        team={team}
        rect={layout.name}
        serveIcon={isServing ? getServeIcon(match.sportId) : undefined}
        sideIndex={sideIndex}
      />
      {isServing && (
        <BoardText
          text={serveLabels.map((label) => translateLabel(label)).join(' · ')}
          rect={layout.serve}
          alignment="left"
          keepsCase
          testID="board-caption"
        />
      )}
      {layout.sets.map((rect, setIndex) => (
        <SetScore
          key={setIndex}
          set={getItem(state.completedSets, setIndex)}
          sideIndex={sideIndex}
          rect={rect}
          testID={`board-set-${setIndex}-${sideIndex}`}
        />
      ))}
      {layout.games.width > 0 && (
        <Digits
          text={String(getItem(state.games, sideIndex))}
          rect={layout.games}
          color={theme.accent}
          pulses
          testID={`board-games-${sideIndex}`}
        />
      )}
      <Digits
        text={scoreText}
        rect={layout.points}
        minDigitCount={2}
        pulses
        testID={`board-score-${sideIndex}`}
      />
    </>
  );
}
