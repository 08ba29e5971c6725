import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { NameField } from '../components/NameField';
import { TextField } from '../components/TextField';
import { useDraft } from '../components/useDraft';
import type { PlayerSnapshot } from '../domain/core/events';
import { MAX_SHIRT_NUMBER } from '../domain/core/fieldSchemas';
import { getNameError } from '../translations/nameError';
import { parseWholeNumber } from '../translations/parseNumbers';
import { useTranslator } from '../translations/TranslatorContext';

interface PlayerDialogProps {
  /** Absent for a new player. */
  player?: PlayerSnapshot;
  /** The rest of the roster, to point out a shirt number that is in use. */
  otherPlayers: readonly PlayerSnapshot[];
  onSave: (player: PlayerSnapshot) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function PlayerDialog({
  player,
  otherPlayers,
  onSave,
  onDelete,
  onClose,
}: PlayerDialogProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { draft, setDraft, hasChanges } = useDraft({
    name: player?.name ?? '',
    numberText: String(player?.number ?? ''),
  });
  const { name, numberText } = draft;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const number = numberText.trim() === '' ? undefined : parseWholeNumber(numberText, 0, MAX_SHIRT_NUMBER);
  const nameError = getNameError(name, translator);
  const numberOwner =
    number === undefined ? undefined : otherPlayers.find((other) => other.number === number);

  function submitPlayer(): void {
    setIsSubmitted(true);
    if (nameError === null && number !== null) onSave({ name: name.trim(), number });
  }

  return (
    <Dialog
      title={translate(player ? 'teams.player.editTitle' : 'teams.player.add')}
      onClose={onClose}
      hasChanges={hasChanges}
      actions={
        <DialogActions
          confirmLabel={translate(player ? 'common.save' : 'teams.add')}
          onConfirm={submitPlayer}
          onCancel={onClose}
        />
      }
      testID="player-dialog"
    >
      <NameField
        label={translate('teams.name')}
        value={name}
        onChangeText={(text) => setDraft({ ...draft, name: text })}
        onSubmitEditing={submitPlayer}
        error={isSubmitted ? nameError : null}
        autoFocus={!player}
        testID="player-name-input"
      />
      <TextField
        label={translate('teams.player.number')}
        value={numberText}
        onChangeText={(text) => setDraft({ ...draft, numberText: text })}
        keyboardType="number-pad"
        maxLength={String(MAX_SHIRT_NUMBER).length}
        error={
          number === null ? translate('setup.rules.error.integer', { min: 0, max: MAX_SHIRT_NUMBER }) : null
        }
        hint={numberOwner && translate('teams.player.numberInUse', { name: numberOwner.name })}
        testID="player-number-input"
      />
      {player && (
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={translate('teams.player.delete')}
          onPress={onDelete}
          testID="delete-player-button"
        />
      )}
    </Dialog>
  );
}
