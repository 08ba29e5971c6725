import type { ReactElement } from 'react';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import type { MatchAction } from '../../domain/core/events';
import type { TranslationKey } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';

/** One question of the dialog. Its chips have the `testID` `serve-<id>-<index>`. */
export interface ServeChoice {
  id: string;
  titleKey: TranslationKey;
  options: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

interface ServeDialogProps {
  choices: readonly ServeChoice[];
  /** Logged on Save. */
  action: MatchAction;
  onClose: () => void;
}

export function ServeDialog({ choices, action, onClose }: ServeDialogProps): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();

  function handleConfirm(): void {
    dispatchAction(action);
    onClose();
  }

  return (
    <Dialog
      title={translate('rallySets.serveDialog.title')}
      onClose={onClose}
      actions={
        <DialogActions confirmLabel={translate('common.save')} onConfirm={handleConfirm} onCancel={onClose} />
      }
      testID="serve-dialog"
    >
      {choices.map(({ id, titleKey, options, selectedIndex, onSelect }) => (
        <ChoiceChips
          key={id}
          label={translate(titleKey)}
          options={options.map((label, value) => ({ label, value }))}
          value={selectedIndex}
          onChange={onSelect}
          testID={`serve-${id}`}
        />
      ))}
    </Dialog>
  );
}
