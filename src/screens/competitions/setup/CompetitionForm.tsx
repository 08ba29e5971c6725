import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { NameField } from '../../../components/NameField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { sharedStyles } from '../../../components/sharedStyles';
import {
  competitionSchema,
  getCompetitionBoard,
  isTournament,
  type Competition,
} from '../../../domain/competitions/competition';
import type { Fixture } from '../../../domain/competitions/fixture';
import { ThemePicker } from '../../../listItems/ThemePicker';
import { InvalidationDialog } from '../../../modals/competitions/InvalidationDialog';
import { useAppStore, useStores } from '../../../stores/StoresContext';
import { getNameError } from '../../../translations/nameError';
import { useTranslator } from '../../../translations/TranslatorContext';
import { useDiscardGuard } from '../../useDiscardGuard';
import { GridRulesSection } from './GridRulesSection';
import { ParticipantsSection } from './ParticipantsSection';
import { TournamentSections } from './TournamentSections';
import { useCompetitionDraft } from './useCompetitionDraft';

interface CompetitionFormProps {
  initialCompetition: Competition;
  /** Present for a competition that is already stored. */
  editing?: {
    isStarted: boolean;
    /** The played fixtures that `edited` would invalidate. */
    findLostFixtures: (edited: Competition) => Fixture[];
    onDelete: () => void;
  };
  /** Receives a valid competition, and leaves the screen. */
  onSubmit: (competition: Competition) => void;
}

type Question = { type: 'delete' } | { type: 'invalidate'; edited: Competition; fixtures: Fixture[] };

/** Creates or edits a competition of any kind. Every field has a default, so Start always works. */
export function CompetitionForm({
  initialCompetition,
  editing,
  onSubmit,
}: CompetitionFormProps): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const { toast } = useStores();
  const isSevenSegment = useAppStore('settings', (state) => state.settings.sevenSegment);
  const draft = useCompetitionDraft(initialCompetition, !editing);
  const { competition, setCompetition } = draft;
  const [question, setQuestion] = useState<Question | null>(null);
  const isStarted = editing?.isStarted ?? false;

  const { discardDialog, closeScreen } = useDiscardGuard(
    competition !== initialCompetition || draft.newName !== '',
  );
  const submitCompetition = (valid: Competition): void => closeScreen(() => onSubmit(valid));

  function validateDraft(): void {
    const { data: edited } = competitionSchema.safeParse(draft.addNewName());
    if (!edited) return toast.getState().showToast(translate('competitions.error.form'), 'danger');
    const fixtures = editing?.findLostFixtures(edited) ?? [];
    if (fixtures.length > 0) setQuestion({ type: 'invalidate', edited, fixtures });
    else submitCompetition(edited);
  }

  const submitButton = (
    <Button
      icon={editing ? 'check' : 'play'}
      label={translate(editing ? 'common.save' : 'setup.match.start')}
      onPress={validateDraft}
      style={sharedStyles.fill}
      testID={editing ? 'save-competition-button' : 'start-match-button'}
    />
  );
  return (
    <Screen
      title={
        editing
          ? translate('competitions.edit')
          : translateLabel({ key: getCompetitionBoard(competition.kind).nameKey })
      }
      footer={submitButton}
      testID="competition-form"
    >
      <NameField
        label={translate('competitions.column.name')}
        value={competition.name}
        onChangeText={(name) => setCompetition({ ...competition, name })}
        error={getNameError(competition.name, translator)}
        selectTextOnFocus
        testID="competition-name-input"
      />
      {isStarted && (
        <Notice
          message={translate(`competitions.setup.${isTournament(competition) ? 'locked' : 'gridLocked'}`)}
        />
      )}
      <ParticipantsSection draft={draft} isStarted={isStarted} />
      {isTournament(competition) ? (
        <TournamentSections tournament={competition} isStarted={isStarted} onChange={setCompetition} />
      ) : (
        <GridRulesSection competition={competition} isStarted={isStarted} onChange={setCompetition} />
      )}
      <SectionTitle title={translate('setup.match.theme')} />
      <ThemePicker
        themeId={competition.themeId}
        isSevenSegment={isSevenSegment}
        onChange={(themeId) => setCompetition({ ...competition, themeId })}
      />
      {editing && (
        <Button
          variant="dangerOutline"
          icon="delete-outline"
          label={translate('competitions.delete.button')}
          onPress={() => setQuestion({ type: 'delete' })}
          testID="delete-competition-button"
        />
      )}
      {question?.type === 'delete' && editing && (
        <ConfirmDialog
          title={translate('competitions.delete.title', { name: initialCompetition.name })}
          message={translate(`competitions.delete.${isTournament(competition) ? 'message' : 'gridMessage'}`)}
          confirmLabel={translate('common.delete')}
          isDestructive
          onConfirm={() => closeScreen(editing.onDelete)}
          onCancel={() => setQuestion(null)}
        />
      )}
      {question?.type === 'invalidate' && (
        <InvalidationDialog
          competition={initialCompetition}
          fixtures={question.fixtures}
          onConfirm={() => submitCompetition(question.edited)}
          onCancel={() => setQuestion(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
