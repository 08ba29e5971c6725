import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useTranslator } from '../translations/TranslatorContext';

interface DiscardGuard {
  /** Render it inside the screen. */
  discardDialog: ReactElement | null;
  /** Goes back without asking, as after a save. */
  closeScreen: () => void;
}

/** Asks before the screen is left while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { translate } = useTranslator();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  usePreventRemove(hasChanges && !isClosing, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const discardDialog = pendingAction && (
    <ConfirmDialog
      title={translate('setup.discard.title')}
      message={translate('setup.discard.message')}
      confirmLabel={translate('setup.discard.confirm')}
      isDestructive
      onConfirm={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
  return { discardDialog, closeScreen: () => setIsClosing(true) };
}
