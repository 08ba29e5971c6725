import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import type { MatchLogEntry } from '../../domain/match/logEntries';
import type { MatchSession } from '../../domain/match/session';
import { EventDetailsDialog } from '../../modals/EventDetailsDialog';
import { getEntryEpochMs, VideoAlignmentDialog } from '../../modals/VideoAlignmentDialog';
import { formatVideoPosition } from '../../translations/formatClock';
import { useTranslator } from '../../translations/TranslatorContext';

export type ReportDialog =
  { kind: 'entry'; entry: MatchLogEntry } | { kind: 'video'; seq?: number } | { kind: 'reopen' | 'delete' };

interface ReportDialogsProps {
  session: MatchSession;
  dialog: ReportDialog;
  onChange: (dialog: ReportDialog | null) => void;
  onSaveVideoStart: (videoStartEpochMs: number | undefined) => void;
  onReopen: () => void;
  onDelete: () => void;
}

export function ReportDialogs({
  session,
  dialog,
  onChange,
  onSaveVideoStart,
  onReopen,
  onDelete,
}: ReportDialogsProps): ReactElement {
  const { translate } = useTranslator();
  const { videoStartEpochMs } = session.match;
  const closeDialog = (): void => onChange(null);
  switch (dialog.kind) {
    case 'entry':
      return (
        <EventDetailsDialog session={session} entry={dialog.entry} onClose={closeDialog}>
          {videoStartEpochMs !== undefined && (
            <Notice
              message={translate('report.video.eventPosition', {
                position: formatVideoPosition(getEntryEpochMs(dialog.entry) - videoStartEpochMs),
              })}
              testID="video-position-notice"
            />
          )}
          <MenuRow
            icon="video-outline"
            title={translate('report.video.alignHere')}
            onPress={() => onChange({ kind: 'video', seq: dialog.entry.event.seq })}
            testID="video-here-button"
          />
        </EventDetailsDialog>
      );
    case 'video':
      return (
        <VideoAlignmentDialog
          session={session}
          initialSeq={dialog.seq}
          onSave={(newStartEpochMs) => {
            closeDialog();
            onSaveVideoStart(newStartEpochMs);
          }}
          onClose={closeDialog}
        />
      );
    case 'reopen':
    case 'delete': {
      const isDeletion = dialog.kind === 'delete';
      return (
        <ConfirmDialog
          title={translate(`report.${dialog.kind}.question`)}
          message={translate(`report.${dialog.kind}.message`)}
          confirmLabel={translate(isDeletion ? 'common.delete' : 'report.reopen.confirm')}
          isDestructive={isDeletion}
          onConfirm={() => {
            closeDialog();
            (isDeletion ? onDelete : onReopen)();
          }}
          onCancel={closeDialog}
        />
      );
    }
  }
}
