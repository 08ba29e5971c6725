import type { ReactElement } from 'react';
import { useAdapters } from '../components/AdaptersContext';
import { Dialog } from '../components/Dialog';
import { DialogActions } from '../components/DialogActions';
import { previewCorrection } from '../domain/match/correctionPreview';
import type { Correction } from '../domain/match/corrections';
import { describeEvent } from '../domain/match/describeEvent';
import type { MatchLogEntry } from '../domain/match/logEntries';
import { getSideNames } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { useTranslator } from '../translations/TranslatorContext';
import { CorrectionResult } from './CorrectionResult';

interface UndoEventDialogProps {
  session: MatchSession;
  entry: MatchLogEntry;
  onConfirm: (correction: Correction) => void;
  onClose: () => void;
}

/** Confirms the undo of an earlier event, with the score that it leaves. */
export function UndoEventDialog({ session, entry, onConfirm, onClose }: UndoEventDialogProps): ReactElement {
  const { time } = useAdapters();
  const { translate, translateLabel } = useTranslator();
  const correction: Correction = { kind: 'undo', seq: entry.event.seq };
  const title = translateLabel(
    { key: 'control.undoEvent', params: { event: describeEvent(session, entry.event, entry.step).title } },
    getSideNames(session.match),
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      testID="undo-event-dialog"
      actions={
        <DialogActions
          confirmLabel={translate('control.undo')}
          cancelLabel={translate('log.keepEvent')}
          isDestructive
          onConfirm={() => onConfirm(correction)}
          onCancel={onClose}
        />
      }
    >
      <CorrectionResult preview={previewCorrection(session, correction, time.getNowMs())} />
    </Dialog>
  );
}
