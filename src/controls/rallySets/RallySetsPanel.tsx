import { useState, type ReactElement } from 'react';
import { getServeIcon } from '../../components/serveIcon';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { getOpponentIndex } from '../../domain/core/sides';
import { createServeAction } from '../../domain/engines/rallySets/changeServe';
import type { RallyRules } from '../../domain/engines/rallySets/rules';
import { isMatchDecided, type RallyState } from '../../domain/engines/rallySets/state';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { SideColumns } from '../parts/SideColumns';
import { EndBreakButton } from '../sets/breakButtons';
import { LetTool, SetsToolbar } from '../sets/SetsToolbar';
import { RallyColumn } from './RallyColumn';
import { RallyOptionsRow } from './RallyOptionsRow';
import { RallyServeDialog } from './RallyServeDialog';

export function RallySetsPanel({ session }: PanelProps<RallyRules, RallyState>): ReactElement {
  const { state, rules, match } = session;
  const { dispatchAction } = useControlCommands();
  const [isServeDialogOpen, setIsServeDialogOpen] = useState(false);
  const isBreakRunning = useBreakCountdown(session) !== null;
  const canCallLet = rules.replayCalls !== 'none' && !isBreakRunning;
  const serverIndex = isMatchDecided(state.setWinCounts, rules) ? null : state.serve.sideIndex;

  function changeServe(): void {
    if (rules.playerCount > 1) setIsServeDialogOpen(true);
    else dispatchAction(createServeAction(getOpponentIndex(state.serve.sideIndex)));
  }

  return (
    <>
      <SetsToolbar onChangeServe={changeServe}>
        {canCallLet ? <LetTool /> : <EndBreakButton variant="tool" />}
      </SetsToolbar>
      <RallyOptionsRow session={session} />
      <SideColumns
        marker={{ sideIndex: serverIndex, icon: getServeIcon(match.sportId) }}
        renderColumn={(sideIndex, sideName) => (
          <RallyColumn session={session} sideIndex={sideIndex} sideName={sideName} />
        )}
      />
      {isServeDialogOpen && (
        <RallyServeDialog session={session} onClose={() => setIsServeDialogOpen(false)} />
      )}
    </>
  );
}
