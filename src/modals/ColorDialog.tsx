import { useState, type ReactElement } from 'react';
import { ColorPicker } from '../components/ColorPicker';
import { ColorSwatch } from '../components/ColorSwatch';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { TextField } from '../components/TextField';
import { colorSchema } from '../domain/core/fieldSchemas';
import { useTranslator } from '../translations/TranslatorContext';

interface ColorDialogProps {
  title: string;
  color: string;
  onConfirm: (color: string) => void;
  onClose: () => void;
}

/** A swatch is chosen with one tap; any other colour is typed as its hexadecimal code. */
export function ColorDialog({ title, color, onConfirm, onClose }: ColorDialogProps): ReactElement {
  const { translate } = useTranslator();
  const [code, setCode] = useState(color.slice(1));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedColor = colorSchema.safeParse(`#${code.trim().replace('#', '').toUpperCase()}`).data;

  function submitCode(): void {
    setIsSubmitted(true);
    if (typedColor !== undefined) onConfirm(typedColor);
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasChanges={code !== color.slice(1)}
      actions={
        <DialogActions confirmLabel={translate('common.done')} onConfirm={submitCode} onCancel={onClose} />
      }
      testID="color-dialog"
    >
      <ColorPicker label={title} color={typedColor ?? color} onChange={onConfirm} testID="color-swatch" />
      <TextField
        label={translate('teams.editor.colorCode')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        error={isSubmitted && typedColor === undefined ? translate('teams.editor.colorCodeError') : null}
        autoCapitalize="characters"
        autoCorrect={false}
        icon="pound"
        trailing={<ColorSwatch color={typedColor ?? color} />}
        testID="color-code-input"
      />
    </Dialog>
  );
}
