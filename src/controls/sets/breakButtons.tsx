import type { ReactElement } from 'react';
import { LabelledActionButton } from './LabelledActionButton';

export function EndBreakButton(): ReactElement {
  return (
    <LabelledActionButton
      action={{ type: 'break_end' }}
      icon="play"
      labelKey="rallySets.control.endBreak"
      testID="end-break-button"
    />
  );
}

export function WarmUpButton(): ReactElement {
  return (
    <LabelledActionButton
      action={{ type: 'warm_up' }}
      icon="timer-outline"
      labelKey="rallySets.control.warmUp"
      testID="warm-up-button"
    />
  );
}
