import { useState, type ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useTranslator } from '../../translations/TranslatorContext';

interface SingleFieldDialogProps extends Omit<TextFieldProps, 'value' | 'error'> {
  title: string;
  initialText: string;
  getError: (text: string) => string | null;
  /** Receives only text for which `getError` returns null. */
  onConfirm: (text: string) => void;
  onClose: () => void;
}

/** Edits one value. Its error appears at the first attempt to save. */
export function SingleFieldDialog({
  title,
  initialText,
  getError,
  onConfirm,
  onClose,
  ...fieldProps
}: SingleFieldDialogProps): ReactElement {
  const { translate } = useTranslator();
  const [text, setText] = useState(initialText);
  const [showsError, setShowsError] = useState(false);
  const error = getError(text);
  const saveText = (): void => (error === null ? onConfirm(text.trim()) : setShowsError(true));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasChanges={text !== initialText}
      actions={
        <DialogActions confirmLabel={translate('common.save')} onConfirm={saveText} onCancel={onClose} />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        {...fieldProps}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
        error={showsError ? error : null}
      />
    </Dialog>
  );
}
