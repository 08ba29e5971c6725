import type { ReactElement } from 'react';
import { getOpponentIndex } from '../../domain/core/sides';
import {
  createWinAction,
  getWinPoints,
  type BackgammonRules,
  type BackgammonState,
  type WinType,
} from '../../domain/engines/frames/backgammonState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ControlToolbar, SwapColumnsTool } from '../parts/ControlToolbar';
import { SideColumns } from '../parts/SideColumns';

const PLAYED_WIN_TYPES = ['single', 'gammon', 'backgammon'] as const;

export function BackgammonPanel({
  session: { rules, state },
}: PanelProps<BackgammonRules, BackgammonState>): ReactElement {
  const { translate } = useTranslator();
  const doubledValue = state.cubeValue * 2;

  function renderWinButton(sideIndex: number, side: string, winType: WinType): ReactElement {
    const win = translate(`frames.backgammon.${winType}`);
    return (
      <ActionButton
        key={winType}
        variant="scoring"
        flex={winType === 'single' ? 2 : 1}
        action={createWinAction(state, rules, sideIndex, winType)}
        label={`+${getWinPoints(state, rules, winType)}`}
        caption={win}
        accessibilityLabel={translate('frames.event.gameWon', { win, side })}
        testID={`win-button-${sideIndex}-${winType}`}
      />
    );
  }

  function renderAnswerButtons(sideIndex: number, side: string): ReactElement {
    return (
      <>
        <ActionButton
          variant="scoring"
          action={{ type: 'double_take', sideIndex }}
          label={translate('frames.control.take')}
          caption={translate('frames.event.cubeValue', { value: doubledValue })}
          accessibilityLabel={translate('frames.event.doubleTake', { side })}
          testID="double-take-button"
        />
        <ActionButton
          variant="scoring"
          action={createWinAction(state, rules, getOpponentIndex(sideIndex), 'drop')}
          label={translate('frames.control.drop')}
          caption={translate('frames.control.dropCost', { count: state.cubeValue })}
          accessibilityLabel={translate('frames.control.dropLabel', { side })}
          testID="double-drop-button"
        />
      </>
    );
  }

  function renderColumn(sideIndex: number, side: string): ReactElement {
    if (state.doublerIndex === getOpponentIndex(sideIndex)) return renderAnswerButtons(sideIndex, side);
    return (
      <>
        {PLAYED_WIN_TYPES.map((winType) => renderWinButton(sideIndex, side, winType))}
        {rules.hasCube && (
          <ActionButton
            flex={0}
            action={{ type: 'double_offer', sideIndex }}
            icon="cube-outline"
            label={translate('frames.board.doubleOffered', { value: doubledValue })}
            accessibilityLabel={translate('frames.event.doubleOffer', { side })}
            testID={`double-button-${sideIndex}`}
          />
        )}
      </>
    );
  }

  return (
    <>
      <ControlToolbar>
        <SwapColumnsTool />
      </ControlToolbar>
      <SideColumns renderColumn={renderColumn} marker={{ sideIndex: state.cubeOwnerIndex, icon: 'cube' }} />
    </>
  );
}
