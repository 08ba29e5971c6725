import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { TextField } from '../../components/TextField';
import { useDraft } from '../../components/useDraft';
import { formatCellValue, parseCellValue, type ValueKind } from '../../domain/competitions/cellValues';
import type { Cell } from '../../domain/competitions/entry';
import { getItem, replaceItem } from '../../domain/core/arrays';
import { spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { SIGNED_NUMBER_KEYBOARD, TIME_KEYBOARD } from './keyboards';

export interface CellField {
  label: string;
  cell: Cell;
}

interface CellsDialogProps {
  title: string;
  fields: readonly CellField[];
  valueKind: ValueKind;
  /** Receives the cells that changed, which may be none. */
  onConfirm: (cells: Cell[]) => void;
  onClose: () => void;
}

/** The values of one round of a score sheet, or the attempts of one participant of a leaderboard. */
export function CellsDialog({
  title,
  fields,
  valueKind,
  onConfirm,
  onClose,
}: CellsDialogProps): ReactElement {
  const { translate } = useTranslator();
  const {
    draft: texts,
    setDraft: setTexts,
    hasChanges,
  } = useDraft(() =>
    fields.map(({ cell }) => (cell.value === null ? '' : formatCellValue(cell.value, valueKind))),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const values = texts.map((text) => parseCellValue(text, valueKind));

  function saveCells(): void {
    if (values.includes(undefined)) return setShowsErrors(true);
    const cells = fields.map(({ cell }, index) => ({ ...cell, value: values[index] ?? null }));
    onConfirm(cells.filter(({ value }, index) => value !== getItem(fields, index).cell.value));
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasChanges={hasChanges}
      actions={
        <DialogActions confirmLabel={translate('common.save')} onConfirm={saveCells} onCancel={onClose} />
      }
      testID="cells-dialog"
    >
      <View style={styles.fields}>
        {fields.map(({ label, cell }, index) => (
          <TextField
            key={index}
            label={label}
            isCentered
            value={texts[index]}
            onChangeText={(text) => setTexts((current) => replaceItem(current, index, text))}
            error={
              showsErrors && values[index] === undefined ? translate(`competitions.error.${valueKind}`) : null
            }
            placeholder={valueKind === 'time' ? formatCellValue(0, valueKind) : undefined}
            keyboardType={valueKind === 'time' ? TIME_KEYBOARD : SIGNED_NUMBER_KEYBOARD}
            autoFocus={index === 0 && cell.value === null}
            autoCorrect={false}
            selectTextOnFocus
            maxLength={14}
            style={styles.field}
            testID={`cell-input-${index}`}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
