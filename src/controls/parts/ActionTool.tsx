import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import type { MatchAction } from '../../domain/core/events';
import { ActionButton } from './ActionButton';

interface ActionToolProps {
  action: MatchAction;
  icon: IconName;
  label: string;
  testID: string;
}

/** A toolbar button that logs `action`. */
export function ActionTool(props: ActionToolProps): ReactElement {
  return <ActionButton variant="tool" accessibilityLabel={props.label} {...props} />;
}
