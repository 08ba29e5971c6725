import { useMemo, useState, type ReactElement } from 'react';
import { useAdapters } from '../components/AdaptersContext';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { Notice } from '../components/Notice';
import { TextField } from '../components/TextField';
import type { Label } from '../domain/core/label';
import {
  MAX_NAME_LIST_BYTE_COUNT,
  parseNameList,
  TOO_MANY_ROWS,
  type NameEntry,
  type NameListOptions,
} from '../fileFormats/nameList';
import { PlayerRow } from '../listItems/PlayerRow';
import { useTranslator } from '../translations/TranslatorContext';

const MAX_SHOWN_ROW_LENGTH = 60;
/** The preview shows this many entries until the user asks for all. */
const PREVIEW_ENTRY_COUNT = 30;

interface NameListDialogProps extends NameListOptions {
  title: string;
  maxEntryCount?: number;
  onConfirm: (entries: NameEntry[]) => void;
  onClose: () => void;
}

/** Takes pasted names or a CSV file, and previews what each row gives before anything is added. */
export function NameListDialog({
  title,
  digitsBelongToName,
  existingEntries,
  maxEntryCount = Infinity,
  onConfirm,
  onClose,
}: NameListDialogProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { pickers } = useAdapters();
  const [text, setText] = useState('');
  const [fileError, setFileError] = useState<Label | null>(null);
  const [showsAllEntries, setShowsAllEntries] = useState(false);
  const { entries, skippedRows, refusal } = useMemo(
    () => parseNameList(text, { digitsBelongToName, existingEntries }),
    [text, digitsBelongToName, existingEntries],
  );
  const countError =
    entries.length > maxEntryCount
      ? { key: 'teams.nameList.tooManyNames', params: { max: maxEntryCount } }
      : null;
  const error = fileError ?? refusal ?? countError;
  const shownEntries = showsAllEntries ? entries : entries.slice(0, PREVIEW_ENTRY_COUNT);

  function changeText(newText: string): void {
    setFileError(null);
    setText(newText);
  }

  async function pickFile(): Promise<void> {
    try {
      const file = await pickers.pickFile();
      if (!file) return;
      if ((file.byteCount ?? 0) > MAX_NAME_LIST_BYTE_COUNT) return setFileError(TOO_MANY_ROWS);
      const content = await file.readText();
      const fileRefusal =
        content.trim() === '' ? { key: 'teams.nameList.emptyFile' } : parseNameList(content).refusal;
      if (fileRefusal) setFileError(fileRefusal);
      else changeText(content);
    } catch {
      setFileError({ key: 'teams.nameList.unreadableFile' });
    }
  }

  const actions = (
    <DialogActions
      confirmLabel={
        entries.length > 0
          ? translate('teams.nameList.confirm', { total: entries.length })
          : translate('teams.add')
      }
      isConfirmDisabled={entries.length === 0 || countError !== null}
      onConfirm={() => onConfirm(entries)}
      onCancel={onClose}
    />
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasChanges={text.trim() !== ''}
      actions={actions}
      testID="name-list-dialog"
    >
      <TextField
        label={translate('teams.nameList.label')}
        placeholder={translate(
          digitsBelongToName ? 'teams.nameList.namesExample' : 'teams.nameList.rosterExample',
        )}
        value={text}
        onChangeText={changeText}
        multiline
        numberOfLines={6}
        autoCorrect={false}
        testID="name-list-input"
      />
      <Button
        variant="secondary"
        icon="file-delimited-outline"
        label={translate('teams.nameList.pickFile')}
        onPress={() => void pickFile()}
        testID="name-list-file-button"
      />
      {error && <Notice tone="danger" message={translateLabel(error)} testID="name-list-error" />}
      {skippedRows.map(({ rowNumber, text: rowText, reason, isHeading }, index) => (
        <Notice
          key={index}
          tone={isHeading ? 'accent' : 'warning'}
          message={translate('teams.nameList.skippedRow', {
            rowNumber,
            text: rowText.slice(0, MAX_SHOWN_ROW_LENGTH),
            reason,
          })}
          testID={`skipped-row-${rowNumber}`}
        />
      ))}
      {entries.length > 0 && (
        <AppText variant="label">{translate('teams.nameList.preview', { count: entries.length })}</AppText>
      )}
      {shownEntries.map((entry, index) => (
        <PlayerRow key={index} player={entry} testID={`name-list-entry-${index}`} />
      ))}
      {shownEntries.length < entries.length && (
        <Button
          variant="text"
          label={translate('teams.nameList.showAll')}
          onPress={() => setShowsAllEntries(true)}
        />
      )}
    </Dialog>
  );
}
