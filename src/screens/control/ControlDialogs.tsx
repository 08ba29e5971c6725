import type { ReactElement } from 'react';
import type { MatchAction } from '../../domain/core/events';
import type { MatchSession } from '../../domain/match/session';
import type { ControlDialog } from './useControlState';

interface ControlDialogsProps {
  session: MatchSession;
  dialog: ControlDialog;
  onChange: (dialog: ControlDialog | null) => void;
  onEndMatch: (endAction: MatchAction) => void;
}

export function ControlDialogs(_props: ControlDialogsProps): ReactElement | null {
  return null;
}
