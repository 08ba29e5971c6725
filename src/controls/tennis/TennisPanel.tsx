import { useState, type ReactElement } from 'react';
import { getServeIcon } from '../../components/serveIcon';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { getOpponentIndex } from '../../domain/core/sides';
import { createPointAction } from '../../domain/engines/tennis/actions';
import { getServeLabels, getStakeLabel } from '../../domain/engines/tennis/announcements';
import type { TennisRules } from '../../domain/engines/tennis/rules';
import { createServeAction, getServe } from '../../domain/engines/tennis/serve';
import { hasPlayStarted, isMatchDecided, type TennisState } from '../../domain/engines/tennis/state';
import { getSideNames } from '../../domain/match/match';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ButtonRow } from '../parts/ButtonRow';
import { SideColumns } from '../parts/SideColumns';
import { EndBreakButton, WarmUpButton } from '../sets/breakButtons';
import { FirstServerButton } from '../sets/FirstServerButton';
import { LabelledActionButton } from '../sets/LabelledActionButton';
import { PointButton } from '../sets/PointButton';
import { LetTool, SetsToolbar } from '../sets/SetsToolbar';
import { TennisServeDialog } from './TennisServeDialog';

type TennisPanelProps = PanelProps<TennisRules, TennisState>;

/** Fault and Ace apply to whoever serves. The third button starts the warm-up or ends a break. */
function ServeRow({ session }: TennisPanelProps): ReactElement {
  const { state, rules } = session;
  const serverIndex = getServe(state, rules).sideIndex;
  const isBreakRunning = useBreakCountdown(session) !== null;
  const canWarmUp = rules.warmUpMs > 0 && !hasPlayStarted(state) && !isBreakRunning;
  return (
    <ButtonRow isInset>
      <LabelledActionButton
        action={
          state.isSecondServe
            ? createPointAction(getOpponentIndex(serverIndex), 'doubleFault')
            : { type: 'fault' }
        }
        labelKey={state.isSecondServe ? 'tennis.control.doubleFault' : 'tennis.event.fault'}
        testID="fault-button"
      />
      <LabelledActionButton
        action={createPointAction(serverIndex, 'ace')}
        labelKey="tennis.control.ace"
        testID="ace-button"
      />
      {canWarmUp ? <WarmUpButton /> : <EndBreakButton />}
    </ButtonRow>
  );
}

export function TennisPanel({ session }: TennisPanelProps): ReactElement {
  const { state, rules, match } = session;
  const { dispatchAction } = useControlCommands();
  const [isServeDialogOpen, setIsServeDialogOpen] = useState(false);
  const serve = getServe(state, rules);
  const serverIndex = isMatchDecided(state, rules) ? null : serve.sideIndex;

  function changeServe(): void {
    if (rules.isDoubles) setIsServeDialogOpen(true);
    else dispatchAction(createServeAction(getOpponentIndex(serve.sideIndex)));
  }

  function renderColumn(sideIndex: number, sideName: string): ReactElement {
    const isServing = sideIndex === serverIndex;
    return (
      <>
        {!hasPlayStarted(state) && (
          <FirstServerButton sideIndex={sideIndex} sideName={sideName} isServing={isServing} />
        )}
        <PointButton
          action={createPointAction(sideIndex)}
          sideName={sideName}
          stake={getStakeLabel(state, sideIndex, rules)}
          serveLabels={getServeLabels(state, rules, getSideNames(match))}
          isServing={isServing}
        />
      </>
    );
  }

  return (
    <>
      <SetsToolbar onChangeServe={changeServe}>
        <LetTool />
      </SetsToolbar>
      <ServeRow session={session} />
      <SideColumns
        marker={{ sideIndex: serverIndex, icon: getServeIcon(match.sportId) }}
        renderColumn={renderColumn}
      />
      {isServeDialogOpen && (
        <TennisServeDialog session={session} onClose={() => setIsServeDialogOpen(false)} />
      )}
    </>
  );
}
