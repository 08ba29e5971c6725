import { useState, type ReactElement } from 'react';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { NameField } from '../components/NameField';
import { getNameError } from '../translations/nameError';
import { useTranslator } from '../translations/TranslatorContext';

interface PresetNameDialogProps {
  title: string;
  initialName: string;
  /** Names that are refused. */
  takenNames: readonly string[];
  /** Names whose preset is updated on confirmation. */
  replaceableNames?: readonly string[];
  onConfirm: (name: string) => void;
  onClose: () => void;
}

export function PresetNameDialog({
  title,
  initialName,
  takenNames,
  replaceableNames = [],
  onConfirm,
  onClose,
}: PresetNameDialogProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();
  const isReplacing = replaceableNames.includes(name);
  const isTaken = !isReplacing && takenNames.includes(name);
  const error = isTaken ? translate('setup.presets.nameTaken') : getNameError(name, translator);

  function submitName(): void {
    setIsSubmitted(true);
    if (error === null) onConfirm(name);
  }

  const confirmLabel = translate(isReplacing ? 'setup.presets.update' : 'common.save');
  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasChanges={text !== initialName}
      actions={<DialogActions confirmLabel={confirmLabel} onConfirm={submitName} onCancel={onClose} />}
      testID="preset-name-dialog"
    >
      <NameField
        label={translate('setup.presets.name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        error={isSubmitted ? error : null}
        hint={isReplacing ? translate('setup.presets.updateHint') : undefined}
        autoFocus
        testID="preset-name-input"
      />
    </Dialog>
  );
}
