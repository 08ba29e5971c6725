import { useState, type ReactElement } from 'react';
import { getOpponentIndex } from '../../domain/core/sides';
import { createPenaltyAction, PENALTY_RUNS } from '../../domain/engines/cricket/cricketActions';
import type { CricketRules } from '../../domain/engines/cricket/cricketRules';
import {
  getCurrentInnings,
  isInningsComplete,
  type CricketState,
} from '../../domain/engines/cricket/cricketState';
import { getSideNames } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionTool } from '../parts/ActionTool';
import { ConfirmedActionTool } from '../parts/ConfirmedActionTool';
import { ControlToolbar, ToolButton } from '../parts/ControlToolbar';
import { PadMenu } from '../parts/PadMenu';
import { TurnPad } from '../parts/TurnPad';
import { DeliveryPad } from './DeliveryPad';
import { InningsBreak } from './InningsBreak';

export function CricketPanel({ session }: PanelProps<CricketRules, CricketState>): ReactElement {
  const { translate } = useTranslator();
  const [isAwardingPenalty, setIsAwardingPenalty] = useState(false);
  const { state, rules } = session;
  const { sideIndex } = getCurrentInnings(state);
  const isComplete = isInningsComplete(state, rules);

  function renderPad(): ReactElement {
    if (!isAwardingPenalty) {
      return isComplete ? <InningsBreak session={session} /> : <DeliveryPad session={session} />;
    }
    const items = getSideNames(session.match).map((side, awardedSideIndex) => ({
      label: translate('cricket.event.penalty', { value: PENALTY_RUNS, side }),
      action: createPenaltyAction(awardedSideIndex),
      testID: `score-button-${awardedSideIndex}-${PENALTY_RUNS}-penalty`,
    }));
    return (
      <TurnPad sideIndex={sideIndex} icon="cricket" status={translate('cricket.correction.penalty')}>
        <PadMenu items={items} columnCount={1} onClose={() => setIsAwardingPenalty(false)} />
      </TurnPad>
    );
  }

  return (
    <>
      <ControlToolbar>
        {state.hasStarted && !isComplete && (
          <ConfirmedActionTool
            title={translate('cricket.control.closeInningsTitle')}
            message={translate('cricket.control.closeInningsMessage')}
            icon="flag-outline"
            label={translate('cricket.control.closeInnings')}
            action={{ type: 'period_end', sideIndex }}
            testID="end-period-button"
          />
        )}
        {!state.hasStarted && (
          <ActionTool
            icon="swap-horizontal"
            label={translate('cricket.control.batsFirst')}
            action={{ type: 'bat_first', sideIndex: getOpponentIndex(sideIndex) }}
            testID="bat-first-button"
          />
        )}
        <ToolButton
          icon="numeric-5-box-outline"
          label={translate('cricket.control.penalty')}
          isSelected={isAwardingPenalty}
          onPress={() => setIsAwardingPenalty(!isAwardingPenalty)}
          testID="penalty-button"
        />
      </ControlToolbar>
      {renderPad()}
    </>
  );
}
