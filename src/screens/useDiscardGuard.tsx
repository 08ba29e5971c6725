import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../components/DiscardDialog';

interface DiscardGuard {
  /** Render it inside the screen. */
  discardDialog: ReactElement | null;
  /** Leaves without asking, as after a save: calls `navigate`, by default `goBack`. Only the first call has an effect. */
  closeScreen: (navigate?: () => void) => void;
}

/** Asks before the screen is left while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // `navigate` waits for one render, in which the guard is switched off.
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);
  usePreventRemove(hasChanges && !exit, ({ data }) => setPendingAction(data.action));
  useEffect(() => exit?.navigate(), [exit]);

  const discardDialog = pendingAction && (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(pendingAction)}
      onKeep={() => setPendingAction(null)}
    />
  );
  return {
    discardDialog,
    closeScreen: (navigate = navigation.goBack) => setExit((current) => current ?? { navigate }),
  };
}
