import type { ReactElement } from 'react';
import { useStableCallback } from '../../components/useStableCallback';
import { useControlCommands } from '../ControlContext';
import { ControlButtonFace, type ControlButtonFaceProps } from './ControlButtonFace';

export interface ControlButtonProps extends ControlButtonFaceProps {
  /** True for a button that cannot change the match, which works while the controls are locked. */
  ignoresLock?: boolean;
}

/** A Control button that respects the lock. Use `ActionButton` when a press logs one fixed action. */
export function ControlButton({
  onPress,
  onLongPress,
  ignoresLock,
  isUnavailable,
  ...faceProps
}: ControlButtonProps): ReactElement {
  const { isLocked, showLockedMessage } = useControlCommands();
  const isBlocked = isLocked && !ignoresLock;
  const handlePress = useStableCallback(isBlocked ? showLockedMessage : onPress);
  const handleLongPress = useStableCallback(() => (isBlocked ? showLockedMessage() : onLongPress?.()));
  return (
    <ControlButtonFace
      {...faceProps}
      isUnavailable={isBlocked || isUnavailable}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
    />
  );
}
