import type { ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import { getOpponentIndex } from '../../domain/core/sides';
import { BLACK_INDEX, WHITE_INDEX, type ChessRules } from '../../domain/engines/chessClock/chessRules';
import type { ChessState } from '../../domain/engines/chessClock/chessState';
import { getSideNames } from '../../domain/match/match';
import { sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import type { ActionChoice } from '../parts/ActionMenuDialog';
import { ActionMenuTool } from '../parts/ActionMenuTool';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';
import { ConfirmedActionTool } from '../parts/ConfirmedActionTool';
import { ControlButton } from '../parts/ControlButton';
import { ControlToolbar, SwapColumnsTool } from '../parts/ControlToolbar';
import { ChessHalf } from './ChessHalf';

/** Two halves for players who face each other across the phone, with the arbiter's controls between them. */
export function ChessClockPanel({ session }: PanelProps<ChessRules, ChessState>): ReactElement {
  const { translate } = useTranslator();
  const { areColumnsSwapped, openClockAdjust } = useControlCommands();
  const nearSideIndex = areColumnsSwapped ? BLACK_INDEX : WHITE_INDEX;
  const resultChoices: ActionChoice[] = [
    ...session.match.sides.map(({ sideIndex, teamSnapshot: team }) => ({
      title: translate('chessClock.event.win', { side: team.name }),
      action: { type: 'game_result', sideIndex },
      team,
      testID: `chess-win-button-${sideIndex}`,
    })),
    {
      title: translate('chessClock.event.draw'),
      action: { type: 'game_result' },
      icon: 'handshake-outline',
      testID: 'chess-draw-button',
    },
  ];

  function renderAdjustButton(sideIndex: number): ReactElement {
    const side = getItem(getSideNames(session.match), sideIndex);
    return (
      <ControlButton
        icon="timer-edit-outline"
        caption={side}
        accessibilityLabel={translate('chessClock.control.adjust', { side })}
        onPress={() => openClockAdjust(sideIndex)}
        testID={`adjust-clock-button-${sideIndex}`}
      />
    );
  }

  return (
    <>
      <ChessHalf session={session} sideIndex={getOpponentIndex(nearSideIndex)} isUpsideDown />
      <ControlToolbar>
        <ActionMenuTool
          icon="trophy-outline"
          label={translate('chessClock.control.result')}
          title={translate('chessClock.control.resultTitle')}
          choices={resultChoices}
          testID="chess-result-button"
        />
        <ConfirmedActionTool
          action={{ type: 'reset' }}
          icon="restore"
          label={translate('chessClock.control.reset')}
          title={translate('chessClock.control.resetTitle')}
          message={translate('chessClock.control.resetMessage')}
          testID="reset-button"
        />
        <SwapColumnsTool />
      </ControlToolbar>
      <ButtonRow isInset minHeight={sizes.scoringTarget}>
        {renderAdjustButton(WHITE_INDEX)}
        <ClockToggleButton flex={2.6} />
        {renderAdjustButton(BLACK_INDEX)}
      </ButtonRow>
      <ChessHalf session={session} sideIndex={nearSideIndex} />
    </>
  );
}
