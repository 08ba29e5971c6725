import type { ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import type { BackgammonRules, BackgammonState } from '../../domain/engines/frames/backgammonState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { alignRect, insetRect, splitColumns } from '../parts/rect';
import { getTwoSidedLayout } from '../parts/twoSidedLayout';
import { useResultText } from '../parts/useResultText';
import { ScorecardScores } from './ScorecardScores';
import { StatusLines } from './StatusLines';

/** A taken cube stands in its owner's corner. */
export function BackgammonBoard({
  session,
  area,
}: BoardProps<BackgammonRules, BackgammonState>): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const resultText = useResultText(session);
  const { rules, state, match } = session;
  const layout = getTwoSidedLayout(area);
  const [homeCorner, statusRect, awayCorner] = splitColumns(layout.header, [16, 68, 16], area.width * 0.02);
  const cubeSize = Math.min(homeCorner.width, homeCorner.height);
  const cubeRects = [
    alignRect(homeCorner, cubeSize, cubeSize, 'left'),
    alignRect(awayCorner, cubeSize, cubeSize, 'right'),
  ];
  const cubeRect = state.cubeOwnerIndex === null ? null : getItem(cubeRects, state.cubeOwnerIndex);

  function getBannerText(): string | null {
    if (state.doublerIndex !== null)
      return translate('frames.board.doubleOffered', { value: state.cubeValue * 2 });
    return state.isCrawfordGame ? translate('frames.board.crawfordGame') : null;
  }

  return (
    <>
      <StatusLines
        rect={statusRect}
        banner={resultText ?? getBannerText()}
        title={translate('frames.period.game', { number: state.roundCount + 1 })}
        caption={translate('frames.board.target', { points: rules.targetPoints })}
      />
      {cubeRect && (
        <>
          <BoardBox rect={cubeRect} color={theme.accent} />
          <BoardText
            text={String(state.cubeValue)}
            rect={insetRect(cubeRect, cubeSize * 0.08)}
            color={theme.bg}
            testID="board-cube"
          />
        </>
      )}
      <ScorecardScores
        layout={layout}
        sides={match.sides}
        scorecard={state}
        marker={{ sideIndex: state.cubeOwnerIndex, icon: 'cube' }}
      />
    </>
  );
}
