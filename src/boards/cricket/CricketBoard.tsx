import type { ReactElement } from 'react';
import { getItem, sumItems } from '../../domain/core/arrays';
import { getOpponentIndex } from '../../domain/core/sides';
import {
  formatInningsScore,
  formatOvers,
  getRunRate,
  isPowerplay,
} from '../../domain/engines/cricket/cricketFigures';
import { getPeriodLabel } from '../../domain/engines/cricket/cricketLabels';
import type { CricketRules } from '../../domain/engines/cricket/cricketRules';
import {
  getCurrentInnings,
  getSideInningsIndex,
  getTarget,
  isChasing,
  isInningsComplete,
  type CricketState,
} from '../../domain/engines/cricket/cricketState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { Digits } from '../parts/Digits';
import { NameBand } from '../parts/NameBand';
import { splitColumns, splitRows } from '../parts/rect';
import { getCricketLayout } from './cricketLayout';
import { MatchSituation } from './MatchSituation';
import { OverStrip } from './OverStrip';

type CricketBoardProps = BoardProps<CricketRules, CricketState>;

/** A free hit, the powerplay or the innings, whichever applies first. */
function InningsPhase({ session: { state, rules }, area }: CricketBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate, translateLabel } = useTranslator();
  const isInPlay = !isInningsComplete(state, rules);
  if (isInPlay && getCurrentInnings(state).isFreeHit) {
    return <BoardBanner text={translate('cricket.board.freeHit')} rect={area} testID="board-free-hit" />;
  }
  if (isInPlay && isPowerplay(state, rules))
    return <BoardBanner text={translate('cricket.board.powerplay')} rect={area} color={theme.label} />;
  return <BoardText text={translateLabel(getPeriodLabel(state.inningsIndex))} rect={area} />;
}

/** The name of the side in the field, with its innings and the target that it set. */
function FieldingSide({ session: { state, rules, match }, area }: CricketBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const sideIndex = getOpponentIndex(getCurrentInnings(state).sideIndex);
  const innings = getItem(state.innings, getSideInningsIndex(state, sideIndex));
  const [nameRect, scoreRect, targetRect] = splitColumns(area, [36, 34, 30], area.width * 0.02);
  const hasBatted = isChasing(state);
  return (
    <>
      <NameBand team={getItem(match.sides, sideIndex).teamSnapshot} rect={nameRect} />
      <BoardText
        text={
          hasBatted
            ? `${formatInningsScore(innings)} (${formatOvers(innings.ballCount, rules)})`
            : String(innings.runs)
        }
        rect={scoreRect}
        color={theme.accent}
        alignment="left"
        isLeftToRight
        testID={`board-score-${sideIndex}`}
      />
      <BoardText
        text={
          hasBatted
            ? translate('cricket.board.target', { target: getTarget(state) })
            : translate('cricket.board.yetToBat')
        }
        rect={targetRect}
        alignment="right"
      />
    </>
  );
}

export function CricketBoard({ session, area }: CricketBoardProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const { state, rules, match } = session;
  const innings = getCurrentInnings(state);
  const { sideIndex, ballCount, over } = innings;
  const isUpright = area.height > area.width;
  const layout = getCricketLayout(area, sideIndex === 0);
  const [wicketsLabel, wicketsValue] = splitRows(layout.wickets, [8, 28, 5], layout.wickets.height * 0.03);
  const [oversLabel, oversValue, rateLabel, rateValue] = splitRows(
    layout.overs,
    [8, 19, 7, 9],
    layout.overs.height * 0.02,
  );
  return (
    <>
      <NameBand
        team={getItem(match.sides, sideIndex).teamSnapshot}
        rect={layout.battingName}
        markerIcon="cricket"
        markerTestID={`board-marker-${sideIndex}`}
      />
      <InningsPhase session={session} area={layout.phase} />
      <Digits
        text={String(innings.runs)}
        rect={layout.runs}
        minDigitCount={3}
        pulses
        testID={`board-score-${sideIndex}`}
      />
      <BoardText text={translate('cricket.form.wickets')} rect={wicketsLabel} />
      <Digits
        text={String(innings.wickets)}
        rect={wicketsValue}
        color={theme.alert}
        pulses
        testID="board-wickets"
      />
      <BoardText text={translate('cricket.board.overs')} rect={oversLabel} />
      <BoardText
        text={formatOvers(ballCount, rules)}
        rect={oversValue}
        color={theme.accent}
        testID="board-overs"
      />
      <BoardText text={translate('cricket.board.runRate')} rect={rateLabel} />
      <BoardText
        text={getRunRate(innings, rules)?.toFixed(2) ?? '–'}
        rect={rateValue}
        color={theme.accent}
        testID="board-run-rate"
      />
      <FieldingSide session={session} area={layout.fieldingSide} />
      <OverStrip
        over={over}
        remainingBallCount={(over.index + 1) * rules.ballsPerOver - ballCount}
        rect={layout.thisOver}
      />
      <BoardText
        text={translate('cricket.board.extras', { runs: sumItems(Object.values(innings.extras)) })}
        rect={layout.extras}
        alignment={isUpright ? 'center' : 'right'}
        testID="board-extras"
      />
      <MatchSituation session={session} rect={layout.situation} isUpright={isUpright} />
    </>
  );
}
