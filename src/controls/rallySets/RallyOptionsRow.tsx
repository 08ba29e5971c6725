import type { ReactElement } from 'react';
import { createServeAction } from '../../domain/engines/rallySets/changeServe';
import type { RallyRules } from '../../domain/engines/rallySets/rules';
import {
  canChooseDecidingPoint,
  hasPlayStarted,
  isMatchDecided,
  type RallyState,
} from '../../domain/engines/rallySets/state';
import type { PanelProps } from '../controlDef';
import { ButtonRow } from '../parts/ButtonRow';
import { WarmUpButton } from '../sets/breakButtons';
import { LabelledActionButton } from '../sets/LabelledActionButton';

const BOXES_FROM_LEFT = ['left', 'right'] as const;

/** The actions that belong to neither side and apply now. Null when there is none. */
export function RallyOptionsRow({ session }: PanelProps<RallyRules, RallyState>): ReactElement | null {
  const { state, rules } = session;
  const canWarmUp = rules.warmUpMs > 0 && !hasPlayStarted(state);
  const hasBoxes = rules.serviceCourt === 'alternating' && !isMatchDecided(state.setWinCounts, rules);
  const hasDecidingPointChoice = canChooseDecidingPoint(state, rules);
  if (!canWarmUp && !hasBoxes && !hasDecidingPointChoice) return null;
  return (
    <ButtonRow isInset isLeftToRight>
      {hasBoxes &&
        BOXES_FROM_LEFT.map((court) => (
          <LabelledActionButton
            key={court}
            action={createServeAction(state.serve.sideIndex, { court })}
            labelKey={`rallySets.control.box.${court}`}
            isSelected={state.serve.court === court}
            testID={`box-button-${court}`}
          />
        ))}
      {hasDecidingPointChoice && (
        <LabelledActionButton
          action={{ type: 'deciding_point' }}
          labelKey="rallySets.event.deciding_point"
          testID="deciding-point-button"
        />
      )}
      {canWarmUp && <WarmUpButton />}
    </ButtonRow>
  );
}
