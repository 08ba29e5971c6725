import { useState, type ReactElement } from 'react';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import type { RaceState } from '../../domain/engines/race/raceState';
import { sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';
import { ConfirmedActionTool } from '../parts/ConfirmedActionTool';
import { ControlButton } from '../parts/ControlButton';
import { AdjustClockTool, ControlToolbar, ToolButton } from '../parts/ControlToolbar';
import { EntrantDialog } from './EntrantDialog';
import { EntrantGrid } from './EntrantGrid';
import { FinishQueueButtons } from './FinishQueueButtons';

function StopwatchButtons(): ReactElement {
  const { translate } = useTranslator();
  const [lapLabel, finishLabel] = [translate('race.action.lap'), translate('race.action.finish')];
  return (
    <ButtonRow isInset flex={1}>
      <ActionButton
        variant="gradient"
        flex={3}
        action={{ type: 'lap', sideIndex: 0 }}
        icon="sync"
        label={lapLabel}
        accessibilityLabel={lapLabel}
        testID="lap-button"
      />
      <ActionButton
        variant="gradient"
        flex={2}
        action={{ type: 'finish', sideIndex: 0 }}
        icon="flag-checkered"
        label={finishLabel}
        accessibilityLabel={finishLabel}
        testID="finish-button"
      />
    </ButtonRow>
  );
}

export function RacePanel({ session }: PanelProps<RaceRules, RaceState>): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const [isFinishMode, setIsFinishMode] = useState(false);
  const [isChoosingEntrant, setIsChoosingEntrant] = useState(false);
  const [dialogSideIndex, setDialogSideIndex] = useState<number | null>(null);
  const { rules, state } = session;
  const isStopwatch = state.entrants.length === 1 && rules.lapCount !== 1;
  const tapType = isFinishMode || rules.lapCount === 1 ? 'finish' : 'lap';

  function openEntrantDialog(sideIndex: number): void {
    setIsChoosingEntrant(false);
    setDialogSideIndex(sideIndex);
  }

  function handleEntrantPress(sideIndex: number): void {
    if (isChoosingEntrant) openEntrantDialog(sideIndex);
    else dispatchAction({ type: tapType, sideIndex });
  }

  return (
    <>
      <ControlToolbar>
        <AdjustClockTool />
        <ToolButton
          icon="account-alert-outline"
          label={translate('race.control.status')}
          isSelected={isChoosingEntrant}
          onPress={() => (isStopwatch ? openEntrantDialog(0) : setIsChoosingEntrant(!isChoosingEntrant))}
          testID="entrant-status-button"
        />
        <ConfirmedActionTool
          action={{ type: 'reset' }}
          icon="restore"
          label={translate('race.control.reset')}
          title={translate('race.control.resetTitle')}
          message={translate('race.control.resetMessage')}
          testID="reset-button"
        />
      </ControlToolbar>
      <ButtonRow isInset minHeight={isStopwatch ? 2 * sizes.touchTarget : 50}>
        <ClockToggleButton flex={2} />
        {!isStopwatch && rules.lapCount !== 1 && (
          <ControlButton
            icon="flag-checkered"
            caption={translate('race.control.finishMode')}
            accessibilityLabel={translate('race.control.finishModeLabel')}
            isSelected={isFinishMode}
            onPress={() => setIsFinishMode(!isFinishMode)}
            testID="finish-mode-button"
          />
        )}
      </ButtonRow>
      {rules.hasFinishQueue && <FinishQueueButtons session={session} />}
      {isStopwatch ? (
        <StopwatchButtons />
      ) : (
        <EntrantGrid
          session={session}
          tapMode={isChoosingEntrant ? 'choose' : tapType}
          onPress={handleEntrantPress}
          onLongPress={openEntrantDialog}
        />
      )}
      {dialogSideIndex !== null && (
        <EntrantDialog
          session={session}
          sideIndex={dialogSideIndex}
          onClose={() => setDialogSideIndex(null)}
        />
      )}
    </>
  );
}
