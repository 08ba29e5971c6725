import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import type { MatchAction } from '../../domain/core/events';
import { spacing } from '../../theme/tokens';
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
        <View key={id} style={styles.choice}>
          <AppText variant="label">{translate(titleKey)}</AppText>
          <View role="radiogroup" aria-label={translate(titleKey)} style={styles.options}>
            {options.map((label, index) => (
              <Chip
                key={index}
                label={label}
                isSelected={index === selectedIndex}
                onPress={() => onSelect(index)}
                testID={`serve-${id}-${index}`}
              />
            ))}
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
