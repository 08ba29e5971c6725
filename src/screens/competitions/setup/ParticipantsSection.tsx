import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { SectionTitle } from '../../../components/SectionTitle';
import {
  getMinParticipantCount,
  getParticipantNames,
  isTournament,
} from '../../../domain/competitions/competition';
import { swapItems } from '../../../domain/competitions/draw';
import { getItem, replaceItem } from '../../../domain/core/arrays';
import { MAX_NAME_LENGTH } from '../../../domain/core/fieldSchemas';
import { ParticipantRow } from '../../../listItems/competitions/ParticipantRow';
import { SingleFieldDialog } from '../../../modals/competitions/SingleFieldDialog';
import { useTranslator } from '../../../translations/TranslatorContext';
import { AddParticipants } from './AddParticipants';
import { getParticipantNameError } from './participants';
import type { CompetitionDraft } from './useCompetitionDraft';

/** A longer list shows this many rows until the organiser asks for all. */
const COLLAPSED_ROW_COUNT = 12;

interface ParticipantsSectionProps {
  draft: CompetitionDraft;
  /** Results refer to participants by index, so from then on none can move or leave. */
  isStarted: boolean;
}

export function ParticipantsSection({ draft, isStarted }: ParticipantsSectionProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const { competition, participants, setParticipants } = draft;
  const [isExpanded, setIsExpanded] = useState(false);
  const [renamedIndex, setRenamedIndex] = useState<number | null>(null);
  const shownParticipants = isExpanded ? participants : participants.slice(0, COLLAPSED_ROW_COUNT);
  const minCount = getMinParticipantCount(competition);
  const listOthers = (participantIndex: number) =>
    participants.filter((_, index) => index !== participantIndex);

  function renameParticipant(participantIndex: number, name: string): void {
    const participant = getItem(participants, participantIndex);
    const renamed = { ...participant, teamSnapshot: { ...participant.teamSnapshot, name } };
    setParticipants(replaceItem(participants, participantIndex, renamed));
    setRenamedIndex(null);
  }

  return (
    <>
      <SectionTitle
        title={translate('competitions.setup.participants')}
        action={participants.length > 0 && <Pill label={String(participants.length)} />}
      />
      <Card>
        {!(isStarted && isTournament(competition)) && <AddParticipants draft={draft} />}
        {participants.length === 0 && competition.participants.length > 0 && (
          <AppText variant="caption">
            {translate('competitions.setup.defaultParticipants', {
              names: getParticipantNames(competition).join(', '),
            })}
          </AppText>
        )}
        {participants.length > 0 && (
          <View>
            {shownParticipants.map(({ teamSnapshot }, index) => (
              <ParticipantRow
                key={index}
                team={teamSnapshot}
                participantIndex={index}
                onRename={() => setRenamedIndex(index)}
                onMoveUp={
                  isStarted || index === 0
                    ? undefined
                    : () => setParticipants(swapItems(participants, index, index - 1))
                }
                onRemove={isStarted ? undefined : () => setParticipants(listOthers(index))}
              />
            ))}
          </View>
        )}
        {shownParticipants.length < participants.length && (
          <Button
            variant="text"
            label={translate('competitions.setup.showAll', { total: participants.length })}
            onPress={() => setIsExpanded(true)}
            testID="show-all-participants-button"
          />
        )}
        {competition.participants.length < minCount && (
          <Notice tone="warning" message={translate('competitions.error.tooFew', { count: minCount })} />
        )}
        {participants.length > 1 && !isStarted && isTournament(competition) && (
          <AppText variant="caption">{translate('competitions.setup.seedOrder')}</AppText>
        )}
      </Card>
      {renamedIndex !== null && (
        <SingleFieldDialog
          title={translate('competitions.setup.renameTitle')}
          label={translate('competitions.column.name')}
          initialText={getItem(participants, renamedIndex).teamSnapshot.name}
          maxLength={MAX_NAME_LENGTH}
          getError={(name) => getParticipantNameError(name, listOthers(renamedIndex), translator)}
          onConfirm={(name) => renameParticipant(renamedIndex, name)}
          onClose={() => setRenamedIndex(null)}
          testID="rename-input"
        />
      )}
    </>
  );
}
