import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import type { Participant } from '../../domain/competitions/competition';
import { MAX_PARTICIPANT_COUNT } from '../../domain/competitions/competitionRules';
import { searchItems } from '../../domain/core/textSearch';
import { colors, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** A longer list is cut off here, and the search finds the rest. */
const MAX_SHOWN_COUNT = 60;
const MIN_SEARCHABLE_COUNT = 9;

export interface SavedParticipant {
  /** The id of the team or player. */
  id: string;
  participant: Participant;
  caption: string;
}

interface SavedParticipantsDialogProps {
  candidates: readonly SavedParticipant[];
  maxCount: number;
  /** Receives the participants in the order in which they were ticked. */
  onConfirm: (participants: Participant[]) => void;
  onClose: () => void;
}

/** Picks any number of saved teams and players. */
export function SavedParticipantsDialog({
  candidates,
  maxCount,
  onConfirm,
  onClose,
}: SavedParticipantsDialogProps): ReactElement {
  const { translate } = useTranslator();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const found = searchItems(
    candidates,
    query,
    ({ participant, caption }) => `${participant.teamSnapshot.name} ${caption}`,
  );
  const isOverLimit = selectedIds.length > maxCount;

  function toggleCandidate(id: string): void {
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id],
    );
  }

  const actions = (
    <DialogActions
      confirmLabel={translate('competitions.setup.add')}
      isConfirmDisabled={selectedIds.length === 0 || isOverLimit}
      onConfirm={() =>
        onConfirm(
          selectedIds.flatMap((id) => candidates.find((candidate) => candidate.id === id)?.participant ?? []),
        )
      }
      onCancel={onClose}
    />
  );
  return (
    <Dialog title={translate('competitions.setup.savedTitle')} onClose={onClose} actions={actions}>
      {candidates.length === 0 && <Notice message={translate('competitions.setup.noSaved')} />}
      {candidates.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={translate('competitions.setup.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {isOverLimit && (
        <Notice
          tone="danger"
          message={translate('competitions.error.tooMany', { max: MAX_PARTICIPANT_COUNT })}
        />
      )}
      {found.slice(0, MAX_SHOWN_COUNT).map(({ id, participant: { teamSnapshot }, caption }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Pressable
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleCandidate(id)}
            style={({ pressed }) => [sharedStyles.row, styles.row, pressed && sharedStyles.pressed]}
            testID={`saved-participant-${id}`}
          >
            <TeamBadge team={teamSnapshot} size={36} />
            <View style={sharedStyles.fill}>
              <AppText variant="title">{teamSnapshot.name}</AppText>
              <AppText variant="caption">{caption}</AppText>
            </View>
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={26}
              color={isSelected ? colors.primary : colors.caption}
            />
          </Pressable>
        );
      })}
      {candidates.length > 0 && (found.length === 0 || found.length > MAX_SHOWN_COUNT) && (
        <AppText variant="caption" isCentered>
          {translate(found.length === 0 ? 'teams.noResultsTitle' : 'competitions.setup.searchForMore')}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
