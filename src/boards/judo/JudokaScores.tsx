import { Fragment, type ReactElement } from 'react';
import { createRange, getItem } from '../../domain/core/arrays';
import { listScores, type JudoRules } from '../../domain/engines/judo/judoRules';
import { getShownScores, isDisqualified, type JudoState } from '../../domain/engines/judo/judoState';
import type { MatchSession } from '../../domain/match/session';
import { darkColors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { NameBand } from '../parts/NameBand';
import { alignRect, insetRect, splitColumns, splitRows, type Rect } from '../parts/rect';
import type { SideLayout } from '../parts/twoSidedLayout';

interface JudokaScoresProps {
  session: MatchSession<JudoRules, JudoState>;
  sideIndex: number;
  layout: SideLayout;
}

/** One card for each shido that the rules allow, then the red card of hansoku-make. */
function PenaltyCards({ session: { rules, state }, sideIndex, layout }: JudokaScoresProps): ReactElement {
  const { theme } = useBoardAppearance();
  const judoka = getItem(state.judokas, sideIndex);
  const { height } = layout.counters;
  const row = alignRect(
    layout.counters,
    rules.shidoLimit * height * 0.85,
    height,
    sideIndex === 0 ? 'left' : 'right',
  );
  const cardColors = [
    ...createRange(rules.shidoLimit - 1).map((index) =>
      index < judoka.shido ? darkColors.yellowCard : undefined,
    ),
    isDisqualified(judoka, rules) ? darkColors.redCard : undefined,
  ];
  const cards = splitColumns(
    row,
    cardColors.map(() => 1),
    height * 0.18,
  );
  return (
    <>
      {cardColors.map((color, index) => (
        <BoardBox
          key={index}
          rect={getItem(cards, index)}
          color={color ?? theme.unlitDigit}
          testID={color && `board-card-${sideIndex}`}
        />
      ))}
    </>
  );
}

/** One side's name, its count of each score from ippon down, and its penalties. */
export function JudokaScores({ session, sideIndex, layout }: JudokaScoresProps): ReactElement {
  const { translate } = useTranslator();
  const { theme } = useBoardAppearance();
  const { rules, state, match } = session;
  const counts = getShownScores(state, rules, sideIndex);
  const scores = listScores(rules).reverse();
  const columns: Rect[] = splitColumns(
    layout.score,
    scores.map(() => 1),
  );
  return (
    <>
      <NameBand
        team={getItem(match.sides, sideIndex).teamSnapshot}
        rect={layout.name}
        markerIcon={state.hold?.sideIndex === sideIndex ? 'timer-outline' : undefined}
        markerTestID={`board-marker-${sideIndex}`}
      />
      {scores.map((score, index) => {
        const [countRect, labelRect] = splitRows(getItem(columns, index), [85, 15]);
        return (
          <Fragment key={score}>
            {/* The frames keep the three counts from reading as one number. */}
            <BoardBox
              rect={insetRect(countRect, countRect.width * 0.02, 0)}
              borderColor={theme.label}
              borderWidth={countRect.width * 0.02}
              radius={countRect.width * 0.08}
            />
            <Digits
              text={String(counts[score])}
              rect={insetRect(countRect, 0, countRect.height * 0.07)}
              pulses
              testID={`board-score-${sideIndex}-${score}`}
            />
            <BoardText text={translate(`judo.term.${score}`)} rect={labelRect} keepsCase />
          </Fragment>
        );
      })}
      <PenaltyCards session={session} sideIndex={sideIndex} layout={layout} />
    </>
  );
}
