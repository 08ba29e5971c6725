import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../components/MenuRow';
import { listCorrectionChoices } from '../../domain/match/correctionChoices';
import { isCorrectable, type Correction } from '../../domain/match/corrections';
import type { MatchLogEntry } from '../../domain/match/logEntries';
import { isInProgress } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import { CorrectionDialog } from '../../modals/CorrectionDialog';
import { EventDetailsDialog } from '../../modals/EventDetailsDialog';
import { UndoEventDialog } from '../../modals/UndoEventDialog';
import { useTranslator } from '../../translations/TranslatorContext';
import { useMatchCommands } from '../useMatchCommands';
import { useSideRoster } from './useSideRoster';

interface EntryDialogsProps {
  session: MatchSession;
  /** Null to add a missed event to a period of the operator's choice. */
  entry: MatchLogEntry | null;
  onClose: () => void;
}

/** An event's details, and from there its undo, its correction, or a missed event before it. */
export function EntryDialogs({ session, entry, onClose }: EntryDialogsProps): ReactElement {
  const { translate } = useTranslator();
  const { dispatchCorrection } = useMatchCommands(session.match.id);
  const getRoster = useSideRoster(session);
  const [stage, setStage] = useState<'details' | Correction['kind']>('details');

  function confirmCorrection(correction: Correction): void {
    if (dispatchCorrection(correction)) onClose();
  }

  const dialogProps = { session, onConfirm: confirmCorrection, onClose };
  if (!entry) return <CorrectionDialog {...dialogProps} kind="insertBefore" getRoster={getRoster} />;
  if (stage === 'undo') return <UndoEventDialog {...dialogProps} entry={entry} />;
  if (stage !== 'details')
    return <CorrectionDialog {...dialogProps} kind={stage} target={entry.event} getRoster={getRoster} />;

  const canUndo = isCorrectable(session, entry.event);
  const canReplace = canUndo && listCorrectionChoices(session, entry.event).length > 0;
  const canInsert = isInProgress(session.match) && listCorrectionChoices(session).length > 0;
  return (
    <EventDetailsDialog session={session} entry={entry} onClose={onClose}>
      {canReplace && (
        <MenuRow
          icon="pencil-outline"
          title={translate('log.correction.title.replace')}
          onPress={() => setStage('replace')}
          testID="correct-event-button"
        />
      )}
      {canUndo && (
        <MenuRow
          icon="undo"
          title={translate('log.undoThis')}
          onPress={() => setStage('undo')}
          testID="undo-event-button"
        />
      )}
      {canInsert && (
        <MenuRow
          icon="playlist-plus"
          title={translate('log.insertBefore')}
          onPress={() => setStage('insertBefore')}
          testID="insert-event-button"
        />
      )}
    </EventDetailsDialog>
  );
}
